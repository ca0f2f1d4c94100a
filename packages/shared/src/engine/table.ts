import type { Subject } from '../filters';
import type { Standing, StoredLeague } from '../football';
import type { TableMeasure, TablePlace } from '../measures';
import type { Clubs } from './clubs';
import type { Fixture } from './fixtures';
import type { Membership } from './spells';
import type { TableProof, TableRow } from './types';

interface LeaguePlace extends TablePlace {
    league: StoredLeague;
}

function latestKickoff({ league, team }: Membership): number {
    const match = Math.max(league.home.lastIndexOf(team), league.away.lastIndexOf(team));
    return match < 0 ? -1 : league.kickoffs[match];
}

/** In the fixture's league; for a cup tie, in the league in which the club plays last. */
function membershipOf(clubs: Clubs, { league, match }: Fixture, subject: Subject): Membership | undefined {
    const team = league[subject][match];
    if (league.league.kind === 'league') return { league, team };
    return clubs
        .membershipsOf(league, team)
        .filter((membership) => membership.league.league.kind === 'league')
        .sort((a, b) => latestKickoff(b) - latestKickoff(a))[0];
}

export function placeOf(clubs: Clubs, fixture: Fixture, subject: Subject, { comparedTo }: TableMeasure): LeaguePlace | null {
    const membership = membershipOf(clubs, fixture, subject);
    const own = membership?.league.standingOf(membership.team);
    if (!membership || !own) return null;

    const { league } = membership;
    const { ranking } = league;
    let other: Standing | null = null;
    if (comparedTo === 'opponent') {
        const rival = membershipOf(clubs, fixture, subject === 'home' ? 'away' : 'home');
        if (rival?.league === league) other = league.standingOf(rival.team);
    } else if (comparedTo) {
        other = league.standingOf(ranking[comparedTo === 'leader' ? 0 : ranking.length - 1]);
    }
    return { league, own, other, teamCount: ranking.length };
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
