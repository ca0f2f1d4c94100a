import { EVENT_LIFETIME, isInPlay, isOverdue, type MatchEventKind, type MatchSummary } from '@football-filter/shared';
import { i18n } from '@/i18n';
import { endingText, shownScore } from '@/i18n/matchText';

export interface Notice {
    /** The same each time, so that the system replaces a notification instead of adding another. */
    id: string;
    kind: MatchEventKind;
    match: MatchSummary;
    text: string;
    /** When to show it; `null` for now. */
    at: number | null;
}

function wording(kind: MatchEventKind, match: MatchSummary): string {
    const { home, away } = match;
    if (kind === 'kickoff') return i18n.t('favourites.notice.kickoff', { home, away });
    const score = shownScore(match);
    const result = score
        ? i18n.t('favourites.notice.fullTime', { home, away, homeGoals: score[0], awayGoals: score[1] })
        : i18n.t('favourites.notice.fullTimeWithoutScore', { home, away });
    const ending = endingText(i18n.t, match);
    return ending ? `${result} (${ending})` : result;
}

/** What there is to say about a match as it stands. Nothing if it is postponed, cancelled or long past. */
export function noticeOf(match: MatchSummary, now: number): Notice | null {
    const { id, status, kickoff, timeKnown } = match;
    const notice = (kind: MatchEventKind, at: number | null): Notice => ({
        id: `${kind}:${id}`,
        kind,
        match,
        text: wording(kind, match),
        at,
    });

    if (now - kickoff > EVENT_LIFETIME) return null;
    if (status === 'finished') return notice('fullTime', null);
    if (isInPlay(status)) return isOverdue(match, now) ? null : notice('kickoff', null);
    return status === 'scheduled' && timeKnown ? notice('kickoff', kickoff) : null;
}
