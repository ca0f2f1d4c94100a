import { findLeague } from '../../catalogue';
import { anyPair, distinct } from '../../utils/collections';
import { areKnownApart, type Club } from './club';
import {
    findMergeCandidates,
    haveSameScore,
    isSameContext,
    isUsedBy,
    type TeamMatch,
    type Overlap,
    type MergeCandidate,
} from './overlap';
import { seasonKey, type Spelling } from './spelling';

/**
 * Says which names of a batch might well be a stored team's, so that storing them could split a club or count a match twice.
 * It is asked once aliases, evidence and likeness have done what they can.
 */
export function describeDoubt(overlap: Overlap, spellings: Map<string, Spelling>, clubs: Map<Spelling, Club>): string | undefined {
    const mergeCandidates = findMergeCandidates(overlap, spellings).filter(
        ({ given, stored }) => !areKnownApart(clubs.get(given.team)!, clubs.get(stored.team)!)
    );
    const suspected = new Set(
        mergeCandidates.filter(({ given }) => !given.onBothSides).map(({ given, stored }) => given.team.teamId + stored.team.teamId)
    );
    const settled = hasShownAllTeams(overlap);

    function mightBeOneMatch(one: TeamMatch, other: TeamMatch): boolean {
        if (!isSameContext(one, other)) return false;
        const sameOpponent = one.opponent.teamId === other.opponent.teamId;
        const sameScore = haveSameScore(one.match, other.match);
        // A source is trusted to spell its own teams one way, unless it seems to repeat a result.
        if (one.match.source === other.match.source) return sameOpponent && sameScore === true;
        return sameOpponent || (suspected.has(one.opponent.teamId + other.opponent.teamId) && sameScore !== false);
    }

    function mightBeRenamed({ given, stored }: MergeCandidate): boolean {
        const regular = [given, stored].every(({ unmatched }) => unmatched.some(({ match }) => !match.playOff));
        return settled && regular && !given.onBothSides && !stored.onBothSides && !isUsedBy(stored.team, given.unmatched[0].match);
    }

    const doubtful = mergeCandidates.filter(
        (each) => mightBeRenamed(each) || anyPair(each.given.unmatched, each.stored.unmatched, mightBeOneMatch)
    );
    if (doubtful.length === 0) return undefined;
    const names = (side: keyof MergeCandidate): string =>
        distinct(doubtful.map((candidate) => `"${candidate[side].team.name}"`))
            .sort()
            .join(', ');
    return `In ${seasonKey(overlap.given[0])}, ${names('given')} might be the stored ${names('stored')}.`;
}

/** Once a league's teams have two matches each, on average, a new name is hardly a new team. */
function hasShownAllTeams({ stored }: Overlap): boolean {
    const teams = distinct(stored.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]));
    return findLeague(stored[0].leagueId)!.kind === 'league' && stored.length >= teams.length;
}
