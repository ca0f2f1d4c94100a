import fc from 'fast-check';
import {
    AGGREGATIONS,
    COMPARATORS,
    countsMatches,
    modeOf,
    scopesFor,
    SUBJECTS,
    takesMeasure,
    thresholdRange,
    venuesFor,
    type Criterion,
} from '..';
import { MEASURE_KEYS, MEASURES } from '../../measures';

/** Any criterion that can run, with thresholds that small made-up figures reach. */
export const validCriterion = (maxWindow: number): fc.Arbitrary<Criterion> =>
    fc.constantFrom(...SUBJECTS).chain((subject) =>
        fc
            .record({
                venue: fc.constantFrom(...venuesFor(subject)),
                scope: fc.constantFrom(...scopesFor(subject)),
                window: fc.integer({ min: 1, max: maxWindow }),
                measureKey: fc.constantFrom(...MEASURE_KEYS.filter((key) => takesMeasure(subject, MEASURES[key]))),
                aggregation: fc.constantFrom(...AGGREGATIONS),
                comparator: fc.constantFrom(...COMPARATORS),
                perMatchComparator: fc.constantFrom(...COMPARATORS),
                halves: fc.nat(6),
                quarters: fc.nat(16),
            })
            .map(({ scope, perMatchComparator, halves, quarters, ...fields }) => {
                const start: Criterion = { subject, ...fields, ...(scope !== 'all' && { scope }), threshold: 0 };
                const mode = modeOf(start);
                const { yesNo, least } = MEASURES[fields.measureKey];
                const condition = yesNo
                    ? { perMatchComparator: 'eq' as const, perMatchValue: 1 }
                    : { perMatchComparator, perMatchValue: halves / 2 - (least < 0 ? 1 : 0) };
                const matches = quarters % (Math.min(thresholdRange(start).most, 6) + 1);
                const threshold = countsMatches(start) ? matches : mode === 'share' ? quarters * 6.25 : quarters / 4;
                return { ...start, ...((mode === 'count' || mode === 'share') && condition), threshold };
            })
    );
