import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, regular, space, tabular, useAppTheme, type Tone } from '@/styles';
import { fillColor } from './colorStyles';
import { Icon } from './Icon';
import { Text } from './Text';

interface ToneChipProps {
    label: string;
    /** Plain words round the label, which is then a value: "Wins", "2/5", "needs ≥ 3". */
    before?: string;
    after?: string;
    tone?: Tone;
    icon?: string;
    style?: StyleProp<ViewStyle>;
}

export function ToneChip({ label, before, after, tone = 'neutral', icon, style }: ToneChipProps): ReactElement {
    const { fill, text: color } = useAppTheme().tints[tone];
    const value = (
        <Text variant="labelMedium" color={color} style={styles.value}>
            {label}
        </Text>
    );
    return (
        <View style={[styles.chip, fillColor(fill), style]}>
            {icon && <Icon source={icon} size={14} color={color} />}
            {before ? (
                <Text variant="labelMedium" color={color} style={styles.words}>
                    {`${before}\u00a0\u00a0`}
                    {value}
                    {after && `  ${after}`}
                </Text>
            ) : (
                value
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        maxWidth: '100%',
        borderRadius: radius.chip,
        paddingHorizontal: space.s,
        paddingVertical: 3,
    },
    words: { ...regular, flexShrink: 1 },
    value: { ...tabular, flexShrink: 1 },
});
