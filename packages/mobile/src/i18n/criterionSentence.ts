import {
    hasMatchCondition,
    isLead,
    isStreakWithinWindow,
    joinsTwoTeams,
    MEASURES,
    modeOf,
    satisfies,
    scopeOf,
    toShownNumber,
    type Comparator,
    type Criterion,
    type JoinedSubject,
    type Measure,
    type MeasureKey,
    type Subject,
} from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { describeMatches, SUBJECT_WORDS, type MatchesPhrase, type Possession } from './criterionMatches';
import type { Formats } from './formats';
import { isCounted, isPercentage, unitOf, type Unit } from './measureUnits';

/*
 * A sentence is a frame around a measure's clause, and the clause places an amount and a span of matches. It is about a team,
 * or, where both teams always have the same value, about the matches:
 *
 *     [The home team] [scored (at least 2 goals) in (at least 3 of its last 5 home matches)]
 *     [(At least 3 of the referee's last 5 matches) had (over 4.5 cards)]
 *
 * Each language decides which part carries a preposition, a case ending, the auxiliary verb and the negation.
 */

type KnownCriterion = Criterion & { measureKey: MeasureKey };

type Topic = 'team' | 'match';

interface Phrasing {
    /** `never`: in none of the matches. `nothing`: none of the thing counted. `regardless`: any outcome passes. */
    frame: 'plain' | 'never' | 'nothing' | 'notLast' | 'regardless';
    span: string;
    amount?: string;
}

const readsOneMatch = (criterion: Criterion): boolean => criterion.window === 1 && scopeOf(criterion) !== 'season';
const asksForZero = ({ subject, comparator, threshold }: Criterion): boolean =>
    threshold === 0 && comparator !== 'gte' && !joinsTwoTeams(subject);

function topicOf(measureKey: MeasureKey): Topic {
    const measure: Measure = MEASURES[measureKey];
    return measure.kind === 'perMatch' && measure.ofWholeMatch ? 'match' : 'team';
}

function possessionOf(subject: Subject, topic: Topic): Possession {
    if (topic === 'match' || subject === 'headToHead' || SUBJECT_WORDS[subject].team === 'hosts') return 'owned';
    return SUBJECT_WORDS[subject].team === 'two' ? 'their' : 'its';
}

/** Whether the value says how often something happened, and not how much of it there was. */
const asksHowOften = (criterion: KnownCriterion): boolean => hasMatchCondition(criterion) || MEASURES[criterion.measureKey].yesNo;

/** Whether the measure's clause can say what joins the two teams: "scored 1 goal more" can, "is top of the table" cannot. */
function joinsInClause(criterion: KnownCriterion): boolean {
    const { subject, measureKey } = criterion;
    if (MEASURES[measureKey].kind !== 'perMatch') return false;
    if (asksHowOften(criterion)) return !isLead(subject) && !readsOneMatch(criterion);
    return !isLead(subject) || (topicOf(measureKey) === 'team' && isCounted(unitOf(measureKey)) && MEASURES[measureKey].whole);
}

/** Words a valid criterion, uncapitalised. `quantityOf` names a value where its clause cannot be used. */
export function createSentenceWriter(
    t: TFunction,
    formats: Formats,
    quantityOf: (criterion: Criterion) => string
): (criterion: KnownCriterion) => string {
    function bound(comparator: Comparator | 'over' | 'under', count: number, unit?: Unit): string {
        const value = formats.number(count);
        return t(`criteria.bounds.${comparator}`, { quantity: unit ? t(`criteria.units.${unit}`, { count, value }) : value });
    }

    /** No match has 2.5 goals, so "at least 2.5" is said as fans say it: "over 2.5". */
    function wholeBound(measureKey: MeasureKey, comparator: Comparator, value: number): string {
        const unit = unitOf(measureKey);
        const isLine = MEASURES[measureKey].whole && isCounted(unit) && !Number.isInteger(value) && comparator !== 'eq';
        return bound(isLine ? (comparator === 'gte' ? 'over' : 'under') : comparator, value, unit);
    }

    const teamOf = ({ subject }: Criterion): string => t(`criteria.teams.${SUBJECT_WORDS[subject].team}`);
    const clauseOf = (measureKey: MeasureKey, parts: { team?: string; span?: string; amount?: string }): string =>
        t(`measures.${measureKey}.clause`, { replace: parts });

    function howOften(criterion: KnownCriterion, { whole, part }: MatchesPhrase): Phrasing {
        const { subject, comparator, window, measureKey } = criterion;
        const threshold = toShownNumber(criterion, criterion.threshold);
        const isShare = isPercentage(criterion);
        const always = isShare ? 100 : scopeOf(criterion) === 'season' ? Infinity : window;

        if (readsOneMatch(criterion)) {
            const [ifNot, ifSo] = [0, always].map((value) => satisfies(value, comparator, threshold));
            if (ifSo) return { frame: ifNot ? 'regardless' : 'plain', span: whole };
            if (ifNot) return { frame: 'notLast', span: t('criteria.spans.notLast', { whole }) };
        }
        if (asksForZero(criterion)) return { frame: 'never', span: t(`criteria.spans.none.${topicOf(measureKey)}`, { part }) };
        if (threshold === always && comparator !== 'lte' && !joinsTwoTeams(subject))
            return { frame: 'plain', span: t('criteria.spans.each', { part }) };
        const amount = bound(comparator, threshold, isShare ? 'percent' : undefined);
        return { frame: 'plain', span: t(isShare ? 'criteria.spans.share' : 'criteria.spans.some', { amount, part }) };
    }

    function howMuch(criterion: KnownCriterion): string {
        const { subject, measureKey, aggregation, comparator, threshold } = criterion;
        const isSum = aggregation === 'sum';
        const plain =
            isSum && subject !== 'mean'
                ? wholeBound(measureKey, comparator, threshold)
                : bound(comparator, threshold, unitOf(measureKey));
        const amount = isLead(subject) ? t('criteria.more', { amount: plain }) : plain;
        return readsOneMatch(criterion) ? amount : t(`criteria.aggregates.${isSum ? 'sum' : 'avg'}`, { amount });
    }

    function phrasingOf(criterion: KnownCriterion, matches: MatchesPhrase): Phrasing {
        const { measureKey, perMatchComparator = 'eq', perMatchValue = 1 } = criterion;
        const { yesNo, least } = MEASURES[measureKey];
        if (yesNo) return howOften(criterion, matches);

        const unit = unitOf(measureKey);
        const countsAny = !hasMatchCondition(criterion) || (perMatchComparator === 'gte' && Math.ceil(perMatchValue) === 1);
        if (asksForZero(criterion) && countsAny && least === 0 && isCounted(unit))
            return { frame: 'nothing', span: matches.whole, amount: t(`criteria.no.${unit}`) };
        if (!hasMatchCondition(criterion)) return { frame: 'plain', span: matches.whole, amount: howMuch(criterion) };

        return { ...howOften(criterion, matches), amount: wholeBound(measureKey, perMatchComparator, perMatchValue) };
    }

    function aboutMatches(criterion: KnownCriterion): string {
        const { subject, measureKey } = criterion;
        const topic = topicOf(measureKey);
        const { frame, ...parts } = phrasingOf(criterion, describeMatches(t, criterion, possessionOf(subject, topic)));
        const words = {
            team: teamOf(criterion),
            clause: clauseOf(measureKey, parts),
            count: SUBJECT_WORDS[subject].team === 'two' ? 2 : 1,
        };
        const sentence = t(`criteria.frames.${topic}.${frame}`, words);
        return joinsTwoTeams(subject) ? t(`criteria.frames.joined.${subject}`, { sentence }) : sentence;
    }

    function aboutStreak(criterion: KnownCriterion): string {
        const { subject, venue, measureKey, comparator, threshold } = criterion;
        const within = isStreakWithinWindow(criterion);
        const isNarrowed = venue === 'home' || venue === 'away' || scopeOf(criterion) !== 'all' || subject === 'headToHead';
        return t(`criteria.frames.streak.${within ? 'within' : isNarrowed ? 'among' : 'plain'}`, {
            team: teamOf(criterion),
            clause: clauseOf(measureKey, { amount: bound(comparator, threshold, 'run') }),
            span: describeMatches(t, criterion, possessionOf(subject, 'team'), within).whole,
        });
    }

    /** "At most 6" is a poor way to say "in the top 6", so positions have sentences of their own. */
    function aboutTable(criterion: KnownCriterion): string {
        const { measureKey, comparator, threshold } = criterion;
        const team = teamOf(criterion);
        if (measureKey !== 'tablePosition' && measureKey !== 'tablePositionFromBottom')
            return clauseOf(measureKey, { team, amount: bound(comparator, threshold, unitOf(measureKey)) });
        const form = threshold === 1 && comparator !== 'gte' ? 'first' : comparator;
        return t(`measures.${measureKey}.${form === 'eq' ? 'clause' : form}`, { team, value: formats.number(threshold) });
    }

    /** "Wins in their last 5 matches: the home team has at least 2 more than the away team" */
    function byName(criterion: KnownCriterion, subject: JoinedSubject): string {
        const percent = isLead(subject) ? 'percentagePoint' : 'percent';
        const threshold = toShownNumber(criterion, criterion.threshold);
        const amount = bound(criterion.comparator, threshold, isPercentage(criterion) ? percent : undefined);
        const name = quantityOf(criterion);
        const quantity =
            modeOf(criterion) === 'table'
                ? name
                : t(`criteria.frames.named.${isStreakWithinWindow(criterion) ? 'within' : 'among'}`, {
                      quantity: name,
                      span: describeMatches(t, criterion, 'their').whole,
                  });
        return t(`criteria.frames.named.${subject}`, { quantity, amount });
    }

    function notesOn(criterion: Criterion): string[] {
        const { venue, window } = criterion;
        if (modeOf(criterion) === 'table') return [];
        return [
            ...(venue === 'asFixture' ? [t('criteria.notes.asFixture')] : []),
            ...(scopeOf(criterion) === 'season' && window > 1 ? [t('criteria.notes.fewest', { number: window })] : []),
        ];
    }

    function mainClause(criterion: KnownCriterion): string {
        const { subject } = criterion;
        if (joinsTwoTeams(subject) && !joinsInClause(criterion)) return byName(criterion, subject);
        const mode = modeOf(criterion);
        if (mode === 'table') return aboutTable(criterion);
        if (mode === 'streak') return aboutStreak(criterion);
        return aboutMatches(criterion);
    }

    return (criterion) => {
        const notes = notesOn(criterion);
        return notes.length > 0 ? `${mainClause(criterion)} (${notes.join('; ')})` : mainClause(criterion);
    };
}
