import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { lineColor } from './colorStyles';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { MutedText, Text } from './Text';

interface PickerButtonProps {
    label: string;
    value: string;
    detail?: string;
    invalid?: boolean;
    onPress(): void;
}

/** Shows what is chosen, and opens the sheet to choose from. */
export function PickerButton({ label, value, detail, invalid, onPress }: PickerButtonProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Tappable
            role="button"
            aria-label={`${label}: ${value}`}
            onPress={onPress}
            style={[styles.button, lineColor(invalid ? colors.error : colors.outline)]}
        >
            <View style={styles.words}>
                <Text variant="titleMedium">{value}</Text>
                {detail && <MutedText>{detail}</MutedText>}
            </View>
            <Icon source="chevron-right" size={22} color={colors.onSurfaceVariant} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexGrow: 1,
        maxWidth: '100%',
        minHeight: TOUCH_TARGET,
        borderWidth: 1,
        borderRadius: radius.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        padding: space.s,
        paddingLeft: space.m,
    },
    words: { flexGrow: 1, flexShrink: 1 },
});
