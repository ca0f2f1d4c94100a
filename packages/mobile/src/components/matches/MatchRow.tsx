import type { MatchSummary } from '@football-filter/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fillColor, lineColor, Tappable, Text } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { shownScore, spokenMatch } from '@/i18n/matchText';
import { LARGE_TEXT, space, strong, tabular, useAppTheme } from '@/styles';
import { MatchClock } from './MatchClock';
import { openMatch } from './openPages';

const TEAMS = ['home', 'away'] as const;
const SCORE_WIDTH = 20;

interface MatchRowProps {
    match: MatchSummary;
    disabled?: boolean;
    /** Shown under the teams. */
    values?: ReactNode;
    /** What they show, for screen readers, which hear a row as one label. */
    valuesLabel?: string;
    /** Controls beside the teams. They stay outside the row's own button. */
    trailing?: ReactNode;
}

/** Opens the match's page. The clock and the score have their room from the start, so a row keeps its height from kick-off to full time. */
export function MatchRow({ match, disabled, values, valuesLabel, trailing }: MatchRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const formats = useFormats();
    const { fontScale } = useWindowDimensions();
    const stacked = fontScale > LARGE_TEXT;
    const scoreWidth = SCORE_WIDTH * fontScale;
    const score = shownScore(match);
    const label = [spokenMatch(t, formats, match), valuesLabel].filter(Boolean).join(', ');

    return (
        <View style={[styles.row, fillColor(colors.surface), lineColor(colors.outlineVariant)]}>
            <Tappable
                role="button"
                aria-label={label}
                disabled={disabled}
                onPress={() => openMatch(match)}
                style={[styles.content, !trailing && styles.inset]}
            >
                <View style={!stacked && styles.line}>
                    <MatchClock {...{ match, stacked, fontScale, t, formats }} />
                    <View style={stacked ? styles.largeTeams : styles.teams}>
                        {TEAMS.map((team, side) => (
                            <View key={team} style={[styles.line, styles.team]}>
                                <Text variant="bodyMedium" style={[styles.name, !score && { marginRight: scoreWidth + space.xs }]}>
                                    {match[team]}
                                </Text>
                                {score && (
                                    <Text variant="bodyMedium" numberOfLines={1} style={[styles.goals, { width: scoreWidth }]}>
                                        {score[side]}
                                    </Text>
                                )}
                            </View>
                        ))}
                    </View>
                </View>
                {values}
            </Tappable>
            {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
    content: { flex: 1, gap: 6, paddingVertical: space.s, paddingLeft: space.page, paddingRight: space.s },
    inset: { paddingRight: space.page },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    teams: { flex: 1, gap: 3 },
    largeTeams: { gap: space.m },
    team: { minHeight: 22 },
    name: { flex: 1, minWidth: 0, fontSize: 15, lineHeight: 18 },
    goals: { ...strong, ...tabular, fontSize: 15, lineHeight: 18, textAlign: 'right' },
    trailing: { flexDirection: 'row', alignSelf: 'flex-start', marginTop: 9, paddingRight: space.xs, marginLeft: -space.xs },
});
