import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { HOUR } from '@football-filter/shared';
import { groupBy } from '../packages/api/src/utils/collections';
import { importing, type ServedMatch } from './importing';

const TWO_SOURCES = ['openfootball-clubs', 'openfootball/england', 'openfootball/espana', 'football-data/2024-25'];

const seasonOf = ({ leagueId, season }: ServedMatch): string => `${leagueId} ${season}`;
const isResult = ({ status }: ServedMatch): boolean => status === 'finished';
const describeMatch = (match: ServedMatch): string =>
    `${match.leagueId} ${new Date(match.kickoff).toISOString()} ${match.homeTeam.name} v ${match.awayTeam.name}`;

describe('two sources of the same seasons', () => {
    const [forwards, backwards] = [importing(), importing()];
    before(async () => {
        for (const folder of TWO_SOURCES) await forwards.take([folder]);
        for (const folder of TWO_SOURCES.toReversed()) await backwards.take([folder]);
    });

    it('give the Premier League and La Liga 2024/25 20 teams and 380 matches, with corners', async () => {
        const seasons = groupBy(await forwards.matches(), seasonOf);
        for (const matches of ['eng.1 2024/25', 'es.1 2024/25'].map((key) => seasons.get(key)!)) {
            const withCorners = matches.filter(({ homeCorners }) => homeCorners !== null);
            assert.deepEqual([new Set(matches.map(({ home }) => home)).size, matches.length, withCorners.length], [20, 380, 380]);
        }
    });

    it('serve the same in either order, ids aside', async () => {
        const contentOf = (matches: ServedMatch[]): string[] =>
            matches
                .map((match) => JSON.stringify(match, (key, value) => (['id', 'home', 'away'].includes(key) ? undefined : value)))
                .sort();
        assert.deepEqual(contentOf(await backwards.matches()), contentOf(await forwards.matches()));
    });
});

describe('without alias lists', () => {
    const { take, matches } = importing();
    before(() => take(['espana', 'europe/france', 'europe/portugal', 'europe/netherlands'].map((name) => `openfootball/${name}`)));

    for (const club of ['Racing Club de Santander', 'ES Troyes', 'RC Deportivo', 'Cambuur-', 'Viseu FC', 'Willem II']) {
        it(`"${club}" of 2026/27 keeps its second-division history`, async () => {
            const all = await matches();
            const fixtures = all.filter(
                ({ season, homeTeam }) => season === '2026/27' && [homeTeam.name, ...homeTeam.spellings].join().includes(club)
            );
            const ids = new Set(fixtures.map(({ home }) => home));
            assert(all.some((match) => match.leagueId.endsWith('.2') && isResult(match) && ids.has(match.home)));
        });
    }
});

describe('every source in one database', () => {
    const { take, matches } = importing();
    const countMatches = async (): Promise<string[]> =>
        [...groupBy(await matches(), seasonOf)].map(([key, { length }]) => `${key} ${length}`);
    before(() => take(['openfootball']));

    it('football.json adds nothing to a season that Football.TXT has given', async () => {
        const seasons = await countMatches();
        await take(['openfootball-json']);
        const now = new Set(await countMatches());
        assert.deepEqual(
            seasons.filter((season) => !now.has(season)),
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

    it('has no team with two results within a day, in the countries that several sources cover', async () => {
        const results = (await matches()).filter(
            (match) => isResult(match) && /^(eng|sco|es|de|it|fr|nl|be|pt|tr|gr|br|ar|jp|mx|us)\./.test(match.leagueId)
        );
        const sides = results
            .sort((one, other) => one.kickoff - other.kickoff)
            .flatMap((match) => [match.home, match.away].map((team) => ({ team, match })));
        const doubles = [...groupBy(sides, ({ team }) => team).values()].flatMap((played) =>
            played.filter(({ match }, index) => index > 0 && match.kickoff - played[index - 1].match.kickoff < 20 * HOUR)
        );
        assert.deepEqual(
            doubles.map(({ match }) => describeMatch(match)),
            []
        );
    });

    it('has no pairing twice in a season of the leagues that meet once at each ground', async () => {
        const results = (await matches()).filter(
            (match) => isResult(match) && !match.playOff && /^(eng|es|de|it|fr|nl|pt|br)\.[1-5]$/.test(match.leagueId)
        );
        const meetings = groupBy(results, (match) => `${seasonOf(match)} ${match.home} ${match.away}`);
        assert.deepEqual(
            [...meetings.values()]
                .filter(({ length }) => length > 1)
                .flat()
                .map(describeMatch),
            []
        );
    });
});
