import { findMeasure, type Measure } from '../measures';
import { scopesFor, takesMeasure, venuesFor } from './choices';
import { countsMatches, hasMatchCondition, modeOf, scopeOf } from './criteria';
import { MAX_CRITERIA, MAX_DAYS_AHEAD, MAX_THRESHOLD, MAX_WINDOW } from './limits';
import { isWholeBetween, roundToStep } from './numbers';
import { matchValueRange, thresholdRange, toShownNumber, valueUnitOf, type NumberRange } from './thresholds';
import type { Criterion, FilterQuery } from './types';

// A filter that breaks a rule cannot run. A draft must also make sense: "won at least 400% of its matches" runs, and finds
// nothing, if it was saved or shared that way, but the builder does not let it through.

/** In English, for the command line. The app translates the codes. */
const PROBLEM_MESSAGES = {
    noCriteria: 'a filter needs at least one criterion',
    tooManyCriteria: `a filter has at most ${MAX_CRITERIA} criteria`,
    daysOutOfRange: `must be a whole number from 1 to ${MAX_DAYS_AHEAD}`,
    unknownMeasure: 'is not a known measure',
    notForSubject: 'does not go with this subject',
    windowOutOfRange: `must be a whole number from 1 to ${MAX_WINDOW}`,
    notANumber: 'must be a number',
    outOfRange: 'must be from {least} to {most}',
    aboveWindow: 'cannot be greater than the window',
    notWhole: 'must be a whole number',
    notWholeOrHalf: 'must be a whole number or a half, such as 2.5',
    tooManyDecimals: 'may have at most two decimals',
    conditionMissing: 'count and share need perMatchComparator and perMatchValue',
    yesNoCondition: 'a yes/no measure is counted with "eq" 1',
};

export type ProblemCode = keyof typeof PROBLEM_MESSAGES;
export type CriterionField = 'measureKey' | 'venue' | 'scope' | 'window' | 'perMatchValue' | 'threshold';

export interface Problem {
    code: ProblemCode;
    /** With `outOfRange` and `aboveWindow`: the numbers that would do, as they are typed. */
    least?: number;
    most?: number;
}

/** At most one problem a field. A field that the measure ignores is never a problem. */
export type CriterionProblems = Partial<Record<CriterionField, Problem>>;

export interface FilterProblem extends Problem {
    /** A position in `criteria`; `null` for the filter as a whole. */
    criterion: number | null;
    field: CriterionField | 'criteria' | 'daysAhead';
}

interface Ranges {
    threshold(criterion: Criterion): NumberRange;
    matchValue(criterion: Criterion, measure: Measure): NumberRange;
}

const SENSIBLE: Ranges = { threshold: thresholdRange, matchValue: matchValueRange };

const RUNNABLE: Ranges = {
    threshold: (criterion) =>
        countsMatches(criterion) ? thresholdRange(criterion) : { least: 0, most: MAX_THRESHOLD, step: 0.01 },
    matchValue: (_, { least, whole }) => ({ least: least < 0 ? -MAX_THRESHOLD : 0, most: MAX_THRESHOLD, step: whole ? 0.5 : 0.01 }),
};

const STEP_PROBLEMS = { 1: 'notWhole', 0.5: 'notWholeOrHalf', 0.01: 'tooManyDecimals' } as const;

function numberProblem(value: number, { least, most, step }: NumberRange): Problem | undefined {
    if (Number.isNaN(value)) return { code: 'notANumber' };
    if (value < least || value > most) return { code: 'outOfRange', least, most };
    return roundToStep(value, step) === value ? undefined : { code: STEP_PROBLEMS[step] };
}

function thresholdProblem(criterion: Criterion, range: NumberRange): Problem | undefined {
    const { threshold, window } = criterion;
    const problem = numberProblem(threshold, range);
    const unit = valueUnitOf(criterion);
    if (problem?.code === 'tooManyDecimals' && unit === 'fraction') return { code: 'notWhole' };
    if (problem?.code !== 'outOfRange') return problem;
    const code = unit === 'matches' && range.most === window && threshold > window ? 'aboveWindow' : 'outOfRange';
    return { code, least: toShownNumber(criterion, range.least), most: toShownNumber(criterion, range.most) };
}

function conditionProblem(criterion: Criterion, measure: Measure, ranges: Ranges): Problem | undefined {
    const { perMatchComparator, perMatchValue } = criterion;
    if (perMatchComparator === undefined || perMatchValue === undefined) return { code: 'conditionMissing' };
    if (measure.yesNo) return perMatchValue === 1 && perMatchComparator !== 'lte' ? undefined : { code: 'yesNoCondition' };
    return numberProblem(perMatchValue, ranges.matchValue(criterion, measure));
}

function criterionProblems(criterion: Criterion, ranges: Ranges): CriterionProblems {
    const { subject, venue, window } = criterion;
    const measure = findMeasure(criterion.measureKey);
    if (!measure) return { measureKey: { code: 'unknownMeasure' } };
    if (!takesMeasure(subject, measure)) return { measureKey: { code: 'notForSubject' } };

    const problems: CriterionProblems = {};
    if (modeOf(criterion) !== 'table') {
        if (!venuesFor(subject).includes(venue)) problems.venue = { code: 'notForSubject' };
        if (!scopesFor(subject).includes(scopeOf(criterion))) problems.scope = { code: 'notForSubject' };
        if (!isWholeBetween(window, 1, MAX_WINDOW)) problems.window = { code: 'windowOutOfRange' };
    }
    const perMatchValue = hasMatchCondition(criterion) ? conditionProblem(criterion, measure, ranges) : undefined;
    if (perMatchValue) problems.perMatchValue = perMatchValue;
    const threshold = thresholdProblem(
        criterion,
        ranges.threshold(problems.window ? { ...criterion, window: MAX_WINDOW } : criterion)
    );
    if (threshold) problems.threshold = threshold;
    return problems;
}

function filterProblems({ criteria, daysAhead }: FilterQuery, ranges: Ranges): FilterProblem[] {
    const problems: FilterProblem[] = [];
    if (criteria.length === 0) problems.push({ criterion: null, field: 'criteria', code: 'noCriteria' });
    if (criteria.length > MAX_CRITERIA) problems.push({ criterion: null, field: 'criteria', code: 'tooManyCriteria' });
    if (!isWholeBetween(daysAhead, 1, MAX_DAYS_AHEAD))
        problems.push({ criterion: null, field: 'daysAhead', code: 'daysOutOfRange' });
    criteria.forEach((criterion, position) => {
        for (const [field, problem] of Object.entries(criterionProblems(criterion, ranges))) {
            problems.push({ criterion: position, field: field as CriterionField, ...problem });
        }
    });
    return problems;
}

/** Whether the engine can run it. */
export function isValidCriterion(criterion: Criterion): boolean {
    return Object.keys(criterionProblems(criterion, RUNNABLE)).length === 0;
}

/** Every problem that stops the filter from running. Its name has rules of its own: see `validateName`. */
export function validateFilter(query: FilterQuery): FilterProblem[] {
    return filterProblems(query, RUNNABLE);
}

/** What the builder shows beside a criterion's fields: what stops it from running, and numbers that make no sense. */
export function validateDraftCriterion(criterion: Criterion): CriterionProblems {
    return criterionProblems(criterion, SENSIBLE);
}

/** Every problem that stops the builder from running or saving the filter. */
export function validateDraft(query: FilterQuery): FilterProblem[] {
    return filterProblems(query, SENSIBLE);
}

/** "criterion 2, threshold: cannot be greater than the window" */
export function describeProblem({ criterion, field, code, least, most }: FilterProblem): string {
    const place = criterion === null ? field : `criterion ${criterion + 1}, ${field}`;
    return `${place}: ${PROBLEM_MESSAGES[code].replace('{least}', String(least)).replace('{most}', String(most))}`;
}
