import fc from 'fast-check';
import { validCriterion } from '../../filters/__tests__/arbitraries';
import { historyCutoff, HOUR, MATCH_STATUSES } from '../../football';
import { buildIndex } from '../../testing';
import { candidates, evaluate, holds, type League } from './naive';

/** Two days before the cut-off moves. */
const START = Date.parse('2026-12-30T12:00Z');

/** Some teams keep to one league, `C` and `D` also play in a cup, and `D` has changed division. */
const TEAMS = { 'xx.1': [...'ABCD'], 'xx.2': [...'DEFG'], 'xx.cup': [...'CDH'] };

const rarely = <Value>(rare: fc.Arbitrary<Value>, usual: fc.Arbitrary<Value>) =>
    fc.oneof({ arbitrary: usual, weight: 12 }, { arbitrary: rare, weight: 1 });
const figure = rarely<number | null>(fc.constantFrom(null, 15, 16, 17, 127), fc.nat(2));
const pair = fc.tuple(figure, figure);
const hoursFrom = (time: number, min: number, max: number) => fc.integer({ min, max }).map((steps) => time + steps * 4 * HOUR);

function anyLeague(id: keyof typeof TEAMS, maxLength: number): fc.Arbitrary<League> {
    const teams = fc.shuffledSubarray(TEAMS[id], { minLength: 2, maxLength: 2 });
    const past = fc.record({
        teams,
        kickoff: rarely(fc.oneof(hoursFrom(historyCutoff(START), -3, 3), hoursFrom(START, 0, 20)), hoursFrom(START, -150, -1)),
        status: rarely(fc.constantFrom(...MATCH_STATUSES), fc.constant('finished' as const)),
        ...{ score: pair, halfTime: pair, yellowCards: pair, redCards: pair, ...(id !== 'xx.2' && { corners: pair }) },
    });
    const coming = fc.record({ teams, kickoff: hoursFrom(START, -3, 40), status: fc.constantFrom(...MATCH_STATUSES.slice(0, 3)) });
    const row = fc.record({ played: fc.nat(9), points: fc.nat(9), goalDiff: fc.integer({ min: -4, max: 4 }) });
    return fc
        .tuple(
            fc.array(past, { maxLength, size: 'max' }),
            fc.array(coming, { minLength: 2, maxLength: 10 }),
            fc.shuffledSubarray(TEAMS[id]),
            fc.array(row, { minLength: 4 })
        )
        .map(([played, fixtures, ranked, rows]) => ({
            id,
            kind: id === 'xx.cup' ? 'cup' : 'league',
            matches: [...played, ...fixtures].map(({ teams: [home, away], ...match }, number) => ({
                ...match,
                home,
                away,
                id: `${number}/${id}`,
            })),
            table: id === 'xx.cup' ? [] : ranked.map((team, above) => ({ team, ...rows[above] })),
        }));
}

const anyQuestion = fc.record({
    now: hoursFrom(START, 0, 15),
    criteria: fc.array(validCriterion(6), { minLength: 1, maxLength: 4 }),
    daysAhead: fc.integer({ min: 1, max: 14 }),
    leagueIds: rarely(fc.subarray(['xx.1', 'xx.cup', 'unknown']), fc.constant([])),
});

test('one index agrees with a naive evaluator, question after question and as the time changes', () => {
    const anyWorld = fc.tuple(anyLeague('xx.1', 70), anyLeague('xx.2', 70), anyLeague('xx.cup', 8));
    fc.assert(
        fc.property(anyWorld, fc.array(anyQuestion, { minLength: 3, maxLength: 5 }), (world, questions) => {
            const index = buildIndex(...world);
            for (const { now, ...query } of [...questions, { ...questions[0], now: questions[1].now }]) {
                const expected = candidates(world, query, now).map((fixture) => ({
                    id: fixture.id,
                    criteria: query.criteria.map((criterion) => {
                        const { value, read } = evaluate(world, fixture, criterion, now);
                        return { value, read, passed: value !== null && holds(value, criterion.comparator, criterion.threshold) };
                    }),
                }));
                const failures = expected.map(({ id, criteria }) => [
                    id,
                    criteria.flatMap(({ passed }, at) => (passed ? [] : [at])),
                ]);

                const { candidateCount, matches } = index.run(query, now);
                const found = [
                    ...matches.map(({ id }) => [id, []]),
                    ...index.misses(query, now).map(({ match, failed }) => [match.id, failed]),
                ];
                expect(candidateCount).toBe(expected.length);
                expect(found.sort()).toEqual(failures.sort());
                expect(index.countAlone(query, now)).toEqual(
                    query.criteria.map((_, at) => expected.filter(({ criteria }) => criteria[at].passed).length)
                );

                const proved = expected.map(({ id }) => ({
                    id,
                    criteria: index
                        .proof(query.criteria, id, now)!
                        .criteria.map(({ value, rows, passed }) => ({ value, passed, read: rows.map(({ matchId }) => matchId) })),
                }));
                expect(proved).toEqual(expected);
            }
        }),
        { seed: 2027, numRuns: 150 }
    );
});
