import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, useAppTheme } from '@/styles';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface IconActionProps {
    icon: string;
    label: string;
    onPress(): void;
    color?: string;
    disabled?: boolean;
}

/** Lighter than Paper's icon button, whose animated surface adds up in a list. */
export function IconAction({ icon, label, onPress, color, disabled }: IconActionProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Tappable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={[styles.button, disabled && styles.faded]}
        >
            <Icon source={icon} size={22} color={color ?? colors.onSurfaceVariant} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: TOUCH_TARGET / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    faded: { opacity: 0.4 },
});
