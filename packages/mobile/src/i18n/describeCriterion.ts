import {
    hasMatchCondition,
    isMeasureKey,
    MEASURES,
    modeOf,
    validateFilter,
    type Comparator,
    type Criterion,
    type Measure,
    type MeasureCategory,
    type MeasureKey,
} from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { createSentenceWriter } from './criterionSentence';
import type { Formats } from './formats';

export const COMPARATOR_SIGNS: Record<Comparator, string> = { gte: '≥', lte: '≤', eq: '=' };

export interface CriterionWording {
    /** "The home team won at least 3 of its last 5 home matches". Any criterion gets one, valid or not. */
    sentence(criterion: Criterion): string;
    /** "Total goals ≥ 3": what the criterion's value is of. */
    quantity(criterion: Criterion): string;
    /** "Home", "Both", "Referee": whose value it is, in a word or two. */
    subject(criterion: Criterion): string;
    /** "Home · Total goals ≥ 3" */
    label(criterion: Criterion): string;
    measureName(measureKey: string): string;
    /** For a list: the definition without the note that all card measures share. */
    measureSummary(measureKey: MeasureKey): string;
    measureDefinition(measureKey: MeasureKey): string;
    categoryName(category: MeasureCategory): string;
}

/** "6 of its last 5" is still worded, since it shows what is wrong. */
function canBeWorded(criterion: Criterion): boolean {
    return validateFilter({ criteria: [criterion], daysAhead: 1, leagueIds: [] }).every(({ code }) => code === 'aboveWindow');
}

export function createCriterionWording(t: TFunction, formats: Formats): CriterionWording {
    const measureName = (key: string): string => (isMeasureKey(key) ? t(`measures.${key}.name`) : t('criteria.unknownMeasure'));
    const measureSummary = (measureKey: MeasureKey): string => t(`measures.${measureKey}.definition`);
    const subject = (criterion: Criterion): string => t(`criteria.sides.${criterion.subject}`);

    function quantity(criterion: Criterion): string {
        const { measureKey, perMatchComparator, perMatchValue } = criterion;
        const measure = measureName(measureKey);
        const mode = modeOf(criterion);
        if (!isMeasureKey(measureKey) || MEASURES[measureKey].yesNo || !canBeWorded(criterion)) return measure;
        if (mode === 'sum' || mode === 'avg') return t(`criteria.labels.${mode}`, { measure });
        if (!hasMatchCondition(criterion) || !perMatchComparator || perMatchValue === undefined) return measure;
        return `${measure} ${COMPARATOR_SIGNS[perMatchComparator]}\u00a0${formats.number(perMatchValue)}`;
    }

    function measureDefinition(measureKey: MeasureKey): string {
        const measure: Measure = MEASURES[measureKey];
        const definition = measureSummary(measureKey);
        const countsCards = measure.kind !== 'table' && measure.needs.some((figure) => figure.includes('Cards'));
        return countsCards ? `${definition}. ${t('criteria.secondYellow')}` : definition;
    }

    const write = createSentenceWriter(t, formats, quantity);
    function describe(criterion: Criterion): string {
        const { measureKey } = criterion;
        if (!isMeasureKey(measureKey)) return t('criteria.unknown');
        if (!canBeWorded(criterion)) return t('criteria.unfinished', { measure: measureName(measureKey) });
        return write({ ...criterion, measureKey });
    }

    return {
        // Turkish has a capital İ, and "xG" has no capital at all.
        sentence: (criterion) =>
            describe(criterion).replace(/^(?!xG)./, (letter) => letter.toLocaleUpperCase(t('criteria.language'))),
        quantity,
        subject,
        label: (criterion) => `${subject(criterion)} · ${quantity(criterion)}`,
        measureName,
        measureSummary,
        measureDefinition,
        categoryName: (category) => t(`criteria.categories.${category}`),
    };
}
