import type { MeasureCategory } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useAppTheme } from '@/styles';
import { CATEGORY_ICONS, fillColor, Icon, MutedText } from '../common';

export const CategoryHeading = memo(function CategoryHeading({ category }: { category: MeasureCategory }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <View style={[styles.band, fillColor(colors.surfaceVariant)]}>
            <Icon source={CATEGORY_ICONS[category]} size={18} color={colors.onSurfaceVariant} />
            <MutedText role="heading" variant="labelLarge" style={styles.title}>
                {t(`criteria.categories.${category}`)}
            </MutedText>
            {category === 'cards' && <MutedText style={styles.note}>{t('criteria.secondYellow')}</MutedText>}
        </View>
    );
});

const styles = StyleSheet.create({
    band: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: space.s,
        paddingHorizontal: space.page,
        paddingVertical: space.s,
    },
    title: { flex: 1 },
    note: { width: '100%' },
});
