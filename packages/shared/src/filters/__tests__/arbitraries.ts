import fc from 'fast-check';
import { AGGREGATIONS, COMPARATORS, countsMatches, SUBJECTS, VENUES, withMeasure, type Criterion } from '..';
import { MEASURE_KEYS, MEASURES } from '../../measures';

export const validCriterion = (maxWindow: number): fc.Arbitrary<Criterion> =>
    fc
        .record({
            subject: fc.constantFrom(...SUBJECTS),
            venue: fc.constantFrom(...VENUES),
            window: fc.integer({ min: 1, max: maxWindow }),
            key: fc.constantFrom(...MEASURE_KEYS),
            aggregation: fc.constantFrom(...AGGREGATIONS),
            comparator: fc.constantFrom(...COMPARATORS),
            perMatchComparator: fc.constantFrom(...COMPARATORS),
            halves: fc.nat(6),
            quarters: fc.nat(16),
        })
        .map(({ key, aggregation, comparator, perMatchComparator, halves, quarters, ...scope }) => {
            const start = withMeasure(scope, key, aggregation);
            const threshold = countsMatches(start) ? quarters % (scope.window + 1) : quarters / 4;
            const { yesNo, signed } = MEASURES[key];
            const condition = start.perMatchComparator &&
                !yesNo && { perMatchComparator, perMatchValue: halves / 2 - (signed ? 1 : 0) };
            return { ...start, ...condition, comparator, threshold };
        });
