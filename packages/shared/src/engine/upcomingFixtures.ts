import { MAX_DAYS_AHEAD, SCOPES, type Criterion, type FilterQuery } from '../filters';
import { DAY, MINUTE, type MatchSummary, type StoredLeague } from '../football';
import { TIME_KNOWN } from '../football/layout';
import type { DayContext } from './context';
import { Evaluation } from './evaluation';
import {
    forEachRange,
    listFixtures,
    periodOf,
    type Fixture,
    type FixtureColumns,
    type LeagueRange,
    type Positions,
} from './fixtureColumns';
import { awaitsResult, isOverdue } from './fixtures';
import { itemsAt, positionsBetween } from './positions';

export const latestKickoff = ({ daysAhead }: FilterQuery, now: number): number => now + Math.min(daysAhead, MAX_DAYS_AHEAD) * DAY;

export function isChosenBy({ leagueIds }: FilterQuery): (league: StoredLeague) => boolean {
    const chosen = new Set(leagueIds);
    return leagueIds.length === 0 ? () => true : ({ id }) => chosen.has(id);
}

function isStillOn({ kickoffs, states }: StoredLeague, match: number, now: number): boolean {
    return !isOverdue({ kickoff: kickoffs[match] * MINUTE, timeKnown: (states[match] & TIME_KNOWN) !== 0 }, now);
}

/** Every fixture that can be a candidate at some time of one UTC day. Their values hold for the whole day. */
export class UpcomingFixtures {
    readonly evaluation: Evaluation;
    private readonly fixtures: FixtureColumns;
    /** By position. Each is made when it is first needed, and `null` until then. */
    private readonly summaries: (MatchSummary | null)[];
    private readonly all: Positions;
    private unsummarized: number;
    private lastCandidates?: { key: string; positions: Positions };
    private ids?: string[];

    constructor(readonly context: DayContext) {
        const { leagues, day } = context;
        const periods = leagues.map((league) => periodOf(league, (day - 1) * DAY, (day + 1 + MAX_DAYS_AHEAD) * DAY));
        this.fixtures = listFixtures(context, periods, awaitsResult, false);
        this.evaluation = new Evaluation(this.fixtures);
        this.all = positionsBetween(0, this.fixtures.matches.length);
        this.unsummarized = this.fixtures.matches.length;
        this.summaries = new Array(this.unsummarized).fill(null);
    }

    /** Does all the work that no filter decides. */
    prepare(): void {
        const { histories } = this.evaluation;
        this.summariesAt(this.all);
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

    /** The candidates that meet every criterion. */
    matching(criteria: readonly Criterion[], candidates: Positions): MatchSummary[] {
        const { evaluation } = this;
        if (this.unsummarized > 0) return this.summariesAt(evaluation.matching(criteria, candidates));
        return evaluation.matchingItems(criteria, candidates, this.summaries as MatchSummary[]);
    }

    summariesAt(positions: Positions): MatchSummary[] {
        if (this.unsummarized > 0) forEachRange(this.fixtures, positions, (range, next) => this.summarize(range, positions, next));
        return itemsAt(positions, this.summaries as MatchSummary[]);
    }

    /** The position of one of the day's fixtures, or -1. */
    positionOf(matchId: string): number {
        return (this.ids ??= this.summariesAt(this.all).map(({ id }) => id)).indexOf(matchId);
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

    /** But for those that have kicked off, a league's candidates are a run of its fixtures, which is copied in one go. */
    private selectCandidates(query: FilterQuery, now: number): Positions {
        const { ranges, matches } = this.fixtures;
        const isChosen = isChosenBy(query);
        const chosen = query.leagueIds.length > 0 ? ranges.filter(({ league }) => isChosen(league)) : ranges;
        const [thisMinute, lastMinute] = [now / MINUTE, latestKickoff(query, now) / MINUTE];
        const positions = new Int32Array(matches.length);
        let count = 0;
        for (let number = 0, { length } = chosen; number < length; number++) {
            const range = chosen[number];
            const { kickoffs } = range.league;
            let { start, end } = range;
            for (; start < end && kickoffs[matches[start]] < thisMinute; start++) {
                if (isStillOn(range.league, matches[start], now)) positions[count++] = start;
            }
            while (end > start && kickoffs[matches[end - 1]] > lastMinute) end--;
            positions.set(positionsBetween(start, end), count);
            count += end - start;
        }
        return positions.subarray(0, count);
    }
}
