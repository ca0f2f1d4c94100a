import fc from 'fast-check';
import { validCriterion } from '../../filters/__tests__/arbitraries';
import { historyCutoff, HOUR, MATCH_STATUSES, meetingsCutoff } from '../../football';
import { FIGURE_FIELDS, type League } from './naive';

/** Two days before the cut-off moves. */
const START = Date.parse('2026-12-30T12:00Z');
const SEASONS = ['2025/26', '2026/27'];

/** Some teams keep to one league, `C` and `D` also play in a cup, and `D` and `E` have changed division. */
const TEAMS = { 'xx.1': [...'ABCDE'], 'xx.2': [...'DEFG'], 'xx.cup': [...'CDH'] };
const REFEREES = { 'xx.1': ['Oak', 'Elm'], 'xx.2': ['Elm', 'Ash'], 'xx.cup': ['Oak'] };

const rarely = <Value>(rare: fc.Arbitrary<Value>, usual: fc.Arbitrary<Value>, weight = 12) =>
    fc.oneof({ arbitrary: usual, weight }, { arbitrary: rare, weight: 1 });
const hoursFrom = (time: number, min: number, max: number) => fc.integer({ min, max }).map((steps) => time + steps * 4 * HOUR);

const FIGURE_VALUES = [null, 15, 16, 17, 127, ...Array.from({ length: 60 }, (_, at) => at % 3)];

/** Every figure of a match from one number, since generating each by itself would take most of the test's time. */
function figuresFrom(seed: number, lacksCorners: boolean) {
    const next = () => FIGURE_VALUES[(seed = (seed * 48271) % 2147483647) % FIGURE_VALUES.length];
    const fields = FIGURE_FIELDS.filter((field) => !lacksCorners || field !== 'corners');
    const pairOf = (field: string) => [next(), next()].map((value) => value && (field === 'xg' ? value * 23 : value));
    return Object.fromEntries(fields.map((field) => [field, pairOf(field)]));
}

function anyLeague(id: keyof typeof TEAMS, maxLength: number): fc.Arbitrary<League> {
    const common = {
        teams: fc.shuffledSubarray(TEAMS[id], { minLength: 2, maxLength: 2 }),
        referee: rarely<string | undefined>(fc.constant(undefined), fc.constantFrom(...REFEREES[id]), 4),
        isOfOtherSeason: rarely(fc.constant(true), fc.constant(false), 150),
    };
    const aroundCutoffs = fc.oneof(hoursFrom(historyCutoff(START), -3, 3), hoursFrom(meetingsCutoff(START), -2, 2));
    const past = fc.record({
        ...common,
        kickoff: rarely(fc.oneof(aroundCutoffs, hoursFrom(START, 0, 20)), hoursFrom(START, -150, -1), 5),
        status: rarely(fc.constantFrom(...MATCH_STATUSES), fc.constant('finished' as const)),
        seed: fc.integer({ min: 1, max: 2 ** 30 }),
    });
    const coming = fc.record({
        ...common,
        kickoff: hoursFrom(START, -3, 40),
        status: fc.constantFrom(...MATCH_STATUSES.slice(0, 3)),
        seed: fc.constant(0),
    });
    const row = fc.record({
        played: fc.nat(9),
        points: fc.nat(9),
        goalDiff: fc.integer({ min: -4, max: 4 }),
        group: id === 'xx.1' ? fc.constantFrom('North', 'North', 'South') : fc.constant(undefined),
    });
    const table = fc
        .tuple(fc.shuffledSubarray(TEAMS[id], { minLength: 2 }), fc.array(row, { minLength: 5, maxLength: 5 }))
        .map(([ranked, rows]) => ranked.map((team, above) => ({ team, ...rows[above] })));

    return fc
        .tuple(fc.array(past, { maxLength, size: 'max' }), fc.array(coming, { minLength: 2, maxLength: 8 }), table, table)
        .map(([played, fixtures, ...tables]) => ({
            id,
            kind: id === 'xx.cup' ? 'cup' : 'league',
            season: SEASONS[1],
            matches: [...played, ...fixtures].map(({ teams: [home, away], seed, isOfOtherSeason, ...match }, number) => ({
                ...match,
                ...(seed > 0 && figuresFrom(seed, id === 'xx.2')),
                home,
                away,
                id: `${number}/${id}`,
                season: SEASONS[Number(match.kickoff > START - 400 * HOUR !== isOfOtherSeason)],
            })),
            stages: id === 'xx.cup' ? [] : SEASONS.map((season, number) => ({ season, table: tables[number] })),
        }));
}

/** Small leagues full of awkward cases: gaps, odd scores, shared clubs and referees, groups, and seasons that overlap. */
export const anyWorld = fc.tuple(anyLeague('xx.1', 70), anyLeague('xx.2', 70), anyLeague('xx.cup', 10));

export const anyQuestion = fc.record({
    now: hoursFrom(START, 0, 15),
    criteria: fc.array(validCriterion(5), { minLength: 1, maxLength: 4 }),
    daysAhead: fc.integer({ min: 1, max: 14 }),
    leagueIds: rarely(fc.subarray(['xx.1', 'xx.cup', 'unknown']), fc.constant([])),
});
