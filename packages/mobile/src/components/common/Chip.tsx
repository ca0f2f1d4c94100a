import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLUMN_WIDTH, MODEST_SCALE, radius, regular, space, tabular, TOUCH_TARGET, useAppTheme } from '@/styles';
import { fillColor, lineColor } from './colorStyles';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
    label: string;
    /** Plainer words after the label: a count, say. */
    detail?: string;
    icon?: string;
    /** One of several, on or off by itself, or an action. */
    role?: 'radio' | 'checkbox' | 'button';
    selected?: boolean;
    onPress(): void;
    accessibilityLabel?: string;
}

export function Chip(props: ChipProps): ReactElement {
    const { label, detail, icon, role = 'radio', selected = false, onPress, accessibilityLabel } = props;
    const { colors } = useAppTheme();
    const color = selected ? colors.onPrimary : colors.onSurface;
    return (
        <Tappable
            role={role}
            aria-checked={role === 'button' ? undefined : selected}
            aria-label={accessibilityLabel ?? (detail ? `${label} ${detail}` : label)}
            onPress={onPress}
            style={styles.target}
        >
            <View
                style={[
                    styles.chip,
                    fillColor(selected ? colors.primary : colors.surface),
                    lineColor(selected ? colors.primary : colors.outlineVariant),
                ]}
            >
                {icon && <Icon source={icon} size={16} color={color} />}
                <Text variant="labelLarge" color={color} {...MODEST_SCALE} style={styles.label}>
                    {label}
                </Text>
                {detail && (
                    <Text variant="labelLarge" color={color} {...MODEST_SCALE} style={styles.detail}>
                        {detail}
                    </Text>
                )}
            </View>
        </Tappable>
    );
}

interface ChipRowProps {
    /** Names the group for screen readers. */
    label: string;
    role?: 'radiogroup' | 'group';
    /** Flows onto more lines, as it must where the row does not reach the screen's edges. */
    wrap?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** Chips in a strip that scrolls sideways. It belongs in a parent with page padding, through which it runs to the edges. */
export function ChipRow({ label, role = 'radiogroup', wrap, style, children }: PropsWithChildren<ChipRowProps>): ReactElement {
    const { width } = useWindowDimensions();
    const group = { role, 'aria-label': label };
    // Only at the screen's edge is it plain that a strip goes on.
    if (wrap || width > COLUMN_WIDTH) {
        return (
            <View {...group} style={[styles.wrapped, style]}>
                {children}
            </View>
        );
    }
    return (
        <ScrollView
            {...group}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.strip, style]}
            contentContainerStyle={styles.stripContent}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minHeight: 36,
        paddingHorizontal: space.m,
        borderWidth: 1,
        borderRadius: radius.control,
    },
    label: { flexShrink: 1 },
    detail: { ...regular, ...tabular },
    strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.page },
    stripContent: { gap: space.s, paddingHorizontal: space.page },
    wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
