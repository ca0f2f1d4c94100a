import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, Icon, TouchableRipple } from 'react-native-paper';
import { MODEST_SCALE, radius, space, TOUCH_TARGET, useAppTheme } from '@/styles';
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
        <TouchableRipple
            borderless
            role="button"
            aria-label={accessibilityLabel}
            aria-busy={busy}
            disabled={disabled}
            onPress={onPress}
            style={[
                styles.button,
                { backgroundColor: disabled && fill ? colors.surfaceDisabled : fill },
                mode === 'outlined' && { borderWidth: 1, borderColor: disabled ? colors.surfaceDisabled : colors.outline },
                style,
            ]}
        >
            <View style={[styles.content, mode === 'text' && styles.snug]}>
                {busy ? (
                    <ActivityIndicator aria-hidden size={16} color={color} />
                ) : (
                    icon && <Icon source={icon} size={18} color={color} />
                )}
                <Text variant="labelLarge" {...(pinned && MODEST_SCALE)} style={[styles.label, { color }]}>
                    {label}
                </Text>
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: '100%',
        justifyContent: 'center',
        borderRadius: radius.control,
    },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.s,
        paddingHorizontal: space.page,
        paddingVertical: space.s,
    },
    snug: { paddingHorizontal: space.m },
    label: { flexShrink: 1, textAlign: 'center' },
});
