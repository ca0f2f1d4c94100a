import { awaitsResult, DAY, isInPlay, isOverdue, MINUTE, type MatchState } from '@football-filter/shared';
import { shallowEqual } from 'react-redux';

/** A late or stale update never turns a finished match back. A corrected result does replace the old one, or call it off. */
export function withLiveUpdate<Match extends MatchState>(known: Match, liveUpdate?: MatchState): Match {
    if (!liveUpdate || (known.status === 'finished' && awaitsResult(liveUpdate.status))) return known;
    return { ...known, ...liveUpdate, ending: liveUpdate.ending };
}

/** A match whose updates stopped hours ago is not in play any more. Like any other that is overdue, it awaits its result. */
export function withoutStalePlay<Match extends MatchState>(match: Match, now: number): Match {
    if (!isInPlay(match.status) || !isOverdue(match, now)) return match;
    return { ...match, status: 'scheduled', minute: null, homeGoals: null, awayGoals: null };
}

const resultOf = ({ status, homeGoals, awayGoals, ending }: MatchState): string =>
    JSON.stringify([status, homeGoals, awayGoals, ending?.extraTime, ending?.shootOut]);

export const isSameResult = (one: MatchState, other: MatchState): boolean => resultOf(one) === resultOf(other);

export function isSameMatch(one: MatchState, other: MatchState): boolean {
    return isSameResult(one, other) && shallowEqual({ ...one, ending: null }, { ...other, ending: null });
}

export function isOver({ status }: MatchState): boolean {
    return status === 'finished' || status === 'cancelled';
}

/** In play, or about to be. A match with no known time may start at any hour of its day. */
export function isLiveOrDue(match: MatchState, now: number): boolean {
    const start = match.kickoff - (match.timeKnown ? MINUTE : DAY / 2);
    return !isOverdue(match, now) && (isInPlay(match.status) || (match.status === 'scheduled' && now >= start));
}
