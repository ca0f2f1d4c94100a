import { MAX_DAYS_AHEAD, type FilterQuery } from '../filters';
import { DAY, historyCutoff, type StoredLeague } from '../football';
import { gatherClubs, type Club } from './clubs';
import { awaitsResult, fixtureAt, isOverdue, type Fixture } from './fixtures';
import { ValueCache } from './valueCache';

export const dayOf = (time: number): number => Math.floor(time / DAY);

export const latestKickoff = ({ daysAhead }: FilterQuery, now: number): number => now + Math.min(daysAhead, MAX_DAYS_AHEAD) * DAY;

/**
 * Every fixture that can be a candidate at some time of one UTC day.
 * The history cut-off moves only at a UTC midnight, so their values hold for the whole day.
 */
export class Matchday {
    readonly fixtures: Fixture[] = [];
    readonly values: ValueCache;
    private readonly clubs: Map<StoredLeague, Club[]>;
    private byId?: Map<string, Fixture>;

    constructor(
        leagues: readonly StoredLeague[],
        readonly day: number
    ) {
        this.clubs = gatherClubs(leagues, historyCutoff(day * DAY));
        this.clubs.forEach((clubs, league) => {
            const end = league.firstMatchFrom((day + 1 + MAX_DAYS_AHEAD) * DAY);
            for (let match = league.firstMatchFrom((day - 1) * DAY); match < end; match++) {
                if (awaitsResult(league.status(match))) this.fixtures.push(fixtureAt(league, match, clubs));
            }
        });
        this.values = new ValueCache(this.fixtures);
    }

    /** Positions in `fixtures`. */
    candidates(query: FilterQuery, now: number): number[] {
        const until = latestKickoff(query, now);
        const chosen = query.leagueIds.length > 0 ? new Set(query.leagueIds) : null;
        const { fixtures } = this;
        const positions: number[] = [];
        for (let position = 0; position < fixtures.length; position++) {
            const { summary } = fixtures[position];
            if (summary.kickoff > until || (summary.kickoff < now && isOverdue(summary, now))) continue;
            if (!chosen || chosen.has(summary.leagueId)) positions.push(position);
        }
        return positions;
    }

    /** Any match at all: those of the day at once, and others by a search. */
    find(matchId: string): Fixture | null {
        this.byId ??= new Map(this.fixtures.map((fixture) => [fixture.summary.id, fixture]));
        const known = this.byId.get(matchId);
        if (known) return known;

        for (const [league, clubs] of this.clubs) {
            const match = league.findMatch(matchId);
            if (match >= 0) return fixtureAt(league, match, clubs);
        }
        return null;
    }
}
