import type { MeasureCategory } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useAppTheme } from '@/styles';
import { CATEGORY_ICONS, fillColor, Icon, Text } from '../common';

export function CategoryHeading({ category, title }: { category: MeasureCategory; title: string }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.band, fillColor(colors.surfaceVariant)]}>
            <Icon source={CATEGORY_ICONS[category]} size={18} color={colors.onSurfaceVariant} />
            <Text role="heading" variant="labelLarge" color={colors.onSurfaceVariant} style={styles.title}>
                {title}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    band: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.page, paddingVertical: space.s },
    title: { flex: 1 },
});
