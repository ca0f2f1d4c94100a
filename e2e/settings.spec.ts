import { expect, openApp, test } from './support';

test('acceptance check 11: Language change', async ({ page, sampleBackend }) => {
    await openApp(page, sampleBackend);
    await page.getByRole('button', { name: /^Continue/ }).click();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('radio', { name: 'Türkçe' }).click();
    await expect(page.getByRole('heading', { name: 'Dil', exact: true })).toBeVisible();
    await page.getByRole('tab', { name: 'Filtreler' }).click();
    await expect(page.getByRole('button', { name: /^Çalıştır/ }).first()).toBeVisible();

    await page.reload();
    await expect(page.getByRole('tab', { name: 'Ayarlar' })).toBeVisible();
});
