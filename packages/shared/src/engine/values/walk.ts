import { modeOf, scopeOf, type Criterion, type CriterionMode } from '../../filters';
import type { StoredLeague } from '../../football';
import type { SideList } from '../../football/sideLists';
import { roundedQuotient, type MatchMeasure } from '../../measures';
import type { History } from '../histories/segments';
import { GAPLESS, gapsIn, NO_DATA, type RangeReader } from './rangeReaders';

/** Turns the total of some matches' scores into a value. */
export type Aggregate = (total: number, matches: number) => number;

export function averageAggregate({ scale }: MatchMeasure): Aggregate {
    return (total, matches) => roundedQuotient(total, matches * scale);
}

export const shareAggregate: Aggregate = (total, matches) => roundedQuotient(100 * total, matches);

/** `null` where the total is the value. */
export function aggregateOf(mode: CriterionMode, measure: MatchMeasure): Aggregate | null {
    if (mode === 'avg') return averageAggregate(measure);
    if (mode === 'share') return shareAggregate;
    return mode === 'sum' && measure.scale > 1 ? (total) => total / measure.scale : null;
}

/** Takes a history's first run in pieces, since making an object of it costs as much as reading it. */
export type Walk = (league: StoredLeague, list: SideList, from: number, to: number, older: History) => number;

/**
 * The rule behind results, verdicts and proofs alike: the value of the newest `window` matches with data, out of at most twice
 * as many; or of all that have data, for a season. `NaN` where there are fewer than `window`.
 * It reads as many matches at a time as are still wanted, and then as many more as had no data.
 */
export function walkOf(criterion: Criterion, aggregate: Aggregate | null, totalOf: RangeReader): Walk {
    const { window } = criterion;
    const isStreak = modeOf(criterion) === 'streak';
    const readsAll = scopeOf(criterion) === 'season';
    const most = readsAll ? Infinity : window;
    return (league, list, from, to, older) => {
        let total = 0;
        let used = 0;
        let allowed = 2 * most;
        while (used < most && allowed > 0 && (from < to || older)) {
            if (from === to) ({ league, list, from, to, older } = older!);
            // A streak grows, a match at a time, only while every match so far has added to it.
            const adding = !isStreak || total === used;
            let count = isStreak && adding ? 1 : most - used;
            if (count > allowed) count = allowed;
            if (count > to - from) count = to - from;

            const scores = totalOf(league, list, from, (from += count));
            const gaps = scores < GAPLESS ? 0 : gapsIn(scores);
            if (adding) total += scores - gaps * NO_DATA;
            used += count - gaps;
            allowed -= count;
        }
        if (used < window) return NaN;
        return aggregate ? aggregate(total, used) : total;
    };
}
