import { compareText } from '@football-filter/shared';
import type { SeasonFormat } from '../../catalogue';
import { addTo, distinct, groupBy } from '../../utils/collections';
import type { LeagueMatch, PublishedTable } from '../leagueSource';
import { findConferences } from './conferences';
import { linkedTeams, pairOf, teamsOf } from './teamsOf';

interface Group {
    name: string | null;
    teamIds: string[];
}

/** After fewer rounds, the teams of one table may not all be linked yet. */
const FEWEST_OPPONENTS = 3;

/** Each team's group is the one that most of its matches name, since teams also meet across groups. */
function groupsNamedBy(matches: LeagueMatch[], nameOf: (match: LeagueMatch) => string | null): Group[] {
    const names = new Map<string, string[]>();
    for (const match of matches) {
        const name = nameOf(match);
        if (name !== null) [match.home, match.away].forEach((teamId) => addTo(names, teamId, name));
    }
    const commonest = (teamId: string): string =>
        [...groupBy(names.get(teamId)!, String).values()].sort((one, other) => other.length - one.length)[0][0];
    return [...groupBy(names.keys(), commonest)].map(([name, teamIds]) => ({ name, teamIds }));
}

/** Sets of teams that never meet each other, or that are conferences. */
function unnamedGroups(matches: LeagueMatch[], format?: SeasonFormat): string[][] {
    const linked = linkedTeams(matches);
    if (linked.length === 1) return (format?.conferences && findConferences(matches)) || linked;
    const teamIds = linked.flat();
    const pairs = distinct(matches.map(pairOf)).length;
    const areApart = 2 * pairs >= FEWEST_OPPONENTS * teamIds.length && linked.every(({ length }) => length > FEWEST_OPPONENTS);
    return areApart ? linked : [teamIds];
}

function numbered(name: string | null, sets: string[][]): Group[] {
    const inOrder = sets.map((teamIds) => teamIds.toSorted()).sort((one, other) => compareText(one[0], other[0]));
    return inOrder.map((teamIds, place) => ({ name: sets.length > 1 ? `${name ?? 'Group'} ${place + 1}` : name, teamIds }));
}

/** A team in none of the groups joins the one that it plays most, or else they make one of their own. No team is in two. */
function withEveryTeam(groups: Group[], matches: LeagueMatch[]): Group[] {
    const names = new Map(groups.flatMap(({ name, teamIds }) => teamIds.map((teamId) => [teamId, name])));
    const byOpponent = groupsNamedBy(matches, ({ home, away }) => names.get(home) ?? names.get(away) ?? null);
    for (const teamId of teamsOf(matches).filter((id) => !names.has(id))) {
        names.set(
            teamId,
            groups.length === 1 ? groups[0].name : (byOpponent.find(({ teamIds }) => teamIds.includes(teamId))?.name ?? null)
        );
    }
    return [...groupBy(names.keys(), (teamId) => names.get(teamId)!)]
        .map(([name, teamIds]) => ({ name, teamIds }))
        .sort((one, other) => (one.name ?? '').localeCompare(other.name ?? '', 'en', { numeric: true }));
}

/** The groups of a stage that play side by side: as published, else as its matches name them, else as its schedule shows. */
export function groupsOf(matches: LeagueMatch[], published: PublishedTable[], format?: SeasonFormat): Group[] {
    const asPublished = published.map(({ group, stage, rows }) => ({
        name: group ?? (published.length > 1 ? stage : null),
        teamIds: rows.map(({ teamId }) => teamId),
    }));
    const stages = groupBy(matches, ({ stage }) => stage);
    const named = groupsNamedBy(matches, ({ group }) => group);

    if (asPublished.length > 1 || (asPublished.length === 1 && named.length < 2)) return withEveryTeam(asPublished, matches);
    if (named.length > 1) return withEveryTeam(named, matches);
    // Stages that share no team, such as North and South, have come here as one.
    const areApart = stages.size > 1 && [...stages.values()].flatMap(teamsOf).length === teamsOf(matches).length;
    const parts: [string | null, LeagueMatch[]][] = areApart ? [...stages] : [[null, matches]];
    return parts.flatMap(([name, ofPart]) => numbered(name, unnamedGroups(ofPart, format)));
}
