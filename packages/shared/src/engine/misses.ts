import { countsMatches, MAX_CRITERIA, type Criterion } from '../filters';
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
export function rankMisses(upcoming: UpcomingFixtures, criteria: readonly Criterion[], candidates: Positions): Miss[] {
    const { evaluation } = upcoming;
    const { length } = evaluation.fixtures.matches;
    const failed = new Array<number[] | null>(length).fill(null);
    const remoteness = new Float64Array(length);
    criteria.forEach((criterion, number) => {
        const values = evaluation.valuesOf(criterion, candidates);
        const passing = evaluation.matching([criterion], candidates);
        const distanceOf = distanceFrom(criterion);
        for (let at = 0, next = 0; at < candidates.length; at++) {
            const position = candidates[at];
            if (position === passing[next]) {
                next++;
            } else {
                (failed[position] ??= []).push(number);
                remoteness[position] += FAILURE + distanceOf(values[position]);
            }
        }
    });
    const missed = candidates.filter((position) => remoteness[position] > 0);
    upcoming.summariesAt(missed);
    missed.sort((one, other) => remoteness[one] - remoteness[other] || one - other);
    return Array.from(missed, (position) => ({ match: upcoming.summaryAt(position), failed: failed[position]! }));
}
