export const SUBJECTS = ['home', 'away'] as const;
export type Subject = (typeof SUBJECTS)[number];

export const VENUES = ['home', 'away', 'all'] as const;
export type Venue = (typeof VENUES)[number];

export const AGGREGATIONS = ['count', 'sum', 'avg'] as const;
export type Aggregation = (typeof AGGREGATIONS)[number];

export const COMPARATORS = ['gte', 'lte', 'eq'] as const;
export type Comparator = (typeof COMPARATORS)[number];

export interface Criterion {
    subject: Subject;
    venue: Venue;
    window: number;
    /** Not a `MeasureKey`: a saved or shared filter may name a measure that this version lacks. */
    measureKey: string;
    perMatchComparator?: Comparator;
    perMatchValue?: number;
    aggregation: Aggregation;
    comparator: Comparator;
    threshold: number;
}

/** All that the engine needs to run a filter. */
export interface FilterQuery {
    criteria: Criterion[];
    daysAhead: number;
    /** Empty means all leagues, future ones too. */
    leagueIds: string[];
}

/** What a link or a JSON file holds. */
export interface NamedFilter extends FilterQuery {
    name: string;
}

export interface Filter extends NamedFilter {
    id: string;
    isTemplate: boolean;
    /** Milliseconds since 1970. */
    createdAt: number;
    updatedAt: number;
}
