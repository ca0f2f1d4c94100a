import fc from 'fast-check';
import { DAY, type Snapshot } from '../football';
import { buildSnapshot, type MatchSketch } from './buildSnapshot';

const TEAMS = ['Ash', 'Başak', '浦和', 'Elm', 'Oak "1900"'];

const maybe = <Value>(value: fc.Arbitrary<Value>): fc.Arbitrary<Value | undefined> => fc.option(value, { nil: undefined, freq: 2 });
const pair = (most: number): fc.Arbitrary<[number, number | null] | undefined> =>
    maybe(fc.tuple(fc.nat(most), fc.option(fc.nat(most))));

const match: fc.Arbitrary<MatchSketch> = fc
    .record({
        id: fc.nat(15).map((number) => `m${number}`),
        kickoff: fc.nat(9).map((day) => Date.UTC(2026, 8, 1) + day * DAY),
        teams: fc.shuffledSubarray(TEAMS, { minLength: 2, maxLength: 2 }),
        inSeason: fc.boolean(),
        timeKnown: fc.boolean(),
        playOff: fc.boolean(),
        referee: maybe(fc.constantFrom('Núñez', 'Whistle')),
        score: pair(3),
        corners: pair(127),
        xg: pair(3000),
        shootOut: pair(5),
    })
    .map(({ teams: [home, away], ...rest }) => ({ home, away, ...rest }));

const team = fc.constantFrom(...TEAMS);
const row = fc.record({
    team,
    group: fc.constantFrom('East', 'West'),
    played: fc.nat(2),
    points: fc.integer({ min: -2, max: 2 }),
    goalDiff: fc.nat(2),
});

/** Small snapshots that draw on few ids and names, so that any two have some of them in common. */
export const anyLeague: fc.Arbitrary<Snapshot> = fc
    .record({
        name: fc.constantFrom('Premier League', 'Süper Lig'),
        matches: fc.uniqueArray(match, { selector: ({ id }) => id, maxLength: 12 }),
        table: fc.uniqueArray(row, { selector: (listed) => listed.team }),
        players: fc.array(fc.record({ name: fc.constantFrom('Işık', 'Striker'), team, goals: maybe(fc.nat(2)) }), { maxLength: 4 }),
        spellings: fc.dictionary(team, fc.subarray(['Ash FC', 'Ashers'])),
    })
    .map((sketch) => JSON.parse(JSON.stringify(buildSnapshot(sketch))));
