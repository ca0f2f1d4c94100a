import type { Subject } from '../filters';
import type { Standing, StoredLeague } from '../football';
import type { TableMeasure, TablePlace } from '../measures';
import type { Clubs } from './clubs';
import type { Membership } from './spells';
import type { TableProof, TableRow } from './types';

interface LeaguePlace extends TablePlace {
    league: StoredLeague;
}

function latestKickoff({ league, team }: Membership): number {
    const match = Math.max(league.home.lastIndexOf(team), league.away.lastIndexOf(team));
    return match < 0 ? -1 : league.kickoffs[match];
}

/** The league in which a cup's team plays last. */
function ownLeagueOf(clubs: Clubs, cup: StoredLeague, team: number): Membership | undefined {
    return clubs
        .membershipsOf(cup, team)
        .filter(({ league }) => league.league.kind === 'league')
        .sort((a, b) => latestKickoff(b) - latestKickoff(a))[0];
}

function placeIn(league: StoredLeague, team: number, rival: number | null, { comparedTo }: TableMeasure): LeaguePlace | null {
    const { ranking } = league;
    const own = league.standingOf(team);
    const compared = comparedTo === 'opponent' ? rival : comparedTo && ranking[comparedTo === 'leader' ? 0 : ranking.length - 1];
    return own && { league, own, other: compared === null ? null : league.standingOf(compared), teamCount: ranking.length };
}

/** In the fixture's league; for a cup tie, in the club's own. */
export function placeOf(
    clubs: Clubs,
    league: StoredLeague,
    match: number,
    subject: Subject,
    measure: TableMeasure
): LeaguePlace | null {
    const team = subject === 'home' ? league.home[match] : league.away[match];
    const opponent = subject === 'home' ? league.away[match] : league.home[match];
    if (league.league.kind === 'league') return placeIn(league, team, opponent, measure);

    const own = ownLeagueOf(clubs, league, team);
    const rival = measure.comparedTo === 'opponent' ? ownLeagueOf(clubs, league, opponent) : undefined;
    return own ? placeIn(own.league, own.team, rival?.league === own.league ? rival.team : null, measure) : null;
}

export function proveTable(place: LeaguePlace, { comparedTo: role }: TableMeasure): TableProof {
    const { league, teamIds, teamNames } = place.league;
    const named = (standing: Standing): TableRow => ({ ...standing, team: teamNames[teamIds.indexOf(standing.teamId)] });
    const { other } = place;
    return {
        leagueName: league.name,
        stage: league.stage,
        teamCount: place.teamCount,
        row: named(place.own),
        comparedTo: role && other ? { role, row: named(other) } : null,
    };
}
