import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, it } from 'node:test';
import { parse } from 'csv-parse/sync';
import type { RunningServer } from '../packages/api/src/__tests__/support/commandLine';
import { dataFile, expectedFile, fetchSnapshot, freshBackend } from './support';

type PublishedRow = Record<'league' | 'season' | 'position' | 'team' | 'played' | 'points' | 'goalDiff', string>;

const published = parse<PublishedRow>(readFileSync(expectedFile('tables.csv')), { columns: true });
assert(published.length > 0);

/** The rounds of the regular season, in leagues whose files run on into a second phase without saying so. */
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
            it(`${leagueId} is of its regular season`, async () => {
                const { league, standings } = await fetchSnapshot(server!.url, leagueId);
                assert.deepEqual([league.stage, ...new Set(standings.map(({ played }) => played))], ['Regular season', rounds]);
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
