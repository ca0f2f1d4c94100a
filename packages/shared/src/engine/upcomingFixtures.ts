import { MAX_DAYS_AHEAD, SCOPES, type FilterQuery } from '../filters';
import { DAY, MINUTE, type MatchSummary, type StoredLeague } from '../football';
import { TIME_KNOWN } from '../football/layout';
import type { DayContext } from './context';
import { Evaluation } from './evaluation';
import {
    allPositions,
    forEachRange,
    listFixtures,
    periodOf,
    type Fixture,
    type FixtureColumns,
    type LeagueRange,
    type Positions,
} from './fixtureColumns';
import { awaitsResult, isOverdue } from './fixtures';

export const latestKickoff = ({ daysAhead }: FilterQuery, now: number): number => now + Math.min(daysAhead, MAX_DAYS_AHEAD) * DAY;

export function isChosenBy({ leagueIds }: FilterQuery): (league: StoredLeague) => boolean {
    const chosen = new Set(leagueIds);
    return leagueIds.length === 0 ? () => true : ({ id }) => chosen.has(id);
}

/** Every fixture that can be a candidate at some time of one UTC day. Their values hold for the whole day. */
export class UpcomingFixtures {
    readonly evaluation: Evaluation;
    private readonly fixtures: FixtureColumns;
    /** By position. Each is made when it is first needed, and `null` until then. */
    private readonly summaries: (MatchSummary | null)[];
    private unsummarized: number;
    private lastCandidates?: { key: string; positions: Positions };
    private ids?: string[];

    constructor(readonly context: DayContext) {
        const { leagues, day } = context;
        const periods = leagues.map((league) => periodOf(league, (day - 1) * DAY, (day + 1 + MAX_DAYS_AHEAD) * DAY));
        this.fixtures = listFixtures(context, periods, awaitsResult, false);
        this.evaluation = new Evaluation(this.fixtures);
        this.unsummarized = this.fixtures.matches.length;
        this.summaries = new Array(this.unsummarized).fill(null);
    }

    /** Does all the work that no filter decides. */
    prepare(): void {
        const { histories } = this.evaluation;
        this.summariesAt(allPositions(this.fixtures));
        for (const scope of SCOPES) {
            for (const venue of ['home', 'away', 'all'] as const) {
                histories.of({ subject: 'home', venue, scope });
                histories.of({ subject: 'away', venue, scope });
            }
        }
        histories.of({ subject: 'headToHead', venue: 'all', scope: 'all' });
        histories.of({ subject: 'referee', venue: 'all', scope: 'all' });
        histories.of({ subject: 'league', venue: 'all', scope: 'season' });
    }

    /** Kick-offs are whole minutes, so within a minute every edit of a filter's criteria gets the same answer. */
    candidates(query: FilterQuery, now: number): Positions {
        const key = `${Math.floor(now / MINUTE)} ${Math.ceil(now / MINUTE)} ${query.daysAhead} ${JSON.stringify(query.leagueIds)}`;
        if (this.lastCandidates?.key !== key) this.lastCandidates = { key, positions: this.selectCandidates(query, now) };
        return this.lastCandidates.positions;
    }

    summariesAt(positions: Positions): MatchSummary[] {
        if (this.unsummarized > 0) forEachRange(this.fixtures, positions, (range, next) => this.summarize(range, positions, next));
        const { summaries } = this;
        const { length } = positions;
        // Hermes overwrites an element three times as fast as it adds one.
        const chosen = summaries.concat();
        chosen.length = length;
        for (let at = 0; at < length; at++) chosen[at] = summaries[positions[at]];
        return chosen as MatchSummary[];
    }

    /** The position of one of the day's fixtures, or -1. */
    positionOf(matchId: string): number {
        return (this.ids ??= this.summariesAt(allPositions(this.fixtures)).map(({ id }) => id)).indexOf(matchId);
    }

    fixtureAt(position: number): Fixture {
        const { ranges, matches } = this.fixtures;
        return { league: ranges.find(({ end }) => position < end)!.league, match: matches[position] };
    }

    summaryAt(position: number): MatchSummary {
        return this.summaries[position] ?? this.summariesAt(Int32Array.of(position))[0];
    }

    private summarize({ league, end }: LeagueRange, positions: Positions, next: number): number {
        const { summaries } = this;
        const { matches } = this.fixtures;
        let summaryOf: ((match: number) => MatchSummary) | undefined;
        for (let position = positions[next]; position < end; position = positions[++next]) {
            if (summaries[position]) continue;
            summaries[position] = (summaryOf ??= league.summarizer(matches[position], matches[end - 1] + 1))(matches[position]);
            this.unsummarized--;
        }
        return next;
    }

    private selectCandidates(query: FilterQuery, now: number): Positions {
        const { ranges, matches } = this.fixtures;
        const isChosen = isChosenBy(query);
        const [thisMinute, lastMinute] = [now / MINUTE, latestKickoff(query, now) / MINUTE];
        const positions = new Int32Array(matches.length);

        function select(count: number, { league, start, end }: LeagueRange): number {
            if (!isChosen(league)) return count;
            const { kickoffs, states } = league;
            const kept = positions;
            let position = start;
            for (; position < end && kickoffs[matches[position]] < thisMinute; position++) {
                const match = matches[position];
                if (!isOverdue({ kickoff: kickoffs[match] * MINUTE, timeKnown: (states[match] & TIME_KNOWN) !== 0 }, now))
                    kept[count++] = position;
            }
            while (end > position && kickoffs[matches[end - 1]] > lastMinute) end--;
            while (position < end) kept[count++] = position++;
            return count;
        }
        return positions.subarray(0, ranges.reduce(select, 0));
    }
}
