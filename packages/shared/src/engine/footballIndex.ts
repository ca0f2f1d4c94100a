import { isValidCriterion, type Criterion, type FilterQuery } from '../filters';
import { figureSetOf, type MatchSummary, type StoredLeague } from '../football';
import { MEASURES, type MatchMeasureKey, type Measure, type MeasureKey } from '../measures';
import { rankMisses } from './misses';
import { proofOf, verdictOn } from './proof';
import type {
    Average,
    CriterionValues,
    FilterRun,
    LookBackSteps,
    Miss,
    Proof,
    SeasonMatches,
    TeamInfo,
    TeamMatches,
    Verdict,
} from './types';
import { dayOf, latestKickoff, UpcomingFixtures } from './upcomingFixtures';

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/**
 * Answers every question about filters over one set of leagues. It never changes: for new data, make a new one.
 * Making one costs next to nothing, since the work waits for the first question.
 */
export class FootballIndex {
    /** By country, then id. */
    readonly leagues: readonly StoredLeague[];
    private latest?: UpcomingFixtures;

    constructor(leagues: Iterable<StoredLeague>) {
        this.leagues = [...leagues].sort(
            ({ league: a }, { league: b }) => compareText(a.countryCode, b.countryCode) || compareText(a.id, b.id)
        );
    }

    /** Does now what the day's first question would otherwise wait for. */
    prepare(now: number): void {
        this.upcoming(now);
    }

    /** A criterion that does not validate passes no fixture. */
    run(query: FilterQuery, now: number): FilterRun {
        const upcoming = this.upcoming(now);
        const candidates = upcoming.candidates(query, now);
        const matched = query.criteria.reduce((remaining, criterion) => upcoming.values.passing(criterion, remaining), candidates);
        return {
            until: latestKickoff(query, now),
            candidateCount: candidates.length,
            matches: upcoming.summariesAt(matched),
        };
    }

    /** How many candidates pass each criterion on its own; `null` for one that does not validate. */
    countAlone(query: FilterQuery, now: number): (number | null)[] {
        const upcoming = this.upcoming(now);
        const candidates = upcoming.candidates(query, now);
        return query.criteria.map((criterion) =>
            isValidCriterion(criterion) ? upcoming.values.passing(criterion, candidates).length : null
        );
    }

    /** The candidates that did not match, nearest first. */
    misses(query: FilterQuery, now: number): Miss[] {
        const upcoming = this.upcoming(now);
        return rankMisses(upcoming, query.criteria, upcoming.candidates(query, now));
    }

    /** What a row on screen shows. `null` if no league has the match. */
    verdict(criteria: readonly Criterion[], matchId: string, now: number): Verdict | null {
        const upcoming = this.upcoming(now);
        const fixture = upcoming.find(matchId);
        return fixture && verdictOn(upcoming.clubs, fixture, criteria, now);
    }

    /** The verdict with the matches and table rows behind it, for any match. `null` if no league has it. */
    proof(criteria: readonly Criterion[], matchId: string, now: number): Proof | null {
        const upcoming = this.upcoming(now);
        const fixture = upcoming.find(matchId);
        return fixture && proofOf(upcoming.clubs, fixture, criteria, now);
    }

    /** Naming the match's league, where it is known, saves searching the others. */
    findMatch(matchId: string, leagueId?: string): MatchSummary | null {
        for (const stored of this.leagues) {
            const match = leagueId === undefined || stored.league.id === leagueId ? stored.findMatch(matchId) : -1;
            if (match >= 0) return stored.summary(match);
        }
        return null;
    }

    /** Each criterion's values, in step with the `matches` of the same run. */
    values(query: FilterQuery, now: number): CriterionValues[] {
        const { matches } = this.run(query, now);
        return query.criteria.map((criterion) => ({
            values: Float64Array.from(matches, ({ id }) => this.verdict([criterion], id, now)?.criteria[0].value ?? NaN),
            teams: null,
        }));
    }

    /** Whether the match is among those that a run of this filter looks at. */
    isCandidate(query: FilterQuery, matchId: string, now: number): boolean {
        return this.run({ ...query, criteria: [] }, now).matches.some(({ id }) => id === matchId);
    }

    /** Runs the filter over the matches of the last `days` days. `daysAhead` plays no part. */
    lookBack(_query: FilterQuery, _days: number, _now: number): LookBackSteps {
        throw new Error('Not built yet.');
    }

    findTeam(_teamId: string): TeamInfo | null {
        throw new Error('Not built yet.');
    }

    teamMatches(_teamId: string, _now: number): TeamMatches {
        throw new Error('Not built yet.');
    }

    /** Both teams' results and their meetings before a match, newest first. `null` if no league has it. */
    matchHistory(_matchId: string, _now: number): Record<'home' | 'away' | 'meetings', MatchSummary[]> | null {
        throw new Error('Not built yet.');
    }

    /** In step with the league's `teamIds`: each team's average this season, over its matches that have the figure. */
    teamAverages(_league: StoredLeague, _measureKey: MatchMeasureKey, _matches: SeasonMatches = {}): (Average | null)[] {
        throw new Error('Not built yet.');
    }

    /** The average of this season's matches, read from the home side unless the venue says otherwise. */
    leagueAverage(_league: StoredLeague, _measureKey: MatchMeasureKey, _matches: SeasonMatches = {}): Average | null {
        throw new Error('Not built yet.');
    }

    findLeague(leagueId: string): StoredLeague | null {
        return this.leagues.find(({ league }) => league.id === leagueId) ?? null;
    }

    /** In how many of `leagues` the measure has data. A cup's teams bring their own tables. */
    leaguesWithData(measureKey: MeasureKey): number {
        const measure: Measure = MEASURES[measureKey];
        const hasData = (stored: StoredLeague): boolean =>
            measure.kind === 'table'
                ? stored.hasTable || stored.league.kind === 'cup'
                : stored.hasFigures(figureSetOf(measure.needs));
        return this.leagues.filter(hasData).length;
    }

    private upcoming(now: number): UpcomingFixtures {
        const day = dayOf(now);
        if (this.latest?.day !== day) this.latest = new UpcomingFixtures(this.leagues, day);
        return this.latest;
    }
}
