import {
    MEASURE_CATEGORIES,
    MEASURE_KEYS,
    MEASURES,
    searchFor,
    type MeasureCategory,
    type MeasureKey,
} from '@football-filter/shared';
import { useMemo } from 'react';
import { useCriterionWording } from '@/i18n/describeCriterion';
import type { CategoryChoice } from './CategoryChips';

export type MeasureListRow = { type: 'category'; key: MeasureCategory } | { type: 'measure'; key: MeasureKey };

/** The measures that a search finds, under their categories. */
export function useMeasureRows(search: string, shown: CategoryChoice): MeasureListRow[] {
    const { measureName, measureDefinition, categoryName } = useCriterionWording();
    return useMemo(() => {
        const isFound = searchFor(search);
        const byOwnWords = MEASURE_KEYS.filter((key) => search === '' || isFound(measureName(key), measureDefinition(key)));
        // A category's name is only a last resort: "goals" should not lead with Wins, from "Goals and results".
        const found =
            byOwnWords.length > 0
                ? byOwnWords
                : MEASURE_KEYS.filter((key) => isFound(categoryName(MEASURES[key].category), measureName(key)));

        return MEASURE_CATEGORIES.filter((category) => shown === 'all' || shown === category).flatMap((category) => {
            const own = found.filter((key) => MEASURES[key].category === category);
            if (own.length === 0) return [];
            return [{ type: 'category', key: category }, ...own.map((key) => ({ type: 'measure', key }) as const)] as const;
        });
    }, [categoryName, measureDefinition, measureName, search, shown]);
}
