import { isInPlay, type MatchState } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Formats } from '@/i18n/formats';
import { clockText } from '@/i18n/matchText';
import { radius, space, tabular, useAppTheme } from '@/styles';
import { MutedText, Text } from '../common';

/** Room for "10:45 AM". It widens for anything longer, which is never cut. */
const CLOCK_WIDTH = 62;

interface MatchClockProps {
    match: MatchState;
    /** Whether it has a line of its own, above the teams. */
    stacked: boolean;
    fontScale: number;
    t: TFunction;
    formats: Formats;
}

/** The date, over the kick-off time, then the minute, then how the match ended, all in the same room. */
export function MatchClock({ match, stacked, fontScale, t, formats }: MatchClockProps): ReactElement {
    const { colors, tints } = useAppTheme();
    const look = isInPlay(match.status)
        ? [styles.pill, { backgroundColor: tints.live.fill, color: tints.live.text }]
        : { color: colors.onSurfaceVariant };

    return (
        <View style={stacked ? styles.line : [styles.column, { minWidth: CLOCK_WIDTH * fontScale }]}>
            <MutedText style={styles.date}>{formats.shortDate(match)}</MutedText>
            <Text variant="labelMedium" style={[styles.time, look]}>
                {clockText(t, formats, match)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    column: { alignItems: 'flex-start' },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
    date: { ...tabular, fontSize: 11, paddingVertical: 2 },
    time: { ...tabular, paddingVertical: 2 },
    pill: { minWidth: 40, borderRadius: radius.chip, paddingHorizontal: space.xs, textAlign: 'center', overflow: 'hidden' },
});
