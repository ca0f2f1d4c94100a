import { awaitsResult, DAY, isOverdue, type MatchSummary, type StoredLeague } from '@football-filter/shared';

const MOST_LISTED = 20;

/** The next fixtures, soonest first and with those in play, and the last results, newest first. */
export function matchesAround(league: StoredLeague, now: number): Record<'upcoming' | 'recent', MatchSummary[]> {
    const upcoming: MatchSummary[] = [];
    for (let match = league.firstMatchFrom(now - DAY); match < league.matchCount && upcoming.length < MOST_LISTED; match++) {
        const summary = league.summary(match);
        if (awaitsResult(summary.status) && !isOverdue(summary, now)) upcoming.push(summary);
    }
    const recent: MatchSummary[] = [];
    for (let match = league.matchCount - 1; match >= 0 && recent.length < MOST_LISTED; match--) {
        if (league.status(match) === 'finished') recent.push(league.summary(match));
    }
    return { upcoming, recent };
}
