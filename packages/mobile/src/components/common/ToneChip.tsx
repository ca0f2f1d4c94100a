import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { radius, space, tabular, useAppTheme, type Tone } from '@/styles';

interface ToneChipProps {
    label: string;
    tone?: Tone;
    icon?: string;
}

export function ToneChip({ label, tone = 'neutral', icon }: ToneChipProps): ReactElement {
    const { fill, text } = useAppTheme().tints[tone];
    return (
        <View style={[styles.chip, { backgroundColor: fill }]}>
            {icon && <Icon source={icon} size={14} color={text} />}
            <Text variant="labelMedium" style={[styles.label, { color: text }]}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        maxWidth: '100%',
        borderRadius: radius.chip,
        paddingHorizontal: space.s,
        paddingVertical: 3,
    },
    label: { ...tabular, flexShrink: 1 },
});
