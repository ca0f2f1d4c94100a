import { encodeFilterLink, payloadOfLink, type Criterion } from '@football-filter/shared';
import { expect, type Page } from '@playwright/test';

export const fixtureRows = (page: Page) => page.getByRole('button').and(page.getByTestId('fixture'));

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).first();

export async function finishFirstRun(page: Page) {
    await expect(page.getByText(/^([1-9]\d*) of \1 leagues? downloaded/)).toBeVisible({ timeout: 120_000 });
    await button(page, 'Continue').click();
}

/** From a first run with every league downloaded, builds "home team, last 5 home matches, wins ≥ 3" and runs it. */
export async function runHomeWins(page: Page, daysAhead: number) {
    await finishFirstRun(page);
    await page.getByRole('button', { name: 'New filter' }).click();
    await expect(page.getByText('The home team won at least 3 of its last 5 home matches').last()).toBeVisible();
    await page.getByRole('textbox', { name: 'Days ahead' }).fill(String(daysAhead));
    await button(page, 'Run').click();
    await expect(page).toHaveURL(/\/results$/);
}

/** An average of the last five matches, the hosts' at home or the visitors' away. */
export function averageOf(measureKey: string, subject: 'home' | 'away', threshold: number): Criterion {
    return { subject, venue: subject, window: 5, measureKey, aggregation: 'avg', comparator: 'gte', threshold };
}

/** Opens the criteria as a share link would, and runs them over 14 days. */
export async function runCriteria(page: Page, criteria: Criterion[]) {
    const encoded = encodeFilterLink({ name: '', criteria, daysAhead: 14, leagueIds: [] });
    if (encoded.status !== 'ok') throw new Error('The criteria do not fit in a link.');
    await page.goto(new URL(`/shared?f=${payloadOfLink(encoded.link)}`, page.url()).href);
    await button(page, 'Run').click();
    await expect(page).toHaveURL(/\/results$/);
}

export async function sortBy(page: Page, order: RegExp) {
    await button(page, /^Sort: /).click();
    await page.getByRole('radio', { name: order }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

/** The fixtures that are drawn, from the top down. A list recycles its rows, so the page has them in no order. */
export async function shownFixtures(page: Page) {
    const rows = await fixtureRows(page).evaluateAll((elements: HTMLElement[]) =>
        elements.map((row) => ({ top: row.getBoundingClientRect().top, label: row.ariaLabel!, lines: row.innerText.split('\n') }))
    );
    return rows.sort((a, b) => a.top - b.top).map((row) => ({ ...row, teams: row.label.split(', ')[0] }));
}

/** The matches in the open proof's first table, newest first. */
export async function proofRows(page: Page) {
    const table = page.getByTestId('evidence').getByRole('table').first();
    await expect(table).toBeVisible();
    const texts = await table
        .getByRole('row')
        .filter({ has: page.getByRole('link') })
        .allInnerTexts();
    return texts.map((text) => {
        const lines = text.split('\n');
        const [opponent, details] = lines;
        const [date, venue, competition] = details.split(' · ');
        return { opponent, date, competition, venue, score: lines.find((line) => /^\d+–\d+$/.test(line))!, value: lines.at(-1) };
    });
}

export async function openMiss(page: Page, team: string) {
    await button(page, /^Did not match/).click();
    await page.getByRole('searchbox').fill(team);
    await fixtureRows(page)
        .and(page.getByRole('button', { name: new RegExp(`^${team}`) }))
        .first()
        .click();
}
