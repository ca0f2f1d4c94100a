import type { FilterRun } from '@football-filter/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { MutedText, Panel, Text } from '@/components/common';
import { MissingLeaguesNote } from '@/components/runs/MissingLeaguesNote';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { useFormats } from '@/hooks/useFormats';
import { MODEST_SCALE, space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { CriteriaKey } from './CriteriaKey';

/** What was asked, of which fixtures, and the way to those that did not match. */
export function RunSummary({ run, outcome }: { run: FrozenRun; outcome: FilterRun }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const formats = useFormats();
    const { matches, candidateCount, until } = outcome;
    const missCount = candidateCount - matches.length;

    return (
        <View style={styles.summary}>
            <MissingLeaguesNote count={run.missingLeagues} />
            <Panel style={styles.panel}>
                <View style={styles.question}>
                    <View>
                        <Text role="heading" variant="titleLarge" {...MODEST_SCALE} style={styles.count}>
                            {t('results.matched', {
                                count: candidateCount,
                                matched: formats.number(matches.length),
                                total: formats.number(candidateCount),
                            })}
                        </Text>
                        <MutedText>{t('results.until', { time: formats.kickoff({ kickoff: until, timeKnown: true }) })}</MutedText>
                    </View>
                    <CriteriaKey criteria={run.filter.criteria} />
                </View>
                {missCount > 0 && (
                    <TouchableRipple role="button" onPress={() => router.navigate('/misses')}>
                        <View style={[styles.misses, { borderColor: colors.outlineVariant }]}>
                            <Text variant="labelLarge" style={[styles.missesLabel, { color: colors.primary }]}>
                                {t('results.misses.title', { total: formats.number(missCount) })}
                            </Text>
                            <Icon source="chevron-right" size={22} color={colors.primary} />
                        </View>
                    </TouchableRipple>
                )}
            </Panel>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: space.m, padding: space.page, paddingBottom: space.xs },
    panel: { padding: 0, gap: 0 },
    question: { gap: space.m, padding: space.page },
    count: { fontSize: 20 },
    misses: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: TOUCH_TARGET,
        paddingLeft: space.page,
        paddingRight: space.m,
        borderTopWidth: 1,
    },
    missesLabel: { flex: 1 },
});
