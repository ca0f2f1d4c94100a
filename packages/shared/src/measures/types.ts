import type { TeamFigure } from '../football';

export const MEASURE_CATEGORIES = ['goals', 'corners', 'cards', 'shots', 'firstHalf', 'streak', 'table'] as const;
export type MeasureCategory = (typeof MEASURE_CATEGORIES)[number];

/** What a value counts. The app has each one's words under `units` in `criteria.json`. */
export type MeasureUnit =
    | 'goal'
    | 'point'
    | 'corner'
    | 'yellowCard'
    | 'redCard'
    | 'card'
    | 'bookingPoint'
    | 'foul'
    | 'shot'
    | 'shotOnTarget'
    | 'xg'
    | 'half'
    | 'match'
    | 'place'
    | 'percent';

/** Takes the figures that the measure needs, in that order. It is never called with a missing one. */
export type Formula<Value> = (first: number, second: number, third: number, fourth: number) => Value;

interface MeasureTraits {
    category: MeasureCategory;
    /** Without one the value is a plain number, as a difference is. */
    unit?: MeasureUnit;
    /** Each match gives 1 or 0. */
    yesNo: boolean;
    /** The least and the greatest value that one match, or one table row, can give. Either may be infinite. */
    least: number;
    most: number;
    /** Whether that value is always a whole number. */
    whole: boolean;
    /** Where a new criterion starts: an average per match, a share of matches (yes/no), a run's length or a table figure. */
    defaultThreshold: number;
}

export interface MatchMeasure extends MeasureTraits {
    kind: 'perMatch' | 'streak';
    needs: readonly TeamFigure[];
    /** Gives a whole number: the value times `scale`. */
    formula: Formula<number | boolean | null>;
    /** 100 for expected goals, which are added up in exact hundredths; else 1. */
    scale: number;
    /** The unit is `percent`. */
    percent: boolean;
    /** Both teams always have the same value, as with total goals. */
    ofWholeMatch: boolean;
}

/** The numbers that table measures are worked out from. */
export type TableOperand =
    | 'position'
    | 'played'
    | 'points'
    | 'goalDiff'
    | 'teamCount'
    | 'teamsAbove'
    | 'leaderPoints'
    | 'lastPoints'
    | 'opponentPosition'
    | 'opponentPoints';

/** `gap` is the greater less the smaller. `deficit` is how far one operand is below zero. */
export type TableFormula =
    | { operator: 'itself' | 'deficit'; left: TableOperand; right?: undefined }
    | { operator: 'minus' | 'over' | 'gap'; left: TableOperand; right: TableOperand };

export interface TableMeasure extends MeasureTraits {
    kind: 'table';
    formula: TableFormula;
    /** A new criterion starts with "at most", as it does for a position. */
    defaultsToAtMost: boolean;
    /** Has a value before the team's first match. */
    fromSeasonStart: boolean;
}

export type Measure = MatchMeasure | TableMeasure;
