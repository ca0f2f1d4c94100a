import { isValidCriterion, type Criterion } from '../filters';
import { findMeasure, readTableMeasure } from '../measures';
import type { Clubs } from './clubs';
import type { Fixture } from './fixtures';
import { readHistories } from './history';
import { lineUp, type Lineup, type Positions } from './lineup';
import { scorerOf, type Reading } from './scoring';
import { placeOf } from './table';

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
        const { clubs, leagues, matches } = lineup;
        for (let at = 0, { length } = positions; at < length; at++) {
            const position = positions[at];
            const place = placeOf(clubs, leagues[position], matches[position], criterion.subject, measure);
            values[position] = (place && readTableMeasure(measure, place)) ?? NaN;
        }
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
