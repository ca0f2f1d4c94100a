import { countsMatches, satisfies, type Criterion } from '../filters';
import type { Positions } from './lineup';
import type { Matchday } from './matchday';
import type { Miss } from './types';

/** Further than any value can be from a threshold. */
const NO_VALUE_DISTANCE = 1;

/** From 0 to 1, so that criteria of different scales can be added up. */
function distance(value: number, criterion: Criterion): number {
    if (Number.isNaN(value)) return NO_VALUE_DISTANCE;
    const scale = countsMatches(criterion) ? criterion.window : Math.max(1, criterion.threshold);
    const gap = Math.abs(value - criterion.threshold);
    return gap / (gap + scale);
}

/** Nearest first: fewest failed criteria, then closest to their thresholds, then in the order of results. */
export function rankMisses(matchday: Matchday, criteria: readonly Criterion[], candidates: Positions): Miss[] {
    const entries = Array.from(candidates, (position) => ({ position, failed: [] as number[], distance: 0 }));
    criteria.forEach((criterion, number) => {
        const values = matchday.values.valuesOf(criterion, candidates);
        for (const entry of entries) {
            const value = values[entry.position];
            if (satisfies(value, criterion.comparator, criterion.threshold)) continue;
            entry.failed.push(number);
            entry.distance += distance(value, criterion);
        }
    });
    return entries
        .filter(({ failed }) => failed.length > 0)
        .sort((a, b) => a.failed.length - b.failed.length || a.distance - b.distance || a.position - b.position)
        .map(({ position, failed }) => ({ match: matchday.fixtures[position].summary, failed }));
}
