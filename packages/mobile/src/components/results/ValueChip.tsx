import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space, strong, tabular, useAppTheme } from '@/styles';
import { CriterionBadge } from './CriterionBadge';

interface ValueChipProps {
    /** Left out where the filter has one criterion. */
    position?: number;
    /** Left out where the number has to do. */
    label?: string;
    value: string;
    /** What a failed value should have been. */
    needed?: string;
    passed: boolean;
}

export function ValueChip({ position, label, value, needed, passed }: ValueChipProps): ReactElement {
    const { fill, text } = useAppTheme().tints[passed ? 'neutral' : 'fail'];
    return (
        <View style={[styles.chip, { backgroundColor: fill }]}>
            {position !== undefined && <CriterionBadge position={position} color={passed ? undefined : text} />}
            <Text variant="bodySmall" style={[styles.text, { color: text }]}>
                {label && `${label}  `}
                <Text style={[styles.value, { color: text }]}>{value}</Text>
                {needed && `  ${needed}`}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 5,
        maxWidth: '100%',
        borderRadius: radius.chip,
        paddingHorizontal: 6,
        paddingVertical: space.xs,
    },
    text: { flexShrink: 1 },
    value: { ...strong, ...tabular, fontSize: 13 },
});
