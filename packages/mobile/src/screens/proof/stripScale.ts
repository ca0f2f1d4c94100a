import { findMeasure, hasMatchCondition, joinsTwoTeams, modeOf, type Criterion, type PartProof } from '@football-filter/shared';

/** Whether each match gives a yes or a no, and not an amount. */
export function readsYesNo(criterion: Criterion): boolean {
    return modeOf(criterion) === 'streak' || !!findMeasure(criterion.measureKey)?.yesNo;
}

/**
 * The level that a single match is held against. For a sum, that is the pace which would reach the threshold.
 * One team's matches have none where the threshold is for the two teams together.
 */
export function perMatchLevel(criterion: Criterion, { available }: PartProof): number | null {
    const { subject, aggregation, perMatchValue = null, threshold } = criterion;
    if (readsYesNo(criterion)) return null;
    if (hasMatchCondition(criterion)) return perMatchValue;
    if (joinsTwoTeams(subject)) return null;
    return aggregation === 'sum' ? threshold / Math.max(available, criterion.window) : threshold;
}

/** Gives a value's height in whole pixels, on a scale that holds zero and every one of `values`. */
export function stripScale(values: readonly number[], height: number): (value: number) => number {
    const lowest = Math.min(0, ...values);
    const range = Math.max(0, ...values) - lowest || 1;
    return (value) => Math.round(((value - lowest) / range) * height);
}
