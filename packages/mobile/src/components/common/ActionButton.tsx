import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MODEST_SCALE, radius, space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { fillColor, lineColor } from './colorStyles';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ActionButtonProps {
    label: string;
    onPress(): void;
    mode?: 'filled' | 'tonal' | 'outlined' | 'text';
    icon?: string;
    destructive?: boolean;
    disabled?: boolean;
    busy?: boolean;
    /** In a pinned bar, which large text must not let grow over the page. */
    pinned?: boolean;
    /** Where the label alone does not say what it acts on. */
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

/** Paper's own button is too low for a thumb and cuts long labels short. This one wraps them. */
export function ActionButton(props: ActionButtonProps): ReactElement {
    const { label, onPress, mode = 'filled', icon, destructive, busy, pinned, accessibilityLabel = label, style } = props;
    const { colors } = useAppTheme();
    const disabled = props.disabled || busy;
    const accent = destructive ? colors.error : colors.primary;
    const { fill, ink } = {
        filled: { fill: accent, ink: colors.onPrimary },
        tonal: { fill: colors.primaryContainer, ink: colors.onPrimaryContainer },
        outlined: { fill: undefined, ink: accent },
        text: { fill: undefined, ink: accent },
    }[mode];
    const color = disabled ? colors.onSurfaceDisabled : ink;

    return (
        <Tappable
            role="button"
            aria-label={accessibilityLabel}
            aria-busy={busy}
            disabled={disabled}
            onPress={onPress}
            style={[
                styles.button,
                mode === 'text' && styles.snug,
                fill !== undefined && fillColor(disabled ? colors.surfaceDisabled : fill),
                mode === 'outlined' && [styles.outlined, lineColor(disabled ? colors.surfaceDisabled : colors.outline)],
                style,
            ]}
        >
            {busy ? (
                <ActivityIndicator aria-hidden size={16} color={color} />
            ) : (
                icon && <Icon source={icon} size={18} color={color} />
            )}
            <Text variant="labelLarge" {...(pinned && MODEST_SCALE)} color={color} style={styles.label}>
                {label}
            </Text>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: '100%',
        borderRadius: radius.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.s,
        paddingHorizontal: space.page,
        paddingVertical: space.s,
    },
    outlined: { borderWidth: 1 },
    snug: { paddingHorizontal: space.m },
    label: { flexShrink: 1, textAlign: 'center' },
});
