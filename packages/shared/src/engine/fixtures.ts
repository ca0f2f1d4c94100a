import { DAY, HOUR, isInPlay, type Kickoff, type MatchStatus, type MatchSummary, type StoredLeague } from '../football';
import type { Club } from './clubs';

/** How long after its kick-off a match with no result is still taken to be on. */
const GRACE = 4 * HOUR;

export interface Fixture {
    summary: MatchSummary;
    league: StoredLeague;
    /** In minutes since 1970, as leagues store it. */
    kickoff: number;
    home: Club;
    away: Club;
}

export function fixtureAt(league: StoredLeague, match: number, clubs: Club[]): Fixture {
    return {
        summary: league.summary(match),
        league,
        kickoff: league.kickoffs[match],
        home: clubs[league.home[match]],
        away: clubs[league.away[match]],
    };
}

export function awaitsResult(status: MatchStatus): boolean {
    return status === 'scheduled' || isInPlay(status);
}

/** An unknown time is stored as local noon, and that day lasts until both local and UTC midnight have passed. */
function endOfDay(noon: number): number {
    return Math.max(noon + 12 * HOUR, (Math.floor(noon / DAY) + 1) * DAY);
}

export function isOverdue({ kickoff, timeKnown }: Kickoff, now: number): boolean {
    return timeKnown ? now > kickoff + GRACE : now >= endOfDay(kickoff);
}

export function hasKickedOff({ kickoff, timeKnown, status }: MatchSummary, now: number): boolean {
    return isInPlay(status) || now >= (timeKnown ? kickoff : endOfDay(kickoff));
}
