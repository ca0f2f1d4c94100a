import { expect, openApp, test } from './support';

test('a league’s profile leads to its leaders, who agree with its table', async ({ page, sampleBackend }) => {
    await page.addInitScript(() => localStorage.setItem('welcomed', 'true'));
    await openApp(page, sampleBackend, '/competitions');
    await page.getByRole('button', { name: 'Premier League, England, Downloaded' }).click();
    const rows = page.getByRole('table').getByRole('row');
    await expect(rows).toHaveCount(1 + 20);
    const [, team, played, , points] = await rows.nth(1).getByRole('cell').allInnerTexts();

    await page.getByRole('button', { name: 'Leaders of this league' }).click();
    await expect(page.getByRole('button', { name: 'League: Premier League' })).toBeVisible();
    const average = (Number(points) / Number(played)).toFixed(2);
    await expect(page.getByTestId('leader').filter({ hasText: team }).first()).toContainText(`${average}${played} matches`);
});
