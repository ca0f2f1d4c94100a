import type { TeamFigure } from '../football';
import type { Formula, MatchMeasure, MeasureCategory, MeasureUnit } from './types';

type Needs = readonly TeamFigure[];
type Traits = Partial<Pick<MatchMeasure, 'unit' | 'most' | 'whole' | 'scale'>>;
type Define<Value> = (needs: Needs, defaultThreshold: number, formula: Formula<Value>, traits?: Traits) => MatchMeasure;

export const SCORE: Needs = ['goalsFor', 'goalsAgainst'];
export const HALF_TIME: Needs = ['goalsForHT', 'goalsAgainstHT'];
export const BOTH_HALVES: Needs = [...SCORE, ...HALF_TIME];

export function pointsFor(scored: number, conceded: number): number {
    if (scored === conceded) return 1;
    return scored > conceded ? 3 : 0;
}

function definer<Value extends number | boolean | null>(
    shape: Pick<MatchMeasure, 'category'> & Partial<MatchMeasure>
): Define<Value> {
    const usual = {
        kind: 'perMatch',
        yesNo: false,
        least: 0,
        most: Infinity,
        whole: true,
        scale: 1,
        percent: false,
        ofWholeMatch: false,
    } as const;
    return (needs, defaultThreshold, formula, traits) => ({ ...usual, ...shape, needs, defaultThreshold, formula, ...traits });
}

/** The three kinds of per-match measure: true or false, an amount that is never negative, and a number that can be. */
export function measuresOf(category: MeasureCategory): {
    yesNo: Define<boolean>;
    amount: (unit: MeasureUnit, ...entry: Parameters<Define<number | null>>) => MatchMeasure;
    signed: Define<number>;
} {
    return {
        yesNo: definer({ category, yesNo: true, most: 1 }),
        amount: (unit, ...entry) => definer({ category, unit, percent: unit === 'percent' })(...entry),
        signed: definer({ category, least: -Infinity }),
    };
}

/** Marks a measure that is the same for both teams, such as total goals. */
export const wholeMatch = (measure: MatchMeasure): MatchMeasure => ({ ...measure, ofWholeMatch: true });

/** Its formula says whether a match continues the run. */
export const streak = definer<boolean>({ category: 'streak', kind: 'streak', most: 1 });
