import { CARD_MEASURES } from './cards';
import { CORNER_MEASURES } from './corners';
import { FIRST_HALF_MEASURES } from './firstHalf';
import { GOAL_MEASURES } from './goals';
import { STREAK_MEASURES } from './streaks';
import { TABLE_MEASURES } from './table';
import type { Measure, TableMeasure, TablePlace } from './types';

export const MEASURES = {
    ...GOAL_MEASURES,
    ...CORNER_MEASURES,
    ...CARD_MEASURES,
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

export function readTableMeasure(measure: TableMeasure, place: TablePlace): number | null {
    return place.own.played > 0 || measure.fromSeasonStart ? measure.formula(place) : null;
}
