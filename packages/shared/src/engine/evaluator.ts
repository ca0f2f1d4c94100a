import { isValidCriterion, type Criterion } from '../filters';
import { findMeasure } from '../measures';
import type { Clubs } from './clubs';
import { toFixtureColumns, type FixtureColumns, type Positions } from './fixtureColumns';
import type { Fixture } from './fixtures';
import { readHistories } from './history';
import { valueReaderOf, type ExaminedMatch } from './matchValueReader';
import { readTables } from './table';

/** Writes the criterion's value at each position, or `NaN` for none. One that does not validate never has a value. */
export function evaluate(
    criterion: Criterion,
    fixtureColumns: FixtureColumns,
    positions: Positions,
    values: Float64Array,
    examined?: ExaminedMatch[]
): void {
    const measure = findMeasure(criterion.measureKey);
    if (!measure || !isValidCriterion(criterion) || !['home', 'away'].includes(criterion.subject)) {
        values.fill(NaN);
    } else if (measure.kind === 'table') {
        readTables(criterion.subject as 'home', measure, fixtureColumns, positions, values);
    } else {
        readHistories(criterion, valueReaderOf(criterion, measure, examined), fixtureColumns, positions, values);
    }
}

/** The same for one fixture, adding the matches that were looked at to `readings`. */
export function evaluateOne(
    criterion: Criterion,
    clubs: Clubs,
    { league, match }: Fixture,
    examined: ExaminedMatch[]
): number | null {
    const values = new Float64Array(1);
    evaluate(criterion, toFixtureColumns(clubs, [{ league, end: 1 }], Uint16Array.of(match)), Int32Array.of(0), values, examined);
    return Number.isNaN(values[0]) ? null : values[0];
}
