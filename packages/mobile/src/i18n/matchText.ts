import { DAY, isInPlay, type Kickoff, type MatchState, type MatchSummary, type Score } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import type { Formats } from './formats';

type Scored = Pick<MatchState, 'status' | 'homeGoals' | 'awayGoals' | 'ending'>;

const dashed = (score: Score): string => score.join('–');

/** The goals as they stand, or as the match ended, extra time included. `null` before kick-off. */
export function shownScore({ status, homeGoals, awayGoals, ending }: Scored): Score | null {
    if (!isInPlay(status) && status !== 'finished') return null;
    return ending?.extraTime ?? (homeGoals === null || awayGoals === null ? null : [homeGoals, awayGoals]);
}

/** "aet" or "3–4 pens"; `null` unless the match is over and went past 90 minutes. */
export function endingText(t: TFunction, { status, ending }: Scored): string | null {
    if (status !== 'finished' || !ending) return null;
    return ending.shootOut ? t('match.shootOut', { score: dashed(ending.shootOut) }) : t('match.afterExtraTime');
}

/** "2–1", "3–2 aet" or "0–0, 3–4 pens"; `null` before kick-off. */
export function scoreText(t: TFunction, match: Scored): string | null {
    const score = shownScore(match);
    const parts = [score && dashed(score), endingText(t, match)].filter(Boolean);
    return parts.join(match.ending?.shootOut ? ', ' : ' ') || null;
}

/** "15:00" or "TBC", then "67′", then "FT", "aet" or "3–4 pens". */
export function clockText(t: TFunction, formats: Formats, match: MatchState): string {
    const { status, minute, timeKnown, kickoff } = match;
    if (status === 'scheduled') return timeKnown ? formats.time(kickoff) : t('match.timeUnknown');
    if (status === 'live' && minute !== null) return `${minute}′`;
    return endingText(t, match) ?? t(`match.short.${status}`);
}

/** "Live, minute 67", "Postponed" or "3–4 pens"; `null` for a match that is still to come. */
export function statusText(t: TFunction, match: MatchState): string | null {
    const { status, minute } = match;
    if (status === 'scheduled') return null;
    if (status === 'live' && minute !== null) return t('match.liveMinute', { minute });
    return endingText(t, match) ?? t(`common.status.${status}`);
}

/** A row as one label, for screen readers: "Avon 3–2 Brent, Sat 9 Jan, 15:00, aet". */
export function spokenMatch(t: TFunction, formats: Formats, match: MatchSummary): string {
    const { home, away } = match;
    const score = shownScore(match);
    const teams = score ? `${home} ${dashed(score)} ${away}` : t('match.teams', { home, away });
    return [teams, formats.kickoff(match), statusText(t, match)].filter(Boolean).join(', ');
}

const HALF_A_YEAR = 180 * DAY;

/** Whether a date is so far from today that it would mislead without its year. */
export const needsYear = ({ kickoff }: Kickoff, now: number): boolean => Math.abs(kickoff - now) > HALF_A_YEAR;
