import { roundedQuotient } from './rounding';
import type { TableMeasure } from './types';

type Traits = Partial<Pick<TableMeasure, 'signed' | 'comparedTo' | 'defaultsToAtMost' | 'fromSeasonStart'>>;

function table(defaultThreshold: number, formula: TableMeasure['formula'], traits: Traits = {}): TableMeasure {
    const usual = { yesNo: false, signed: false, comparedTo: null, defaultsToAtMost: false, fromSeasonStart: false };
    return { category: 'table', kind: 'table', defaultThreshold, formula, ...usual, ...traits };
}

export const TABLE_MEASURES = {
    tablePosition: table(6, ({ own }) => own.position, { defaultsToAtMost: true }),
    tablePositionFromBottom: table(6, ({ own, teamCount }) => teamCount + 1 - own.position, { defaultsToAtMost: true }),
    tablePlayed: table(5, ({ own }) => own.played, { fromSeasonStart: true }),
    tablePoints: table(20, ({ own }) => own.points),
    tablePointsPerMatch: table(1.8, ({ own }) => roundedQuotient(own.points, own.played)),
    tableGoalDifference: table(10, ({ own }) => own.goalDiff, { signed: true }),
    tableGoalDeficit: table(10, ({ own }) => Math.max(0, -own.goalDiff)),
    tableGoalDifferencePerMatch: table(0.5, ({ own }) => roundedQuotient(own.goalDiff, own.played), { signed: true }),
    tablePointsBehindLeader: table(6, ({ own, other }) => other && other.points - own.points, {
        comparedTo: 'leader',
        defaultsToAtMost: true,
    }),
    tablePointsAboveLast: table(6, ({ own, other }) => other && own.points - other.points, {
        comparedTo: 'last',
        defaultsToAtMost: true,
    }),
    tablePlacesAboveOpponent: table(5, ({ own, other }) => other && other.position - own.position, {
        comparedTo: 'opponent',
        signed: true,
    }),
    tablePointsGapToOpponent: table(10, ({ own, other }) => other && Math.abs(own.points - other.points), {
        comparedTo: 'opponent',
    }),
};
