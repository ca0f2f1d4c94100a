import { DAY, MATCH_STATUSES, MINUTE, type MatchStatus, type StoredLeague } from '../football';
import { STATUS_BITS } from '../football/layout';
import type { DayContext } from './context';

export interface Fixture {
    league: StoredLeague;
    match: number;
}

/** Rows of some fixture columns, in rising order. */
export type Positions = Int32Array;

/** One league's fixtures, by kick-off: the positions from `start` up to `end`. */
export interface LeagueRange {
    league: StoredLeague;
    start: number;
    end: number;
}

/** Some fixtures, in columns by position, ready to be evaluated together. */
export interface FixtureColumns {
    context: DayContext;
    /** None is empty. */
    ranges: LeagueRange[];
    /** Each fixture's number in its league. */
    matches: Uint16Array;
    /** The sides below this one, in the fixture's league, kicked off before it. Only those may be read. */
    sideLimits: Uint16Array;
    /** Whether table measures read the tables as they stood on each fixture's day, and not the current ones. */
    isPast: boolean;
}

/** The matches of a league from `from` up to `to`. */
export interface Period {
    league: StoredLeague;
    from: number;
    to: number;
}

export function periodOf(league: StoredLeague, since: number, until: number): Period {
    return { league, from: league.firstMatchFrom(since), to: league.firstMatchFrom(until) };
}

/** Those of the periods' matches whose status is wanted. */
export function listFixtures(
    context: DayContext,
    periods: Period[],
    isWanted: (status: MatchStatus) => boolean,
    isPast: boolean
): FixtureColumns {
    const wanted = MATCH_STATUSES.reduce((bits, status, number) => bits | (Number(isWanted(status)) << number), 0);
    const room = periods.reduce((count, { from, to }) => count + to - from, 0);
    const matches = new Uint16Array(room);
    const sideLimits = new Uint16Array(room);
    const ranges: LeagueRange[] = [];

    function add({ league, from, to }: Period, start: number): number {
        const { kickoffs, states } = league;
        const statusBits = STATUS_BITS;
        let end = start;
        for (let match = from, latestKickoff = -1, sideLimit = 0; match < to; match++) {
            const kickoff = kickoffs[match];
            if (kickoff !== latestKickoff) sideLimit = 2 * match;
            latestKickoff = kickoff;
            matches[end] = match;
            sideLimits[end] = sideLimit;
            end += (wanted >> (states[match] & statusBits)) & 1;
        }
        if (end > start) ranges.push({ league, start, end });
        return end;
    }

    const count = periods.reduce((start, period) => add(period, start), 0);
    return { context, ranges, matches: matches.subarray(0, count), sideLimits: sideLimits.subarray(0, count), isPast };
}

/** Any one match. It is past once it is finished, or too old to be a candidate. */
export function columnsOfOne(context: DayContext, { league, match }: Fixture): FixtureColumns {
    const kickoff = league.kickoffs[match] * MINUTE;
    return {
        context,
        ranges: [{ league, start: 0, end: 1 }],
        matches: Uint16Array.of(match),
        sideLimits: Uint16Array.of(2 * league.firstMatchFrom(kickoff)),
        isPast: league.status(match) === 'finished' || kickoff < (context.day - 1) * DAY,
    };
}

/**
 * Calls `visit` for each league that has some of the positions. It is given the place in `positions` of the league's first,
 * reads on while the positions are below the range's `end`, and returns the place where it stopped.
 */
export function forEachRange(
    { ranges }: FixtureColumns,
    positions: Positions,
    visit: (range: LeagueRange, next: number) => number
): void {
    for (let next = 0, number = 0, { length } = positions; next < length; number++) {
        const range = ranges[number];
        if (positions[next] < range.end) next = visit(range, next);
    }
}
