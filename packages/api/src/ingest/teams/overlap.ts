import { groupBy } from '../../utils/collections';
import { dayOf, isSameDay, type Match } from '../matches/match';
import { seasonKey, type Spelling } from './spelling';

/** One team's side of a match. */
export interface TeamMatch {
    match: Match;
    team: Spelling;
    opponent: Spelling;
    atHome: boolean;
}

/** A team's matches in one season, as the batch has them or as they are stored. */
export interface TeamSeason {
    team: Spelling;
    days: Set<number>;
    /** Those that the other side does not have. */
    unmatched: TeamMatch[];
    /** Whether the other side has the team at all. */
    onBothSides: boolean;
}

/** A team of the batch and a stored one that nothing in the season's matches keeps from being one club. */
export interface MergeCandidate {
    given: TeamSeason;
    stored: TeamSeason;
}

/** What a batch and the database each hold of one season of a competition. */
export interface Overlap {
    given: Match[];
    stored: Match[];
}

/** Files have the odd wrong date, so one clash of days does not outweigh this many matches that want explaining. */
const MATCHES_PER_WRONG_DATE = 5;

export function findMergeCandidates(overlap: Overlap, spellings: Map<string, Spelling>): MergeCandidate[] {
    const [given, stored] = [overlap.given, overlap.stored].map((matches) =>
        groupBy(teamMatchesOf(matches, spellings), ({ team }) => team.teamId)
    );
    const [givenTeamSeasons, storedTeamSeasons] = [teamSeasonsOf(given, stored), teamSeasonsOf(stored, given)];
    const open = (teamSeasons: Map<string, TeamSeason>): TeamSeason[] =>
        [...teamSeasons.values()].filter(({ unmatched }) => unmatched.length > 0);
    const openStored = open(storedTeamSeasons);

    function areSeenApart(one: TeamSeason, other: TeamSeason): boolean {
        const clashes =
            sharedDays(one, givenTeamSeasons.get(other.team.teamId)) + sharedDays(other, storedTeamSeasons.get(one.team.teamId));
        return clashes * MATCHES_PER_WRONG_DATE > Math.min(one.unmatched.length, other.unmatched.length);
    }

    return open(givenTeamSeasons).flatMap((one) =>
        openStored
            .filter(
                ({ team }) =>
                    team.teamId !== one.team.teamId && (team.identSource === null || team.identSource !== one.team.identSource)
            )
            .filter((other) => !areSeenApart(one, other))
            .map((other) => ({ given: one, stored: other }))
    );
}

/** A club does not play twice within a day, so two names that one side has playing then are two clubs. */
export function playOnOneDay(one: TeamSeason, other: TeamSeason): boolean {
    return sharedDays(one, other) > 0;
}

function sharedDays(one: TeamSeason, other: TeamSeason | undefined): number {
    return other ? [...one.days].filter((day) => [day - 1, day, day + 1].some((near) => other.days.has(near))).length : 0;
}

/** Each spelling's matches, with nothing to compare them to. */
export function teamSeasonsIn(matches: Match[], spellings: Map<string, Spelling>): TeamSeason[] {
    return [
        ...teamSeasonsOf(
            groupBy(teamMatchesOf(matches, spellings), ({ team }) => team.id),
            new Map()
        ).values(),
    ];
}

export function isSameContext(one: TeamMatch, other: TeamMatch): boolean {
    return one.atHome === other.atHome && isSameDay(one.match, other.match);
}

/** Whether the match's source has itself used the spelling in the match's season. */
export function isUsedBy(spelling: Spelling, match: Match): boolean {
    return spelling.appearances.some(
        (appearance) => appearance.source === match.source && seasonKey(appearance) === seasonKey(match)
    );
}

/** `undefined` unless both have a result. */
export function haveSameScore(one: Match, other: Match): boolean | undefined {
    if ([one, other].some(({ status, homeGoals }) => status !== 'finished' || homeGoals === null)) return undefined;
    return one.homeGoals === other.homeGoals && one.awayGoals === other.awayGoals;
}

function teamMatchesOf(matches: Match[], spellings: Map<string, Spelling>): TeamMatch[] {
    return matches.flatMap((match) => {
        const [home, away] = [spellings.get(match.homeSpellingId)!, spellings.get(match.awaySpellingId)!];
        return [
            { match, team: home, opponent: away, atHome: true },
            { match, team: away, opponent: home, atHome: false },
        ];
    });
}

function teamSeasonsOf(side: Map<string, TeamMatch[]>, otherSide: Map<string, TeamMatch[]>): Map<string, TeamSeason> {
    const teamSeasons = new Map<string, TeamSeason>();
    for (const [id, teamMatches] of side) {
        const others = otherSide.get(id) ?? [];
        teamSeasons.set(id, {
            team: teamMatches[0].team,
            days: new Set(teamMatches.map(({ match }) => dayOf(match))),
            unmatched: teamMatches.filter(
                (teamMatch) =>
                    !others.some((other) => other.opponent.teamId === teamMatch.opponent.teamId && isSameContext(teamMatch, other))
            ),
            onBothSides: others.length > 0,
        });
    }
    return teamSeasons;
}
