import { expect, type Page } from '@playwright/test';

export const fixtureRows = (page: Page) => page.getByRole('button', { name: /(Home|Away) · / });

/** From a first run with every league downloaded, builds "home team, last 5 home matches, wins ≥ 3" and runs it. */
export async function runHomeWins(page: Page, daysAhead: number) {
    await expect(page.getByText(/^([1-9]\d*) of \1 leagues? downloaded/)).toBeVisible({ timeout: 120_000 });
    await page.getByRole('button', { name: 'Continue', exact: true }).click();
    await page.getByRole('button', { name: 'New filter' }).click();
    await expect(page.getByText('The home team won at least 3 of its last 5 home matches').last()).toBeVisible();
    await page.getByRole('textbox', { name: 'Days ahead' }).fill(String(daysAhead));
    await page.getByRole('button', { name: 'Run', exact: true }).click();
    await expect(page).toHaveURL(/\/results$/);
}

/** The matches in the open proof's table, newest first. */
export async function proofRows(page: Page) {
    const table = page.getByTestId('criterion-proof').getByRole('table');
    await expect(table).toBeVisible();
    const texts = await table.getByRole('row').allInnerTexts();
    return texts.slice(1).map((text) => {
        const [opponent, details, result, venue, value] = text.split('\n');
        const [date, competition] = details.split(' · ');
        return { opponent, date, competition, score: result.slice(2), venue, value };
    });
}

export async function openMiss(page: Page, team: string) {
    await page.getByRole('button', { name: /^Did not match/ }).click();
    await page.getByRole('searchbox', { name: 'Search by team' }).fill(team);
    await fixtureRows(page)
        .and(page.getByRole('button', { name: new RegExp(`^${team}`) }))
        .first()
        .click();
}
