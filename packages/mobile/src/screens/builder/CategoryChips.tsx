import { MEASURE_CATEGORIES, type MeasureCategory } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Text } from '@/components/common';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { COLUMN_WIDTH, radius, space, TOUCH_TARGET, useAppTheme } from '@/styles';

const CHOICES = ['all', ...MEASURE_CATEGORIES] as const;
export type CategoryChoice = MeasureCategory | 'all';

interface CategoryChipsProps {
    value: CategoryChoice;
    onChange(value: CategoryChoice): void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const wording = useCriterionWording();
    // Only at the screen's edge is it plain that a strip goes on.
    const wraps = useWindowDimensions().width > COLUMN_WIDTH;
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label={t('builder.measures.category')}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={[styles.content, wraps && styles.wrapped]}
        >
            {CHOICES.map((choice) => (
                <TouchableRipple
                    key={choice}
                    borderless
                    role="radio"
                    aria-checked={choice === value}
                    onPress={() => onChange(choice)}
                    style={[styles.chip, { backgroundColor: choice === value ? colors.primary : colors.surfaceVariant }]}
                >
                    <Text variant="labelLarge" style={{ color: choice === value ? colors.onPrimary : colors.onSurfaceVariant }}>
                        {choice === 'all' ? t('builder.measures.all') : wording.categoryName(choice)}
                    </Text>
                </TouchableRipple>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { marginHorizontal: -space.page },
    content: { gap: space.s, paddingHorizontal: space.page },
    wrapped: { width: '100%', flexWrap: 'wrap' },
    chip: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.page, borderRadius: radius.control },
});
