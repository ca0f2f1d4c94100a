import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page, TestInfo } from '@playwright/test';
import { expect, openApp, test, type Backend, type BackendOptions } from './support';
import { fixtureRows, openMiss, proofRows, runHomeWins } from './support/results';

/** Each host's home results, oldest first. All of them host again on 8 January. */
const HOME_RESULTS = {
    Avon: ['0-2', '2-0', '3-1', '1-1', '1-0', '2-1'],
    Brent: ['2-0', '4-0'],
    Calder: ['1-0', '0-1', '2-0', '0-0', '1-3'],
    Derwent: ['1-0', '0-1', '2-0', '0-0', '3-2'],
};

async function openSmallLeague(page: Page, ownBackend: (options: BackendOptions) => Promise<Backend>, { outputDir }: TestInfo) {
    const lines = Object.entries(HOME_RESULTS).flatMap(([host, scores]) => [
        ...scores.map(
            (score, week) =>
                `E0,${String(1 + 4 * week).padStart(2, '0')}/12/2026,15:00,${host},${host} Guest ${week},${score.replace('-', ',')}`
        ),
        `E0,08/01/2027,15:00,${host},${host} Rival,,`,
    ]);
    const file = path.join(outputDir, 'E0.csv');
    await mkdir(outputDir, { recursive: true });
    await writeFile(file, ['Div,Date,Time,HomeTeam,AwayTeam,FTHG,FTAG', ...lines].join('\n'));
    await openApp(page, await ownBackend({ imports: [file] }));
    await runHomeWins(page, 3);
}

test('acceptance check 1: Criterion with full history', async ({ page, ownBackend }, testInfo) => {
    await openSmallLeague(page, ownBackend, testInfo);
    await expect(fixtureRows(page)).toHaveCount(2);

    for (const row of await fixtureRows(page).all()) {
        await row.click();
        const matches = await proofRows(page);
        const wins = matches.filter(({ score }) => parseInt(score) > parseInt(score.split('–')[1]));
        expect(matches.map(({ venue }) => venue)).toEqual(Array(5).fill('Home'));
        expect(wins.length).toBeGreaterThanOrEqual(3);
        await page.getByRole('button', { name: 'Back' }).click();
    }
});

test('acceptance check 2: Criterion with short history', async ({ page, ownBackend }, testInfo) => {
    await openSmallLeague(page, ownBackend, testInfo);
    await expect(fixtureRows(page)).toHaveText([/Avon|Derwent/, /Avon|Derwent/]);

    await openMiss(page, 'Brent');
    await expect(page.getByTestId('criterion-proof')).toContainText('Only 2 matches available');
    expect((await proofRows(page)).map(({ score }) => score)).toEqual(['4–0', '2–0']);
});

test('results, misses and a proof each survive a reload', async ({ page, ownBackend }, testInfo) => {
    await openSmallLeague(page, ownBackend, testInfo);
    // The league has to come from the browser's own storage.
    await page.route('**/snapshot', (route) => route.abort());
    await page.reload();
    await expect(fixtureRows(page)).toHaveCount(2);

    await page.getByRole('button', { name: 'Did not match (2)' }).click();
    await expect(page).toHaveURL(/\/misses$/);
    await page.reload();
    await fixtureRows(page).first().click();
    await expect(page).toHaveURL(/\/proof\//);
    await page.reload();
    await expect(page.getByText('Wins: 2 of 5 matches')).toBeVisible();
});

test('coming back from a proof keeps the position in a long list', async ({ page, sampleBackend }) => {
    await openApp(page, sampleBackend);
    await runHomeWins(page, 14);
    const list = page.getByTestId('results');
    await expect(fixtureRows(page).first()).toBeVisible();
    await list.evaluate((element) => (element.scrollTop = 20_000));

    const middle = { x: 150, y: 450 };
    const rowInTheMiddle = () =>
        page.evaluate(({ x, y }) => {
            const rows = [0, 40, 80].map((below) => document.elementFromPoint(x, y + below)?.closest('[role=button]'));
            const row = rows.find(Boolean);
            return row && { label: row.getAttribute('aria-label')!, top: row.getBoundingClientRect().top };
        }, middle);
    // Rows are measured as they come on screen, so the list needs a moment to settle.
    await expect.poll(rowInTheMiddle).toBeTruthy();
    await page.waitForTimeout(1000);
    const before = (await rowInTheMiddle())!;
    expect(await list.evaluate((element) => element.scrollTop)).toBeGreaterThan(10_000);
    expect(await fixtureRows(page).count()).toBeLessThan(60);

    await page.mouse.click(middle.x, before.top + 20);
    await expect(page.getByTestId('criterion-proof')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect.poll(rowInTheMiddle).toEqual(before);
});

test('a search of the misses starts at the top, and a proof leads to the criterion that failed', async ({
    page,
    sampleBackend,
}) => {
    await openApp(page, sampleBackend);
    await runHomeWins(page, 3);
    await page.getByRole('button', { name: 'Edit filter' }).click();
    await page.getByRole('button', { name: 'Add the same for the other team' }).click();
    await page.getByRole('button', { name: 'Run', exact: true }).click();
    await page.getByRole('button', { name: /^Did not match/ }).click();

    const listTop = page.getByText(/^Nearest misses first/);
    await fixtureRows(page).first().hover();
    await page.mouse.wheel(0, 5000);
    await expect(listTop).not.toBeInViewport();
    await page.getByRole('searchbox').fill('a');
    await expect(listTop).toBeInViewport();

    await page
        .getByRole('button', { name: / vs .*Away · Wins 2\/5/ })
        .first()
        .click();
    const second = page.getByTestId('criterion-proof').nth(1).getByText('Fail', { exact: true });
    await expect(second).not.toBeInViewport();
    await page.getByRole('button', { name: /^2 Away · Wins/ }).click();
    await expect(second).toBeInViewport();
});
