import { DAY, isInPlay, isOverdue, MINUTE, type MatchState } from '@football-filter/shared';

/** A late or stale update never turns a finished match back. A corrected final score does replace the old one. */
export function withLiveUpdate<Match extends MatchState>(known: Match, liveUpdate?: MatchState): Match {
    if (!liveUpdate || (known.status === 'finished' && liveUpdate.status !== 'finished')) return known;
    return { ...known, ...liveUpdate };
}

export function isOver({ status }: MatchState): boolean {
    return status === 'finished' || status === 'cancelled';
}

/** In play, or about to be. A match with no known time may start at any hour of its day. */
export function isLiveOrDue(match: MatchState, now: number): boolean {
    const start = match.kickoff - (match.timeKnown ? MINUTE : DAY / 2);
    return isInPlay(match.status) || (match.status === 'scheduled' && now >= start && !isOverdue(match, now));
}
