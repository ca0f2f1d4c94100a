import type { Subject } from '../filters';
import type { Standing, StoredLeague } from '../football';
import type { TableMeasure, TablePlace } from '../measures';
import type { Club, Membership } from './clubs';
import type { Fixture } from './fixtures';
import type { TableProof, TableRow } from './types';

export interface LeaguePlace extends TablePlace {
    league: StoredLeague;
}

function latestKickoff({ league, team }: Membership): number {
    const match = Math.max(league.home.lastIndexOf(team), league.away.lastIndexOf(team));
    return match < 0 ? -1 : league.kickoffs[match];
}

/** The fixture's league; for a cup tie, the league in which the club plays last. */
function leagueOf(club: Club, { league }: Fixture): StoredLeague | undefined {
    if (league.league.kind === 'league') return league;
    return club.memberships
        .filter((membership) => membership.league.league.kind === 'league')
        .sort((a, b) => latestKickoff(b) - latestKickoff(a))[0]?.league;
}

function standingOf({ memberships: [{ league: anyLeague, team }] }: Club, { standings }: StoredLeague): Standing | undefined {
    const id = anyLeague.teamIds[team];
    return standings.find((standing) => standing.teamId === id);
}

export function placeOf(fixture: Fixture, subject: Subject): LeaguePlace | null {
    const club = fixture[subject];
    const league = leagueOf(club, fixture);
    const own = league && standingOf(club, league);
    if (!league || !own) return null;

    const { standings } = league;
    const rival = subject === 'home' ? fixture.away : fixture.home;
    const opponent = (leagueOf(rival, fixture) === league && standingOf(rival, league)) || null;
    return { league, own, opponent, leader: standings[0], last: standings[standings.length - 1], teamCount: standings.length };
}

export function proveTable(place: LeaguePlace, { comparedTo: role }: TableMeasure): TableProof {
    const { league, teamIds, teamNames } = place.league;
    const named = (standing: Standing): TableRow => ({ ...standing, team: teamNames[teamIds.indexOf(standing.teamId)] });
    const other = role && place[role];
    return {
        leagueName: league.name,
        stage: league.stage,
        teamCount: place.teamCount,
        row: named(place.own),
        comparedTo: role && other ? { role, row: named(other) } : null,
    };
}
