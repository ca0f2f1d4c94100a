import { CARD_MEASURES } from './cards';
import { CORNER_MEASURES } from './corners';
import { FIRST_HALF_MEASURES } from './firstHalf';
import { GOAL_MEASURES } from './goals';
import { SHOT_MEASURES } from './shots';
import { STREAK_MEASURES } from './streaks';
import { TABLE_MEASURES } from './table';
import type { MatchMeasure, Measure } from './types';

export const MEASURES = {
    ...GOAL_MEASURES,
    ...CORNER_MEASURES,
    ...CARD_MEASURES,
    ...SHOT_MEASURES,
    ...FIRST_HALF_MEASURES,
    ...STREAK_MEASURES,
    ...TABLE_MEASURES,
};

export type MeasureKey = keyof typeof MEASURES;

/** Category by category, as the picker lists them. */
export const MEASURE_KEYS = Object.keys(MEASURES) as MeasureKey[];

export function isMeasureKey(key: string): key is MeasureKey {
    return Object.prototype.hasOwnProperty.call(MEASURES, key);
}

export function findMeasure(key: string): Measure | undefined {
    return isMeasureKey(key) ? MEASURES[key] : undefined;
}

/** A measure that is not read from the table. */
export type MatchMeasureKey = { [Key in MeasureKey]: (typeof MEASURES)[Key] extends MatchMeasure ? Key : never }[MeasureKey];

/** Those that can be averaged: neither streaks nor table measures. */
export const PER_MATCH_MEASURE_KEYS = MEASURE_KEYS.filter((key): key is MatchMeasureKey => MEASURES[key].kind === 'perMatch');
