import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { TOUCH_TARGET } from '@/styles';

interface IconActionProps {
    icon: string;
    label: string;
    onPress(): void;
    color?: string;
    disabled?: boolean;
}

export function IconAction({ icon, label, onPress, color, disabled }: IconActionProps): ReactElement {
    return (
        <IconButton
            icon={icon}
            size={22}
            accessibilityLabel={label}
            iconColor={color}
            disabled={disabled}
            onPress={onPress}
            style={styles.button}
        />
    );
}

const styles = StyleSheet.create({
    button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
});
