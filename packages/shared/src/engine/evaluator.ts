import { isValidCriterion, type Criterion } from '../filters';
import { findMeasure } from '../measures';
import type { Clubs } from './clubs';
import type { Fixture } from './fixtures';
import { readHistories } from './history';
import { lineUp, type Lineup, type Positions } from './lineup';
import { scorerOf, type Reading } from './scoring';
import { readTables } from './table';

/** Writes the criterion's value at each position, or `NaN` for none. One that does not validate never has a value. */
export function evaluate(
    criterion: Criterion,
    lineup: Lineup,
    positions: Positions,
    values: Float64Array,
    readings?: Reading[]
): void {
    const measure = findMeasure(criterion.measureKey);
    if (!measure || !isValidCriterion(criterion)) {
        values.fill(NaN);
    } else if (measure.kind === 'table') {
        readTables(criterion.subject, measure, lineup, positions, values);
    } else {
        readHistories(criterion, scorerOf(criterion, measure, readings), lineup, positions, values);
    }
}

/** The same for one fixture, adding the matches that were looked at to `readings`. */
export function evaluateOne(criterion: Criterion, clubs: Clubs, { league, match }: Fixture, readings: Reading[]): number | null {
    const values = new Float64Array(1);
    evaluate(criterion, lineUp(clubs, [{ league, end: 1 }], Uint16Array.of(match)), Int32Array.of(0), values, readings);
    return Number.isNaN(values[0]) ? null : values[0];
}
