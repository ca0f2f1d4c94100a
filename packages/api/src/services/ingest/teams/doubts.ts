import { findLeague } from '../../../catalogue';
import { anyPair, distinct, groupBy } from '../collections';
import { isSameDay } from '../matches/match';
import { areKnownApart, type Club } from './club';
import { haveDifferentScores, haveSameScore, isUsedBy, type Outing } from './evidence';
import type { Spelling } from './spelling';

export interface Doubt {
    /** Names in the batch that fit no team of the stored season. */
    unplaced: string[];
    /** The stored teams that they might be. */
    candidates: string[];
}

/** With this many matches a team on average, a league's season has shown all its teams. */
const SETTLED_OUTINGS = 2;

/** The names in one season that might well be a stored team's, so that storing them could split a club or double a match. */
export function findDoubt(given: Outing[], stored: Outing[], clubOf: (spelling: Spelling) => Club): Doubt | undefined {
    const [givenByClub, storedByClub] = [given, stored].map((outings) => groupBy(outings, ({ team }) => clubOf(team)));
    const strangers = new Set([...givenByClub.keys()].filter((club) => !storedByClub.has(club)));
    const absentees = new Set([...storedByClub.keys()].filter((club) => !givenByClub.has(club)));
    const settled = findLeague(given[0].match.leagueId)!.kind === 'league' && stored.length >= SETTLED_OUTINGS * storedByClub.size;

    function mightBeOneMatch(one: Outing, other: Outing): boolean {
        if (one.atHome !== other.atHome || !isSameDay(one.match, other.match)) return false;
        const [opponent, otherOpponent] = [clubOf(one.opponent), clubOf(other.opponent)];
        if (isUsedBy(other.team, one.match)) return opponent === otherOpponent && haveSameScore(one.match, other.match);
        if (opponent === otherOpponent) return true;
        return mightBeOneClub(opponent, otherOpponent) && !haveDifferentScores(one.match, other.match);
    }

    function mightBeOneClub(stranger: Club, absentee: Club): boolean {
        return strangers.has(stranger) && absentees.has(absentee) && !areKnownApart(stranger, absentee);
    }

    function mightBeRenamed(outings: Outing[], others: Outing[]): boolean {
        const fromElsewhere = !others.some(({ team }) => isUsedBy(team, outings[0].match));
        const regular = [outings, others].every((list) => list.some(({ match }) => !match.playOff));
        return (settled && fromElsewhere && regular) || anyPair(outings, others, mightBeOneMatch);
    }

    const pairs = [...strangers].flatMap((stranger) =>
        [...absentees]
            .filter((absentee) => mightBeOneClub(stranger, absentee))
            .map((absentee) => [givenByClub.get(stranger)!, storedByClub.get(absentee)!])
            .filter(([outings, others]) => mightBeRenamed(outings, others))
    );
    const namesAt = (side: number): string[] => distinct(pairs.map((pair) => pair[side][0].team.name)).sort();
    return pairs.length > 0 ? { unplaced: namesAt(0), candidates: namesAt(1) } : undefined;
}
