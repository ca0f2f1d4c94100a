import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { radius, space, useAppTheme, type Tone } from '@/styles';
import { fillColor } from './colorStyles';
import { Icon } from './Icon';
import { Text } from './Text';

interface InlineNoteProps {
    message: string;
    tone?: Tone;
    icon?: string;
}

/** An explanation or an error, in the place it is about. Errors are announced. */
export function InlineNote({ message, tone = 'neutral', icon }: InlineNoteProps): ReactElement {
    const { fill, text } = useAppTheme().tints[tone];
    const isError = tone === 'fail';
    // Only browsers speak an alert by themselves.
    useEffect(() => {
        if (isError) AccessibilityInfo.announceForAccessibility(message);
    }, [isError, message]);

    return (
        <View role={isError ? 'alert' : undefined} style={[styles.note, fillColor(fill)]}>
            <Icon source={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')} size={16} color={text} />
            <Text variant="bodySmall" color={text} style={styles.message}>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    note: {
        flexDirection: 'row',
        gap: space.s,
        borderRadius: radius.control,
        paddingHorizontal: space.m,
        paddingVertical: space.s,
    },
    message: { flex: 1 },
});
