import { groupBy } from '../../utils/collections';
import { isSameDay } from '../matches/match';
import { resemble } from './likeness';
import { partsOf } from './names';
import { haveSameScore, isUsedBy, playOnOneDay, type TeamSeason, type MergeCandidate } from './overlap';
import type { Spelling } from './spelling';

/** One match with the same opponent and score weighs this much, as do three that agree in only one of them. */
const PROOF = 3;

type SameTeam = (given: Spelling, stored: Spelling) => boolean;

/** The suspects that are one club: they played on the same days, at the same ground, against the same teams and to the same scores. */
export function confirmMergeCandidates(mergeCandidates: MergeCandidate[]): MergeCandidate[] {
    const proven = new Map<string, MergeCandidate>();
    const keyOf = (given: Spelling, stored: Spelling): string => given.teamId + stored.teamId;
    const sameTeam: SameTeam = (given, stored) => given.teamId === stored.teamId || proven.has(keyOf(given, stored));

    // Each name that is proven adds weight to its opponents'.
    for (let count = -1; count < proven.size;) {
        count = proven.size;
        const weighed = mergeCandidates
            .map((candidate) => ({ ...candidate, weight: weigh(candidate, sameTeam) }))
            .filter(({ weight }) => weight > 0);
        const byTeamSeason = new Map([...groupBy(weighed, ({ given }) => given), ...groupBy(weighed, ({ stored }) => stored)]);
        const isContested = (teamSeason: TeamSeason, partner: TeamSeason, weight: number): boolean =>
            byTeamSeason.get(teamSeason)!.some((rival) => {
                const other = rival.given === teamSeason ? rival.stored : rival.given;
                return other !== partner && 2 * rival.weight > weight && playOnOneDay(other, partner);
            });

        for (const { given, stored, weight } of weighed) {
            if (weight < PROOF || isContested(given, stored, weight) || isContested(stored, given, weight)) continue;
            proven.set(keyOf(given.team, stored.team), { given, stored });
        }
    }
    return [...proven.values()];
}

function weigh({ given, stored }: MergeCandidate, sameTeam: SameTeam): number {
    let [weight, agreeing, clashing] = [0, 0, 0];
    for (const { match, opponent, atHome } of given.unmatched) {
        const sameDay = stored.unmatched.filter((other) => isSameDay(match, other.match));
        if (sameDay.length === 0) continue;

        const twin = sameDay.find((other) => other.atHome === atHome);
        const sameScore = twin && haveSameScore(match, twin.match);
        const sameOpponent = twin !== undefined && sameTeam(opponent, twin.opponent);
        const agrees = sameOpponent || sameScore || (twin !== undefined && areAlike(opponent, twin.opponent));
        if (agrees) agreeing++;
        else if (!twin || sameScore === false) clashing++;
        weight += sameScore && sameOpponent ? PROOF : Number(agrees);
    }

    if (agreeing <= PROOF * clashing) return 0;
    if (areAlike(given.team, stored.team)) return weight + PROOF - 1;
    // A source rarely renames a club in mid-season, so one coincidence is not enough to say that it has.
    return agreeing < PROOF && isUsedBy(stored.team, given.unmatched[0].match) ? 0 : weight;
}

function areAlike(one: Spelling, other: Spelling): boolean {
    return resemble(partsOf(one), partsOf(other));
}
