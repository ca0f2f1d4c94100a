import { MEASURE_CATEGORIES, MEASURES, type MeasureCategory, type MeasureKey } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../common';

interface CategoryChipsProps {
    measures: readonly MeasureKey[];
    /** `null` is all of them. */
    value: MeasureCategory | null;
    onChange(value: MeasureCategory | null): void;
}

export const CategoryChips = memo(function CategoryChips({ measures, value, onChange }: CategoryChipsProps): ReactElement {
    const { t } = useTranslation();
    const categories = MEASURE_CATEGORIES.filter((category) => measures.some((key) => MEASURES[key].category === category));
    return (
        <ChipRow label={t('builder.measures.category')}>
            {[null, ...categories].map((category) => (
                <Chip
                    key={category ?? 'all'}
                    label={t(category ? `criteria.categories.${category}` : 'builder.measures.all')}
                    selected={category === value}
                    onPress={() => onChange(category)}
                />
            ))}
        </ChipRow>
    );
});
