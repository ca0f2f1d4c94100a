import fc from 'fast-check';
import type { FootballIndex, LookBack, Proof } from '..';
import type { Criterion, FilterQuery } from '../../filters';
import { MEASURES, PER_MATCH_MEASURE_KEYS, type MatchMeasure } from '../../measures';
import { buildIndex } from '../../testing';
import { candidates, divide, evaluate, matchValue, pastCandidates, type League, type Match } from './naive';
import { anyQuestion, anyWorld } from './worlds';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 50);

const naively = (world: League[], fixture: Match, criteria: Criterion[], now: number) => ({
    id: fixture.id,
    criteria: criteria.map((criterion) => evaluate(world, fixture, criterion, now)),
});

const readingsOf = ({ match, criteria }: Proof) => ({
    id: match.id,
    criteria: criteria.map(({ passed, value, parts }) => ({
        passed,
        value,
        parts: parts.map(({ value, rows, unresolved }) => ({ value, read: rows.map((row) => row.match.id), unresolved })),
    })),
});

/** Compares what the naive evaluator states, and leaves out the rest. */
function expectAgreement(proof: Proof, expected: ReturnType<typeof naively>) {
    const found = readingsOf(proof);
    found.criteria.forEach((criterion: any, position) => {
        if (!('value' in expected.criteria[position])) delete criterion.value;
        criterion.parts.forEach(
            (part: any, at: number) => 'unresolved' in expected.criteria[position].parts[at] || delete part.unresolved
        );
    });
    expect(found).toEqual(expected);
}

function lookBack(index: FootballIndex, query: FilterQuery, days: number, now: number): LookBack {
    const steps = index.lookBack(query, days, now);
    for (;;) {
        const step = steps.next();
        if (step.done) return step.value;
    }
}

function average(values: (number | null)[], times = 1) {
    const known = values.filter((value) => value !== null);
    const hundredths = known.reduce((total, value) => total + Math.round(100 * value), 0);
    return known.length > 0 ? { value: divide(times * hundredths, 100 * known.length), matches: known.length } : null;
}

function tallyOf(matches: Match[]) {
    const values = (measure: MatchMeasure) => matches.map((match) => matchValue(measure, match, 'home'));
    return {
        matches: matches.length,
        homeWin: average(values(MEASURES.win), 100),
        draw: average(values(MEASURES.draw), 100),
        awayWin: average(values(MEASURES.loss), 100),
        overTwoAndAHalf: average(
            values(MEASURES.totalGoals).map((goals) => goals && Number(goals > 2.5)),
            100
        ),
        bothScored: average(values(MEASURES.bothScored), 100),
        goals: average(values(MEASURES.totalGoals)),
        corners: average(values(MEASURES.totalCorners)),
        cards: average(values(MEASURES.totalCards)),
    };
}

test('one index agrees with a naive evaluator, question after question and as the time changes', () => {
    fc.assert(
        fc.property(anyWorld, fc.array(anyQuestion, { minLength: 3, maxLength: 5 }), (world, questions) => {
            const index = buildIndex(...world);
            for (const { now, ...query } of [...questions, { ...questions[0], now: questions[1].now }]) {
                const expected = candidates(world, query, now).map((fixture) => naively(world, fixture, query.criteria, now));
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
                for (const fixture of expected) expectAgreement(index.proof(query.criteria, fixture.id, now)!, fixture);

                const verdicts = matches.map(({ id }) => index.verdict(query.criteria, id, now)!);
                expect(index.values(query, now).map(({ values }) => [...values])).toEqual(
                    query.criteria.map((_, at) => verdicts.map(({ criteria }) => criteria[at].value))
                );
            }
        }),
        { seed: 2027, numRuns: RUNS }
    );
});

test('looking back finds and tallies the matches that a naive evaluator does', () => {
    fc.assert(
        fc.property(anyWorld, anyQuestion, fc.integer({ min: 1, max: 30 }), (world, { now, ...question }, days) => {
            const index = buildIndex(...world);
            const all = pastCandidates(world, question, days, now);
            for (const criteria of [question.criteria, ...question.criteria.map((criterion) => [criterion])]) {
                const found = all.filter((match) => naively(world, match, criteria, now).criteria.every(({ passed }) => passed));
                const back = lookBack(index, { ...question, criteria }, days, now);
                const kickoffs = found.map(({ kickoff }) => kickoff).sort((a, b) => b - a);
                expect(back.latest(3).map(({ kickoff }) => kickoff)).toEqual(kickoffs.slice(0, 3));
                expect(
                    back
                        .latest(Infinity)
                        .map(({ id }) => id)
                        .sort()
                ).toEqual(found.map(({ id }) => id).sort());
                expect([back.found, back.all]).toEqual([tallyOf(found), tallyOf(all)]);
            }
            // Neither what the index has kept nor a look-back that was left half done changes another period's answer.
            index.lookBack(question, days + 3, now).next();
            expect(lookBack(index, question, days + 3, now).all).toEqual(tallyOf(pastCandidates(world, question, days + 3, now)));
            for (const match of all.slice(0, 20)) {
                expectAgreement(index.proof(question.criteria, match.id, now)!, naively(world, match, question.criteria, now));
            }
        }),
        { seed: 2028, numRuns: RUNS }
    );
});

test('removing all later matches changes no past verdict', () => {
    fc.assert(
        fc.property(anyWorld, anyQuestion, (world, { now, criteria, ...query }) => {
            const index = buildIndex(...world);
            for (const match of pastCandidates(world, { ...query, criteria }, 30, now).slice(0, 8)) {
                const isKept = (other: Match) => other === match || other.kickoff < match.kickoff;
                const earlier = buildIndex(...world.map((league) => ({ ...league, matches: league.matches.filter(isKept) })));
                expect(readingsOf(earlier.proof(criteria, match.id, now)!)).toEqual(
                    readingsOf(index.proof(criteria, match.id, now)!)
                );
            }
        }),
        { seed: 2029, numRuns: RUNS }
    );
});

test("season averages are those of the season's matches that have the figure", () => {
    const anyVenue = fc.constantFrom('home', 'away', 'all' as const);
    fc.assert(
        fc.property(
            anyWorld,
            fc.constantFrom(...PER_MATCH_MEASURE_KEYS),
            anyVenue,
            fc.boolean(),
            ([sketch], key, venue, byStage) => {
                const index = buildIndex(sketch);
                const [league] = index.leagues;
                const stage = byStage ? league.standingsStage! : undefined;
                const results = sketch.matches.filter(({ status, season }) => status === 'finished' && season === sketch.season);
                const valuesOf = (team?: string) =>
                    (['home', 'away'] as const)
                        .filter((side) => venue === 'all' || venue === side)
                        .flatMap((side) =>
                            results
                                .filter((match) => !team || match[side] === team)
                                .map((match) => matchValue(MEASURES[key], match, side))
                        );

                expect(index.teamAverages(league, key, { venue, stage })).toEqual(
                    league.teamIds.map((team) => average(valuesOf(team)))
                );
                expect(index.leagueAverage(league, key, { venue, stage })?.value).toBe(average(valuesOf())?.value);
            }
        ),
        { seed: 2030, numRuns: RUNS }
    );
});
