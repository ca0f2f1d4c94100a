import { isValidCriterion, type Criterion, type FilterQuery } from '../filters';
import { figureSetOf, type MatchSummary, type StoredLeague } from '../football';
import { MEASURES, type MatchMeasureKey, type Measure, type MeasureKey } from '../measures';
import { SeasonAverages } from './averages';
import { DayContext, dayOf } from './context';
import type { Positions } from './fixtureColumns';
import { LookBacks } from './lookBack';
import { rankMisses } from './misses';
import { proofOf, verdictOn, type FoundMatch } from './proof';
import { findTeam, matchHistory, teamMatches } from './teams';
import type {
    Average,
    CriterionValues,
    FilterRun,
    LookBackSteps,
    MatchHistory,
    Miss,
    Proof,
    SeasonMatches,
    TeamInfo,
    TeamMatches,
    Verdict,
} from './types';
import { latestKickoff, UpcomingFixtures } from './upcomingFixtures';

const compareText = (a: string, b: string): number => (a === b ? 0 : a > b ? 1 : -1);

function valuesAt(positions: Positions, values: Float64Array): Float64Array {
    const chosen = new Float64Array(positions.length);
    for (let at = 0; at < positions.length; at++) chosen[at] = values[positions[at]];
    return chosen;
}

/**
 * Answers every question about filters over one set of leagues. It never changes: for new data, make a new one.
 * Making one costs next to nothing, since the work waits for the first question.
 *
 * Where a method finds a match by id, naming its league saves searching the others.
 */
export class FootballIndex {
    /** By country, then id. */
    readonly leagues: readonly StoredLeague[];
    private readonly averages = new SeasonAverages();
    private latest?: UpcomingFixtures;
    private lookBacks?: LookBacks;

    constructor(leagues: Iterable<StoredLeague>) {
        this.leagues = [...leagues].sort((a, b) => compareText(a.countryCode, b.countryCode) || compareText(a.id, b.id));
    }

    /** Does now what the day's first questions would otherwise wait for. */
    prepare(now: number): void {
        this.upcoming(now).prepare();
    }

    /** A criterion that does not validate passes no fixture. */
    run(query: FilterQuery, now: number): FilterRun {
        const upcoming = this.upcoming(now);
        const candidates = upcoming.candidates(query, now);
        return {
            until: latestKickoff(query, now),
            candidateCount: candidates.length,
            matches: upcoming.matching(query.criteria, candidates),
        };
    }

    /** Each criterion's values, in step with the `matches` of the same run. */
    values(query: FilterQuery, now: number): CriterionValues[] {
        const upcoming = this.upcoming(now);
        const { evaluation } = upcoming;
        const matching = evaluation.matching(query.criteria, upcoming.candidates(query, now));
        return query.criteria.map((criterion) => {
            const [home, away] = evaluation.partValuesOf(criterion, matching).map((values) => valuesAt(matching, values));
            return away
                ? { values: valuesAt(matching, evaluation.valuesOf(criterion, matching)), teams: { home, away } }
                : { values: home, teams: null };
        });
    }

    /** How many candidates pass each criterion on its own; `null` for one that does not validate. */
    countAlone(query: FilterQuery, now: number): (number | null)[] {
        const upcoming = this.upcoming(now);
        const candidates = upcoming.candidates(query, now);
        return query.criteria.map((criterion) =>
            isValidCriterion(criterion) ? upcoming.evaluation.matching([criterion], candidates).length : null
        );
    }

    /** The candidates that did not match, nearest first. */
    misses(query: FilterQuery, now: number): Miss[] {
        const upcoming = this.upcoming(now);
        return rankMisses(upcoming, query.criteria, upcoming.candidates(query, now));
    }

    /** Whether the match is among those that a run of this filter looks at. */
    isCandidate(query: FilterQuery, matchId: string, now: number): boolean {
        const upcoming = this.upcoming(now);
        return upcoming.candidates(query, now).includes(upcoming.positionOf(matchId));
    }

    /** What a row on screen shows, for any match. A past one is judged as things stood. `null` if no league has it. */
    verdict(criteria: readonly Criterion[], matchId: string, now: number, leagueId?: string): Verdict | null {
        const found = this.find(matchId, now, leagueId);
        return found && verdictOn(this.upcoming(now).context, found, criteria, now);
    }

    /** The verdict with the matches, table rows and arithmetic behind it. */
    proof(criteria: readonly Criterion[], matchId: string, now: number, leagueId?: string): Proof | null {
        const found = this.find(matchId, now, leagueId);
        return found && proofOf(this.upcoming(now).context, found, criteria, now);
    }

    /** Runs the filter over the matches of the last `days` days. `daysAhead` plays no part. */
    lookBack(query: FilterQuery, days: number, now: number): LookBackSteps {
        const { context } = this.upcoming(now);
        if (this.lookBacks?.context !== context) this.lookBacks = new LookBacks(context);
        return this.lookBacks.run(query, days, now);
    }

    findMatch(matchId: string, leagueId?: string): MatchSummary | null {
        return this.search(matchId, leagueId)?.summary ?? null;
    }

    findLeague(leagueId: string): StoredLeague | null {
        return this.leagues.find(({ id }) => id === leagueId) ?? null;
    }

    findTeam(teamId: string): TeamInfo | null {
        return findTeam(this.leagues, teamId);
    }

    teamMatches(teamId: string, now: number): TeamMatches {
        return teamMatches(this.upcoming(now).context, teamId, now);
    }

    /** `null` if no league has the match. */
    matchHistory(matchId: string, now: number, leagueId?: string): MatchHistory | null {
        const found = this.find(matchId, now, leagueId);
        return found && matchHistory(this.upcoming(now).context, found);
    }

    /** In step with the league's `teamIds`: each team's average this season, over its matches that have the figure. */
    teamAverages(league: StoredLeague, measureKey: MatchMeasureKey, matches: SeasonMatches = {}): (Average | null)[] {
        return this.averages.ofTeams(league, measureKey, matches);
    }

    /** The average of this season's matches, read from the home side unless the venue says otherwise. */
    leagueAverage(league: StoredLeague, measureKey: MatchMeasureKey, matches: SeasonMatches = {}): Average | null {
        return this.averages.ofLeague(league, measureKey, matches);
    }

    /** In how many of `leagues` the measure has data. A cup's teams bring their own tables. */
    leaguesWithData(measureKey: MeasureKey): number {
        const measure: Measure = MEASURES[measureKey];
        const figures = measure.kind === 'table' ? null : figureSetOf(measure.needs);
        return this.leagues.filter((league) => (figures ? league.hasFigures(figures) : league.hasTable || league.kind === 'cup'))
            .length;
    }

    private find(matchId: string, now: number, leagueId?: string): FoundMatch | null {
        const upcoming = this.upcoming(now);
        const position = upcoming.positionOf(matchId);
        return position < 0
            ? this.search(matchId, leagueId)
            : { ...upcoming.fixtureAt(position), summary: upcoming.summaryAt(position) };
    }

    private search(matchId: string, leagueId?: string): FoundMatch | null {
        for (const league of this.leagues) {
            const match = leagueId === undefined || league.id === leagueId ? league.findMatch(matchId) : -1;
            if (match >= 0) return { league, match, summary: league.summary(match) };
        }
        return null;
    }

    private upcoming(now: number): UpcomingFixtures {
        const day = dayOf(now);
        if (this.latest?.context.day !== day) this.latest = new UpcomingFixtures(new DayContext(this.leagues, day));
        return this.latest;
    }
}
