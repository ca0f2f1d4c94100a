import { roundedQuotient } from './rounding';
import type { TableFormula, TableMeasure, TableOperand } from './types';

type Traits = Partial<Pick<TableMeasure, 'unit' | 'least' | 'most' | 'whole' | 'defaultsToAtMost' | 'fromSeasonStart'>>;

function table(defaultThreshold: number, formula: TableFormula, traits: Traits = {}): TableMeasure {
    const usual = { yesNo: false, least: 0, most: Infinity, whole: true, defaultsToAtMost: false, fromSeasonStart: false };
    return { category: 'table', kind: 'table', defaultThreshold, formula, ...usual, ...traits };
}

const itself = (left: TableOperand): TableFormula => ({ operator: 'itself', left });
const minus = (left: TableOperand, right: TableOperand): TableFormula => ({ operator: 'minus', left, right });
const perMatch = (left: TableOperand): TableFormula => ({ operator: 'over', left, right: 'played' });

const POSITION = { least: 1, defaultsToAtMost: true };
const SIGNED = { least: -Infinity };

// The formulas are data, so that a proof can name their operands.
export const TABLE_MEASURES = {
    tablePosition: table(6, itself('position'), POSITION),
    tablePositionFromBottom: table(6, minus('teamCount', 'teamsAbove'), POSITION),
    tablePlayed: table(5, itself('played'), { unit: 'match', fromSeasonStart: true }),
    tablePoints: table(20, itself('points'), { unit: 'point' }),
    tablePointsPerMatch: table(1.8, perMatch('points'), { unit: 'point', most: 3, whole: false }),
    tableGoalDifference: table(10, itself('goalDiff'), SIGNED),
    tableGoalDeficit: table(10, { operator: 'deficit', left: 'goalDiff' }, { unit: 'goal' }),
    tableGoalDifferencePerMatch: table(0.5, perMatch('goalDiff'), { ...SIGNED, whole: false }),
    tablePointsBehindLeader: table(6, minus('leaderPoints', 'points'), { unit: 'point', defaultsToAtMost: true }),
    tablePointsAboveLast: table(6, minus('points', 'lastPoints'), { unit: 'point', defaultsToAtMost: true }),
    tablePlacesAboveOpponent: table(5, minus('opponentPosition', 'position'), { ...SIGNED, unit: 'place' }),
    tablePointsGapToOpponent: table(10, { operator: 'gap', left: 'points', right: 'opponentPoints' }, { unit: 'point' }),
};

/** A missing operand is `NaN`, and so is the result. */
export function applyTableFormula(operator: TableFormula['operator'], left: number, right: number): number {
    if (operator === 'itself') return left;
    if (operator === 'minus') return left - right;
    if (operator === 'over') return roundedQuotient(left, right);
    return operator === 'gap' ? Math.abs(left - right) : Math.max(0, -left);
}
