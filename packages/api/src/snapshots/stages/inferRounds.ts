import { STAGE_NAMES } from '@football-filter/shared';
import type { SeasonFormat } from '../../catalogue';
import { groupBy } from '../../utils/collections';
import type { LeagueMatch } from '../leagueSource';
import { opponentsOf } from './teamsOf';

/** With fewer teams than any league with a format has, the data is partial and the format says nothing. */
const FEWEST_TEAMS = 10;
/** A team with under this share of the usual number of matches is no member of the league. */
const MEMBER_SHARE = 1 / 8;
/** In the last rounds it is a lower division's guest in a play-off. Before them it is a misspelt member, whose match counts. */
const GUEST_ROUNDS = 2;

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
export interface Round {
    name: string | null;
    matches: LeagueMatch[];
    /** Those that a source gave as part of it, but that come after its end: play-offs, or the groups of a split. */
    afterwards: LeagueMatch[];
}

/** Sorts a season's matches into its stages, with what the format implies and the source left unnamed. */
export function inferRounds(matches: LeagueMatch[], format: SeasonFormat | undefined): Round[] {
    const isFullLeague = membersOf(matches).size >= FEWEST_TEAMS;
    const tournaments = isFullLeague ? format?.tournaments : undefined;
    const nameOf = ({ stage, kickoff }: LeagueMatch): string | null =>
        tournaments && !tournaments.includes(stage ?? '') ? tournaments[Math.floor(new Date(kickoff).getUTCMonth() / 6)] : stage;

    const rounds = [...groupBy(matches, nameOf)].map(([name, all]) => {
        const late = isFullLeague ? findLateMatches(all, format) : new Set();
        return { name, matches: all.filter((match) => !late.has(match)), afterwards: all.filter((match) => late.has(match)) };
    });
    // A match that was brought forward does not move its stage.
    const middle = (round: Round): number => round.matches[round.matches.length >> 1].kickoff;
    return rounds.filter((round) => round.matches.length > 0).sort((one, other) => middle(one) - middle(other));
}

function membersOf(matches: LeagueMatch[]): Set<string> {
    const opponents = [...opponentsOf(matches)];
    const counts = opponents.map(([, { length }]) => length).sort((one, other) => one - other);
    const usual = counts[counts.length >> 1];
    return new Set(opponents.filter(([, { length }]) => length >= usual * MEMBER_SHARE).map(([teamId]) => teamId));
}

/** The matches of a guest, or of a team that has played its regular season out. Only results count, since a fixture may be stale. */
function findLateMatches(matches: LeagueMatch[], format: SeasonFormat | undefined): Set<LeagueMatch> {
    const members = membersOf(matches);
    const regular = format?.matchesPerTeam?.(members.size);
    const lastRounds = (regular ?? 2 * (members.size - 1)) - GUEST_ROUNDS;
    const played = new Map([...members].map((teamId) => [teamId, 0]));
    const late = new Set<LeagueMatch>();
    if (members.size < FEWEST_TEAMS) return late;

    for (const match of matches) {
        const memberIds = [match.home, match.away].filter((teamId) => members.has(teamId));
        const hasGuest = memberIds.length < 2 && Math.max(...played.values()) >= lastRounds;
        if (hasGuest || memberIds.some((teamId) => played.get(teamId) === regular)) late.add(match);
        else if (match.status === 'finished') memberIds.forEach((teamId) => played.set(teamId, played.get(teamId)! + 1));
    }
    return late;
}
