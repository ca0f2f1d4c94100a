import { countsMatches, MAX_CRITERIA, rangeOf, type Criterion } from '../filters';
import type { Positions } from './fixtureColumns';
import type { Miss } from './types';
import type { UpcomingFixtures } from './upcomingFixtures';

/** Further than any value can be from a threshold. */
const NO_VALUE_DISTANCE = 1;
/** What a failed criterion weighs: more than all distances together, so that one number orders by both. */
const FAILURE = MAX_CRITERIA + 1;

/** From 0 to 1, so that criteria of different scales can be added up. */
function distanceFrom(criterion: Criterion): (value: number) => number {
    const { window, threshold } = criterion;
    const scale = countsMatches(criterion) ? window : Math.max(1, threshold);
    return (value) => {
        const gap = Math.abs(value - threshold);
        return Number.isNaN(gap) ? NO_VALUE_DISTANCE : gap / (gap + scale);
    };
}

/** Nearest first: fewest failed criteria, then closest to their thresholds, then in the order of results. */
export function rankMisses({ values, summaries }: UpcomingFixtures, criteria: readonly Criterion[], candidates: Positions): Miss[] {
    const failed = new Array<number[] | undefined>(summaries.length);
    const remoteness = new Float64Array(summaries.length);
    criteria.forEach((criterion, number) => {
        const column = values.valuesOf(criterion, candidates);
        const [least, most] = rangeOf(criterion.comparator, criterion.threshold);
        const distanceOf = distanceFrom(criterion);
        candidates.forEach((position) => {
            const value = column[position];
            if (value >= least && value <= most) return;
            (failed[position] ??= []).push(number);
            remoteness[position] += FAILURE + distanceOf(value);
        });
    });
    const missed = candidates.filter((position) => remoteness[position] > 0).sort((a, b) => remoteness[a] - remoteness[b] || a - b);
    return Array.from(missed, (position) => ({ match: summaries[position], failed: failed[position]! }));
}
