import { MAX_DAYS_AHEAD, type FilterQuery } from '../filters';
import { DAY, historyCutoff, MINUTE, type MatchSummary, type StoredLeague } from '../football';
import { Clubs } from './clubs';
import { awaitsResult, fixtureAt, isOverdue, type Fixture } from './fixtures';
import { lineUp, type Positions } from './lineup';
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
    private lastCandidates?: { key: string; positions: Positions };
    private readonly kickoffs: number[];
    readonly clubs: Clubs;
    private ids?: string[];

    constructor(
        private readonly leagues: readonly StoredLeague[],
        readonly day: number
    ) {
        this.clubs = new Clubs(leagues, historyCutoff(day * DAY) / MINUTE);
        leagues.forEach((league) => {
            const end = league.firstMatchFrom((day + 1 + MAX_DAYS_AHEAD) * DAY);
            for (let match = league.firstMatchFrom((day - 1) * DAY); match < end; match++) {
                if (awaitsResult(league.status(match))) this.fixtures.push(fixtureAt(league, match));
            }
        });
        this.kickoffs = this.fixtures.map(({ summary }) => summary.kickoff);
        this.values = new ValueCache(lineUp(this.clubs, this.fixtures));
    }

    /** Kick-offs are whole minutes, so within a minute every edit of a filter's criteria gets the same answer. */
    candidates(query: FilterQuery, now: number): Positions {
        const key = JSON.stringify([Math.floor(now / MINUTE), Math.ceil(now / MINUTE), query.daysAhead, query.leagueIds]);
        if (this.lastCandidates?.key !== key) this.lastCandidates = { key, positions: this.selectCandidates(query, now) };
        return this.lastCandidates.positions;
    }

    summaries(positions: Positions): MatchSummary[] {
        const { fixtures } = this;
        const { length } = positions;
        const summaries = new Array<MatchSummary>(length);
        for (let at = 0; at < length; at++) summaries[at] = fixtures[positions[at]].summary;
        return summaries;
    }

    /** Any match at all: those of the day quickly, and others by a longer search. */
    find(matchId: string): Fixture | null {
        this.ids ??= this.fixtures.map(({ summary }) => summary.id);
        const known = this.fixtures[this.ids.indexOf(matchId)];
        if (known) return known;

        for (const league of this.leagues) {
            const match = league.findMatch(matchId);
            if (match >= 0) return fixtureAt(league, match);
        }
        return null;
    }

    private selectCandidates(query: FilterQuery, now: number): Positions {
        const until = latestKickoff(query, now);
        const chosen = query.leagueIds.length > 0 ? new Set(query.leagueIds) : null;
        const { fixtures, kickoffs } = this;
        const positions = new Int32Array(fixtures.length);
        let count = 0;
        for (let position = 0, { length } = fixtures; position < length; position++) {
            const kickoff = kickoffs[position];
            if (kickoff > until || (kickoff < now && isOverdue(fixtures[position].summary, now))) continue;
            if (!chosen || chosen.has(fixtures[position].summary.leagueId)) positions[count++] = position;
        }
        return positions.subarray(0, count);
    }
}
