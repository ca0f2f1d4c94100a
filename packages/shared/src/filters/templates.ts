import type { MeasureKey } from '../measures';
import { forOtherTeam } from './criteria';
import { DEFAULT_DAYS_AHEAD } from './limits';
import type { Comparator, Criterion, FilterQuery, Subject, Venue } from './types';

type Scope = Pick<Criterion, 'subject' | 'venue' | 'window'>;

const last = (window: number, subject: Subject, venue: Venue): Scope => ({ subject, venue, window });

function times(
    threshold: number,
    measureKey: MeasureKey,
    scope: Scope,
    perMatchComparator: Comparator = 'eq',
    perMatchValue = 1
): Criterion {
    return { ...scope, measureKey, perMatchComparator, perMatchValue, aggregation: 'count', comparator: 'gte', threshold };
}

function average(threshold: number, measureKey: MeasureKey, scope: Scope): Criterion {
    return { ...scope, measureKey, aggregation: 'avg', comparator: 'gte', threshold };
}

function inTable(subject: Subject, measureKey: MeasureKey, comparator: Comparator, threshold: number): Criterion {
    return { ...last(5, subject, 'all'), measureKey, aggregation: 'sum', comparator, threshold };
}

const bothTeams = (criterion: Criterion): Criterion[] => [criterion, forOtherTeam(criterion)];

const LAST_SIX = last(6, 'home', 'all');
const HOSTS_AT_HOME = last(5, 'home', 'home');
const VISITORS_AWAY = last(5, 'away', 'away');

const TEMPLATE_CRITERIA = {
    strongHomeForm: [times(3, 'win', HOSTS_AT_HOME)],
    strongHostsStrugglingVisitors: [times(3, 'win', HOSTS_AT_HOME), times(3, 'loss', VISITORS_AWAY)],
    visitorsInForm: [average(2, 'points', VISITORS_AWAY)],
    highScoringTeams: bothTeams(times(4, 'totalGoals', LAST_SIX, 'gte', 3)),
    lowScoringTeams: bothTeams(times(4, 'totalGoals', LAST_SIX, 'lte', 2)),
    scoringAndConceding: bothTeams(times(4, 'bothScored', last(5, 'home', 'all'))),
    solidHomeDefence: [times(3, 'cleanSheet', HOSTS_AT_HOME)],
    manyCorners: bothTeams(average(10, 'totalCorners', LAST_SIX)),
    manyCards: bothTeams(average(4.5, 'totalCards', LAST_SIX)),
    livelyFirstHalves: bothTeams(average(1.5, 'firstHalfTotalGoals', LAST_SIX)),
    hostsUnbeatenRun: [{ ...LAST_SIX, measureKey: 'unbeatenStreak', aggregation: 'sum', comparator: 'gte', threshold: 6 }],
    topSixHostsBottomSix: [
        inTable('home', 'tablePosition', 'lte', 6),
        inTable('away', 'tablePositionFromBottom', 'lte', 6),
        inTable('home', 'tablePlayed', 'gte', 5),
    ],
} satisfies Record<string, Criterion[]>;

/** Identifies a template, and its name in the translations. */
export type TemplateKey = keyof typeof TEMPLATE_CRITERIA;

export interface FilterTemplate extends FilterQuery {
    key: TemplateKey;
}

export const TEMPLATES: readonly FilterTemplate[] = Object.entries(TEMPLATE_CRITERIA).map(([key, criteria]) => ({
    key: key as TemplateKey,
    criteria,
    daysAhead: DEFAULT_DAYS_AHEAD,
    leagueIds: [],
}));
