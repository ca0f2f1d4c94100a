/** One of the fixture's two teams. */
export type FixtureSide = 'home' | 'away';

/** Subjects whose value is worked out from both teams' values. */
export const JOINED_SUBJECTS = ['combined', 'mean', 'homeLead', 'awayLead'] as const;
export type JoinedSubject = (typeof JOINED_SUBJECTS)[number];

export const TWO_TEAM_SUBJECTS = ['both', 'either', ...JOINED_SUBJECTS] as const;
export type TwoTeamSubject = (typeof TWO_TEAM_SUBJECTS)[number];

export const SUBJECTS = ['home', 'away', ...TWO_TEAM_SUBJECTS, 'headToHead', 'referee', 'league'] as const;
export type Subject = (typeof SUBJECTS)[number];

/** `asFixture` is the home team's home matches and the away team's away matches. */
export const VENUES = ['home', 'away', 'all', 'asFixture'] as const;
export type Venue = (typeof VENUES)[number];

/** `competition` and `season` are the fixture's. With `season`, the window is the fewest values that will do. */
export const SCOPES = ['all', 'competition', 'season'] as const;
export type Scope = (typeof SCOPES)[number];

/** `share` is `count` as a percentage of the values read. */
export const AGGREGATIONS = ['count', 'share', 'sum', 'avg'] as const;
export type Aggregation = (typeof AGGREGATIONS)[number];

export const COMPARATORS = ['gte', 'lte', 'eq'] as const;
export type Comparator = (typeof COMPARATORS)[number];

export interface Criterion {
    subject: Subject;
    venue: Venue;
    /** Read it with `scopeOf`, which knows the default. */
    scope?: Scope;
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
