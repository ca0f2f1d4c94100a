import { isValidCriterion, MAX_CRITERIA, modeOf, rangeOf, type Criterion } from '../filters';
import { evaluate } from './evaluator';
import type { FixtureColumns, Positions } from './fixtureColumns';

/** Room for a full filter and a few edits. The least recently used criterion makes way. */
const CAPACITY = MAX_CRITERIA + 3;
const UNREAD = Infinity;

/** All that decides a criterion's values. The comparator and threshold only judge them, so editing those costs nothing. */
function keyOf(criterion: Criterion): string {
    const { subject, venue, window, measureKey, perMatchComparator, perMatchValue } = criterion;
    const mode = modeOf(criterion);
    if (mode === 'table') return [subject, measureKey].join();
    return [subject, measureKey, mode, venue, window, ...(mode === 'count' ? [perMatchComparator, perMatchValue] : [])].join();
}

/** Those of the positions whose value is in the range. */
function within(positions: Positions, values: Float64Array, [least, most]: [number, number]): Positions {
    const kept = new Int32Array(positions.length);
    let count = 0;
    for (let at = 0, { length } = positions; at < length; at++) {
        const position = positions[at];
        const value = values[position];
        if (value >= least && value <= most) kept[count++] = position;
    }
    return kept.subarray(0, count);
}

/** Each criterion's values for a list of fixtures, worked out when first needed. */
export class ValueCache {
    private readonly columns = new Map<string, Float64Array>();

    constructor(private readonly fixtureColumns: FixtureColumns) {}

    /** By fixture, and filled in at the given positions at least. No value is `NaN`, which fails every comparison. */
    valuesOf(criterion: Criterion, positions: Positions): Float64Array {
        const { columns, fixtureColumns } = this;
        const key = isValidCriterion(criterion) ? keyOf(criterion) : 'invalid';
        const known = columns.get(key);
        const values = known ?? new Float64Array(fixtureColumns.matches.length).fill(UNREAD);
        columns.delete(key);
        columns.set(key, values);
        if (columns.size > CAPACITY) columns.delete([...columns.keys()][0]);

        const unread = known ? within(positions, values, [UNREAD, UNREAD]) : positions;
        if (unread.length > 0) evaluate(criterion, fixtureColumns, unread, values);
        return values;
    }

    /** Those of the positions whose fixtures meet the criterion. */
    passing(criterion: Criterion, positions: Positions): Positions {
        return within(positions, this.valuesOf(criterion, positions), rangeOf(criterion.comparator, criterion.threshold));
    }
}
