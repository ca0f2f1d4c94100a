import {
    isMeasureKey,
    MEASURES,
    modeOf,
    satisfies,
    validateCriterion,
    type Comparator,
    type Criterion,
    type MeasureCategory,
    type MeasureKey,
} from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import type { Formats } from './formats';
import { unitOf, type Unit } from './measureUnits';

/*
 * A sentence is a frame around a measure's clause, and the clause places an amount and a span of matches:
 *
 *     [The home team] [scored (at least 2 goals) in (at least 3 of its last 5 home matches)]
 *
 * Each language decides which part carries a preposition, a case ending, the auxiliary verb and the negation.
 */

export const COMPARATOR_SIGNS: Record<Comparator, string> = { gte: '≥', lte: '≤', eq: '=' };

export interface CriterionWording {
    /** "The home team won at least 3 of its last 5 home matches". Any criterion gets one, valid or not. */
    sentence(criterion: Criterion): string;
    /** "Total goals ≥ 3": what the criterion's value is of. */
    quantity(criterion: Criterion): string;
    /** "Home · Total goals ≥ 3": whose value it is, too. */
    label(criterion: Criterion): string;
    /** "Home", "Both", "Referee": whose value it is, in a word or two. */
    subject(criterion: Criterion): string;
    measureName(measureKey: string): string;
    measureDefinition(measureKey: MeasureKey): string;
    categoryName(category: MeasureCategory): string;
}

type KnownCriterion = Criterion & { measureKey: MeasureKey };

interface Phrasing {
    frame: 'plain' | 'never' | 'notLast' | 'either';
    span: string;
    amount?: string;
}

/** "6 of its last 5" is still worded, since it shows what is wrong. */
function canBeWorded(criterion: Criterion): boolean {
    return Object.values(validateCriterion(criterion)).every((problem) => problem === 'aboveWindow');
}

export function createCriterionWording(t: TFunction, formats: Formats): CriterionWording {
    const measureName = (key: string): string => (isMeasureKey(key) ? t(`measures.${key}.name`) : t('criteria.unknownMeasure'));

    function bound(comparator: Comparator, count: number, unit?: Unit): string {
        const value = formats.number(count);
        return t(`criteria.bounds.${comparator}`, { quantity: unit ? t(`criteria.units.${unit}`, { count, value }) : value });
    }

    const recent = ({ venue, window }: Criterion): string => t(`criteria.recent.${venue}`, { count: window });
    const wholeWindow = (criterion: Criterion): string =>
        t('criteria.spans.whole', { count: criterion.window, recent: recent(criterion) });

    /** With a single match, a criterion asks that something happened, that it did not, or nothing at all. */
    function inLastMatch(criterion: Criterion): Phrasing | null {
        const [ifNot, ifSo] = [0, 1].map((times) => satisfies(times, criterion.comparator, criterion.threshold));
        if (!ifSo && !ifNot) return null;
        if (!ifSo) return { frame: 'notLast', span: t('criteria.spans.notLast', { recent: recent(criterion) }) };
        return { frame: ifNot ? 'either' : 'plain', span: wholeWindow(criterion) };
    }

    function howOften(criterion: Criterion): Phrasing | null {
        const { comparator, threshold, window, aggregation } = criterion;
        if (window === 1) return inLastMatch(criterion);

        const matches = { recent: recent(criterion) };
        const isShare = aggregation === 'avg';
        if (threshold === 0 && comparator !== 'gte') return { frame: 'never', span: t('criteria.spans.none', matches) };
        if (threshold === (isShare ? 1 : window) && comparator !== 'lte')
            return { frame: 'plain', span: t('criteria.spans.each', matches) };
        const amount = isShare ? bound(comparator, Math.round(threshold * 100), 'percent') : bound(comparator, threshold);
        return { frame: 'plain', span: t(isShare ? 'criteria.spans.share' : 'criteria.spans.some', { ...matches, amount }) };
    }

    function phrasingOf(criterion: KnownCriterion): Phrasing | null {
        const { measureKey, aggregation, comparator, threshold, perMatchComparator = 'eq', perMatchValue = 1 } = criterion;
        if (MEASURES[measureKey].yesNo) return howOften(criterion);

        const unit = unitOf(measureKey);
        if (aggregation === 'count') {
            const often = howOften(criterion);
            return often && { ...often, amount: bound(perMatchComparator, perMatchValue, unit) };
        }
        const amount = bound(comparator, threshold, unit);
        return {
            frame: 'plain',
            span: wholeWindow(criterion),
            amount: criterion.window === 1 ? amount : t(`criteria.aggregates.${aggregation}`, { amount }),
        };
    }

    const clauseOf = (measureKey: MeasureKey, parts: { team?: string; span?: string; amount?: string }): string =>
        t(`measures.${measureKey}.clause`, { replace: parts });

    function aboutMatches(criterion: KnownCriterion, team: string): string | null {
        const phrasing = phrasingOf(criterion);
        if (!phrasing) return null;
        const { frame, span, amount } = phrasing;
        return t(`criteria.frames.${frame}`, { team, clause: clauseOf(criterion.measureKey, { span, amount }) });
    }

    function aboutStreak(criterion: KnownCriterion, team: string): string {
        const clause = clauseOf(criterion.measureKey, { amount: bound(criterion.comparator, criterion.threshold, 'run') });
        return t('criteria.frames.streak', { team, clause, span: wholeWindow(criterion) });
    }

    /** "At most 6" is a poor way to say "in the top 6", so positions have sentences of their own. */
    function aboutTable({ measureKey, comparator, threshold }: KnownCriterion, team: string): string {
        if (measureKey !== 'tablePosition' && measureKey !== 'tablePositionFromBottom')
            return clauseOf(measureKey, { team, amount: bound(comparator, threshold, unitOf(measureKey)) });
        const place = { team, value: formats.number(threshold) };
        const form = threshold === 1 && comparator !== 'gte' ? 'first' : comparator;
        return t(`measures.${measureKey}.${form === 'eq' ? 'clause' : form}`, place);
    }

    function describe(criterion: Criterion): string {
        const { measureKey, subject } = criterion;
        const team = t(`criteria.teams.${subject}`);
        if (!isMeasureKey(measureKey)) return t('criteria.unknown', { team });

        const mode = modeOf(criterion);
        const about = mode === 'table' ? aboutTable : mode === 'streak' ? aboutStreak : aboutMatches;
        const sentence = canBeWorded(criterion) ? about({ ...criterion, measureKey }, team) : null;
        return sentence ?? t('criteria.unfinished', { team, measure: measureName(measureKey) });
    }

    function quantity(criterion: Criterion): string {
        const { measureKey, perMatchComparator, perMatchValue } = criterion;
        const measure = measureName(measureKey);
        const mode = modeOf(criterion);
        if (!isMeasureKey(measureKey) || !canBeWorded(criterion)) return measure;
        if (mode === 'sum' || mode === 'avg') return t(`criteria.labels.${mode}`, { measure });
        if (mode !== 'count' || MEASURES[measureKey].yesNo || !perMatchComparator || perMatchValue === undefined) return measure;
        return `${measure} ${COMPARATOR_SIGNS[perMatchComparator]}\u00a0${formats.number(perMatchValue)}`;
    }

    return {
        sentence: (criterion) => describe(criterion).replace(/^./, (letter) => letter.toUpperCase()),
        quantity,
        subject: ({ subject }) => t(`criteria.sides.${subject}`),
        label: (criterion) => `${t(`criteria.sides.${criterion.subject}`)} · ${quantity(criterion)}`,
        measureName,
        measureDefinition: (measureKey) => t(`measures.${measureKey}.definition`),
        categoryName: (category) => t(`criteria.categories.${category}`),
    };
}

export function useCriterionWording(): CriterionWording {
    const { t } = useTranslation();
    const formats = useFormats();
    return useMemo(() => createCriterionWording(t, formats), [t, formats]);
}
