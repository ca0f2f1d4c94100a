import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/common';
import { tabular, useAppTheme } from '@/styles';

/** A criterion's number. It is the same in the builder, over the results and in the proof. */
export function CriterionBadge({ position }: { position: number }): ReactElement {
    const { colors } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    return (
        <View style={[styles.badge, { backgroundColor: colors.primary, minWidth: 16 * fontScale }]}>
            <Text variant="labelSmall" style={[styles.number, { color: colors.onPrimary }]}>
                {position + 1}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { paddingHorizontal: 2, borderRadius: 999 },
    number: { ...tabular, fontSize: 10, textAlign: 'center' },
});
