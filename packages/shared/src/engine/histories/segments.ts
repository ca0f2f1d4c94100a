import type { StoredLeague } from '../../football';
import type { SideList } from '../../football/sideLists';

/**
 * Some finished matches in a row, all of one league: `list` from `from` up to `to`, newest first.
 * A history is a chain of segments. Most have one; a promotion makes two, and each cup tie splits one.
 */
export interface HistorySegment {
    league: StoredLeague;
    list: SideList;
    from: number;
    to: number;
    older: History;
}

export type History = HistorySegment | null;

/** The first place from `from` up to `to` whose side is below `limit`, which must lie between two kick-off times; else `to`. */
export function firstBelow(sides: Uint16Array, from: number, to: number, limit: number): number {
    let low = to > from && sides[to - 1] >= limit ? to : from;
    let high = to;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (sides[middle] >= limit) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** One of the league's stored lists, from a match on. */
export function storedHistory(league: StoredLeague, number: number, firstMatch: number): History {
    const { lists } = league;
    const from = lists.starts[number];
    const to = firstBelow(lists.sides, from, lists.starts[number + 1], 2 * firstMatch);
    return to > from ? { league, list: lists, from, to, older: null } : null;
}

/** Whether the match at `at` comes before the first match of `other`: newest first, ties by id. */
function precedes({ league, list }: HistorySegment, at: number, other: HistorySegment): boolean {
    const match = list.sides[at] >> 1;
    const otherMatch = other.list.sides[other.from] >> 1;
    const lead = league.kickoffs[match] - other.league.kickoffs[otherMatch];
    return lead === 0 ? league.matchId(match) <= other.league.matchId(otherMatch) : lead > 0;
}

/** Interleaves two histories, splitting a segment wherever the other has a match within it. */
export function merge(one: History, other: History): History {
    let newest: History = null;
    let oldest: History = null;
    while (one && other) {
        const leading: HistorySegment = precedes(one, one.from, other) ? one : other;
        const trailing: HistorySegment = leading === one ? other : one;
        const { league, list, from, to } = leading;
        let split = precedes(leading, to - 1, trailing) ? to : from + 1;
        while (split < to && precedes(leading, split, trailing)) split++;

        one = split < to ? { league, list, from: split, to, older: leading.older } : leading.older;
        other = trailing;
        const taken: HistorySegment = { league, list, from, to: split, older: trailing };
        if (oldest) oldest.older = taken;
        else newest = taken;
        oldest = taken;
    }
    return newest ?? one ?? other;
}

/** What is left of a history without the matches from this minute on. */
export function before(history: History, minute: number): History {
    for (let segment = history; segment; segment = segment.older) {
        const { league, list, from, to, older } = segment;
        for (let at = from; at < to; at++) {
            if (league.kickoffs[list.sides[at] >> 1] < minute) return at === from ? segment : { league, list, from: at, to, older };
        }
    }
    return null;
}

/** Those of one segment's matches that are wanted. */
export function keepMatches(segment: History, isWanted: (match: number) => boolean): History {
    if (!segment) return null;
    const { league, list, from } = segment;
    let kept: History = null;
    for (let at = segment.to - 1; at >= from; at--) {
        if (!isWanted(list.sides[at] >> 1)) continue;
        if (kept && kept.from === at + 1) kept.from = at;
        else kept = { league, list, from: at, to: at + 1, older: kept };
    }
    return kept;
}

export function mapHistory<Item>(history: History, itemOf: (league: StoredLeague, side: number) => Item): Item[] {
    const items: Item[] = [];
    for (let segment = history; segment; segment = segment.older) {
        for (let at = segment.from; at < segment.to; at++) items.push(itemOf(segment.league, segment.list.sides[at]));
    }
    return items;
}
