import { MATCH_STATUSES, MINUTE, type MatchSummary, type StoredLeague } from '../../football';
import { STATUS_BITS } from '../../football/layout';
import { awaitsResult } from '../fixtures';
import type { MatchesInLeague } from '../histories/types';

const AWAITS_RESULT = MATCH_STATUSES.map(awaitsResult);
const awaiting = new WeakMap<StoredLeague, number[]>();

/** The league's matches that await their result, by kick-off. */
export function awaitingMatches(league: StoredLeague): number[] {
    let matches = awaiting.get(league);
    if (!matches) {
        const { states, matchCount } = league;
        awaiting.set(league, (matches = []));
        for (let match = 0; match < matchCount; match++) if (AWAITS_RESULT[states[match] & STATUS_BITS]) matches.push(match);
    }
    return matches;
}

/** Those of the matches from `since` up to `until` that have no result though `isDue` says that they should, newest first. */
export function unresolvedAmong(
    sources: MatchesInLeague[],
    since: number,
    until: number,
    isDue: (match: MatchSummary) => boolean
): MatchSummary[] {
    const [first, last] = [since / MINUTE, until / MINUTE];
    return sources
        .flatMap(({ league, includes }) => {
            const { kickoffs } = league;
            const inPeriod = awaitingMatches(league).filter(
                (match) => kickoffs[match] < last && kickoffs[match] >= first && includes(match)
            );
            return inPeriod.map((match) => league.summary(match));
        })
        .filter(isDue)
        .sort((one, other) => other.kickoff - one.kickoff);
}
