import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, it } from 'node:test';
import { leagueListSchema, STAGE_NAMES } from '@football-filter/shared';
import { parse } from 'csv-parse/sync';
import type { RunningServer } from '../packages/api/src/__tests__/support/commandLine';
import { dataFile, expectedFile, fetchSnapshot, freshBackend } from './support';

type PublishedRow = Record<'league' | 'season' | 'position' | 'team' | 'played' | 'points' | 'goalDiff', string>;

const published = parse<PublishedRow>(readFileSync(expectedFile('tables.csv')), { columns: true });
assert(published.length > 0);

/** The matches that each team plays before the split, in leagues whose files run on into it without saying so. */
const REGULAR_ROUNDS = { 'be.1': 30, 'sco.1': 33 };

for (const season of new Set(published.map((row) => row.season))) {
    describe(`the published final tables of ${season}`, () => {
        const rows = published.filter((row) => row.season === season);
        let server: RunningServer | undefined;

        before(async () => {
            const backend = freshBackend('2027-01-06T12:00:00Z');
            await backend.run('import', dataFile(`football-data/${season}`));
            server = await backend.serve();
        });
        after(() => server?.stop());

        for (const [leagueId, rounds] of Object.entries(season === '2024-25' ? REGULAR_ROUNDS : {})) {
            it(`${leagueId} splits after its regular season`, async () => {
                const { league, stages } = await fetchSnapshot(server!.url, leagueId);
                const played = new Set(stages[0].tables[0].rows.map((row) => row.played));
                assert.deepEqual([league.stage, ...played], [STAGE_NAMES.afterSplit, rounds]);
            });
        }

        for (const leagueId of new Set(rows.map((row) => row.league))) {
            it(leagueId, async () => {
                const { teams, standings } = await fetchSnapshot(server!.url, leagueId);
                const nameOf = (teamId: string): string | undefined => teams.find(({ id }) => id === teamId)?.name;

                assert.deepEqual(
                    standings.map((row) => [row.position, nameOf(row.teamId), row.played, row.points, row.goalDiff].join()),
                    rows
                        .filter((row) => row.league === leagueId)
                        .map((row) => [row.position, row.team, row.played, row.points, row.goalDiff].join())
                );
            });
        }
    });
}

describe('the tables computed from API-Football’s seasons', () => {
    /** Their published tables hold a deduction or an awarded match, which no fixture shows. */
    const ADJUSTED = ['de.1 2024/25', 'eng.1 2023/24', 'fr.1 2023/24', 'nl.1 2023/24'];

    /** By league and season, each table's rows as text. Conferences have no names until a table is published. */
    async function tablesOf(url: string, published: boolean): Promise<Map<string, string[]>> {
        const found = new Map<string, string[]>();
        for (const { id } of leagueListSchema.parse(await (await fetch(`${url}/leagues`)).json()).leagues) {
            const { seasons, stages, teams } = await fetchSnapshot(url, id);
            for (const { season, tables } of stages) {
                assert(
                    tables.every((table) => table.published === published),
                    id
                );
                const lines = tables.map(({ rows }) => JSON.stringify(rows.map((row) => ({ ...row, team: teams[row.team].id }))));
                found.set(`${id} ${seasons[season]}`, lines.sort());
            }
        }
        return found;
    }

    it('equal its standings, deductions and awards aside', async (test) => {
        const backend = freshBackend('2025-06-20T12:00:00Z');
        await backend.run('import', dataFile('api-football/seasons'));
        const server = await backend.serve();
        test.after(() => server.stop());
        const computed = await tablesOf(server.url, false);
        await backend.run('import', dataFile('api-football/standings'));
        const asPublished = await tablesOf(server.url, true);

        assert.equal(computed.size, 22);
        const differing = [...computed].filter(([name, tables]) => tables.join() !== asPublished.get(name)?.join());
        assert.deepEqual(differing.map(([name]) => name).sort(), ADJUSTED);
    });
});
