import { STAGE_NAMES } from '@football-filter/shared';
import type { SeasonFormat } from '../../catalogue';
import { groupBy } from '../../utils/collections';
import type { LeagueMatch } from '../leagueSource';
import { opponentsOf, teamsOf } from './teamsOf';

/** With fewer teams than this, the data is likely partial, and nothing is inferred from it. */
const FEWEST_TEAMS = 8;
/** A team with under this share of the usual number of matches is no member of the league. */
const MEMBER_SHARE = 1 / 8;
/** In this many last rounds, a non-member is a play-off guest from a lower division. Earlier it is a misspelt member, whose match counts. */
const GUEST_ROUNDS = 2;
/** When so many teams have stopped while others play on, it is not for a postponement. */
const STOPPED_SHARE = 1 / 4;

const { championshipGroup, promotionGroup, europeanPlacesGroup, placementGroup, relegationGroup } = STAGE_NAMES;
const SECTION_NAMES = new Set<string | null>([
    championshipGroup,
    promotionGroup,
    europeanPlacesGroup,
    placementGroup,
    relegationGroup,
]);

export const isSectionName = (stage: string | null): boolean => SECTION_NAMES.has(stage);

/** The matches of one stage, in order of kick-off. */
export interface InferredStage {
    name: string | null;
    matches: LeagueMatch[];
    /** Those that a source gave as part of it, but that come after its end: play-offs, or the groups of a split. */
    afterwards: LeagueMatch[];
}

/** Sorts a season's matches into its stages, with what the format implies and the source left unnamed. */
export function inferStages(matches: LeagueMatch[], format: SeasonFormat | undefined): InferredStage[] {
    const tournaments = format?.tournaments && membersOf(matches).size >= FEWEST_TEAMS ? format.tournaments : undefined;
    const nameOf = ({ stage, kickoff }: LeagueMatch): string | null =>
        tournaments && !tournaments.includes(stage ?? '') ? tournaments[Math.floor(new Date(kickoff).getUTCMonth() / 6)] : stage;

    const inferredStages = [...groupBy(matches, nameOf)].map(([name, all]) => {
        const late = findLateMatches(all, format);
        return { name, matches: all.filter((match) => !late.has(match)), afterwards: all.filter((match) => late.has(match)) };
    });
    // A match that was brought forward does not move its stage.
    const middle = (inferred: InferredStage): number => inferred.matches[inferred.matches.length >> 1].kickoff;
    return inferredStages.filter((inferred) => inferred.matches.length > 0).sort((one, other) => middle(one) - middle(other));
}

/** The league's own teams, each with its number of matches, fewest first. */
function membersOf(matches: LeagueMatch[]): Map<string, number> {
    const counts = [...opponentsOf(matches)]
        .map(([teamId, { length }]) => [teamId, length] as const)
        .sort((one, other) => one[1] - other[1]);
    return new Map(counts.filter(([, count]) => count >= counts[counts.length >> 1][1] * MEMBER_SHARE));
}

/** With no format to go by, a regular season has ended where many teams stop after whole round robins and others play on. */
function evidentLength(counts: number[]): number | undefined {
    const [fewest, most] = [counts[0], counts.at(-1)!];
    const manyStopped = counts.lastIndexOf(fewest) + 1 >= counts.length * STOPPED_SHARE;
    return fewest % (counts.length - 1) === 0 && manyStopped && most >= fewest + 2 ? fewest : undefined;
}

/** The matches of a guest, or of a team that has played its regular season out. Only results count, since a fixture may be stale. */
function findLateMatches(matches: LeagueMatch[], format: SeasonFormat | undefined): Set<LeagueMatch> {
    const members = membersOf(matches);
    const counts = [...members.values()];
    const late = new Set<LeagueMatch>();
    if (members.size < FEWEST_TEAMS) return late;

    const regular = format?.matchesPerTeam?.(members.size) ?? evidentLength(counts);
    const hasGuests = teamsOf(matches).length > members.size;
    if (!hasGuests && counts.at(-1)! <= (regular ?? Infinity)) return late;

    const lastRounds = (regular ?? Math.max(2 * (members.size - 1), counts[counts.length >> 1])) - GUEST_ROUNDS;
    const played = new Map([...members.keys()].map((teamId) => [teamId, 0]));
    for (const match of matches) {
        const memberIds = [match.home, match.away].filter((teamId) => members.has(teamId));
        const hasGuest = memberIds.length < 2 && Math.max(...played.values()) >= lastRounds;
        if (hasGuest || memberIds.some((teamId) => played.get(teamId) === regular)) late.add(match);
        else if (match.status === 'finished') memberIds.forEach((teamId) => played.set(teamId, played.get(teamId)! + 1));
    }
    return late;
}
