type Venue = 'home' | 'away' | 'all';
import type { StoredLeague } from '../football';
import { HISTORY_LISTS, LISTS_PER_TEAM } from '../football/layout';

/** A club as one league knows it. */
export interface Membership {
    league: StoredLeague;
    team: number;
}

/**
 * Some of a club's matches in a row, all in one league: `league.histories` from `from` up to `to`.
 * Most histories are one segment. A promotion makes two, and each cup tie splits one.
 */
export interface HistorySegment {
    league: StoredLeague;
    from: number;
    to: number;
    older: HistorySegment | null;
}

/** A club's matches in each venue scope, newest first. */
export type Histories = Record<Venue, HistorySegment | null>;

const listOf = (team: number, venue: Venue): number => team * LISTS_PER_TEAM + HISTORY_LISTS[venue];

const kickoffAt = (league: StoredLeague, at: number): number => league.kickoffs[league.histories[at] >> 1];

export function segmentIn({ league, team }: Membership, venue: Venue, cutoff: number): HistorySegment | null {
    const list = listOf(team, venue);
    const from = league.historyStarts[list];
    let to = league.historyStarts[list + 1];
    while (to > from && kickoffAt(league, to - 1) < cutoff) to--;
    return to > from ? { league, from, to, older: null } : null;
}

/** Whether the match at `at` comes before the first match of `other`: newest first, ties by id. */
function precedes(league: StoredLeague, at: number, other: HistorySegment): boolean {
    const match = league.histories[at] >> 1;
    const otherMatch = other.league.histories[other.from] >> 1;
    const lead = league.kickoffs[match] - other.league.kickoffs[otherMatch];
    return lead === 0 ? league.matchId(match) <= other.league.matchId(otherMatch) : lead > 0;
}

/** Interleaves two histories, splitting a segment wherever the other has a match within it. */
export function merge(one: HistorySegment | null, other: HistorySegment | null): HistorySegment | null {
    let newest: HistorySegment | null = null;
    let oldest: HistorySegment | null = null;
    while (one && other) {
        const leading: HistorySegment = precedes(one.league, one.from, other) ? one : other;
        const trailing: HistorySegment = leading === one ? other : one;
        const { league, from, to } = leading;
        let split = precedes(league, to - 1, trailing) ? to : from + 1;
        while (split < to && precedes(league, split, trailing)) split++;

        one = split < to ? { league, from: split, to, older: leading.older } : leading.older;
        other = trailing;
        const taken: HistorySegment = { league, from, to: split, older: trailing };
        if (oldest) oldest.older = taken;
        else newest = taken;
        oldest = taken;
    }
    return newest ?? one ?? other;
}

/** What is left of a history without the matches from this time on. */
export function before(history: HistorySegment | null, time: number): HistorySegment | null {
    for (let segment = history; segment; segment = segment.older) {
        for (let at = segment.from; at < segment.to; at++) {
            if (kickoffAt(segment.league, at) < time) return at === segment.from ? segment : { ...segment, from: at };
        }
    }
    return null;
}
