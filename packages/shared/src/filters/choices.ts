import { findMeasure, type Measure } from '../measures';
import { readsTwoTeams } from './criteria';
import { AGGREGATIONS, SCOPES, VENUES, type Aggregation, type Criterion, type Scope, type Subject, type Venue } from './types';

// Which parts of a criterion go together. Validation, editing and the builder's controls all follow these.

const readsAllMatches = (subject: Subject): boolean => subject === 'referee' || subject === 'league';

export function venuesFor(subject: Subject): readonly Venue[] {
    if (readsAllMatches(subject)) return ['all'];
    return readsTwoTeams(subject) ? VENUES : ['home', 'away', 'all'];
}

export function scopesFor(subject: Subject): readonly Scope[] {
    return subject === 'league' ? ['season'] : SCOPES;
}

export function takesMeasure(subject: Subject, { kind }: Measure): boolean {
    if (readsAllMatches(subject)) return kind === 'perMatch';
    return subject !== 'headToHead' || kind !== 'table';
}

/** For a yes/no measure, a sum is only a count and an average only a share. Percentages do not add up. */
export function usefulAggregations(measure: Measure): readonly Aggregation[] {
    if (measure.kind !== 'perMatch') return [];
    if (measure.yesNo) return ['count', 'share'];
    return measure.percent ? ['count', 'share', 'avg'] : AGGREGATIONS;
}

/** What the builder offers: the useful ones, and the one that a saved criterion already has. Empty where it is ignored. */
export function aggregationsFor({ measureKey, aggregation }: Criterion): readonly Aggregation[] {
    const measure = findMeasure(measureKey);
    if (measure?.kind !== 'perMatch') return [];
    return AGGREGATIONS.filter((each) => each === aggregation || usefulAggregations(measure).includes(each));
}
