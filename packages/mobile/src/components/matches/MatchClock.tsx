import { isInPlay, type MatchState } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Formats } from '@/i18n/formats';
import { radius, space, tabular, useAppTheme } from '@/styles';
import { MutedText, Text } from '../common';

/** Room for "10:45 AM". */
export const CLOCK_WIDTH = 62;

interface MatchClockProps {
    match: MatchState;
    withDate?: boolean;
    /** Whether it has a line of its own, above the teams. */
    stacked: boolean;
    fontScale: number;
    t: TFunction;
    formats: Formats;
}

function clockText({ match: { status, minute, timeKnown, kickoff }, t, formats }: MatchClockProps): string | null {
    if (status === 'scheduled') return timeKnown ? formats.time(kickoff) : null;
    return status === 'live' && minute !== null ? `${minute}′` : t(`results.match.short.${status}`);
}

/** The kick-off time, then the minute, then how the match ended, all in the same room. */
export function MatchClock(props: MatchClockProps): ReactElement {
    const { match, withDate, stacked, fontScale, formats } = props;
    const { colors, tints } = useAppTheme();
    const text = clockText(props);
    const look = isInPlay(match.status)
        ? [styles.pill, { backgroundColor: tints.live.fill, color: tints.live.text }]
        : { color: colors.onSurfaceVariant };

    return (
        <View style={stacked ? styles.line : [styles.column, { width: CLOCK_WIDTH * fontScale }]}>
            {(withDate || !match.timeKnown) && (
                <MutedText numberOfLines={1} style={styles.date}>
                    {formats.shortDate(match)}
                </MutedText>
            )}
            {text !== null && (
                <Text numberOfLines={1} variant="labelMedium" style={[styles.time, look]}>
                    {text}
                </Text>
            )}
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
