import { MAX_DAYS_AHEAD, type FilterQuery } from '../filters';
import { DAY, historyCutoff, MINUTE, type MatchSummary, type StoredLeague } from '../football';
import { Clubs } from './clubs';
import { toFixtureColumns, type FixtureColumns, type Positions, type LeagueRange } from './fixtureColumns';
import { awaitsResult, fixtureAt, isOverdue, type Fixture } from './fixtures';
import { ValueCache } from './valueCache';

export const dayOf = (time: number): number => Math.floor(time / DAY);

export const latestKickoff = ({ daysAhead }: FilterQuery, now: number): number => now + Math.min(daysAhead, MAX_DAYS_AHEAD) * DAY;

interface Listing {
    ranges: LeagueRange[];
    matches: Uint16Array;
    summaries: MatchSummary[];
    kickoffs: Float64Array;
}

/** The matches of a period that await their result, league by league. */
function listFixtures(leagues: readonly StoredLeague[], since: number, until: number): Listing {
    const periods = leagues.map((league) => ({ league, from: league.firstMatchFrom(since), to: league.firstMatchFrom(until) }));
    const room = periods.reduce((count, { from, to }) => count + to - from, 0);
    const matches = new Uint16Array(room);
    const kickoffs = new Float64Array(room);
    const summaries = new Array<MatchSummary>(room);

    let end = 0;
    const ranges = periods.map(({ league, from, to }) => {
        const listed = league.summaries(from, to);
        for (let match = from; match < to; match++) {
            const summary = listed[match - from];
            if (!awaitsResult(summary.status)) continue;
            matches[end] = match;
            kickoffs[end] = summary.kickoff;
            summaries[end++] = summary;
        }
        return { league, end };
    });
    summaries.length = end;
    return { ranges, summaries, matches: matches.subarray(0, end), kickoffs: kickoffs.subarray(0, end) };
}

/**
 * Every fixture that can be a candidate at some time of one UTC day.
 * The history cut-off moves only at a UTC midnight, so their values hold for the whole day.
 */
export class UpcomingFixtures {
    readonly clubs: Clubs;
    readonly values: ValueCache;
    /** By position in the fixture columns. */
    readonly summaries: MatchSummary[];
    private readonly kickoffs: Float64Array;
    private readonly fixtureColumns: FixtureColumns;
    private ids?: string[];
    private lastCandidates?: { key: string; positions: Positions };

    constructor(
        private readonly leagues: readonly StoredLeague[],
        readonly day: number
    ) {
        const { ranges, matches, summaries, kickoffs } = listFixtures(leagues, (day - 1) * DAY, (day + 1 + MAX_DAYS_AHEAD) * DAY);
        this.summaries = summaries;
        this.kickoffs = kickoffs;
        this.clubs = new Clubs(leagues, historyCutoff(day * DAY) / MINUTE);
        this.fixtureColumns = toFixtureColumns(this.clubs, ranges, matches);
        this.values = new ValueCache(this.fixtureColumns);
    }

    /** Kick-offs are whole minutes, so within a minute every edit of a filter's criteria gets the same answer. */
    candidates(query: FilterQuery, now: number): Positions {
        const key = JSON.stringify([Math.floor(now / MINUTE), Math.ceil(now / MINUTE), query.daysAhead, query.leagueIds]);
        if (this.lastCandidates?.key !== key) this.lastCandidates = { key, positions: this.selectCandidates(query, now) };
        return this.lastCandidates.positions;
    }

    summariesAt(positions: Positions): MatchSummary[] {
        const { summaries } = this;
        const { length } = positions;
        const chosen = new Array<MatchSummary>(length);
        for (let at = 0; at < length; at++) chosen[at] = summaries[positions[at]];
        return chosen;
    }

    /** Any match at all: those of the day quickly, and others by a longer search. */
    find(matchId: string): Fixture | null {
        const { summaries, fixtureColumns } = this;
        const position = (this.ids ??= summaries.map(({ id }) => id)).indexOf(matchId);
        if (position >= 0)
            return {
                summary: summaries[position],
                league: fixtureColumns.leagues[position],
                match: fixtureColumns.matches[position],
            };

        for (const league of this.leagues) {
            const match = league.findMatch(matchId);
            if (match >= 0) return fixtureAt(league, match);
        }
        return null;
    }

    private selectCandidates(query: FilterQuery, now: number): Positions {
        const until = latestKickoff(query, now);
        const chosen = query.leagueIds.length > 0 ? new Set(query.leagueIds) : null;
        const { summaries, kickoffs } = this;
        const positions = new Int32Array(kickoffs.length);
        let count = 0;
        for (let position = 0, { length } = kickoffs; position < length; position++) {
            const kickoff = kickoffs[position];
            if (kickoff > until || (kickoff < now && isOverdue(summaries[position], now))) continue;
            if (!chosen || chosen.has(summaries[position].leagueId)) positions[count++] = position;
        }
        return positions.subarray(0, count);
    }
}
