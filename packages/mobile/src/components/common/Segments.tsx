import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { fillColor, lineColor } from './colorStyles';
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
}

/** Segmented buttons that keep a full touch target, and flow onto a second line where Paper's would cut their labels. */
export function Segments<Value extends string>({ label, options, value, onChange, quiet }: SegmentsProps<Value>): ReactElement {
    const { colors } = useAppTheme();
    const { face, ink } = quiet
        ? { face: [fillColor(colors.surface), lineColor(colors.primary)], ink: colors.onSurface }
        : { face: fillColor(colors.primary), ink: colors.onPrimary };
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, fillColor(colors.surfaceVariant)]}>
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Tappable
                        key={option.value}
                        role="radio"
                        aria-checked={chosen}
                        aria-label={option.accessibilityLabel ?? option.label}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, chosen && face]}
                    >
                        <Text
                            variant="labelLarge"
                            color={chosen ? ink : colors.onSurfaceVariant}
                            style={[styles.label, !!option.accessibilityLabel && styles.symbol]}
                        >
                            {option.label}
                        </Text>
                    </Tappable>
                );
            })}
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
        justifyContent: 'center',
        paddingHorizontal: space.s - 2,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: radius.control,
    },
    label: { textAlign: 'center' },
    symbol: { fontSize: 20, lineHeight: 24 },
});
