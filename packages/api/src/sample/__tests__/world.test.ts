import {
    DAY,
    FIGURES,
    FootballIndex,
    isInPlay,
    meetingsCutoff,
    MINUTE,
    packLeague,
    parseSnapshot,
    StoredLeague,
    TEMPLATES,
} from '@football-filter/shared';
import fc from 'fast-check';
import { CATALOGUE, findLeague, type CatalogueLeague } from '../../catalogue';
import type { LeagueMatch } from '../../ingest/served/leagueRecords';
import { createLeagueService } from '../../services/league.service';
import { groupBy } from '../../utils/collections';
import { sampleRecords } from '../records';
import { createSampleWorld } from '../world';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const SEED = 20270106;

const anyTime = fc.integer({ min: 0, max: (4 * 365 * DAY) / MINUTE }).map((minutes) => NOW + minutes * MINUTE);
const leaguesOf = (countryCode: string) => CATALOGUE.filter((league) => league.countryCode === countryCode);
const isFinished = ({ status }: LeagueMatch) => status === 'finished';

function snapshotsOf(leagues: CatalogueLeague[], now: number) {
    const clock = () => now;
    return createLeagueService({ source: createSampleWorld(clock, leagues), clock }).snapshots();
}

describe('the sample world', () => {
    it('is the same whatever was generated before it', () => {
        const alone = JSON.stringify(sampleRecords(findLeague('de.cup')!, NOW));
        jest.isolateModules(() => {
            const fresh: typeof import('../records') = require('../records');
            const [cup] = leaguesOf('DE')
                .toSorted((one, other) => Number(one.id === 'de.cup') - Number(other.id === 'de.cup'))
                .map((league) => fresh.sampleRecords(league, NOW))
                .slice(-1);
            expect(JSON.stringify(cup)).toBe(alone);
        });
    });

    it('never changes a result, and changes a league’s matches only with its revision', async () => {
        const step = fc.integer({ min: 1, max: 12 * 60 }).map((minutes) => minutes * MINUTE);
        await fc.assert(
            fc.asyncProperty(fc.constantFrom(...CATALOGUE), anyTime, step, async (league, time, gap) => {
                const recordsAt = async (now: number) => (await createSampleWorld(() => now, [league]).records(league.id, 0))!;
                const [earlier, later] = [await recordsAt(time), await recordsAt(time + gap)];
                const results = new Map(earlier.matches.filter(isFinished).map((match) => [match.id, JSON.stringify(match)]));
                expect(
                    later.matches.filter((match) => results.has(match.id) && results.get(match.id) !== JSON.stringify(match))
                ).toEqual([]);
                expect(later.revision > earlier.revision || JSON.stringify(later) === JSON.stringify(earlier)).toBe(true);
            }),
            { seed: SEED, numRuns: 40 }
        );
    });

    it('has a match in play at any time', () => {
        const hasLiveMatch = (time: number) =>
            CATALOGUE.some((league) =>
                createSampleWorld(() => time, [league])
                    .changesSince(time - DAY)
                    .some(({ after }) => isInPlay(after))
            );
        fc.assert(fc.property(anyTime, hasLiveMatch), { seed: SEED, numRuns: 50, examples: [[Date.parse('2029-01-01T06:30Z')]] });
    });

    it.each([1, 3, 5, 7, 9, 11])('gives every template a fixture on the first day of month %i', async (month) => {
        const now = Date.UTC(2027, month - 1, 1, 12);
        // Country by country, since a few of them are enough.
        let unmet = TEMPLATES;
        for (const leagues of groupBy(CATALOGUE, ({ countryCode }) => countryCode).values()) {
            if (unmet.length === 0) break;
            const index = new FootballIndex((await snapshotsOf(leagues, now)).map((each) => new StoredLeague(packLeague(each))));
            unmet = unmet.filter((template) => index.run(template, now).matches.length === 0);
        }
        expect(unmet).toEqual([]);
    });
});

describe('a sample country', () => {
    const matches = leaguesOf('GB-ENG').flatMap((league) => sampleRecords(league, NOW).matches);
    const results = matches.filter(isFinished);
    const withCards = results.filter(({ homeYellowCards }) => homeYellowCards !== null);

    it('gives snapshots that a phone accepts', async () => {
        const snapshots = await snapshotsOf(leaguesOf('GB-ENG'), NOW);
        expect(new Set(snapshots.map((snapshot) => parseSnapshot(JSON.parse(JSON.stringify(snapshot))).status))).toEqual(
            new Set(['ok'])
        );
    });

    it('runs from the cut-off for meetings to beyond the longest filter, with postponements', () => {
        const kickoffs = matches.map(({ kickoff }) => kickoff);
        expect(Math.min(...kickoffs) - meetingsCutoff(NOW)).toBeLessThan(60 * DAY);
        expect(Math.max(...kickoffs)).toBeGreaterThan(NOW + 14 * DAY);
        expect(matches.map(({ status }) => status)).toContain('postponed');
    });

    it('has every figure that a measure can read', () => {
        expect(FIGURES.filter(({ home, ending }) => !ending && results.every((match) => match[home] === null))).toEqual([]);
    });

    it('has figures that agree with each other', () => {
        const agrees = (match: any) =>
            match.homeGoals <= match.homeShotsOnTarget &&
            match.homeShotsOnTarget <= match.homeShots &&
            match.homeCornersHT <= match.homeCorners &&
            match.homeEarlyGoals <= match.homeGoalsHT &&
            match.homeScoredFirst <= match.homeGoals;
        expect(withCards.filter((match) => !agrees(match))).toEqual([]);
    });

    it.each<[string, LeagueMatch[], (match: any) => number, number, number]>([
        ['goals', results, (match) => match.homeGoals + match.awayGoals, 2.3, 3.2],
        ['first-half goals', results, (match) => match.homeGoalsHT + match.awayGoalsHT, 1, 1.5],
        ['home wins', results, (match) => Number(match.homeGoals > match.awayGoals), 0.4, 0.5],
        ['draws', results, (match) => Number(match.homeGoals === match.awayGoals), 0.2, 0.3],
        ['gaps in the cards', results, (match) => Number(match.homeYellowCards === null), 0.01, 0.05],
        ['corners', withCards, (match) => match.homeCorners + match.awayCorners, 9, 11],
        ['yellow cards', withCards, (match) => match.homeYellowCards + match.awayYellowCards, 3, 5.5],
        ['red cards', withCards, (match) => match.homeRedCards + match.awayRedCards, 0.1, 0.3],
        ['shots on target', withCards, (match) => match.homeShotsOnTarget + match.awayShotsOnTarget, 7.5, 10],
        ['expected goals', results.filter(({ homeXg }) => homeXg !== null), (match) => match.homeXg + match.awayXg, 230, 320],
    ])('has a plausible average of %s', (_name, sample, figureOf, least, most) => {
        const average = sample.reduce((sum, match) => sum + figureOf(match), 0) / sample.length;
        expect(average).toBeGreaterThan(least);
        expect(average).toBeLessThan(most);
    });

    it('never has a club play twice within a day', () => {
        const teamMatches = matches.flatMap(({ home, away, kickoff }) => [home, away].map((team) => ({ team, kickoff })));
        const gaps = [...groupBy(teamMatches, ({ team }) => team).values()].flatMap((ofClub) => {
            const kickoffs = ofClub.map(({ kickoff }) => kickoff).sort((one, other) => one - other);
            return kickoffs.slice(1).map((kickoff, before) => kickoff - kickoffs[before]);
        });
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(DAY);
    });
});
