import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'papaparse';
import { expect, openApp, test } from './support';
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

const DATA = path.resolve(process.env.REAL_DATA_DIR ?? '', 'data');
const IMPORTS = [
    'openfootball-clubs',
    'openfootball/espana',
    'openfootball/europe/france',
    'openfootball/europe/portugal',
    'openfootball/europe/netherlands',
];

/** A club's last five home results, newest first, read from the file's own lines. */
async function lastHomeResults(file: string, host: string) {
    const text = await readFile(path.join(DATA, file), 'utf8');
    const lines = [...text.matchAll(new RegExp(`${host} +v (.+?) +(\\d+)-(\\d+)`, 'g'))];
    return lines
        .slice(-5)
        .reverse()
        .map(([, opponent, scored, conceded]) => ({
            opponent,
            score: `${scored}–${conceded}`,
            value: Number(scored) > Number(conceded) ? 'Yes' : 'No',
        }));
}

const csvRows = (text: string) => parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;

test.skip(!process.env.REAL_DATA_DIR, 'REAL_DATA_DIR does not name a folder of real files');
test.use({ locale: 'en-ES' });

test('a filter runs into real fixtures, and its proofs agree with the files', async ({ page, ownBackend }) => {
    await openApp(page, await ownBackend({ imports: IMPORTS.map((folder) => path.join(DATA, folder)) }));
    await runHomeWins(page, 14);
    const back = () => page.getByRole('button', { name: 'Back' }).click();
    const hosting = (team: RegExp) => fixtureRows(page).and(page.getByRole('button', { name: team }));

    await test.step('a result’s proof is the file’s own lines', async () => {
        await hosting(/^Real Madrid.* vs Levante/).click();
        const expected = await lastHomeResults('openfootball/espana/2025-26/1-liga.txt', 'Real Madrid CF');
        expect(expected).toHaveLength(5);
        expect(await proofRows(page)).toMatchObject(expected.map(({ score, value }) => ({ score, value, venue: 'Home' })));
        await back();
    });

    await test.step('Racing Santander keeps its second-division history under its new spelling', async () => {
        const expected = await lastHomeResults('openfootball/espana/2025-26/2-liga2.txt', 'Racing Santander');
        expect(expected.filter(({ value }) => value === 'Yes').length).toBeGreaterThanOrEqual(3);
        await page.setViewportSize({ width: 390, height: 3000 });
        await hosting(/Santander vs .*Osasuna/).click();
        expect(await proofRows(page)).toMatchObject(expected);
        await back();
    });

    await test.step('Willem II does not pass on matches from 2023-24', async () => {
        await openMiss(page, 'Willem II');
        const proof = page.getByTestId('criterion-proof');
        await expect(proof).toContainText('Fail');
        await expect(proof).toContainText('Only 0 matches available');
        await expect(proof).toContainText(/past matches have no result yet/);
    });

    await test.step('from a run of four criteria to a starred fixture’s proof after a restart', async () => {
        const criteria = (['home', 'away'] as const).flatMap((side) => [
            averageOf('goalsFor', side, 0.6),
            averageOf('points', side, 0.4),
        ]);
        await runCriteria(page, criteria);
        await button(page, 'Save filter').click();
        await page.getByRole('textbox', { name: 'Name' }).fill('Scoring sides');
        await button(page, 'Save').click();

        const sunday = page.getByRole('radio', { name: /^Sun 10/ });
        await sunday.click();
        await sortBy(page, /^1\. Home · Goals scored/);
        const count = Number(/\((\d+)\)/.exec(await sunday.innerText())![1]);
        expect(count).toBeGreaterThan(3);
        await expect(fixtureRows(page)).toHaveCount(count);
        const shown = await shownFixtures(page);
        // A row reads: league, time, the two teams, then each pair of values.
        const onScreen = shown.map(({ lines: [, time, home, away, ...values] }) => [
            time,
            home,
            away,
            ...values.slice(0, 4).map(Number),
        ]);
        const homeGoals = onScreen.map((row) => Number(row[3]));
        expect(homeGoals).toEqual([...homeGoals].sort((a, b) => b - a));

        await button(page, 'More actions').click();
        const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Export as CSV/).click()]);
        expect(download.suggestedFilename()).toBe('Scoring sides.csv');
        const exported = csvRows(await readFile(await download.path(), 'utf8')).map((row) => {
            const [date, time, , , home, away, ...values] = Object.values(row);
            expect(date).toBe('2027-01-10');
            return [time, home, away, ...[0, 2, 1, 3].map((position) => Number(values[position]))];
        });
        expect(exported).toEqual(onScreen);

        const [, thirdHost, thirdGuest] = onScreen[2];
        await page.getByRole('searchbox').fill(`${thirdHost} vs ${thirdGuest}`);
        await expect(fixtureRows(page)).toHaveText([new RegExp(`${thirdHost}`)]);
        await button(page, 'Clear search').click();

        await hosting(new RegExp(`^${shown[0].teams}`)).click();
        const fixture = page.getByTestId('proof-fixture');
        for (const [place, [, home]] of onScreen.slice(0, 3).entries()) {
            if (place > 0) await button(page, 'Next fixture').click();
            await expect(fixture).toContainText(`${home}`);
            await expect(fixture).toContainText('Meets 4 of 4 criteria');
        }
        const proved = await page.getByTestId('criterion-proof').allInnerTexts();
        await button(page, `Star ${shown[2].teams}`).click();
        await expect(button(page, `Unstar ${shown[2].teams}`)).toBeVisible();

        await page.goto(new URL('/starred', page.url()).href);
        await button(page, new RegExp(`^${shown[2].teams}`)).click();
        await button(page, /Scoring sides/).click();
        await expect(fixture).toContainText(`${thirdHost}`);
        expect(await page.getByTestId('criterion-proof').allInnerTexts()).toEqual(proved);
    });
});

test('a result corrected in a watched file is in the proof, once, after "Refresh now"', async ({ page, ownBackend }, testInfo) => {
    const watch = testInfo.outputPath('watched');
    const copy = path.join(watch, 'E0.csv');
    const season = await readFile(path.join(DATA, 'football-data/updates/E0-2026-05.csv'), 'utf8');
    await mkdir(watch);
    await writeFile(copy, season);
    // The copy has later results than the imported file of that season, which makes it the source that wins.
    const imports = ['2024-25', '2025-26'].map((folder) => path.join(DATA, 'football-data', folder));
    const backend = await ownBackend({ imports, watch, time: '2026-08-20T12:00:00Z' });
    const fixture = { leagueId: 'eng.1', season: '2026/27', home: 'Arsenal', away: 'Chelsea', kickoff: '2026-08-22T14:00:00Z' };
    await backend.feed({ matches: [{ ...fixture, status: 'scheduled' }] });

    const homeMatches = csvRows(season).filter(({ HomeTeam }) => HomeTeam === 'Arsenal');
    const lastFive = homeMatches.slice(-5).reverse();
    const scores = lastFive.map(({ FTHG, FTAG }) => `${FTHG}–${FTAG}`);
    async function provedScores() {
        await runCriteria(page, [averageOf('goalsFor', 'home', 0)]);
        await button(page, /^Arsenal.* vs Chelsea/).click();
        return (await proofRows(page)).map(({ score }) => score);
    }
    await openApp(page, backend);
    await finishFirstRun(page);
    expect(await provedScores()).toEqual(scores);

    const list = async () => (await fetch(`${backend.url}/leagues`)).text();
    const listBefore = await list();
    const [{ AwayTeam, FTHG, FTAG }] = lastFive;
    await writeFile(copy, season.replace(`,Arsenal,${AwayTeam},${FTHG},`, `,Arsenal,${AwayTeam},${Number(FTHG) + 3},`));
    await expect.poll(list, { timeout: 60_000 }).not.toBe(listBefore);

    await page.goto(`${backend.url}/settings`);
    await Promise.all([page.waitForResponse(/\/leagues\/eng\.1\/snapshot/), button(page, 'Refresh now').click()]);
    await expect(page.getByText('Synced').first()).toBeVisible();
    expect(await provedScores()).toEqual([`${Number(FTHG) + 3}–${FTAG}`, ...scores.slice(1)]);
});

test('an analyst’s folder of 200 leagues syncs by itself, and a corners proof agrees with its file', async ({
    page,
    ownBackend,
}) => {
    test.slow();
    const imports = [path.join(DATA, 'analyst'), '--timezone', 'America/Sao_Paulo'];
    const backend = await ownBackend({ imports, time: '2026-06-20T12:00:00Z' });
    const fixture = { leagueId: 'jm.1', season: '2025/26', home: 'Cavalier', away: 'Waterhouse', kickoff: '2026-06-21T12:00:00Z' };
    await backend.feed({ matches: [{ ...fixture, status: 'scheduled' }] });

    await openApp(page, backend);
    await expect(page.getByText(/^(2\d\d) of \1 leagues downloaded/)).toBeVisible({ timeout: 120_000 });
    await finishFirstRun(page);
    await runCriteria(page, [averageOf('totalCorners', 'home', 1)]);
    await page.getByRole('searchbox').fill('cavalier vs waterhouse');
    await button(page, /^Cavalier vs Waterhouse/).click();

    const file = await readFile(path.join(DATA, 'analyst/by-file-name/JAMAICA_JAMAICA_NATIONAL_PREMIER_LEAGUE_all.csv'), 'utf8');
    const expected = csvRows(file)
        .filter(({ HomeTeam }) => HomeTeam === 'Cavalier')
        .sort((a, b) => b.Date.localeCompare(a.Date))
        .slice(0, 5)
        .map(({ AwayTeam, HC, AC }) => ({ opponent: AwayTeam, value: String(Number(HC) + Number(AC)) }));
    expect(await proofRows(page)).toMatchObject(expected);
    const average = expected.reduce((sum, { value }) => sum + Number(value), 0) / 5;
    await expect(page.getByTestId('criterion-proof')).toContainText(average.toFixed(2));
});
