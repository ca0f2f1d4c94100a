import {
    findMeasure,
    hasMatchCondition,
    joinsTwoTeams,
    modeOf,
    type Criterion,
    type MeasureKey,
    type PartProof,
} from '@football-filter/shared';
import { isOfATeam } from './proofWords';

/** Measures that ask how matches ended, and so are best shown as W, D and L. */
const OF_OUTCOMES = new Set<string>([
    'win',
    'draw',
    'loss',
    'points',
    'winStreak',
    'unbeatenStreak',
    'drawStreak',
    'noDrawStreak',
    'lossStreak',
    'winlessStreak',
] satisfies MeasureKey[]);

/** Whether each match gives a yes or a no, and not an amount. */
export function readsYesNo(criterion: Criterion): boolean {
    return modeOf(criterion) === 'streak' || !!findMeasure(criterion.measureKey)?.yesNo;
}

export const hasStrip = ({ available, rows }: PartProof): boolean => available > 0 && rows.length > 0;

export const showsOutcomes = ({ measureKey }: Criterion, part: PartProof): boolean =>
    OF_OUTCOMES.has(measureKey) && isOfATeam(part);

/** Amounts are bars, and all else is chips. */
export const showsChips = (criterion: Criterion, part: PartProof): boolean =>
    showsOutcomes(criterion, part) || readsYesNo(criterion);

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
