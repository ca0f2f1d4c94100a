import { findMeasure } from '../measures';
import {
    JOINED_SUBJECTS,
    TWO_TEAM_SUBJECTS,
    type Aggregation,
    type Comparator,
    type Criterion,
    type JoinedSubject,
    type Scope,
    type Subject,
    type TwoTeamSubject,
} from './types';

/** How a criterion arrives at its value. Streak and table measures ignore the aggregation. */
export type CriterionMode = Aggregation | 'streak' | 'table';

export function modeOf({ measureKey, aggregation }: Criterion): CriterionMode {
    const kind = findMeasure(measureKey)?.kind ?? 'perMatch';
    return kind === 'perMatch' ? aggregation : kind;
}

export function scopeOf({ subject, scope }: Pick<Criterion, 'subject' | 'scope'>): Scope {
    return scope ?? (subject === 'league' ? 'season' : 'all');
}

export function readsTwoTeams(subject: Subject): subject is TwoTeamSubject {
    return (TWO_TEAM_SUBJECTS as readonly Subject[]).includes(subject);
}

export function joinsTwoTeams(subject: Subject): subject is JoinedSubject {
    return (JOINED_SUBJECTS as readonly Subject[]).includes(subject);
}

/** Whether the value is one team's minus the other's. */
export function isLead(subject: Subject): boolean {
    return subject === 'homeLead' || subject === 'awayLead';
}

/** Whether the value is a number of matches. */
export function countsMatches(criterion: Criterion): boolean {
    const mode = modeOf(criterion);
    return mode === 'count' || mode === 'streak';
}

/** Whether each match is held against `perMatchComparator` and `perMatchValue`. */
export function hasMatchCondition(criterion: Criterion): boolean {
    const mode = modeOf(criterion);
    return mode === 'count' || mode === 'share';
}

/** Whether the window may cut a streak short in a way that changes the verdict. Its sentence then says "within its last 5 matches". */
export function isStreakWithinWindow(criterion: Criterion): boolean {
    const { subject, comparator, threshold, window } = criterion;
    if (modeOf(criterion) !== 'streak' || scopeOf(criterion) === 'season') return false;
    return joinsTwoTeams(subject) || (comparator !== 'gte' && threshold >= window);
}

/** The values that a comparison accepts, both ends included. */
export function rangeOf(comparator: Comparator, threshold: number): [least: number, most: number] {
    return [comparator === 'lte' ? -Infinity : threshold, comparator === 'gte' ? Infinity : threshold];
}

export function satisfies(value: number, comparator: Comparator, threshold: number): boolean {
    const [least, most] = rangeOf(comparator, threshold);
    return value >= least && value <= most;
}
