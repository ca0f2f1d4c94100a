import { findMeasure, MEASURES, type Measure } from '../measures';
import { scopesFor, takesMeasure, usefulAggregations, venuesFor } from './choices';
import { countsMatches, hasMatchCondition, isLead, joinsTwoTeams, modeOf, scopeOf } from './criteria';
import { MAX_WINDOW } from './limits';
import { isWholeBetween, roundToStep } from './numbers';
import { thresholdRange } from './thresholds';
import type { Criterion, Subject, Venue } from './types';

const DEFAULT_WINDOW = 5;
/** The share of matches that a new count asks for, where the measure suggests none. */
const DEFAULT_SHARE = 0.6;
/** A new lead asks for this part of what a new criterion asks of one team. */
const LEAD_PART = 1 / 3;
/** Stands in for a measure that the new subject does not take. */
const FALLBACK_MEASURE = 'totalGoals';

/** How much of one team's number a subject's threshold stands for. */
function weightOf(subject: Subject): number {
    if (subject === 'combined') return 2;
    return isLead(subject) ? LEAD_PART : 1;
}

function withThresholdNear(criterion: Criterion, wanted: number): Criterion {
    const { least, most, step } = thresholdRange(criterion);
    const isWhole = step > 0.01 || modeOf(criterion) === 'share' || wanted >= 20;
    const rounded = isWhole ? Math.max(1, Math.round(wanted)) : Math.max(0.1, roundToStep(wanted, 0.1));
    return { ...criterion, threshold: Math.min(most, Math.max(least, rounded)) };
}

function startingThreshold(criterion: Criterion, { defaultThreshold, yesNo }: Measure): number {
    const mode = modeOf(criterion);
    const share = yesNo ? defaultThreshold : Math.min(defaultThreshold, DEFAULT_SHARE);
    if (mode === 'share') return 100 * share;
    if (mode === 'count') return share * criterion.window;
    return mode === 'sum' ? defaultThreshold * criterion.window : defaultThreshold;
}

function startingCondition({ yesNo, whole, defaultThreshold }: Measure): Pick<Criterion, 'perMatchComparator' | 'perMatchValue'> {
    if (yesNo) return { perMatchComparator: 'eq', perMatchValue: 1 };
    return { perMatchComparator: 'gte', perMatchValue: whole ? Math.ceil(defaultThreshold) : defaultThreshold };
}

/** The same matches, measure and aggregation, with numbers that suit them. */
function withStartingNumbers({ perMatchComparator, perMatchValue, ...rest }: Criterion, keepsCondition: boolean): Criterion {
    const measure = findMeasure(rest.measureKey);
    if (!measure) return rest;
    const condition = keepsCondition ? { perMatchComparator, perMatchValue } : startingCondition(measure);
    const startsAtMost = measure.kind === 'table' && measure.defaultsToAtMost && !isLead(rest.subject);
    const criterion: Criterion = {
        ...rest,
        ...(hasMatchCondition(rest) && condition),
        window: isWholeBetween(rest.window, 1, MAX_WINDOW) ? rest.window : DEFAULT_WINDOW,
        comparator: startsAtMost ? 'lte' : 'gte',
    };
    return withThresholdNear(criterion, startingThreshold(criterion, measure) * weightOf(criterion.subject));
}

function withAnotherMeasure(before: Criterion, { aggregation }: Partial<Criterion>, after: Criterion): Criterion {
    const measure = findMeasure(after.measureKey) ?? MEASURES[FALLBACK_MEASURE];
    const staysShare = modeOf(before) === 'share' && usefulAggregations(measure).includes('share');
    const usual = staysShare ? 'share' : measure.yesNo ? 'count' : 'avg';
    return withStartingNumbers({ ...after, aggregation: aggregation ?? usual }, false);
}

/** A count and a share ask the same in other units: 3 of 5 is 60%. */
function withAnotherAggregation(before: Criterion, after: Criterion): Criterion {
    const keepsCondition = hasMatchCondition(before) && hasMatchCondition(after);
    const converted = before.threshold * (after.aggregation === 'share' ? 100 / after.window : after.window / 100);
    if (!keepsCondition || !Number.isFinite(converted)) return withStartingNumbers(after, keepsCondition);
    return converted === 0 ? after : withThresholdNear(after, converted);
}

function venueFor(subject: Subject, before: Criterion): Venue {
    const venues = venuesFor(subject);
    const ownGround = before.venue === 'asFixture' || before.venue === before.subject;
    if (ownGround && venues.includes('asFixture')) return 'asFixture';
    if (ownGround && (subject === 'home' || subject === 'away')) return subject;
    return subject !== 'headToHead' && venues.includes(before.venue) ? before.venue : 'all';
}

function withAnotherSubject(before: Criterion, subject: Subject): Criterion {
    const scope = before.subject === 'league' ? 'all' : scopeOf(before);
    const scopes = scopesFor(subject);
    const after = { ...before, subject, venue: venueFor(subject, before), scope: scopes.includes(scope) ? scope : scopes[0] };
    const measure = findMeasure(after.measureKey);
    if (measure && !takesMeasure(subject, measure))
        return withAnotherMeasure(before, {}, { ...after, measureKey: FALLBACK_MEASURE });

    const keepsNumbers = weightOf(subject) === weightOf(before.subject) && after.threshold <= thresholdRange(after).most;
    return keepsNumbers ? after : withStartingNumbers(after, hasMatchCondition(before));
}

/** The smallest window that the builder allows. A streak that fills its window may be longer, so "=" and "≤" need one match more. */
export function leastWindow(criterion: Criterion): number {
    const { subject, comparator, threshold } = criterion;
    const needsRoom = modeOf(criterion) === 'streak' && comparator !== 'gte' && scopeOf(criterion) !== 'season';
    return needsRoom && !joinsTwoTeams(subject) && isWholeBetween(threshold, 0, MAX_WINDOW)
        ? Math.min(threshold + 1, MAX_WINDOW)
        : 1;
}

function tidied({ scope, ...criterion }: Criterion): Criterion {
    const scoped = scope === undefined || scope === 'all' ? criterion : { ...criterion, scope };
    const least = leastWindow(scoped);
    return least > 1 && scoped.window < least ? { ...scoped, window: least } : scoped;
}

/**
 * The criterion with these fields changed, and whatever depends on them made to fit: another subject gets a venue, scope and
 * measure that it takes, and another measure or aggregation gets sensible numbers. A field that is given is kept as given.
 */
export function changeCriterion(criterion: Criterion, change: Partial<Criterion>): Criterion {
    const { subject = criterion.subject, ...fields } = change;
    const before = subject === criterion.subject ? criterion : withAnotherSubject(criterion, subject);
    const after = { ...before, ...fields };
    if (after.measureKey !== before.measureKey) return tidied({ ...withAnotherMeasure(before, fields, after), ...fields });
    if (after.aggregation !== before.aggregation) return tidied({ ...withAnotherAggregation(before, after), ...fields });

    const leftSeason = scopeOf(before) === 'season' && scopeOf(after) !== 'season' && countsMatches(after);
    return tidied(leftSeason ? { ...after, threshold: Math.min(after.threshold, thresholdRange(after).most), ...fields } : after);
}

/** "The home team won at least 3 of its last 5 home matches." */
export function newCriterion(): Criterion {
    const blank = { subject: 'home', venue: 'home', window: DEFAULT_WINDOW, comparator: 'gte', threshold: 0 } as const;
    return withStartingNumbers({ ...blank, measureKey: 'win', aggregation: 'count' }, false);
}

const OTHER_SUBJECT: Partial<Record<Subject, Subject>> = { home: 'away', away: 'home', homeLead: 'awayLead', awayLead: 'homeLead' };
const OTHER_VENUE: Record<Venue, Venue> = { home: 'away', away: 'home', all: 'all', asFixture: 'asFixture' };

/** The hosts' home matches become the visitors' away matches. A criterion that is about neither team stays as it is. */
export function forOtherTeam(criterion: Criterion): Criterion {
    const subject = OTHER_SUBJECT[criterion.subject];
    if (!subject) return criterion;
    return { ...criterion, subject, venue: isLead(subject) ? criterion.venue : OTHER_VENUE[criterion.venue] };
}
