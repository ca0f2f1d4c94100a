import { modeOf, type Criterion } from '../filters';
import type { StoredLeague } from '../football';
import { HISTORY_LISTS } from '../football/layout';
import type { FixtureColumns } from './fixtureColumns';
import type { HistorySegment } from './historySegments';
import { GAPLESS, NO_DATA } from './matchValueReader';
import type { RangeTotal } from './rangeTotal';

/** Takes a history's first segment in pieces, since making an object of it costs as much as reading it. */
type Walk = (league: StoredLeague, from: number, to: number, older: HistorySegment | null) => number;

/**
 * The rule behind results, verdicts and proofs alike: the total of the newest `window` matches with data, or `NaN`.
 * It reads as many matches at a time as are still wanted, and then as many more as had no data.
 */
function walkOf(criterion: Criterion, rangeTotal: RangeTotal): Walk {
    const { window } = criterion;
    const isStreak = modeOf(criterion) === 'streak';
    return (league, from, to, older) => {
        let total = 0;
        let wanted = window;
        let allowed = 2 * wanted;
        for (;;) {
            // A streak grows, a match at a time, only while every match so far has added to it.
            const adding = !isStreak || total + wanted === window;
            let count = isStreak && adding ? 1 : wanted;
            if (count > allowed) count = allowed;
            if (count > to - from) count = to - from;

            const scores = rangeTotal(league, from, (from += count));
            const gaps = scores < GAPLESS ? 0 : Math.round(scores / NO_DATA);
            if (adding) total += scores - gaps * NO_DATA;
            if ((wanted -= count - gaps) === 0) return total;
            if ((allowed -= count) === 0) return NaN;
            if (from < to) continue;
            if (!older) return NaN;
            ({ league, from, to, older } = older);
        }
    };
}

/** The criterion's total for the fixture at a position, or `NaN` where its team has too few matches. */
export type TotalAt = (position: number) => number;

export function byWalking(criterion: Criterion, fixtureColumns: FixtureColumns, rangeTotal: RangeTotal, needed: number): TotalAt {
    const { subject, venue } = criterion as { subject: 'home'; venue: 'all' };
    const { leagues, gathered, [subject]: sources } = fixtureColumns;
    const venueList = HISTORY_LISTS[venue];
    const walk = walkOf(criterion, rangeTotal);
    return (position) => {
        const source = sources[position];
        if (source < 0) {
            const history = gathered[~source][venue];
            return history ? walk(history.league, history.from, history.to, history.older) : NaN;
        }
        const league = leagues[position];
        if ((league.figuresHeld & needed) !== needed) return NaN;
        const { historyStarts } = league;
        return walk(league, historyStarts[source + venueList], historyStarts[source + venueList + 1], null);
    };
}
