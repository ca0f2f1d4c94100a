import { findLeague, type CatalogueLeague } from '../catalogue';
import { distinct, groupBy } from '../utils/collections';
import { resolveCompetitions } from './competitions';
import type { TeamName } from './records';
import { assignStableIds, type IdRegistry } from './registry/stableIds';
import type { RankedSource } from './sources/source';
import { resolveTeams, type Doubt, type ResolvedTeam } from './teams';

export interface Team extends ResolvedTeam {
    id: string;
}

export interface NameRegistry {
    leagues: IdRegistry;
    teams: IdRegistry;
}

/** What the names in a region's records mean. */
export interface Names {
    leagues: Map<string, CatalogueLeague>;
    teams: Map<string, Team>;
    /** Both take the `leagueId` that a record has. */
    leagueIdOf(leagueId: string): string;
    teamIdOf(source: RankedSource, leagueId: string, team: TeamName): string;
    doubts: Doubt[];
    idOfTeam(team: ResolvedTeam): string;
    /** For the id of a team that has become part of another, the other's id. */
    teamSuccessors: Map<string, string>;
    registry: NameRegistry;
}

/** Works out the leagues and the teams, and gives each the id that it had before. */
export function resolveNames(sources: RankedSource[], known: NameRegistry, domesticTeams?: Team[]): Names {
    const registry = { leagues: new Map(known.leagues), teams: new Map(known.teams) };

    const competitions = resolveCompetitions(sources);
    const leagueIds = assignStableIds(
        distinct(competitions.values()),
        ({ league, leagueIds: keys }) => ({ keys, fixedId: findLeague(league.id)?.id }),
        registry.leagues
    ).ids;

    const { teams, teamOf, doubts } = resolveTeams(sources, competitions, domesticTeams);
    const domesticIds = new Map(domesticTeams?.map(({ key, id }) => [key, id]));
    const keysOf = teamKeys(teams);
    const { ids: teamIds, successors } = assignStableIds(
        teams,
        (team) => ({ keys: keysOf(team), fixedId: domesticIds.get(team.key) }),
        registry.teams
    );

    return {
        leagues: new Map([...leagueIds].map(([{ league }, id]) => [id, { ...league, id }])),
        teams: new Map([...teamIds].map(([team, id]) => [id, { ...team, id }])),
        leagueIdOf: (leagueId) => leagueIds.get(competitions.get(leagueId)!)!,
        teamIdOf: (source, leagueId, team) => teamIds.get(teamOf(source, leagueId, team))!,
        doubts,
        idOfTeam: (team) => teamIds.get(team)!,
        teamSuccessors: successors,
        registry,
    };
}

/** A name that only one team has also carries its id, as when a source with ids of its own takes the place of one without. */
function teamKeys(teams: ResolvedTeam[]): (team: ResolvedTeam) => string[] {
    const namesOf = ({ spellings }: ResolvedTeam): string[] => distinct(spellings.flatMap(({ names }) => names));
    const bearers = groupBy(teams.flatMap(namesOf), (name) => name);
    return (team) => [
        ...team.spellings.map(({ id }) => id),
        ...team.spellings.flatMap(({ providerId }) => providerId ?? []),
        ...namesOf(team).flatMap((name) => (bearers.get(name)!.length === 1 ? `name:${name}` : [])),
    ];
}
