import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MutedText, Text } from '@/components/common';
import { space, tabular, TOUCH_TARGET, useAppTheme } from '@/styles';

export function LeagueHeading({ name, country, count }: { name: string; country: string; count: number }): ReactElement {
    const { colors } = useAppTheme();
    const ink = { color: colors.onPrimaryContainer };
    return (
        <View style={[styles.league, { backgroundColor: colors.primaryContainer }]}>
            <Text role="heading" variant="bodyMedium" style={[styles.name, ink]}>
                <Text variant="titleSmall" style={ink}>
                    {name}
                </Text>
                {` · ${country}`}
            </Text>
            <Text variant="labelMedium" style={[tabular, ink]}>
                {count}
            </Text>
        </View>
    );
}

/** A quiet line over one row or several. `column` names the values at their end. */
export function RowCaption({ text, column }: { text: string; column?: string | null }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.caption, { backgroundColor: colors.surface }]}>
            <MutedText variant="labelMedium" style={!column && styles.name}>
                {text}
            </MutedText>
            {column && <MutedText style={styles.column}>{column}</MutedText>}
        </View>
    );
}

const styles = StyleSheet.create({
    league: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        marginTop: space.m,
        paddingHorizontal: space.page,
        paddingVertical: space.s,
    },
    name: { flex: 1 },
    caption: { flexDirection: 'row', gap: space.m, paddingHorizontal: space.page, paddingTop: 10 },
    // It ends where the values do, short of the star.
    column: { flex: 1, marginRight: TOUCH_TARGET - space.s, textAlign: 'right' },
});
