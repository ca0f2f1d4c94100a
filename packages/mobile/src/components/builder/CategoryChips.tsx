import { MEASURE_CATEGORIES, type MeasureCategory } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { space } from '@/styles';
import { Segments } from '../common';

export type CategoryChoice = MeasureCategory | 'all';

interface CategoryChipsProps {
    value: CategoryChoice;
    onChange(value: CategoryChoice): void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
    const { t } = useTranslation();
    const wording = useCriterionWording();
    const options = [
        { value: 'all' as const, label: t('builder.measures.all') },
        ...MEASURE_CATEGORIES.map((category) => ({ value: category, label: wording.categoryName(category) })),
    ];
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.content}
        >
            <Segments label={t('builder.measures.category')} options={options} value={value} onChange={onChange} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { marginHorizontal: -space.page },
    content: { paddingHorizontal: space.page },
});
