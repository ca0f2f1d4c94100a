import { isSameDay } from '../matches/match';
import type { MatchRecord } from '../records';
import { areAlike, type Club, type TeamMatch } from './clubs';

/** For each day on which both clubs play, the pairs of their matches. */
export function sharedDays(one: Club, other: Club): [TeamMatch, TeamMatch][][] {
    const [fewer, more] = one.matchesByDay.size <= other.matchesByDay.size ? [one, other] : [other, one];
    const days: [TeamMatch, TeamMatch][][] = [];
    fewer.matchesByDay.forEach((matches, day) => {
        const pairs: [TeamMatch, TeamMatch][] = [];
        for (let near = day - 1; near <= day + 1; near++) {
            for (const nearby of more.matchesByDay.get(near) ?? []) {
                for (const own of matches) if (isSameDay(own.match.record, nearby.match.record)) pairs.push([own, nearby]);
            }
        }
        if (pairs.length > 0) days.push(pairs);
    });
    return days;
}

/** `undefined` unless both have a result. `isSwapped` says that the one's home team is the other's away team. */
export function haveSameScore(one: MatchRecord, other: MatchRecord, isSwapped = false): boolean | undefined {
    if (!hasResult(one) || !hasResult(other)) return undefined;
    const [home, away] = isSwapped ? [other.awayGoals, other.homeGoals] : [other.homeGoals, other.awayGoals];
    return one.homeGoals === home && one.awayGoals === away;
}

/** Whether two matches of one day are plainly two, which one club cannot have played. Another source's fixture may be out of date. */
export function areTwoMatches(one: TeamMatch, other: TeamMatch): boolean {
    if (one.opponent === other.opponent || areListedAsOne(one.opponent, other.opponent)) return false;
    if (one.match.source === other.match.source) return true;
    const sameScore = haveSameScore(one.match.record, other.match.record, one.atHome !== other.atHome);
    return sameScore === false && !areAlike(one.opponent, other.opponent);
}

function areListedAsOne(one: Club, other: Club): boolean {
    return one.listings.some((listing) => other.listings.includes(listing));
}

function hasResult({ status, homeGoals }: MatchRecord): boolean {
    return status === 'finished' && homeGoals !== null;
}
