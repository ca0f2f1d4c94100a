import {
    MEASURE_CATEGORIES,
    MEASURE_KEYS,
    MEASURES,
    searchAmong,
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
    const findByOwnWords = useMemo(
        () => searchAmong(MEASURE_KEYS, (key) => `${measureName(key)} ${measureDefinition(key)}`),
        [measureDefinition, measureName]
    );
    return useMemo(() => {
        const byOwnWords = findByOwnWords(search);
        // A category's name is only a last resort: "goals" should not lead with Wins, from "Goals and results".
        const findByCategory = searchAmong(MEASURE_KEYS, (key) => `${categoryName(MEASURES[key].category)} ${measureName(key)}`);
        const found = byOwnWords.length > 0 ? byOwnWords : findByCategory(search);

        return MEASURE_CATEGORIES.filter((category) => shown === 'all' || shown === category).flatMap((category) => {
            const own = found.filter((key) => MEASURES[key].category === category);
            if (own.length === 0) return [];
            return [{ type: 'category', key: category }, ...own.map((key) => ({ type: 'measure', key }) as const)] as const;
        });
    }, [categoryName, findByOwnWords, measureName, search, shown]);
}
