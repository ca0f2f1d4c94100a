import type { MatchSummary, StoredLeague } from '../football';
import type { DayContext } from './context';
import { columnsOfOne, type Fixture } from './fixtureColumns';
import { isOverdue } from './fixtures';
import { Histories } from './histories';
import { mapHistory, type History } from './histories/segments';
import { matchesOfTeam } from './histories/team';
import { awaitingMatches } from './proof/unresolved';
import type { MatchHistory, PartSubject, TeamInfo, TeamMatches } from './types';
import { ownLeagueOf } from './values/tables';

const summariesOf = (history: History): MatchSummary[] => mapHistory(history, (league, side) => league.summary(side >> 1));

export function findTeam(leagues: readonly StoredLeague[], id: string): TeamInfo | null {
    const memberships = leagues
        .map((league) => ({ league, number: league.teamIds.indexOf(id) }))
        .filter(({ number }) => number >= 0);
    const own = ownLeagueOf(memberships) ?? memberships[0];
    return own ? { id, name: own.league.teamNames[own.number], leagueId: own.league.id } : null;
}

export function teamMatches({ clubs }: DayContext, id: string, now: number): TeamMatches {
    const club = clubs.withId(id);
    if (!club) return { results: [], fixtures: [] };
    const fixtures = club.memberships
        .map((membership) => matchesOfTeam(membership, 'all'))
        .flatMap(({ league, includes }) =>
            awaitingMatches(league)
                .filter(includes)
                .map((match) => league.summary(match))
        )
        .filter((match) => !isOverdue(match, now))
        .sort((one, other) => one.kickoff - other.kickoff);
    return { results: summariesOf(clubs.historyOf(club, 'all')), fixtures };
}

export function matchHistory(context: DayContext, fixture: Fixture): MatchHistory {
    const histories = new Histories(columnsOfOne(context, fixture));
    const of = (subject: PartSubject): MatchSummary[] => summariesOf(histories.ofFirst({ subject, venue: 'all', scope: 'all' }));
    return { home: of('home'), away: of('away'), meetings: of('headToHead') };
}
