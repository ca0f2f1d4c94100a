import { findMeasure, modeOf, type Criterion, type ProofRow } from '@football-filter/shared';

/** Whether each match gives a yes or a no, and not an amount. */
export function readsYesNo(criterion: Criterion): boolean {
    return modeOf(criterion) === 'streak' || !!findMeasure(criterion.measureKey)?.yesNo;
}

/** The level that a single match is held against. For a sum, that is the pace which would reach the threshold. */
export function perMatchLevel(criterion: Criterion): number | null {
    if (readsYesNo(criterion)) return null;
    const { aggregation, perMatchValue = null, threshold, window } = criterion;
    if (aggregation === 'count') return perMatchValue;
    return aggregation === 'sum' ? threshold / window : threshold;
}

/** Gives a value's height from 0 to 1 on a scale that holds every value, the level and zero. */
export function stripScale(rows: readonly ProofRow[], level: number | null): (value: number) => number {
    const values = [0, level ?? 0, ...rows.map(({ value }) => value ?? 0)];
    const lowest = Math.min(...values);
    const range = Math.max(...values) - lowest || 1;
    return (value) => (value - lowest) / range;
}
