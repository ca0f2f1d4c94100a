type Venue = 'home' | 'away' | 'all';
import type { StoredLeague } from '../football';
import { before, merge, segmentIn, type Histories, type Membership, type HistorySegment } from './historySegments';

/** A club's leagues, and its matches from all of them. */
type Club = Histories & { memberships: Membership[] };

/** Whose history is more, or less, than their lists in one league. Everyone else's is plain: it can be read as it is stored. */
export interface CrossLeagueTeams {
    /** By team: those that play in other leagues too. */
    shared: (Club | null)[];
    /** Up to this time a fixture may have results after it, or results from before the cut-off, to leave out. */
    plainAfter: number;
}

/** A membership fits one number, which spares an object for each of the many clubs that have only one. */
const TEAMS_PER_LEAGUE = 2 ** 16;

/** The memberships of each club that has more than one. */
function findSharedClubs(leagues: readonly StoredLeague[]): Map<string, Membership[]> {
    const firstSeen = new Map<string, number>();
    const shared = new Map<string, Membership[]>();
    const membershipAt = (place: number): Membership => ({
        league: leagues[Math.floor(place / TEAMS_PER_LEAGUE)],
        team: place % TEAMS_PER_LEAGUE,
    });
    leagues.forEach((league, number) => {
        const { teamIds } = league;
        for (let team = 0, { length } = teamIds; team < length; team++) {
            const id = teamIds[team];
            const first = firstSeen.get(id);
            if (first === undefined) firstSeen.set(id, number * TEAMS_PER_LEAGUE + team);
            else if (shared.has(id)) shared.get(id)!.push({ league, team });
            else shared.set(id, [membershipAt(first), { league, team }]);
        }
    });
    return shared;
}

function gather(memberships: Membership[], cutoff: number): Club {
    const merged = (venue: Venue): HistorySegment | null =>
        memberships.reduce<HistorySegment | null>(
            (history, membership) => merge(history, segmentIn(membership, venue, cutoff)),
            null
        );
    return { memberships, home: merged('home'), away: merged('away'), all: merged('all') };
}

/** Teams across leagues, and their finished matches since a cut-off. Times are in minutes since 1970, as leagues store them. */
export class Clubs {
    private readonly crossLeagueTeams = new Map<StoredLeague, CrossLeagueTeams>();

    constructor(
        leagues: readonly StoredLeague[],
        private readonly cutoff: number
    ) {
        leagues.forEach((league) => {
            const plainAfter = league.kickoffs[0] < cutoff ? Infinity : league.latestResult();
            this.crossLeagueTeams.set(league, { shared: new Array(league.teamIds.length).fill(null), plainAfter });
        });
        findSharedClubs(leagues).forEach((memberships) => {
            const club = gather(memberships, cutoff);
            memberships.forEach(({ league, team }) => (this.crossLeagueTeamsOf(league).shared[team] = club));
        });
    }

    crossLeagueTeamsOf(league: StoredLeague): CrossLeagueTeams {
        return this.crossLeagueTeams.get(league)!;
    }

    membershipsOf(league: StoredLeague, team: number): Membership[] {
        return this.crossLeagueTeamsOf(league).shared[team]?.memberships ?? [{ league, team }];
    }

    historiesOf(league: StoredLeague, team: number, until: number): Histories {
        const histories = this.crossLeagueTeamsOf(league).shared[team] ?? gather([{ league, team }], this.cutoff);
        if (before(histories.all, until) === histories.all) return histories;
        return { home: before(histories.home, until), away: before(histories.away, until), all: before(histories.all, until) };
    }
}
