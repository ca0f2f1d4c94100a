import type { FixtureSide } from '../filters';
import type { MatchSummary, Standing, TeamFigure } from '../football';
import type { TableOperand } from '../measures';

export interface FilterRun {
    /** The latest kick-off that the filter looks at. */
    until: number;
    candidateCount: number;
    /** By country, league and kick-off. The same match is the same object from run to run. */
    matches: MatchSummary[];
}

/** One criterion's values, in step with a run's `matches`. `NaN` is no value. */
export interface CriterionValues {
    /** As `CriterionVerdict.value`. */
    values: Float64Array;
    /** Each team's own, for a subject that reads two. */
    teams: Record<FixtureSide, Float64Array> | null;
}

export interface Miss {
    match: MatchSummary;
    /** Positions of the criteria that it failed. */
    failed: number[];
}

/** Whose matches, or whose table row, a part of a criterion reads. */
export type PartSubject = FixtureSide | 'headToHead' | 'referee' | 'league';

export type MissingReason =
    /** Only `available` matches have a value. */
    | 'tooFewMatches'
    /** The fixture's competition has results, none with the figures that the measure needs, and no match read had them. */
    | 'figureNotRecorded'
    | 'noReferee'
    /** The team is in no table. */
    | 'noTable'
    /** It is in one, and has not played yet. */
    | 'notPlayedYet'
    /** The measure compares it with an opponent that is in another table, or in none. */
    | 'notInSameTable'
    | 'invalidCriterion';

/** A criterion has one part, or two for a subject that reads both teams: the home team's, then the away team's. */
export interface PartVerdict {
    subject: PartSubject;
    value: number | null;
    /** Why `value` is `null`. */
    missing: MissingReason | null;
    /** Whether this value meets the threshold. `null` where only the two teams' joined value is compared. */
    passed: boolean | null;
    /** How many matches had a value: up to the window, or the season's. For a table measure, 1 or 0. */
    available: number;
    /** How many matches were passed over for having no data. */
    skipped: number;
    /** A streak that runs through the whole window, and so may be longer: "5+". Never with `isStreakWithinWindow`. */
    fillsWindow: boolean;
    /** Past fixtures with no result that are newer than the oldest match read. For a table measure, the table's season's. */
    unresolved: number;
    /** How many of those lie within a streak's run, and so might have ended it. */
    unresolvedInStreak: number;
}

export interface CriterionVerdict<Part extends PartVerdict = PartVerdict> {
    passed: boolean;
    /** The number compared with the threshold. For `both` it is the team's that does worse, and for `either` the better. */
    value: number | null;
    parts: Part[];
}

export interface Verdict<Detail extends CriterionVerdict = CriterionVerdict> {
    match: MatchSummary;
    passed: boolean;
    criteria: Detail[];
    /** How many different past fixtures with no result the criteria met. */
    unresolved: number;
}

export interface Operand {
    /** `total`: the values added up. `counted`: the matches that met the condition. `matches`: those with a value. */
    name: 'total' | 'counted' | 'matches' | 'homeValue' | 'awayValue' | TableOperand;
    value: number;
}

/** `over`: left ÷ right. `percentOf`: left ÷ right × 100. `meanWith`: (left + right) ÷ 2. */
export interface Calculation {
    left: Operand;
    operator: 'plus' | 'minus' | 'over' | 'percentOf' | 'meanWith';
    right: Operand;
    result: number;
}

/** "Corners 9–6", as the row's team sees it. Expected goals are goals here, not hundredths. */
export interface FigurePair {
    /** The team's own figure of the pair, such as `cornersFor`. */
    figure: TeamFigure;
    own: number | null;
    opponent: number | null;
}

export interface ProofRow {
    /** With its competition, and how it ended if it went on after 90 minutes. */
    match: MatchSummary;
    /** The side that the value is read from: always `home` for a referee or a league. */
    venue: FixtureSide;
    opponent: string;
    /** The score after 90 minutes, as that side sees it. */
    goalsFor: number | null;
    goalsAgainst: number | null;
    /** What the value was worked out from, besides the score. */
    figures: FigurePair[];
    /** `null` is "no data": the match was passed over. */
    value: number | null;
    /**
     * For a count or share, it was counted; for a streak, it is in the run. Else the criterion would pass if every match
     * were like it, which is never said of a lead.
     */
    met: boolean;
    endedStreak: boolean;
}

export interface TableRow extends Standing {
    team: string;
}

export interface TableProof {
    leagueId: string;
    leagueName: string;
    stage: string | null;
    group: string | null;
    teamCount: number;
    /** The kick-off of the latest result in the table; `null` before the first. */
    latestResult: number | null;
    row: TableRow;
    /** The other row that the measure read, if it reads one and there is one. */
    comparedTo: { role: 'leader' | 'last' | 'opponent'; row: TableRow } | null;
}

export interface PartProof extends PartVerdict {
    /** The team's, the referee's or the league's; for meetings, the home team's. Empty where no referee is named. */
    name: string;
    /** Newest first. Empty for a table measure. A league's season can have hundreds. */
    rows: ProofRow[];
    /** The last step to `value`. `null` for a count, a sum, a streak, or a figure read straight from the table. */
    calculation: Calculation | null;
    /** `null` unless the measure reads the table and the team is in one. */
    table: TableProof | null;
    /** The fixtures that `unresolved` counts, newest first. */
    unresolvedMatches: MatchSummary[];
}

export interface CriterionProof extends CriterionVerdict<PartProof> {
    /** How the two teams' values join, for `combined`, `mean` and the leads, where both have one. */
    calculation: Calculation | null;
}

export type Proof = Verdict<CriterionProof>;

export interface Average {
    value: number;
    /** How many matches have the figure. */
    matches: number;
}

export const OUTCOMES = ['homeWin', 'draw', 'awayWin', 'overTwoAndAHalf', 'bothScored', 'goals', 'corners', 'cards'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** How some matches ended. The first five outcomes are percentages, the rest averages; `null` where no match has the figure. */
export interface OutcomeTally extends Record<Outcome, Average | null> {
    matches: number;
}

export interface LookBack {
    /** The earliest kick-off that was looked at. */
    since: number;
    /** The newest of those that the filter would have found, newest first. There can be thousands, so each is made when asked for. */
    latest(count: number): MatchSummary[];
    found: OutcomeTally;
    /** Every candidate. */
    all: OutcomeTally;
}

/** Each step takes a few milliseconds and yields the share done, from 0 to 1. To cancel, take no more steps. */
export type LookBackSteps = Generator<number, LookBack, void>;

export interface TeamInfo {
    id: string;
    name: string;
    /** The league that it plays in now, or a cup if it is in no league. */
    leagueId: string;
}

/** From all leagues. */
export interface TeamMatches {
    /** Finished since the history cut-off, newest first. */
    results: MatchSummary[];
    /** In play or still to come, soonest first. */
    fixtures: MatchSummary[];
}

/** Both teams' results and their meetings before a match, newest first. */
export type MatchHistory = Record<FixtureSide | 'meetings', MatchSummary[]>;

export interface SeasonMatches {
    venue?: FixtureSide | 'all';
    /** Only the matches that the tables of this one of the league's `stages` count. */
    stage?: number;
}
