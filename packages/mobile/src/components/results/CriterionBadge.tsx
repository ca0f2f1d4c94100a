import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { tabular, useAppTheme } from '@/styles';

/** A criterion's number. It is the same in the list's key, on each row and in the proof. */
export function CriterionBadge({ position, color }: { position: number; color?: string }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.badge, { backgroundColor: color ?? colors.primary }]}>
            <Text variant="labelSmall" style={[styles.number, { color: colors.onPrimary }]}>
                {position + 1}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { minWidth: 16, paddingHorizontal: 3, borderRadius: 999 },
    number: { ...tabular, fontSize: 10, textAlign: 'center' },
});
