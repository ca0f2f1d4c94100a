import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { dateOf } from '@/i18n/calendarDays';
import { space, tabular, useAppTheme } from '@/styles';
import { fillColor, MutedText, Text } from '../common';

export function DayHeading({ day, count }: { day: number; count?: number }): ReactElement {
    const formats = useFormats();
    const { tints } = useAppTheme();
    return (
        <View style={[styles.heading, fillColor(tints.neutral.fill)]}>
            <Text role="heading" variant="titleSmall" style={styles.day}>
                {formats.day(dateOf(day))}
            </Text>
            {count !== undefined && <MutedText style={tabular}>{formats.number(count)}</MutedText>}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.page, paddingVertical: space.s },
    day: { flex: 1 },
});
