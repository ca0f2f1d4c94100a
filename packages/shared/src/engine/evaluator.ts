import { isValidCriterion, satisfies, type Criterion } from '../filters';
import { findMeasure, readTableMeasure } from '../measures';
import { historyReader, type HistoryReader } from './history';
import { placeOf } from './table';

/** How a criterion gets its value. One that does not validate never has a value, and so never passes. */
export function evaluatorOf(criterion: Criterion): HistoryReader {
    const measure = findMeasure(criterion.measureKey);
    if (!measure || !isValidCriterion(criterion)) return () => null;
    if (measure.kind !== 'table') return historyReader(criterion, measure);

    return (fixture) => {
        const place = placeOf(fixture, criterion.subject);
        return place && readTableMeasure(measure, place);
    };
}

export function passes(value: number | null, { comparator, threshold }: Criterion): boolean {
    return value !== null && satisfies(value, comparator, threshold);
}
