import type { TableFigures } from '../football';

export const MEASURE_CATEGORIES = ['goals', 'corners', 'cards', 'firstHalf', 'streak', 'table'] as const;
export type MeasureCategory = (typeof MEASURE_CATEGORIES)[number];

/** A match's figures as one team sees them. In the order of `MATCH_FIGURES`, which is the home team's view. */
export const TEAM_FIGURES = [
    'goalsFor',
    'goalsAgainst',
    'goalsForHT',
    'goalsAgainstHT',
    'cornersFor',
    'cornersAgainst',
    'yellowCardsFor',
    'yellowCardsAgainst',
    'redCardsFor',
    'redCardsAgainst',
] as const;
export type TeamFigure = (typeof TEAM_FIGURES)[number];
export type TeamFigures = Record<TeamFigure, number | null>;

/** Takes the figures that the measure needs, in that order. It is never called with a missing one. */
export type Formula<Value> = (first: number, second: number, third: number, fourth: number) => Value;

interface MeasureTraits {
    category: MeasureCategory;
    /** Each match gives 1 or 0. */
    yesNo: boolean;
    /** The value can be below zero. */
    signed: boolean;
    /** Where a new criterion starts: an average per match, a share of matches (yes/no), a run's length or a table figure. */
    defaultThreshold: number;
}

export interface MatchMeasure extends MeasureTraits {
    kind: 'perMatch' | 'streak';
    needs: readonly TeamFigure[];
    formula: Formula<number | boolean | null>;
}

export interface TablePlace {
    own: TableFigures;
    /** The row that the measure is `comparedTo`. `null` without one, or where the opponent is in another table. */
    other: TableFigures | null;
    teamCount: number;
}

export interface TableMeasure extends MeasureTraits {
    kind: 'table';
    comparedTo: 'leader' | 'last' | 'opponent' | null;
    /** A new criterion starts with "at most", as it does for a position. */
    defaultsToAtMost: boolean;
    /** Has a value before the team's first match. */
    fromSeasonStart: boolean;
    formula: (place: TablePlace) => number | null;
}

export type Measure = MatchMeasure | TableMeasure;
