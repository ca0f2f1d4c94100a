import { isInPlay, type MatchState } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormats } from '@/hooks/useFormats';
import { radius, space, tabular, useAppTheme } from '@/styles';
import { MutedText } from '../common';

const CLOCK_WIDTH = 58;
const MAX_TEXT_SCALE = 1.5;

/** "Live, minute 67" or "Postponed"; nothing for a match that is still to come. */
export function useMatchStatusText({ status, minute }: MatchState): string | null {
    const { t } = useTranslation();
    if (status === 'scheduled') return null;
    return status === 'live' && minute !== null ? t('results.match.liveMinute', { minute }) : t(`common.status.${status}`);
}

/** The kick-off time, then the minute, then how the match ended, all in the same room. */
export function MatchClock({ match, withDate }: { match: MatchState; withDate?: boolean }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { colors, tints } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const { status, minute, timeKnown, kickoff } = match;
    const inPlay = isInPlay(status);
    const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };

    function clockText(): string | null {
        if (status === 'scheduled') return timeKnown ? formats.time(kickoff) : null;
        return status === 'live' && minute !== null ? `${minute}′` : t(`results.match.short.${status}`);
    }

    return (
        <View style={[styles.clock, { width: CLOCK_WIDTH * Math.min(fontScale, MAX_TEXT_SCALE) }]}>
            {(withDate || !timeKnown) && (
                <MutedText {...oneLine} style={styles.date}>
                    {formats.shortDate(match)}
                </MutedText>
            )}
            {clockText() !== null && (
                <View style={inPlay && [styles.pill, { backgroundColor: tints.live.fill }]}>
                    <Text
                        {...oneLine}
                        variant="labelMedium"
                        style={[styles.time, { color: inPlay ? tints.live.text : colors.onSurfaceVariant }]}
                    >
                        {clockText()}
                    </Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    clock: { alignItems: 'flex-start', gap: 2 },
    date: { ...tabular, fontSize: 11 },
    pill: { minWidth: 40, maxWidth: '100%', borderRadius: radius.chip, paddingHorizontal: space.xs, paddingVertical: 2 },
    time: { ...tabular, textAlign: 'center' },
});
