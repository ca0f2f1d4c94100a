import type { SeasonFormat } from '../catalogue';
import { groupBy } from '../utils/collections';
import type { LeagueMatch } from './leagueRecords';
import { REGULAR_SEASON } from './tableStage';

/** With fewer teams than any of these leagues has, the data is partial and the format says nothing. */
const FEWEST_TEAMS = 10;
/** A team with under this share of the usual number of matches is no member of the league. */
const MEMBER_SHARE = 1 / 8;
/** In the last rounds it is a lower division's guest in a play-off. Before them it is a misspelt member, whose match counts. */
const GUEST_ROUNDS = 2;

/** A season's matches, in order of kick-off, with the stages and play-offs that its format implies and its source left unnamed. */
export function inferRounds(matches: LeagueMatch[], format: SeasonFormat): LeagueMatch[] {
    const members = membersOf(matches);
    if (members.size < FEWEST_TEAMS) return matches;

    const regularMatches = format.matchesPerTeam(members.size);
    const { tournaments } = format;
    const stageOf = (match: LeagueMatch): string | null => (tournaments ? tournaments[halfOfYear(match)] : match.stage);

    return [...groupBy(matches, stageOf)].flatMap(([stage, ofStage]) => {
        const playOffs = findPlayOffs(ofStage, members, regularMatches);
        const name = stage ?? (playOffs.size > 0 ? REGULAR_SEASON : null);
        return ofStage.map((match) => ({ ...match, stage: name, playOff: match.playOff || playOffs.has(match) }));
    });
}

function membersOf(matches: LeagueMatch[]): Set<string> {
    const teamMatches = groupBy(
        matches.flatMap(({ home, away }) => [home, away]),
        String
    );
    const counts = [...teamMatches.values()].map(({ length }) => length).sort((one, other) => one - other);
    const usual = counts[Math.floor(counts.length / 2)];
    return new Set([...teamMatches].filter(([, { length }]) => length >= usual * MEMBER_SHARE).map(([teamId]) => teamId));
}

/** The matches of a guest, or of a team that has played its regular season out. Only results count, since a fixture may be stale. */
function findPlayOffs(matches: LeagueMatch[], members: Set<string>, regularMatches: number): Set<LeagueMatch> {
    const remaining = new Map([...members].map((teamId) => [teamId, regularMatches]));
    const playOffs = new Set<LeagueMatch>();
    for (const match of matches.filter(({ playOff }) => !playOff)) {
        const memberIds = [match.home, match.away].filter((teamId) => members.has(teamId));
        const hasGuest = memberIds.length < 2 && Math.min(...remaining.values()) <= GUEST_ROUNDS;
        if (hasGuest || memberIds.some((teamId) => remaining.get(teamId) === 0)) playOffs.add(match);
        else if (match.status === 'finished') memberIds.forEach((teamId) => remaining.set(teamId, remaining.get(teamId)! - 1));
    }
    return playOffs;
}

function halfOfYear({ kickoff }: LeagueMatch): number {
    return Math.floor(new Date(kickoff).getUTCMonth() / 6);
}
