import { isValidCriterion, MAX_CRITERIA, modeOf, satisfies, type Criterion } from '../filters';
import { evaluatorOf } from './evaluator';
import type { Fixture } from './fixtures';

/** Room for a full filter and as many edits again. The least recently used criterion makes way. */
const CAPACITY = 2 * MAX_CRITERIA;
const UNREAD = Infinity;

/** All that decides a criterion's values. The comparator and threshold only judge them, so editing those costs nothing. */
function keyOf(criterion: Criterion): string {
    const { subject, venue, window, measureKey, perMatchComparator, perMatchValue } = criterion;
    const mode = modeOf(criterion);
    if (mode === 'table') return [subject, measureKey].join();
    return [subject, measureKey, mode, venue, window, ...(mode === 'count' ? [perMatchComparator, perMatchValue] : [])].join();
}

/** Each criterion's values for a list of fixtures, worked out when first needed. */
export class ValueCache {
    private readonly columns = new Map<string, Float64Array>();

    constructor(private readonly fixtures: readonly Fixture[]) {}

    /** By fixture, and filled in at the given positions at least. No value is `NaN`, which fails every comparison. */
    valuesOf(criterion: Criterion, positions: readonly number[]): Float64Array {
        const { fixtures } = this;
        if (!isValidCriterion(criterion)) return new Float64Array(fixtures.length).fill(NaN);

        const values = this.columnFor(keyOf(criterion));
        const evaluate = evaluatorOf(criterion);
        for (let at = 0, { length } = positions; at < length; at++) {
            const position = positions[at];
            if (values[position] === UNREAD) values[position] = evaluate(fixtures[position]) ?? NaN;
        }
        return values;
    }

    /** Those of the positions whose fixtures meet the criterion. */
    passing(criterion: Criterion, positions: readonly number[]): number[] {
        const values = this.valuesOf(criterion, positions);
        return positions.filter((position) => satisfies(values[position], criterion.comparator, criterion.threshold));
    }

    private columnFor(key: string): Float64Array {
        const { columns } = this;
        const column = columns.get(key) ?? new Float64Array(this.fixtures.length).fill(UNREAD);
        columns.delete(key);
        columns.set(key, column);
        if (columns.size > CAPACITY) columns.delete([...columns.keys()][0]);
        return column;
    }
}
