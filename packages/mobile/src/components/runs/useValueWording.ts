import { findMeasure, modeOf, type Criterion, type CriterionVerdict } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { COMPARATOR_SIGNS } from '@/i18n/describeCriterion';
import type { Formats } from '@/i18n/formats';

export interface ValueWording {
    /** "4/5", "2.67" or "5+"; where there is no value, the reason. */
    value(criterion: Criterion, verdict: CriterionVerdict): string;
    /** "≥ 3". */
    threshold(criterion: Criterion): string;
    /** "needs ≥ 3", beside a value that failed. */
    shortfall(criterion: Criterion, verdict: CriterionVerdict): string | undefined;
}

/** Whether the value says in how many of the matches something happened. Adding up yeses is counting them. */
export function isCountOfMatches(criterion: Criterion): boolean {
    const mode = modeOf(criterion);
    return mode === 'count' || (mode === 'sum' && !!findMeasure(criterion.measureKey)?.yesNo);
}

function createValueWording(t: TFunction, { number, average }: Formats): ValueWording {
    const threshold: ValueWording['threshold'] = (criterion) =>
        `${COMPARATOR_SIGNS[criterion.comparator]}\u00a0${number(criterion.threshold)}`;

    return {
        threshold,
        shortfall: (criterion, { passed, value }) =>
            passed || value === null ? undefined : t('results.needs', { threshold: threshold(criterion) }),
        value(criterion, { value, available, fillsWindow }) {
            const mode = modeOf(criterion);
            if (value === null) return mode === 'table' ? t('common.noData') : t('results.onlyAvailable', { count: available });
            if (isCountOfMatches(criterion)) return `${value}/${criterion.window}`;
            if (fillsWindow) return `${value}+`;
            return mode === 'avg' || !Number.isInteger(value) ? average(value) : number(value);
        },
    };
}

/** Rows and proofs word their values here, so that the two always agree. */
export function useValueWording(): ValueWording {
    const { t } = useTranslation();
    const formats = useFormats();
    return useMemo(() => createValueWording(t, formats), [t, formats]);
}
