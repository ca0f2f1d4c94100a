import type { FilterRun } from '@football-filter/shared';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/common';
import { LeagueGapsNote } from '@/components/runs/MissingLeaguesNote';
import { RunHeadline } from '@/components/runs/RunHeadline';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { useFormats } from '@/hooks/useFormats';
import { space, TOUCH_TARGET, useAppTheme } from '@/styles';

interface RunSummaryProps {
    run: FrozenRun;
    outcome: FilterRun;
    newCount: number;
}

/** How many fixtures matched and up to when, with the way to those that did not. */
export const RunSummary = memo(function RunSummary({ run, outcome, newCount }: RunSummaryProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { number, moment } = useFormats();
    const { matches, candidateCount, until } = outcome;
    const missCount = candidateCount - matches.length;
    const matched = t('results.matched', { count: candidateCount, matched: number(matches.length), total: number(candidateCount) });
    const details = [newCount > 0 && t('results.newCount', { count: newCount }), t('results.until', { time: moment(until) })];

    const misses = missCount > 0 && (
        <Tappable
            role="button"
            aria-label={t('results.misses.title', { total: number(missCount) })}
            onPress={() => router.navigate('/misses')}
            style={styles.misses}
        >
            <Text variant="labelMedium" color={colors.primary} style={styles.missesLabel}>
                {`${t('results.misses.link')}\n${number(missCount)}`}
            </Text>
            <Icon source="chevron-right" size={20} color={colors.primary} />
        </Tappable>
    );
    return (
        <>
            <RunHeadline
                title={matched}
                detail={details.filter(Boolean).join(' · ')}
                criteria={run.filter.criteria}
                aside={misses}
            />
            {run.gaps && (
                <View style={styles.note}>
                    <LeagueGapsNote gaps={run.gaps} />
                </View>
            )}
        </>
    );
});

const styles = StyleSheet.create({
    misses: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET, marginLeft: 'auto', marginRight: -6 },
    note: { paddingBottom: space.xs },
    missesLabel: { flexShrink: 1, textAlign: 'right' },
});
