import { findMeasure, type Measure } from '../measures';
import { countsMatches, isLead, modeOf, scopeOf } from './criteria';
import { MAX_THRESHOLD } from './limits';
import type { Criterion } from './types';

/** `fraction` is the average of a yes/no measure: it is stored as 0.6, and shown and typed as 60%. */
type ValueUnit = 'matches' | 'percent' | 'fraction' | 'measure';

/** What a criterion's value and threshold count. `measure` is the measure's own unit, such as goals. */
export function valueUnitOf(criterion: Criterion): ValueUnit {
    const mode = modeOf(criterion);
    const measure = findMeasure(criterion.measureKey);
    if (countsMatches(criterion) || (mode === 'sum' && measure?.yesNo)) return 'matches';
    if (mode === 'share' || (mode === 'avg' && measure?.kind === 'perMatch' && measure.percent)) return 'percent';
    return mode === 'avg' && measure?.yesNo ? 'fraction' : 'measure';
}

/** A value or threshold as people read and type it. */
export function toShownNumber(criterion: Criterion, value: number): number {
    return valueUnitOf(criterion) === 'fraction' ? Math.round(value * 1e6) / 1e4 : value;
}

export function fromShownNumber(criterion: Criterion, shown: number): number {
    return valueUnitOf(criterion) === 'fraction' ? shown / 100 : shown;
}

/** The numbers that make sense in a field, both ends included. Each is a multiple of `step`. */
export interface NumberRange {
    least: number;
    most: number;
    step: 1 | 0.5 | 0.01;
}

/** The values that one team, or one list of matches, can have. */
function partRange(criterion: Criterion, measure: Measure): NumberRange {
    const mode = modeOf(criterion);
    const matches = scopeOf(criterion) === 'season' ? Infinity : criterion.window;
    const step = measure.whole ? 1 : 0.01;
    if (mode === 'count' || mode === 'streak') return { least: 0, most: matches, step: 1 };
    if (mode === 'share') return { least: 0, most: 100, step: 0.01 };
    if (mode === 'table') return { least: measure.least, most: measure.most, step };
    if (mode === 'avg') return { least: measure.least, most: measure.most, step: 0.01 };
    // "At least 7.5 goals in all" is a common way of asking, though no total equals it.
    const takesHalves = step === 1 && !measure.yesNo && criterion.comparator !== 'eq';
    return { least: measure.least, most: measure.most * matches, step: takesHalves ? 0.5 : step };
}

function subjectRange({ subject }: Criterion, { least, most, step }: NumberRange): NumberRange {
    if (subject === 'combined') return { least: 2 * least, most: 2 * most, step };
    if (subject === 'mean') return { least, most, step: step === 1 ? 0.5 : step };
    return isLead(subject) ? { least: 0, most: most - least, step } : { least, most, step };
}

/** The thresholds that this criterion's value can reach, as they are stored. */
export function thresholdRange(criterion: Criterion): NumberRange {
    const measure = findMeasure(criterion.measureKey);
    if (!measure) return { least: 0, most: MAX_THRESHOLD, step: 0.01 };
    const { least, most, step } = subjectRange(criterion, partRange(criterion, measure));
    return { least: Math.max(0, least), most: Math.min(MAX_THRESHOLD, most), step };
}

/** The values that one match can be held against, in a count or a share. */
export function matchValueRange({ perMatchComparator }: Criterion, { least, most, whole }: Measure): NumberRange {
    const wholeStep = perMatchComparator === 'eq' ? 1 : 0.5;
    return { least: Math.max(-MAX_THRESHOLD, least), most: Math.min(MAX_THRESHOLD, most), step: whole ? wholeStep : 0.01 };
}
