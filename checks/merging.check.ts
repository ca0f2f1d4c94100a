import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { importing } from './importing';

const TWO_SOURCES = ['openfootball-clubs', 'openfootball/england', 'openfootball/espana', 'football-data/2024-25'];

for (const order of [TWO_SOURCES, TWO_SOURCES.toReversed()]) {
    describe(order.join(', then '), () => {
        const { take, query } = importing();
        it('give the Premier League and La Liga 2024/25 20 teams and 380 matches, with corners', async () => {
            for (const folder of order) await take([folder]);
            const seasons = await query(
                `SELECT count(DISTINCT home_team_id) AS teams, count(*) AS matches, count(home_corners) AS corners FROM matches
                 WHERE league_id IN ('eng.1', 'es.1') AND season = '2024/25' GROUP BY league_id`
            );
            assert.deepEqual(seasons, Array(2).fill({ teams: 20, matches: 380, corners: 380 }));
        });
    });
}

describe('without alias lists', () => {
    const { take, query } = importing();
    before(() => take(['espana', 'europe/france', 'europe/portugal', 'europe/netherlands'].map((name) => `openfootball/${name}`)));

    for (const club of ['Racing Club de Santander', 'ES Troyes', 'RC Deportivo', 'Cambuur-', 'Viseu FC', 'Willem II']) {
        it(`"${club}" of 2026/27 keeps its second-division history`, async () => {
            const [{ results }] = await query<{ results: number }>(
                `SELECT count(*) AS results FROM matches WHERE league_id LIKE '%.2' AND status = 'finished' AND home_team_id IN (
                     SELECT home_team_id FROM matches JOIN spellings ON spellings.id = home_spelling_id
                     WHERE season = '2026/27' AND strpos(name, $1) > 0)`,
                [club]
            );
            assert(results > 0);
        });
    }
});

describe('every source in one database', () => {
    const { take, query } = importing();
    const countMatches = (): Promise<unknown[]> =>
        query('SELECT league_id, season, count(*) FROM matches GROUP BY 1, 2 ORDER BY 1, 2');
    before(() => take(['openfootball']));

    it('football.json adds nothing to a season that Football.TXT has given', async () => {
        const seasons = await countMatches();
        await take(['openfootball-json']);
        const now = new Set((await countMatches()).map((season) => JSON.stringify(season)));
        assert.deepEqual(
            seasons.filter((season) => !now.has(JSON.stringify(season))),
            []
        );
    });

    it('takes the old, extra and updated files, fixtures and players, and finds every player a team', async () => {
        await take(['football-data/old'], { encoding: 'windows-1252' });
        await take(['2023-24', '2024-25', '2025-26', 'extra', 'updates'].map((name) => `football-data/${name}`));
        await take(['fixturedownload', 'schochastics']);
        const [players] = await take(['players']);
        assert(players.report.players > 1000);
        assert.deepEqual(
            players.report.remarks.filter(({ reason }) => reason.includes('is no team')),
            []
        );
        await take(['openfootball-clubs']);
    });

    it('has no team with results from two sources, or under two spellings, within a day', async () => {
        await query('ANALYZE matches');
        const doubles = await query(
            `SELECT league_id, kickoff, team FROM (
                 SELECT league_id, kickoff, team, source, spelling, lag(kickoff) OVER turns AS last_kickoff,
                     lag(source) OVER turns AS last_source, lag(spelling) OVER turns AS last_spelling
                 FROM matches, LATERAL (VALUES (home_team_id, home_spelling_id), (away_team_id, away_spelling_id)) AS side (team, spelling)
                 WHERE status = 'finished' WINDOW turns AS (PARTITION BY team ORDER BY kickoff)
             ) AS outings
             WHERE kickoff - last_kickoff < interval '30 hours' AND (source, spelling) <> (last_source, last_spelling)`
        );
        assert.deepEqual(doubles, []);
    });

    it('has no pairing twice in a season of the leagues that meet once at each ground', async () => {
        const doubles = await query(
            `SELECT league_id, season FROM matches WHERE league_id ~ '^(eng|es|de|it|fr|nl|pt|br)\\.[1-5]$' AND NOT play_off
                 AND status = 'finished' GROUP BY league_id, season HAVING count(*) > count(DISTINCT (home_team_id, away_team_id))`
        );
        assert.deepEqual(doubles, []);
    });
});
