import { awaitsResult, DAY, isOverdue, type MatchSummary, type StoredLeague } from '@football-filter/shared';

/** Soonest first, with those in play. */
export function nextFixtures(league: StoredLeague, now: number, most: number): MatchSummary[] {
    const fixtures: MatchSummary[] = [];
    for (let match = league.firstMatchFrom(now - DAY); match < league.matchCount && fixtures.length < most; match++) {
        if (!awaitsResult(league.status(match))) continue;
        const summary = league.summary(match);
        if (!isOverdue(summary, now)) fixtures.push(summary);
    }
    return fixtures;
}

/** Newest first. */
export function latestResults(league: StoredLeague, most: number): MatchSummary[] {
    const results: MatchSummary[] = [];
    for (let match = league.matchCount - 1; match >= 0 && results.length < most; match--) {
        if (league.status(match) === 'finished') results.push(league.summary(match));
    }
    return results;
}
