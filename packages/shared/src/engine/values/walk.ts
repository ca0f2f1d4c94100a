import { modeOf, scopeOf, type Criterion } from '../../filters';
import { roundedQuotient, type MatchMeasure } from '../../measures';
import type { History } from '../histories/segments';
import { gapsIn, NO_DATA, type MatchScorer, type RangeTotal } from './matchScorer';

/** Turns the total of some matches' scores into a value. */
export type Aggregate = (total: number, matches: number) => number;

export function aggregateOf(mode: ReturnType<typeof modeOf>, { scale }: MatchMeasure): Aggregate {
    if (mode === 'avg') return (total, matches) => roundedQuotient(total, matches * scale);
    if (mode === 'share') return (total, matches) => roundedQuotient(100 * total, matches);
    return mode === 'sum' ? (total) => total / scale : (total) => total;
}

/** Takes a history's first run in pieces, since making an object of it costs as much as reading it. */
export type Walk = (rangeTotal: RangeTotal, from: number, to: number, older: History) => number;

/**
 * The rule behind results, verdicts and proofs alike: the value of the newest `window` matches with data, out of at most twice
 * as many; or of all that have data, for a season. `NaN` where there are fewer than `window`.
 * It reads as many matches at a time as are still wanted, and then as many more as had no data.
 */
export function walkOf(criterion: Criterion, aggregate: Aggregate, totalsIn: MatchScorer['totalsIn']): Walk {
    const { window } = criterion;
    const isStreak = modeOf(criterion) === 'streak';
    const readsAll = scopeOf(criterion) === 'season';
    const most = readsAll ? Infinity : window;
    return (rangeTotal, from, to, older) => {
        let total = 0;
        let used = 0;
        let allowed = 2 * most;
        while (used < most && allowed > 0 && (from < to || older)) {
            if (from === to) {
                rangeTotal = totalsIn(older!.league, older!.list);
                ({ from, to, older } = older!);
            }
            // A streak grows, a match at a time, only while every match so far has added to it.
            const adding = !isStreak || total === used;
            let count = isStreak && adding ? 1 : most - used;
            if (count > allowed) count = allowed;
            if (count > to - from) count = to - from;

            const scores = rangeTotal(from, (from += count));
            const gaps = gapsIn(scores);
            if (adding) total += scores - gaps * NO_DATA;
            used += count - gaps;
            allowed -= count;
        }
        return used < window ? NaN : aggregate(total, used);
    };
}
