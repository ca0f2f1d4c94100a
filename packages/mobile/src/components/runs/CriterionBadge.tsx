import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { tabular, useAppTheme } from '@/styles';
import { fillColor, Text } from '../common';

const SIZE = 16;

/** A criterion's number. It is the same in the builder, over the results and in the proof. */
export function CriterionBadge({ position }: { position: number }): ReactElement {
    const { colors } = useAppTheme();
    const side = SIZE * useWindowDimensions().fontScale;
    return (
        <Text
            variant="labelSmall"
            color={colors.onPrimary}
            style={[styles.badge, fillColor(colors.primary), { minWidth: side, borderRadius: side / 2 }]}
        >
            {position + 1}
        </Text>
    );
}

const styles = StyleSheet.create({
    badge: { ...tabular, paddingHorizontal: 2, fontSize: 10, lineHeight: SIZE, textAlign: 'center', overflow: 'hidden' },
});
