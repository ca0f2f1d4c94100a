import { DAY, HOUR, isInPlay, type Kickoff, type MatchStatus, type MatchSummary } from '../football';

/** How long after its kick-off a match with no result is still taken to be on. */
const GRACE = 4 * HOUR;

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
