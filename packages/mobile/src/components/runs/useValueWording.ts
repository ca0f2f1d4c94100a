import {
    FIGURES,
    findMeasure,
    joinsTwoTeams,
    modeOf,
    toShownNumber,
    valueUnitOf,
    type Criterion,
    type CriterionVerdict,
    type FigureName,
    type PartVerdict,
} from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { COMPARATOR_SIGNS } from '@/i18n/describeCriterion';
import type { Formats } from '@/i18n/formats';
import type { Translation } from '@/i18n/locales';
import { isPercentage } from '@/i18n/measureUnits';

export interface ValueWording {
    /** "4", "2.60" or "60%". */
    number(criterion: Criterion, value: number): string;
    /** One team's, or one list of matches': "4/5", "2.60" or "5+". Where there is no value, the reason. */
    part(criterion: Criterion, part: PartVerdict): string;
    /** The same for the whole criterion: the joined value, or each team's. */
    value(criterion: Criterion, verdict: CriterionVerdict): string;
    /** "needs ≥ 3". */
    needs(criterion: Criterion): string;
}

/** What people call the data that a figure is part of. */
const KINDS_OF_DATA: Partial<Record<FigureName, keyof Translation['results']['noFigure']>> = {
    GoalsHT: 'halfTime',
    Corners: 'corners',
    CornersHT: 'firstHalfCorners',
    YellowCards: 'cards',
    RedCards: 'cards',
    Shots: 'shots',
    ShotsOnTarget: 'shots',
    Fouls: 'fouls',
    Xg: 'xg',
    EarlyGoals: 'goalTimes',
    LateGoals: 'goalTimes',
    ScoredFirst: 'goalTimes',
};

function kindOfData({ measureKey }: Criterion): keyof Translation['results']['noFigure'] {
    const measure = findMeasure(measureKey);
    const needs = measure && measure.kind !== 'table' ? measure.needs : [];
    const needed = FIGURES.filter(({ own, against }) => needs.includes(own) || needs.includes(against));
    return needed.map(({ name }) => KINDS_OF_DATA[name]).find(Boolean) ?? 'goals';
}

/** Whether the value says in how many of the matches something happened. */
export const isCountOfMatches = (criterion: Criterion): boolean =>
    valueUnitOf(criterion) === 'matches' && modeOf(criterion) !== 'streak';

function createValueWording(t: TFunction, formats: Formats): ValueWording {
    function number(criterion: Criterion, value: number): string {
        if (isPercentage(criterion)) return formats.percent(toShownNumber(criterion, value));
        const hasDecimals = valueUnitOf(criterion) === 'measure' && !findMeasure(criterion.measureKey)?.whole;
        return hasDecimals || modeOf(criterion) === 'avg' ? formats.average(value) : formats.number(value);
    }

    function part(criterion: Criterion, { value, missing, available, fillsWindow }: PartVerdict): string {
        if (value !== null && isCountOfMatches(criterion)) return `${value}/${available}`;
        if (value !== null) return fillsWindow ? `${value}+` : number(criterion, value);
        if (missing === 'tooFewMatches') return t('results.onlyAvailable', { count: available });
        if (missing === 'figureNotRecorded') return t(`results.noFigure.${kindOfData(criterion)}`);
        return t(missing === 'noReferee' ? 'results.noReferee' : 'common.noData');
    }

    return {
        number,
        part,
        value(criterion, { value, parts }) {
            if (!joinsTwoTeams(criterion.subject)) return parts.map((each) => part(criterion, each)).join(' | ');
            return value === null ? part(criterion, parts.find(({ missing }) => missing) ?? parts[0]) : number(criterion, value);
        },
        needs(criterion) {
            const shown = toShownNumber(criterion, criterion.threshold);
            const amount = isPercentage(criterion) ? formats.percent(shown) : formats.number(shown);
            return t('results.needs', { threshold: `${COMPARATOR_SIGNS[criterion.comparator]}\u00a0${amount}` });
        },
    };
}

/** Rows and proofs word their values here, so that the two always agree. */
export function useValueWording(): ValueWording {
    const { t } = useTranslation();
    const formats = useFormats();
    return useMemo(() => createValueWording(t, formats), [t, formats]);
}
