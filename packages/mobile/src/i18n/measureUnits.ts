import { MEASURES, valueUnitOf, type Criterion, type MeasureKey } from '@football-filter/shared';
import type { Translation } from './locales';

export type Unit = keyof Translation['criteria']['units'] extends `${infer Name}_${string}` ? Name : never;

type CountedUnit = keyof Translation['criteria']['no'];

const COUNTED_UNITS: (Unit | undefined)[] = [
    'goal',
    'point',
    'corner',
    'yellowCard',
    'redCard',
    'card',
    'half',
    'shot',
    'shotOnTarget',
    'foul',
] satisfies CountedUnit[];

/** Things that are counted one by one, of which there can be "none", "2 more" or "over 2.5". */
export const isCounted = (unit?: Unit): unit is CountedUnit => COUNTED_UNITS.includes(unit);

/** Whether a criterion's value and threshold are shown with a percent sign. */
export const isPercentage = (criterion: Criterion): boolean => ['percent', 'fraction'].includes(valueUnitOf(criterion));

export const unitOf = (measureKey: MeasureKey): Unit | undefined => MEASURES[measureKey].unit;
