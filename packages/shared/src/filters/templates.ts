import type { MeasureKey } from '../measures';
import { DEFAULT_DAYS_AHEAD } from './limits';
import type { Comparator, Criterion, FilterQuery, Scope, Subject, Venue } from './types';

type Matches = Pick<Criterion, 'subject' | 'venue' | 'scope' | 'window'>;
type Condition = [perMatchComparator?: Comparator, perMatchValue?: number];

function last(window: number, subject: Subject, venue: Venue = 'all', scope?: Scope): Matches {
    return { subject, venue, window, ...(scope && { scope }) };
}

function times(threshold: number, measureKey: MeasureKey, matches: Matches, ...condition: Condition): Criterion {
    const [perMatchComparator = 'eq', perMatchValue = 1] = condition;
    return { ...matches, measureKey, perMatchComparator, perMatchValue, aggregation: 'count', comparator: 'gte', threshold };
}

function percent(threshold: number, measureKey: MeasureKey, matches: Matches, ...condition: Condition): Criterion {
    return { ...times(threshold, measureKey, matches, ...condition), aggregation: 'share' };
}

function average(threshold: number, measureKey: MeasureKey, matches: Matches): Criterion {
    return { ...matches, measureKey, aggregation: 'avg', comparator: 'gte', threshold };
}

function runOf(length: number, measureKey: MeasureKey, subject: Subject): Criterion {
    return { ...last(length, subject), measureKey, aggregation: 'sum', comparator: 'gte', threshold: length };
}

function inTable(subject: Subject, measureKey: MeasureKey, comparator: Comparator, threshold: number): Criterion {
    return { ...last(5, subject), measureKey, aggregation: 'sum', comparator, threshold };
}

const BOTH_LAST_SIX = last(6, 'both');
const HOSTS_AT_HOME = last(5, 'home', 'home');
const VISITORS_AWAY = last(5, 'away', 'away');

const TEMPLATES_BY_THEME = {
    form: {
        strongHomeForm: [times(3, 'win', HOSTS_AT_HOME)],
        strongHostsStrugglingVisitors: [times(3, 'win', HOSTS_AT_HOME), times(3, 'loss', VISITORS_AWAY)],
        visitorsInForm: [average(2, 'points', VISITORS_AWAY)],
        hostsInBetterForm: [average(1, 'points', last(6, 'homeLead'))],
        strongHomeRecordInCompetition: [times(8, 'win', last(15, 'home', 'home', 'competition'))],
        solidHomeDefence: [times(3, 'cleanSheet', HOSTS_AT_HOME)],
    },
    goals: {
        highScoringTeams: [times(4, 'totalGoals', BOTH_LAST_SIX, 'gte', 3)],
        lowScoringTeams: [times(4, 'totalGoals', BOTH_LAST_SIX, 'lte', 2)],
        scoringAndConceding: [times(4, 'bothScored', last(5, 'both'))],
        bothScoreBetweenThem: [percent(60, 'bothScored', last(10, 'mean'))],
        highScoringSeason: [percent(70, 'totalGoals', last(5, 'either', 'all', 'season'), 'gte', 2.5)],
        highScoringMeetings: [times(4, 'totalGoals', last(5, 'headToHead'), 'gte', 3)],
        highScoringLeague: [average(3, 'totalGoals', last(20, 'league', 'all', 'season'))],
        livelyFirstHalves: [average(1.5, 'firstHalfTotalGoals', BOTH_LAST_SIX)],
        lateGoals: [times(4, 'lateTotalGoals', BOTH_LAST_SIX, 'gte', 1)],
    },
    cornersAndShots: {
        manyCorners: [average(10, 'totalCorners', BOTH_LAST_SIX)],
        cornersAddUp: [average(11, 'cornersFor', last(6, 'combined', 'asFixture'))],
        manyShotsOnTarget: [average(5, 'shotsOnTargetFor', BOTH_LAST_SIX)],
    },
    cards: {
        manyCards: [average(4.5, 'totalCards', BOTH_LAST_SIX)],
        strictReferee: [average(4.5, 'totalCards', last(10, 'referee'))],
    },
    streaksAndTable: {
        hostsUnbeatenRun: [runOf(6, 'unbeatenStreak', 'home')],
        eitherOnLosingRun: [runOf(3, 'lossStreak', 'either')],
        topSixHostsBottomSix: [
            inTable('home', 'tablePosition', 'lte', 6),
            inTable('away', 'tablePositionFromBottom', 'lte', 6),
            inTable('home', 'tablePlayed', 'gte', 5),
        ],
    },
} satisfies Record<string, Record<string, Criterion[]>>;

/** These identify a theme and a template, and their names in the translations. */
export type TemplateTheme = keyof typeof TEMPLATES_BY_THEME;
export type TemplateKey = { [Theme in TemplateTheme]: keyof (typeof TEMPLATES_BY_THEME)[Theme] }[TemplateTheme];

export interface FilterTemplate extends FilterQuery {
    key: TemplateKey;
    theme: TemplateTheme;
}

export const TEMPLATE_THEMES = Object.keys(TEMPLATES_BY_THEME) as TemplateTheme[];

/** Theme by theme. */
export const TEMPLATES: readonly FilterTemplate[] = TEMPLATE_THEMES.flatMap((theme) =>
    Object.entries(TEMPLATES_BY_THEME[theme]).map(([key, criteria]) => ({
        key: key as TemplateKey,
        theme,
        criteria,
        daysAhead: DEFAULT_DAYS_AHEAD,
        leagueIds: [],
    }))
);
