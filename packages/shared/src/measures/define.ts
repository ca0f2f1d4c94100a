import type { Formula, MatchMeasure, MeasureCategory, TeamFigure } from './types';

type Needs = readonly TeamFigure[];
type Define<Value> = (needs: Needs, defaultThreshold: number, formula: Formula<Value>) => MatchMeasure;

export const SCORE: Needs = ['goalsFor', 'goalsAgainst'];
export const HALF_TIME: Needs = ['goalsForHT', 'goalsAgainstHT'];
export const BOTH_HALVES: Needs = [...SCORE, ...HALF_TIME];

export function pointsFor(scored: number, conceded: number): number {
    if (scored === conceded) return 1;
    return scored > conceded ? 3 : 0;
}

/** The three shapes that a per-match measure of this category can take. */
export function measuresOf(category: MeasureCategory): {
    yesNo: Define<boolean>;
    amount: Define<number | null>;
    signed: Define<number>;
} {
    const plain = { category, kind: 'perMatch', yesNo: false, signed: false } as const;
    return {
        yesNo: (needs, defaultThreshold, formula) => ({ ...plain, needs, defaultThreshold, formula, yesNo: true }),
        amount: (needs, defaultThreshold, formula) => ({ ...plain, needs, defaultThreshold, formula }),
        signed: (needs, defaultThreshold, formula) => ({ ...plain, needs, defaultThreshold, formula, signed: true }),
    };
}
