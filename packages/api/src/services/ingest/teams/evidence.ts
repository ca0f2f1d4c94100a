import { addTo, distinct, groupBy } from '../collections';
import { isSameDay, type Match } from '../matches/match';
import { resemble } from './likeness';
import { nameParts } from './names';
import { seasonKey, type Spelling } from './spelling';

/** One team's side of a match. */
export interface Outing {
    match: Match;
    team: Spelling;
    opponent: Spelling;
    atHome: boolean;
}

const PROOF = 3;

export function outingsOf(matches: Match[], spellings: Map<string, Spelling>): Outing[] {
    return matches.flatMap((match) => {
        const [home, away] = [spellings.get(match.homeSpellingId)!, spellings.get(match.awaySpellingId)!];
        return [
            { match, team: home, opponent: away, atHome: true },
            { match, team: away, opponent: home, atHome: false },
        ];
    });
}

export function haveSameScore(one: Match, other: Match): boolean {
    return hasResult(one) && hasResult(other) && one.homeGoals === other.homeGoals && one.awayGoals === other.awayGoals;
}

export function haveDifferentScores(one: Match, other: Match): boolean {
    return hasResult(one) && hasResult(other) && !haveSameScore(one, other);
}

function hasResult(match: Match): boolean {
    return match.status === 'finished' && match.homeGoals !== null;
}

/**
 * Finds, within one season of a competition, which stored name each newcomer stands for: the one that played on the same days,
 * at the same end, against the same opponents and with the same scores.
 */
export function findNamesakes(newcomers: Set<Spelling>, given: Outing[], stored: Outing[]): Map<Spelling, Spelling> {
    const givenByTeam = groupBy(given, ({ team }) => team);
    const givenTeamIds = new Set(given.filter(({ team }) => !newcomers.has(team)).map(({ team }) => team.teamId));
    const absent = groupBy(
        stored.filter(({ team }) => !givenTeamIds.has(team.teamId)),
        ({ team }) => team.teamId
    );
    const namesakes = new Map<Spelling, Spelling>();
    const parts = new Map(distinct([...given, ...stored].map(({ team }) => team)).map((team) => [team, nameParts(team.name)]));
    const alike = (one: Spelling, other: Spelling): boolean => resemble(parts.get(one)!, parts.get(other)!);
    const same = (one: Spelling, other: Spelling): boolean => (namesakes.get(one) ?? one).teamId === other.teamId;

    function weigh(outings: Outing[], others: Outing[]): number {
        let [weight, agreeing, clashing] = [0, 0, 0];
        for (const outing of outings) {
            const sameDay = others.filter((other) => isSameDay(outing.match, other.match));
            const twin = sameDay.find((other) => other.atHome === outing.atHome && !haveDifferentScores(outing.match, other.match));
            if (!twin) {
                clashing += Math.sign(sameDay.length);
                continue;
            }
            const score = haveSameScore(outing.match, twin.match);
            const opponent = same(outing.opponent, twin.opponent);
            const worth = score && opponent ? PROOF : Number(score || opponent || alike(outing.opponent, twin.opponent));
            weight += worth;
            agreeing += Math.sign(worth);
        }
        if (agreeing <= 3 * clashing) return 0;
        const [{ team, match }, [{ team: other }]] = [outings[0], others];
        if (alike(team, other)) return weight + PROOF - 1;
        // A source rarely renames a club in mid-season, so one coincidence is not enough to say that it has.
        return isUsedBy(other, match) && agreeing < PROOF ? 0 : weight;
    }

    // Each name that is found helps to find its opponents'.
    for (let found = -1; found < namesakes.size;) {
        found = namesakes.size;
        const claims = new Map<string, Spelling[]>();
        for (const newcomer of newcomers) {
            if (namesakes.has(newcomer)) continue;
            const [best, second] = [...absent]
                .map(([teamId, others]) => ({ teamId, weight: weigh(givenByTeam.get(newcomer)!, others) }))
                .sort((one, other) => other.weight - one.weight);
            if (best && best.weight >= PROOF && best.weight >= 2 * (second?.weight ?? 0)) addTo(claims, best.teamId, newcomer);
        }
        for (const [teamId, claimants] of claims) {
            if (claimants.length > 1) continue;
            namesakes.set(claimants[0], absent.get(teamId)![0].team);
            absent.delete(teamId);
        }
    }
    return namesakes;
}

/** Whether the match's source has itself used the spelling in the match's season. */
export function isUsedBy(spelling: Spelling, match: Match): boolean {
    return spelling.appearances.some(
        (appearance) => appearance.source === match.source && seasonKey(appearance) === seasonKey(match)
    );
}
