import { DAY, FootballIndex, historyCutoff, isInPlay, MINUTE, packLeague, StoredLeague, TEMPLATES } from '@football-filter/shared';
import fc from 'fast-check';
import { CATALOGUE, findLeague, type CatalogueLeague } from '../../catalogue';
import { checkBatch } from '../../ingest/checks';
import { contentId } from '../../ingest/ids';
import type { MatchRecord } from '../../ingest/records';
import { buildSnapshot } from '../../snapshots/buildSnapshot';
import { groupBy } from '../../utils/collections';
import { sampleMatches, samplePlayers } from '../world';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const SEED = 20270106;

const anyTime = fc.integer({ min: 0, max: (4 * 365 * DAY) / MINUTE }).map((minutes) => NOW + minutes * MINUTE);
const leaguesOf = (...countryCodes: string[]) => CATALOGUE.filter(({ countryCode }) => countryCodes.includes(countryCode));
const keyOf = ({ leagueId, kickoff, home }: MatchRecord) => `${leagueId} ${kickoff} ${home.ident}`;
const byKey = (matches: MatchRecord[]) => new Map(matches.map((match) => [keyOf(match), JSON.stringify({ ...match, line: 0 })]));

function storedLeague(league: CatalogueLeague, now: number): StoredLeague {
    const records = sampleMatches([league], now).matches.sort((one, other) => one.kickoff - other.kickoff);
    const names = new Map(records.flatMap(({ home, away }) => [home, away]).map(({ ident, name }) => [contentId(ident!), name]));
    const teams = [...names].map(([id, name]) => ({ id, name }));
    const matches = records.map((match) => ({
        ...match,
        id: contentId(keyOf(match)),
        home: contentId(match.home.ident!),
        away: contentId(match.away.ident!),
    }));
    const { season } = matches.findLast(({ kickoff }) => kickoff < now)!;
    const stored = { revision: 1, season, seasonHandovers: [], teams, matches, players: [], deductions: [] };
    return new StoredLeague(packLeague(buildSnapshot(league, stored, now, true).snapshot));
}

describe('the sample world', () => {
    it('is the same whatever was generated before it, or beside it', () => {
        const alone = byKey(sampleMatches([findLeague('de.cup')!], NOW).matches);
        jest.isolateModules(() => {
            const fresh: typeof import('../world') = require('../world');
            const { matches } = fresh.sampleMatches(leaguesOf('DE').toReversed(), NOW);
            expect(byKey(matches.filter(({ leagueId }) => leagueId === 'de.cup'))).toEqual(alone);
        });
    });

    it('reaches the same state by a step from an earlier time as it does afresh', () => {
        const step = fc.integer({ min: 1, max: 30 * 24 * 60 }).map((minutes) => minutes * MINUTE);
        fc.assert(
            fc.property(fc.constantFrom(...CATALOGUE), anyTime, step, (league, since, gap) => {
                const [earlier, updates] = [sampleMatches([league], since), sampleMatches([league], since + gap, since)];
                const stepped = byKey([...earlier.matches, ...updates.matches]);
                const afresh = [...byKey(sampleMatches([league], since + gap).matches)];
                expect(afresh.filter(([key, match]) => stepped.get(key) !== match)).toEqual([]);
            }),
            { seed: SEED, numRuns: 30 }
        );
    });

    it('has a match in play at any time', () => {
        const hasLiveMatch = (time: number) =>
            CATALOGUE.some((league) => sampleMatches([league], time, time - DAY).matches.some(({ status }) => isInPlay(status)));
        fc.assert(fc.property(anyTime, hasLiveMatch), { seed: SEED, numRuns: 50, examples: [[Date.parse('2029-01-01T06:30Z')]] });
    });

    it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])('gives every template a fixture on the first day of month %i', (month) => {
        const now = Date.UTC(2027, month - 1, 1, 12);
        // Country by country, since a few of them are enough.
        let unmet = TEMPLATES;
        for (const leagues of groupBy(CATALOGUE, ({ countryCode }) => countryCode).values()) {
            if (unmet.length === 0) break;
            const index = new FootballIndex(leagues.map((league) => storedLeague(league, now)));
            unmet = unmet.filter((template) => index.run(template, now).matches.length === 0);
        }
        expect(unmet).toEqual([]);
    });
});

describe('a sample country', () => {
    const batch = sampleMatches(leaguesOf('GB-ENG'), NOW);
    const results = batch.matches.filter(({ status }) => status === 'finished');
    const withCards = results.filter(({ homeYellowCards }) => homeYellowCards !== null);

    it('passes every check of the ingest service', () => {
        expect(checkBatch(batch).remarks).toEqual([]);
        expect(checkBatch(samplePlayers(leaguesOf('GB-ENG'), NOW)).remarks).toEqual([]);
    });

    it('runs from the history cut-off to beyond the longest filter, with postponements', () => {
        const kickoffs = batch.matches.map(({ kickoff }) => kickoff);
        expect(Math.min(...kickoffs) - historyCutoff(NOW)).toBeLessThan(60 * DAY);
        expect(Math.max(...kickoffs)).toBeGreaterThan(NOW + 14 * DAY);
        expect(batch.matches.map(({ status }) => status)).toContain('postponed');
    });

    it.each<[string, MatchRecord[], (match: MatchRecord) => number, number, number]>([
        ['goals', results, (match) => match.homeGoals! + match.awayGoals!, 2.3, 3.2],
        ['first-half goals', results, (match) => match.homeGoalsHT! + match.awayGoalsHT!, 1, 1.5],
        ['home wins', results, (match) => Number(match.homeGoals! > match.awayGoals!), 0.4, 0.5],
        ['draws', results, (match) => Number(match.homeGoals === match.awayGoals), 0.2, 0.3],
        ['gaps in the cards', results, (match) => Number(match.homeYellowCards === null), 0.01, 0.05],
        ['corners', withCards, (match) => match.homeCorners! + match.awayCorners!, 9, 11],
        ['yellow cards', withCards, (match) => match.homeYellowCards! + match.awayYellowCards!, 3, 5.5],
        ['red cards', withCards, (match) => match.homeRedCards! + match.awayRedCards!, 0.1, 0.3],
    ])('has a plausible average of %s', (_name, matches, figureOf, least, most) => {
        const average = matches.reduce((sum, match) => sum + figureOf(match), 0) / matches.length;
        expect(average).toBeGreaterThan(least);
        expect(average).toBeLessThan(most);
    });

    it('never has a club play twice within a day', () => {
        const teamMatches = batch.matches.flatMap(({ home, away, kickoff }) =>
            [home, away].map(({ ident }) => ({ ident, kickoff }))
        );
        const gaps = [...groupBy(teamMatches, ({ ident }) => ident).values()].flatMap((ofClub) => {
            const kickoffs = ofClub.map(({ kickoff }) => kickoff).sort((one, other) => one - other);
            return kickoffs.slice(1).map((kickoff, before) => kickoff - kickoffs[before]);
        });
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(DAY);
    });
});
