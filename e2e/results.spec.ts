import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE } from '@football-filter/shared';
import type { Page, TestInfo } from '@playwright/test';
import { expect, openApp, PHONE, test, type Backend, type BackendOptions } from './support';
import { accessibilityFaults } from './support/accessibility';
import { homeWins, nextMatches } from './support/matches';
import {
    averageOf,
    button,
    finishFirstRun,
    fixtureRows,
    openMiss,
    proofRows,
    runCriteria,
    runHomeWins,
    shownFixtures,
    sortBy,
} from './support/results';

/** Each host's home results, oldest first. All of them host again on 8 January. */
const HOME_RESULTS = {
    Avon: ['0-2', '2-0', '3-1', '1-1', '1-0', '2-1'],
    Brent: ['2-0', '4-0'],
    Calder: ['1-0', '0-1', '2-0', '0-0', '1-3'],
    Derwent: ['1-0', '0-1', '2-0', '0-0', '3-2'],
};

const RIVERS = (
    'Avon Brent Calder Derwent Eden Frome Goyt Humber Irwell Kennet Lune Mersey Nene Ouse Ribble Severn Tees Wye ' +
    'Aire Cam Dart Exe Fowey Hull Itchen Lea Medway Otter'
).split(' ');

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

const SORT_ORDERS = [/^By league/, /^By time/, /^Home · Wins/];

test('acceptance checks 1 and 2, in each sort order: full and short history', async ({ page, ownBackend }, testInfo) => {
    await openSmallLeague(page, ownBackend, testInfo);

    for (const order of SORT_ORDERS) {
        await sortBy(page, order);
        await expect(fixtureRows(page)).toHaveText([/Avon|Derwent/, /Avon|Derwent/]);
        for (const row of await fixtureRows(page).all()) {
            await row.click();
            const matches = await proofRows(page);
            const wins = matches.filter(({ score }) => parseInt(score) > parseInt(score.split('–')[1]));
            expect(matches.map(({ venue }) => venue)).toEqual(Array(5).fill('Home'));
            expect(wins.length).toBeGreaterThanOrEqual(3);
            await button(page, 'Back').click();
        }

        await openMiss(page, 'Brent');
        await expect(page.getByTestId('criterion-proof')).toContainText('Only 2 matches available');
        expect((await proofRows(page)).map(({ score }) => score)).toEqual(['4–0', '2–0']);
        await button(page, 'Back').click();
        await button(page, 'Back').click();
    }
});

test('acceptance check 8, in each sort order: a live refresh moves and resizes no row', async ({ page, ownBackend }) => {
    const backend = await ownBackend({ imports: [] });
    const feed = (state: object) => backend.feed({ matches: nextMatches(RIVERS, backend.time, state) });
    await backend.feed({ matches: homeWins(RIVERS) });
    await feed({ status: 'scheduled' });
    await openApp(page, backend);
    await runHomeWins(page, 3);

    const list = page.getByTestId('results');
    const positions = async () => ({
        offset: await list.evaluate((element) => element.scrollTop),
        rows: (await shownFixtures(page))
            .filter(({ top }) => top > 0 && top < PHONE.viewport.height)
            .map(({ top, label }) => `${label.split(' ')[0]} at ${top}`),
    });
    const updates = [
        [{ status: 'live', minute: 10, homeGoals: 0, awayGoals: 0 }, /0–0 .*minute 10/],
        [{ status: 'live', minute: 11, homeGoals: 1, awayGoals: 0 }, /1–0 .*minute 11/],
        [{ status: 'finished', homeGoals: 1, awayGoals: 1, homeShootOut: 4, awayShootOut: 3 }, /1–1 .*4–3 pens/],
    ] as const;

    for (const [turn, order] of SORT_ORDERS.entries()) {
        await sortBy(page, order);
        await list.evaluate((element) => void (element.scrollTop = (element.scrollHeight - element.clientHeight) / 2));
        await page.waitForTimeout(1000);
        const before = await positions();
        expect(before.offset).toBeGreaterThan(300);

        const [state, label] = updates[turn];
        await feed(state);
        await page.clock.fastForward(MINUTE);
        await expect(button(page, label)).toBeAttached();
        expect(await positions()).toEqual(before);
    }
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
            const rows = [0, 40, 80].map((below) => document.elementFromPoint(x, y + below)?.closest('[data-testid=fixture]'));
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

test('four criteria leave six fixtures, and a whole verdict, on the first screen', async ({ page, sampleBackend }) => {
    await openApp(page, sampleBackend);
    await finishFirstRun(page);
    await runCriteria(page, [
        averageOf('goalsFor', 'home', 1.4),
        averageOf('points', 'home', 1.4),
        averageOf('goalsAgainst', 'away', 1.2),
        averageOf('totalCorners', 'away', 9),
    ]);
    await expect(fixtureRows(page).nth(5)).toBeInViewport({ ratio: 1 });

    await fixtureRows(page).first().click();
    await expect(page.getByTestId('criterion-proof').nth(3)).toBeInViewport({ ratio: 1 });
    await button(page, 'Open all tables').click();
    await expect(page.getByTestId('evidence')).toHaveCount(4);
    expect(await accessibilityFaults(page)).toEqual([]);
    await button(page, 'Back').click();

    await test.step('a search of the misses starts at the top', async () => {
        await button(page, /^Did not match/).click();
        const listTop = page.getByText('Nearest misses first');
        await fixtureRows(page).first().hover();
        await page.mouse.wheel(0, 5000);
        await expect(listTop).not.toBeInViewport();
        await page.getByRole('searchbox').fill('a');
        await expect(listTop).toBeInViewport();
        await button(page, 'Back').click();
    });

    await test.step('Look back leads to a proof as it stood', async () => {
        await button(page, 'Look back').click();
        await page.getByRole('radio', { name: '180 days' }).click();
        await expect(page.getByRole('table', { name: 'How they ended' })).toBeVisible();
        expect(await accessibilityFaults(page)).toEqual([]);
        await fixtureRows(page).first().click();
        await expect(page.getByTestId('proof-fixture').last()).toContainText('Meets 4 of 4 criteriaAs it stood before kick-off');
    });
});
