import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import {
    fitBoardQuery,
    FootballIndex,
    leagueListSchema,
    packLeague,
    rankLeaders,
    roundedQuotient,
    shownStage,
    unpackLeague,
    type StoredLeague,
} from '@football-filter/shared';
import { dataFile, fetchSnapshot, freshBackend } from './support';

describe('Leaders, on the openfootball files', () => {
    let index: FootballIndex;

    before(async () => {
        const backend = freshBackend('2027-01-06T12:00:00Z');
        await backend.run('import', dataFile('openfootball-clubs'), dataFile('openfootball'));
        const server = await backend.serve();
        try {
            const { leagues } = leagueListSchema.parse(await (await fetch(`${server.url}/leagues`)).json());
            const stored: StoredLeague[] = [];
            for (const { id } of leagues) stored.push(unpackLeague(packLeague(await fetchSnapshot(server.url, id))));
            index = new FootballIndex(stored);
        } finally {
            await server.stop();
        }
    });

    const pointsBoard = (leagueId: string): ReturnType<typeof rankLeaders> => rankLeaders(index, fitBoardQuery({ leagueId }));

    it('ranks points over the matches of the profile’s table, in every league', () => {
        const leagues = index.leagues.filter((league) => league.kind === 'league' && shownStage(league) !== null);
        assert(leagues.length > 100);
        for (const league of leagues) {
            const { leaders, leastMatches } = pointsBoard(league.id);
            const rows = league.stages[shownStage(league)!].tables.flatMap((table) => table.rows);
            const expected = rows
                .filter(({ played }) => played >= leastMatches)
                .map(({ team, played, won, drawn }) =>
                    [league.teamNames[team], played, roundedQuotient(3 * won! + drawn!, played)].join()
                );
            assert.deepEqual(
                leaders.map(({ name, matches, value }) => [name, matches, value].join()).sort(),
                expected.sort(),
                league.id
            );
        }
    });

    it('has Toluca first in Liga MX after 17 matches, and nobody in a cup', () => {
        const [{ name, matches }] = pointsBoard('mx.1').leaders;
        assert.deepEqual([name, matches], ['Deportivo Toluca', 17]);
        assert.deepEqual(pointsBoard('es.cup').leaders, []);
    });
});
