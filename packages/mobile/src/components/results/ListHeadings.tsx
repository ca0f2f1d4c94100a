import type { MatchSummary } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormats } from '@/hooks/useFormats';
import { space, tabular, useAppTheme } from '@/styles';
import { MutedText } from '../common';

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

/** Shown over the first match of each day. */
export function DayHeading({ match, previous }: { match: MatchSummary; previous?: MatchSummary }): ReactElement | null {
    const { colors } = useAppTheme();
    const { day } = useFormats();
    const heading = day(match);
    if (previous && day(previous) === heading) return null;
    return (
        <MutedText variant="labelMedium" style={[styles.day, { backgroundColor: colors.surface }]}>
            {heading}
        </MutedText>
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
    day: { paddingHorizontal: space.page, paddingTop: 10 },
});
