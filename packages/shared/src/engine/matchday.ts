import { MAX_DAYS_AHEAD, type FilterQuery } from '../filters';
import { DAY, historyCutoff, MINUTE, type MatchSummary, type StoredLeague } from '../football';
import { Clubs } from './clubs';
import { awaitsResult, fixtureAt, isOverdue, type Fixture } from './fixtures';
import { lineUp, type Positions } from './lineup';
import { ValueCache } from './valueCache';

export const dayOf = (time: number): number => Math.floor(time / DAY);

export const latestKickoff = ({ daysAhead }: FilterQuery, now: number): number => now + Math.min(daysAhead, MAX_DAYS_AHEAD) * DAY;

function addFixtures(fixtures: Fixture[], league: StoredLeague, since: number, until: number): void {
    const first = league.firstMatchFrom(since);
    const summaries = league.summaries(first, league.firstMatchFrom(until));
    for (let at = 0, { length } = summaries; at < length; at++) {
        const summary = summaries[at];
        if (awaitsResult(summary.status)) fixtures.push({ summary, league, match: first + at });
    }
}

/**
 * Every fixture that can be a candidate at some time of one UTC day.
 * The history cut-off moves only at a UTC midnight, so their values hold for the whole day.
 */
export class Matchday {
    readonly clubs: Clubs;
    readonly values: ValueCache;
    private readonly fixtures: Fixture[] = [];
    /** These two are by position, as `fixtures` is. Reading them saves a visit to each fixture. */
    readonly summaries: MatchSummary[];
    private readonly kickoffs: number[];
    private ids?: string[];
    private lastCandidates?: { key: string; positions: Positions };

    constructor(
        private readonly leagues: readonly StoredLeague[],
        readonly day: number
    ) {
        leagues.forEach((league) => addFixtures(this.fixtures, league, (day - 1) * DAY, (day + 1 + MAX_DAYS_AHEAD) * DAY));
        this.summaries = this.fixtures.map(({ summary }) => summary);
        this.kickoffs = this.summaries.map(({ kickoff }) => kickoff);
        this.clubs = new Clubs(leagues, historyCutoff(day * DAY) / MINUTE);
        this.values = new ValueCache(lineUp(this.clubs, this.fixtures));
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
        this.ids ??= this.summaries.map(({ id }) => id);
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
