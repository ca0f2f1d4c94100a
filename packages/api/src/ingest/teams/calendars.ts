import { isSameDay } from '../matches/match';
import type { MatchRecord } from '../records';
import type { Club, TeamMatch } from './clubs';

/** For each day on which both clubs play, the pairs of their matches. */
export function sharedDays(one: Club, other: Club): [TeamMatch, TeamMatch][][] {
    const [fewer, more] = [one, other].toSorted((a, b) => a.matchesByDay.size - b.matchesByDay.size);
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

/** `undefined` unless both have a result. */
export function haveSameScore(one: MatchRecord, other: MatchRecord): boolean | undefined {
    if (!hasResult(one) || !hasResult(other)) return undefined;
    return one.homeGoals === other.homeGoals && one.awayGoals === other.awayGoals;
}

/** Whether two matches of one day are plainly two, which one club cannot have played. Another source's fixture may be out of date. */
export function areTwoMatches(one: TeamMatch, other: TeamMatch): boolean {
    if (one.opponent === other.opponent) return false;
    if (one.match.source === other.match.source) return true;
    const sameScore = haveSameScore(one.match.record, other.match.record);
    return sameScore === false || (sameScore === true && one.atHome !== other.atHome);
}

function hasResult({ status, homeGoals }: MatchRecord): boolean {
    return status === 'finished' && homeGoals !== null;
}
