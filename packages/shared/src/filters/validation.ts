import { findMeasure, type Measure } from '../measures';
import { countsMatches, modeOf } from './criteria';
import { MAX_CRITERIA, MAX_DAYS_AHEAD, MAX_THRESHOLD, MAX_WINDOW } from './limits';
import { isWholeBetween } from './numbers';
import type { Criterion, FilterQuery } from './types';

/** In English, for the command line. The app translates the codes. */
const PROBLEM_MESSAGES = {
    noCriteria: 'a filter needs at least one criterion',
    tooManyCriteria: `a filter has at most ${MAX_CRITERIA} criteria`,
    daysOutOfRange: `must be a whole number from 1 to ${MAX_DAYS_AHEAD}`,
    unknownMeasure: 'is not a known measure',
    windowOutOfRange: `must be a whole number from 1 to ${MAX_WINDOW}`,
    notANumber: 'must be a number',
    outOfRange: `must be from 0 to ${MAX_THRESHOLD}`,
    signedOutOfRange: `must be from -${MAX_THRESHOLD} to ${MAX_THRESHOLD}`,
    tooManyDecimals: 'may have at most two decimals',
    notWhole: 'must be a whole number of matches',
    aboveWindow: 'cannot be greater than the window',
    conditionMissing: 'count needs perMatchComparator and perMatchValue',
    notWholeOrHalf: 'must be a whole number or a half, such as 2.5',
    yesNoCondition: 'a yes/no measure is counted with "eq" 1',
};

export type ProblemCode = keyof typeof PROBLEM_MESSAGES;
export type CriterionField = 'measureKey' | 'window' | 'perMatchValue' | 'threshold';

export interface FilterProblem {
    /** A position in `criteria`; `null` for the filter as a whole. */
    criterion: number | null;
    field: CriterionField | 'criteria' | 'daysAhead';
    code: ProblemCode;
}

function thresholdProblem(criterion: Criterion): ProblemCode | null {
    const { threshold, window } = criterion;
    if (Number.isNaN(threshold)) return 'notANumber';
    if (threshold < 0 || threshold > MAX_THRESHOLD) return 'outOfRange';
    if (!countsMatches(criterion)) return Math.round(threshold * 100) / 100 === threshold ? null : 'tooManyDecimals';
    if (!Number.isInteger(threshold)) return 'notWhole';
    return threshold > window ? 'aboveWindow' : null;
}

function conditionProblem({ perMatchComparator, perMatchValue }: Criterion, { yesNo, signed }: Measure): ProblemCode | null {
    if (perMatchComparator === undefined || perMatchValue === undefined) return 'conditionMissing';
    if (yesNo) return perMatchValue === 1 && perMatchComparator !== 'lte' ? null : 'yesNoCondition';
    if (Number.isNaN(perMatchValue)) return 'notANumber';
    if (signed && Math.abs(perMatchValue) > MAX_THRESHOLD) return 'signedOutOfRange';
    if (!signed && (perMatchValue < 0 || perMatchValue > MAX_THRESHOLD)) return 'outOfRange';
    return Number.isInteger(perMatchValue * 2) ? null : 'notWholeOrHalf';
}

/** At most one problem a field. A field that the measure ignores is never a problem. */
export function validateCriterion(criterion: Criterion): Partial<Record<CriterionField, ProblemCode>> {
    const measure = findMeasure(criterion.measureKey);
    if (!measure) return { measureKey: 'unknownMeasure' };

    const mode = modeOf(criterion);
    const window = mode === 'table' || isWholeBetween(criterion.window, 1, MAX_WINDOW) ? null : 'windowOutOfRange';
    const perMatchValue = mode === 'count' ? conditionProblem(criterion, measure) : null;
    const threshold = thresholdProblem(criterion);
    return { ...(window && { window }), ...(perMatchValue && { perMatchValue }), ...(threshold && { threshold }) };
}

export function isValidCriterion(criterion: Criterion): boolean {
    return Object.keys(validateCriterion(criterion)).length === 0;
}

/** Every problem that stops the filter from being run or saved. Its name has rules of its own: see `validateName`. */
export function validateFilter({ criteria, daysAhead }: FilterQuery): FilterProblem[] {
    const problems: FilterProblem[] = [];
    if (criteria.length === 0) problems.push({ criterion: null, field: 'criteria', code: 'noCriteria' });
    if (criteria.length > MAX_CRITERIA) problems.push({ criterion: null, field: 'criteria', code: 'tooManyCriteria' });
    if (!isWholeBetween(daysAhead, 1, MAX_DAYS_AHEAD))
        problems.push({ criterion: null, field: 'daysAhead', code: 'daysOutOfRange' });
    criteria.forEach((criterion, position) => {
        for (const [field, code] of Object.entries(validateCriterion(criterion))) {
            problems.push({ criterion: position, field: field as CriterionField, code });
        }
    });
    return problems;
}

/** "criterion 2, threshold: cannot be greater than the window" */
export function describeProblem({ criterion, field, code }: FilterProblem): string {
    const place = criterion === null ? field : `criterion ${criterion + 1}, ${field}`;
    return `${place}: ${PROBLEM_MESSAGES[code]}`;
}
