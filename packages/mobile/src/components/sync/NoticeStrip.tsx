import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '@/components/common';
import { space, useAppTheme, type Tone } from '@/styles';

interface NoticeStripProps {
    icon: string;
    message: string;
    tone: Tone;
}

/** A line across the screen. Its children go at its end. */
export function NoticeStrip({ icon, message, tone, children }: PropsWithChildren<NoticeStripProps>): ReactElement {
    const { colors, tints } = useAppTheme();
    const { left, right } = useSafeAreaInsets();
    const { fill, text } = tints[tone];
    return (
        <View
            style={[
                styles.strip,
                {
                    backgroundColor: fill,
                    borderColor: colors.outlineVariant,
                    paddingLeft: left + space.page,
                    paddingRight: right + space.xs,
                },
            ]}
        >
            <Icon source={icon} size={16} color={text} />
            <Text aria-live="polite" variant="bodySmall" maxFontSizeMultiplier={1.5} style={[styles.message, { color: text }]}>
                {message}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', alignItems: 'center', gap: space.s, borderBottomWidth: StyleSheet.hairlineWidth },
    message: { flex: 1, paddingVertical: 6 },
});
