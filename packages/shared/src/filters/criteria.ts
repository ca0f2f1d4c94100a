import { findMeasure, isMeasureKey, MEASURES, type Measure, type MeasureKey } from '../measures';
import { MAX_THRESHOLD, MAX_WINDOW } from './limits';
import { isWholeBetween } from './numbers';
import type { Aggregation, Comparator, Criterion } from './types';

const DEFAULT_WINDOW = 5;

/** How a criterion arrives at its value. Streak and table measures ignore the aggregation. */
export type CriterionMode = Aggregation | 'streak' | 'table';

export function modeOf({ measureKey, aggregation }: Criterion): CriterionMode {
    const kind = findMeasure(measureKey)?.kind ?? 'perMatch';
    return kind === 'perMatch' ? aggregation : kind;
}

/** Whether the value is a number of matches, which makes the threshold whole and at most the window. */
export function countsMatches(criterion: Criterion): boolean {
    const mode = modeOf(criterion);
    return mode === 'count' || mode === 'streak';
}

/** The values that a comparison accepts, both ends included. */
export function rangeOf(comparator: Comparator, threshold: number): [least: number, most: number] {
    return [comparator === 'lte' ? -Infinity : threshold, comparator === 'gte' ? Infinity : threshold];
}

export function satisfies(value: number, comparator: Comparator, threshold: number): boolean {
    const [least, most] = rangeOf(comparator, threshold);
    return value >= least && value <= most;
}

type Condition = Omit<Criterion, 'subject' | 'venue' | 'window' | 'measureKey'>;

function startingCondition(measure: Measure, aggregation: Aggregation, window: number): Condition {
    const { defaultThreshold } = measure;
    const atLeast = (threshold: number): Condition => ({ aggregation, comparator: 'gte', threshold });
    const shareOfWindow = (share: number): number => Math.max(1, Math.round(share * window));

    if (measure.kind === 'table') return { ...atLeast(defaultThreshold), comparator: measure.defaultsToAtMost ? 'lte' : 'gte' };
    if (measure.kind === 'streak') return atLeast(Math.min(defaultThreshold, window));
    if (aggregation === 'avg') return atLeast(defaultThreshold);
    if (aggregation === 'sum') return atLeast(Math.min(MAX_THRESHOLD, shareOfWindow(defaultThreshold)));
    if (measure.yesNo) return { ...atLeast(shareOfWindow(defaultThreshold)), perMatchComparator: 'eq', perMatchValue: 1 };
    return {
        ...atLeast(shareOfWindow(Math.min(defaultThreshold, 0.6))),
        perMatchComparator: 'gte',
        perMatchValue: Math.ceil(defaultThreshold),
    };
}

type Scope = Pick<Criterion, 'subject' | 'venue' | 'window'>;

/** The same team and matches, read by another measure, with sensible starting values. */
export function withMeasure({ subject, venue, window }: Scope, measureKey: MeasureKey, aggregation?: Aggregation): Criterion {
    const measure: Measure = MEASURES[measureKey];
    const usableWindow = isWholeBetween(window, 1, MAX_WINDOW) ? window : DEFAULT_WINDOW;
    const condition = startingCondition(measure, aggregation ?? (measure.yesNo ? 'count' : 'avg'), usableWindow);
    return { subject, venue, window: usableWindow, measureKey, ...condition };
}

/** Another aggregation, with starting values that suit it. */
export function withAggregation(criterion: Criterion, aggregation: Aggregation): Criterion {
    const { measureKey } = criterion;
    return isMeasureKey(measureKey) ? withMeasure(criterion, measureKey, aggregation) : { ...criterion, aggregation };
}

/** "The home team won at least 3 of its last 5 home matches." */
export function newCriterion(): Criterion {
    return withMeasure({ subject: 'home', venue: 'home', window: DEFAULT_WINDOW }, 'win');
}

const OPPOSITE = { home: 'away', away: 'home', all: 'all' } as const;

/** The hosts' home matches become the visitors' away matches. */
export function forOtherTeam(criterion: Criterion): Criterion {
    return { ...criterion, subject: OPPOSITE[criterion.subject], venue: OPPOSITE[criterion.venue] };
}
