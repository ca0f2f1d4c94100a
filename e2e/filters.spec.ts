import type { Locator, Page } from '@playwright/test';
import { expect, openApp, PHONE, test, type Backend } from './support';
import { accessibilityFaults } from './support/accessibility';
import { builderOn } from './support/builder';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const inDialog = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true });
const threshold = (page: Page) => page.getByRole('textbox', { name: 'In how many matches' });
const criteria = (page: Page) => page.getByRole('group', { name: /^Criterion/ });

async function openFilters(page: Page, backend: Backend) {
    await page.addInitScript(() => localStorage.setItem('welcomed', 'true'));
    await openApp(page, backend);
}

async function saveAs(page: Page, name: string) {
    await button(page, 'Save').click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await inDialog(page, 'Save').click();
    await expect(button(page, `Run ${name}`)).toBeVisible();
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ page, sampleBackend }) => {
    await openFilters(page, sampleBackend);
    await button(page, 'New filter').click();
});

test('acceptance check 3: Invalid threshold', async ({ page }) => {
    await expect(page.getByRole('textbox', { name: 'Last matches' })).toHaveValue('5');
    await threshold(page).fill('6');
    await expect(criteria(page).getByRole('alert')).toContainText('cannot be more than the number of matches checked (5)');
    await expect(button(page, 'Save')).toBeDisabled();
    await expect(button(page, 'Run')).toBeDisabled();
});

test('acceptance check 4: Save and delete', async ({ page }) => {
    await saveAs(page, 'Home form');
    await page.reload();
    await button(page, 'More for Home form').click();
    await inDialog(page, 'Delete').click();
    await expect(page.getByText('This cannot be undone.')).toBeVisible();
    await inDialog(page, 'Delete').click();
    await expect(page.getByText('No saved filters yet')).toBeVisible();
});

test('acceptance check 5: Share and open', async ({ page, browser, sampleBackend }) => {
    const sentences = [
        /The home team won at least 4 of its last 5 home matches/,
        /The away team won at least 4 of its last 5 away matches/,
    ];
    await threshold(page).fill('4');
    await button(page, 'Add the same for the other team').click();
    await expect(criteria(page)).toContainText(sentences);
    await saveAs(page, 'Başakşehir 100%');
    await button(page, 'More for Başakşehir 100%').click();
    await inDialog(page, 'Share').click();
    await inDialog(page, 'Copy link').click();
    await expect(page.getByText('Link copied')).toBeVisible();
    const link = await page.evaluate<string>('navigator.clipboard.readText()');

    expect(link).toContain(`${sampleBackend.url}/shared?f=`);

    // A fresh profile, opened at the link.
    const secondDevice = await browser.newContext(PHONE);
    const recipient = await secondDevice.newPage();
    await openApp(recipient, sampleBackend, link.replace(sampleBackend.url, ''));
    await expect(recipient.getByRole('heading', { name: 'Başakşehir 100%' })).toBeVisible();
    await expect(criteria(recipient)).toContainText(sentences);
    await recipient.reload();
    await expect(criteria(recipient)).toContainText(sentences);
    await secondDevice.close();
});

test('a draft outlives a run, and is discarded only when the user says so', async ({ page }) => {
    await threshold(page).fill('2');
    await button(page, 'Run').click();
    await expect(page).toHaveURL(/\/results/);
    await button(page, 'Back').click();
    await expect(threshold(page)).toHaveValue('2');

    await expect(page).toHaveURL(/\/builder/);
    await page.evaluate('history.back()');
    await inDialog(page, 'Keep editing').click();
    await expect(page).toHaveURL(/\/builder/);
    await expect(threshold(page)).toHaveValue('2');
    await button(page, 'Back').click();
    await inDialog(page, 'Discard').click();
    await expect(button(page, 'New filter')).toBeVisible();
});

test('a double tap that opens or closes a picker or a dialog is one action', async ({ page }) => {
    const doubleTap = (control: Locator) => control.dblclick({ delay: 40 });
    await doubleTap(page.getByRole('button', { name: /^Measure: / }));
    await expect(page.getByRole('radio', { name: /^Wins The/ })).toBeChecked();

    // This row lies over the builder's own controls.
    const underFinger = page.getByRole('radio', { name: /^Goals conceded/ });
    await underFinger.click({ trial: true });
    await doubleTap(underFinger);
    await expect(criteria(page)).toContainText('The home team conceded at least 2 goals on average in its last 5 home matches');

    await button(page, 'Save').click({ trial: true });
    await doubleTap(button(page, 'Save'));
    await page.getByRole('textbox', { name: 'Name' }).fill('Leaky');
    await inDialog(page, 'Save').click({ trial: true });
    await doubleTap(inDialog(page, 'Save'));
    await expect(page.getByRole('button', { name: /^Run / })).toHaveCount(1);
    await expect(page).toHaveURL(/\/$/);
});

test('the picker opens at the chosen measure, and the further controls are accessible', async ({ page }) => {
    const { press, subject, measure, scope } = builderOn(page);
    await subject('Both teams');
    await scope('This season');
    await measure('over 4.5 cards', 'Total cards: over 4.5');
    await expect(criteria(page)).toContainText('At least 60% of each team’s matches this season had over 4.5 cards');
    expect(await accessibilityFaults(page)).toEqual([]);

    await press(/^Measure: /);
    await expect(page.getByRole('dialog').getByRole('radio', { name: /^Total cards/, checked: true })).toBeInViewport();
    await press('Close');
    await press(/^Whose record: /);
    expect(await accessibilityFaults(page)).toEqual([]);
});
