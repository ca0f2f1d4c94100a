import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { expect, openApp, test } from './support';
import { builderOn } from './support/builder';

// Questions that analysts ask, built through the controls. What each proof must show is worked out here from the files' own cells.

type Line = Record<string, string>;
type Builder = ReturnType<typeof builderOn>;

interface Question {
    sentence: string;
    build(builder: Builder): Promise<void>;
    /** For each table of the proof, the value of every match that it reads, newest first. */
    tables: number[][];
    /** The figures that the proof leads with. */
    shows: string[];
}

const DATA = path.resolve(process.env.REAL_DATA_DIR ?? '', 'data');
const A_MINUTE = 60_000;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const hundredths = (value: number) => Math.round(value * 100 + 1e-6) / 100;
const average = (values: number[]) => hundredths(sum(values) / values.length);
const dayOf = (line: Line) => line.Date.split('/').reverse().join('-');

/** Newest first. */
async function linesOf(file: string) {
    const lines = parse<Line>(await readFile(path.join(DATA, file)), { bom: true, columns: true, relax_column_count: true });
    return lines.sort((a, b) => dayOf(b).localeCompare(dayOf(a)) || b.Time.localeCompare(a.Time));
}

/** A copy of the file in which its newest match, with only these cells, is still to be played. */
async function beforeLastMatch(file: string, [last, ...earlier]: Line[], known: string[]) {
    const columns = Object.keys(last);
    const fixture = Object.fromEntries(known.map((column) => [column, last[column]]));
    const rows = [fixture, ...earlier].map((line) => columns.map((column) => `"${line[column] ?? ''}"`).join());
    const copy = test.info().outputPath(path.basename(file));
    await writeFile(copy, [columns.join(), ...rows].join('\n'));
    return copy;
}

async function ask(page: Page, questions: Question[]) {
    const builder = builderOn(page);
    await expect(page.getByText(/^([1-9]\d*) of \1 leagues? downloaded/)).toBeVisible({ timeout: 120_000 });
    await builder.press('Continue');

    for (const { sentence, build, tables, shows } of questions) {
        await test.step(sentence, async () => {
            await builder.press('New filter');
            await test.step('build', () => build(builder), { timeout: A_MINUTE });
            await expect(page.getByRole('group', { name: 'Criterion 1' })).toContainText(sentence);
            const missed = (await page.getByRole('status').last().innerText()).startsWith('0 of 1 fixture');
            await builder.press('Run');
            if (missed) await builder.press(/^Did not match/);
            await builder.press(/^(?!Star).+ vs /);

            const proof = page.getByTestId('criterion-proof');
            await expect(page.getByRole('table')).toHaveCount(tables.length);
            for (const figure of shows) await expect(proof.getByText(figure, { exact: true }).first()).toBeVisible();
            for (const [number, values] of tables.entries()) {
                const cells = page.getByRole('table').nth(number).locator('[role=row] > [role=cell]:last-child');
                // A season's table opens with its latest matches.
                await expect(cells.first()).toBeVisible();
                const shown = (await cells.allInnerTexts()).map(Number);
                expect(shown.length).toBeGreaterThanOrEqual(Math.min(5, values.length));
                expect(shown).toEqual(values.slice(0, shown.length));
            }
            for (let screens = missed ? 4 : 3; screens > 0; screens--) await builder.press('Back');
            await builder.press('Discard');
        });
    }
}

test.skip(!process.env.REAL_DATA_DIR, 'REAL_DATA_DIR does not name a folder of real files');

test('corners together, either team, meetings, this season, the referee and shots', async ({ page, ownBackend }) => {
    const [thisSeason, ...pastSeasons] = ['2025-26', '2024-25', '2023-24'].map((season) => `football-data/${season}/E0.csv`);
    const lines = await linesOf(thisSeason);
    const [fixture, ...season] = lines;
    const played = [...season, ...(await Promise.all(pastSeasons.map(linesOf))).flat()];
    const teams = [fixture.HomeTeam, fixture.AwayTeam];
    const [hosts, visitors] = teams;

    const of = (team: string, among = played) => among.filter((line) => [line.HomeTeam, line.AwayTeam].includes(team));
    const own = (team: string, home: string, away: string) => (line: Line) => Number(line[line.HomeTeam === team ? home : away]);
    const goals = (line: Line) => Number(line.FTHG) + Number(line.FTAG);
    const over = (values: number[]) => values.filter((value) => value > 2.5).length;

    const corners = [
        played
            .filter((line) => line.HomeTeam === hosts)
            .slice(0, 5)
            .map((line) => Number(line.HC)),
        played
            .filter((line) => line.AwayTeam === visitors)
            .slice(0, 5)
            .map((line) => Number(line.AC)),
    ];
    const scored = teams.map((team) =>
        of(team)
            .slice(0, 5)
            .map(own(team, 'FTHG', 'FTAG'))
    );
    const meetings = of(visitors, of(hosts)).slice(0, 5).map(goals);
    const seasonGoals = of(hosts, season).map(goals);
    const cards = played
        .filter((line) => line.Referee === fixture.Referee)
        .slice(0, 10)
        .map((line) => sum([line.HY, line.AY, line.HR, line.AR].map(Number)));
    const shots = played
        .filter((line) => line.AwayTeam === visitors)
        .slice(0, 5)
        .map((line) => Number(line.AST));

    const copy = await beforeLastMatch(thisSeason, lines, ['Div', 'Date', 'Time', 'HomeTeam', 'AwayTeam', 'Referee']);
    const imports = [copy, ...pastSeasons.map((file) => path.join(DATA, file))];
    await openApp(page, await ownBackend({ imports, time: `${dayOf(fixture)}T18:00:00Z` }));
    await ask(page, [
        {
            sentence: 'The two teams took at least 10 corners on average in their last 5 matches, added together',
            async build({ subject, measure, type }) {
                await subject('Together');
                await measure('Corners taken');
                await type(/^Average per match/, '10');
            },
            tables: corners,
            shows: [...corners.map(average), sum(corners.map(average))].map((value) => value.toFixed(2)),
        },
        {
            sentence: 'At least one team scored at least 2 goals on average in its last 5 matches',
            async build({ subject, measure, choose }) {
                await subject('Either team');
                await measure('Goals scored');
                await choose('All');
            },
            tables: scored,
            shows: scored.map((values) => average(values).toFixed(2)),
        },
        {
            sentence: 'At least 3 of the two teams’ last 5 meetings had over 2.5 goals',
            async build({ subject, measure }) {
                await subject('Head-to-head');
                await measure('over 2.5', 'Total goals: over 2.5');
            },
            tables: [meetings],
            shows: [`${over(meetings)}/5`],
        },
        {
            sentence: 'At least 60% of the home team’s matches this season had over 2.5 goals',
            async build({ scope, measure, choose }) {
                await scope('This season');
                await measure('o2.5', 'Total goals: over 2.5');
                await choose('All');
            },
            tables: [seasonGoals],
            shows: [`${hundredths((100 * over(seasonGoals)) / seasonGoals.length)}%`],
        },
        {
            sentence: 'The referee’s last 10 matches had at least 4.5 cards on average',
            async build({ subject, measure, type }) {
                await subject('Referee');
                await measure('Total cards');
                await type('Average per match', '4.5');
                await type('Last matches', '10');
            },
            tables: [cards],
            shows: [average(cards).toFixed(2)],
        },
        {
            sentence: 'The away team had at least 5 shots on target on average in its last 5 away matches',
            async build({ measure, choose }) {
                await choose('Away team');
                await measure('sot', 'Shots on target');
            },
            tables: [shots],
            shows: [average(shots).toFixed(2)],
        },
    ]);
});

test('expected goals and late goals', async ({ page, ownBackend }) => {
    const file = 'analyst/results-site/futpython_germany_bundesliga_2025-2026.csv';
    const lines = (await linesOf(file)).filter((line) => line.Round.startsWith('Round'));
    const [fixture, ...played] = lines;
    const atHome = played.filter((line) => line.Home === fixture.Home).slice(0, 5);
    const expected = atHome.map((line) => Number(line.xG_Home_FT));
    const minutesOf = (line: Line) => `${line.Min_Goals_Home} ${line.Min_Goals_Away}`.match(/\d+/g) ?? [];
    const late = atHome.map((line) => minutesOf(line).filter((minute) => Number(minute) >= 76).length);

    const known = ['Match_ID', 'Country', 'Season', 'Div', 'League', 'Date', 'Time', 'Round', 'Home', 'Away'];
    await openApp(
        page,
        await ownBackend({ imports: [await beforeLastMatch(file, lines, known)], time: `${dayOf(fixture)}T06:00:00Z` })
    );
    await ask(page, [
        {
            sentence: 'The home team created at least 1.6 xG on average in its last 5 home matches',
            build: ({ measure }) => measure('xg', 'Expected goals .xG.'),
            tables: [expected],
            shows: [average(expected).toFixed(2)],
        },
        {
            sentence: 'At least 3 of the home team’s last 5 home matches had over 0.5 goals after the 75th minute',
            build: ({ measure }) => measure('late goals over 0.5', 'Total late goals: over 0.5'),
            tables: [late],
            shows: [`${late.filter(Boolean).length}/5`],
        },
    ]);
});
