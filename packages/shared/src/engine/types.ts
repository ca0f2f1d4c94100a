import type { Kickoff, MatchSummary, Standing } from '../football';

export interface FilterRun {
    /** The latest kick-off that the filter looks at. */
    until: number;
    candidateCount: number;
    /** By country, league and kick-off. The same match is the same object from run to run. */
    matches: MatchSummary[];
}

export interface Miss {
    match: MatchSummary;
    /** Positions of the criteria that it failed. */
    failed: number[];
}

export interface CriterionVerdict {
    passed: boolean;
    /** The number that was compared with the threshold; `null` with too few matches, or no data. */
    value: number | null;
    /** How many matches had a value, up to the window. For a table measure, 1 or 0. */
    available: number;
    /** How many matches were passed over for having no data. */
    skipped: number;
    /** A streak that runs through the whole window, and so may be longer: "5+". */
    fillsWindow: boolean;
    /** The team's past fixtures with no result yet, in the criterion's venue scope and newer than the matches read. */
    unresolved: number;
}

export interface Verdict<Detail extends CriterionVerdict = CriterionVerdict> {
    match: MatchSummary;
    passed: boolean;
    criteria: Detail[];
    /** For each team, the most that any of its criteria has. */
    unresolved: { home: number; away: number };
}

export interface ProofRow extends Kickoff {
    matchId: string;
    opponent: string;
    leagueId: string;
    competition: string;
    venue: 'home' | 'away';
    /** The score as the criterion's team sees it. */
    goalsFor: number | null;
    goalsAgainst: number | null;
    /** `null` is "no data": the match was passed over. */
    value: number | null;
    /** For a count, it was counted; for a streak, it is in the run; else it would pass if every match were like it. */
    met: boolean;
    endedStreak: boolean;
}

export interface TableRow extends Standing {
    team: string;
}

export interface TableProof {
    leagueName: string;
    stage: string | null;
    teamCount: number;
    row: TableRow;
    /** The other row that the measure read, if it reads one and there is one. */
    comparedTo: { role: 'leader' | 'last' | 'opponent'; row: TableRow } | null;
}

export interface CriterionProof extends CriterionVerdict {
    /** The name of the team that the criterion is about. */
    team: string;
    /** Newest first. Empty for a table measure. */
    rows: ProofRow[];
    /** `null` unless the measure reads the table and the team is in one. */
    table: TableProof | null;
}

export type Proof = Verdict<CriterionProof>;
