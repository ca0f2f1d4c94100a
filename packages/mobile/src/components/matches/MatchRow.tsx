import { isInPlay, type MatchSummary } from '@football-filter/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useFormats } from '@/hooks/useFormats';
import { space, strong, tabular, useAppTheme } from '@/styles';
import { MatchClock, useMatchStatusText } from './MatchClock';

const SCORE_WIDTH = 20;

interface MatchRowProps {
    match: MatchSummary;
    /** For lists without day headings. */
    withDate?: boolean;
    /** Shown under the teams. */
    values?: ReactNode;
    /** What `values` shows, for screen readers, which hear a row as one label. */
    valuesLabel?: string;
    /** Controls beside the teams. They stay outside the row's own button. */
    trailing?: ReactNode;
    onPress?(): void;
}

function TeamLine({ name, goals }: { name: string; goals: number | null }): ReactElement {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.team}>
            <Text variant="bodyMedium" style={styles.name}>
                {name}
            </Text>
            <Text variant="bodyMedium" numberOfLines={1} style={[styles.goals, { width: SCORE_WIDTH * fontScale }]}>
                {goals}
            </Text>
        </View>
    );
}

/** The clock and the score have their room from the start, so a row keeps its height from kick-off to full time. */
export function MatchRow({ match, withDate, values, valuesLabel, trailing, onPress }: MatchRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const formats = useFormats();
    const status = useMatchStatusText(match);
    const { home, away } = match;
    const [homeGoals, awayGoals] =
        isInPlay(match.status) || match.status === 'finished' ? [match.homeGoals, match.awayGoals] : [null, null];
    const teams =
        homeGoals === null || awayGoals === null
            ? t('results.match.teams', { home, away })
            : t('results.match.score', { home, away, homeGoals, awayGoals });
    const label = [teams, formats.kickoff(match), status, valuesLabel].filter(Boolean).join(', ');

    const content = (
        <View style={[styles.content, !trailing && styles.inset]}>
            <View style={styles.match}>
                <MatchClock match={match} withDate={withDate} />
                <View style={styles.teams}>
                    <TeamLine name={home} goals={homeGoals} />
                    <TeamLine name={away} goals={awayGoals} />
                </View>
            </View>
            {values}
        </View>
    );
    return (
        <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
            {onPress ? (
                <TouchableRipple role="button" aria-label={label} onPress={onPress} style={styles.body}>
                    {content}
                </TouchableRipple>
            ) : (
                <View accessible role="group" aria-label={label} style={styles.body}>
                    {content}
                </View>
            )}
            {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
    body: { flex: 1 },
    content: { gap: space.s, paddingVertical: 10, paddingLeft: space.page, paddingRight: space.s },
    inset: { paddingRight: space.page },
    match: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    teams: { flex: 1, gap: 6 },
    team: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    name: { flex: 1, fontSize: 15, lineHeight: 18 },
    goals: { ...strong, ...tabular, fontSize: 15, lineHeight: 18, textAlign: 'right' },
    trailing: { flexDirection: 'row', alignSelf: 'flex-start', marginTop: 9, paddingRight: space.xs, marginLeft: -space.xs },
});
