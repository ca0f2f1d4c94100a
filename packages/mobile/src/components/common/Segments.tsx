import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { fillColor, lineColor } from './colorStyles';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Segment<Value> {
    value: Value;
    label: string;
    /** For a label that is a symbol. */
    accessibilityLabel?: string;
}

interface SegmentsProps<Value> {
    /** Names the group for screen readers. */
    label: string;
    options: readonly Segment<Value>[];
    value: Value;
    onChange(value: Value): void;
    /** Outlines the choice instead of filling it, for a form with several. */
    quiet?: boolean;
    /** A last segment that leads to further choices, and stands for the value if it is none of the options. */
    more?: { label: string; onPress(): void };
    style?: StyleProp<ViewStyle>;
}

/** Segmented buttons that keep a full touch target, and flow onto a second line where Paper's would cut their labels. */
export function Segments<Value extends string>(props: SegmentsProps<Value>): ReactElement {
    const { label, options, value, onChange, quiet, more, style } = props;
    const { colors } = useAppTheme();
    const face = quiet ? [fillColor(colors.surface), lineColor(colors.primary)] : fillColor(colors.primary);
    const inkOf = (chosen: boolean): string => (!chosen ? colors.onSurfaceVariant : quiet ? colors.onSurface : colors.onPrimary);
    const isFurther = options.every((option) => option.value !== value);
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, fillColor(colors.surfaceVariant), style]}>
            {options.map((option) => (
                <Tappable
                    key={option.value}
                    role="radio"
                    aria-checked={option.value === value}
                    aria-label={option.accessibilityLabel ?? option.label}
                    onPress={() => onChange(option.value)}
                    style={[styles.segment, option.value === value && face]}
                >
                    <Text
                        variant="labelLarge"
                        color={inkOf(option.value === value)}
                        style={[styles.label, !!option.accessibilityLabel && styles.symbol]}
                    >
                        {option.label}
                    </Text>
                </Tappable>
            ))}
            {more && (
                <Tappable
                    role="button"
                    aria-label={`${label}: ${more.label}`}
                    onPress={more.onPress}
                    style={[styles.segment, isFurther && face]}
                >
                    <Text variant="labelLarge" color={inkOf(isFurther)} style={styles.label}>
                        {more.label}
                    </Text>
                    <Icon source="chevron-down" size={18} color={inkOf(isFurther)} />
                </Tappable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
    segment: {
        flexGrow: 1,
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.s - 2,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: radius.control,
    },
    label: { flexShrink: 1, textAlign: 'center' },
    symbol: { fontSize: 20, lineHeight: 24 },
});
