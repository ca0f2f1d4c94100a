import type { FilterProblem } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MutedText, Text } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { useAppSelector } from '@/state/hooks';
import { selectSyncProgress } from '@/state/sync';
import { MODEST_SCALE, tabular, useAppTheme } from '@/styles';
import type { LiveCounts } from './useLiveCounts';

const LEAST_WIDTH = 140;

interface LiveCountProps {
    counts: LiveCounts;
    daysAhead: number;
    /** The first thing that stops the filter from running. */
    problem?: FilterProblem;
}

function useLiveCountLines({
    counts: { matches, candidates, emptiedBy },
    daysAhead,
    problem,
}: LiveCountProps): [headline: string, detail: string] {
    const { t } = useTranslation();
    const { number } = useFormats();
    const { total, missing } = useAppSelector(selectSyncProgress);

    if (problem) {
        const { criterion, field } = problem;
        const wholeFilter = field === 'daysAhead' ? t('builder.count.fixDays') : t('builder.count.fixCriteria');
        return [
            criterion === null ? wholeFilter : t('builder.count.fixCriterion', { number: criterion + 1 }),
            t('builder.count.blocked'),
        ];
    }
    if (missing === total) return [t('builder.count.noLeagues'), t('builder.count.awaited')];
    if (candidates === 0 && missing === 0) return [t('builder.count.noFixtures'), t('builder.count.widen')];

    const headline = t('builder.count.matches', { count: candidates, matches: number(matches), candidates: number(candidates) });
    if (missing > 0) return [headline, t('builder.count.missing', { count: missing })];
    if (emptiedBy >= 0) return [headline, t('builder.count.emptiedBy', { number: emptiedBy + 1 })];
    return [headline, t('filters.days', { count: daysAhead })];
}

/** "37 of 912 fixtures", or what is in the way of a count. */
export function LiveCount(props: LiveCountProps): ReactElement {
    const { colors } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const [headline, detail] = useLiveCountLines(props);
    return (
        <View role="status" aria-live="polite" style={[styles.count, { flexBasis: LEAST_WIDTH * fontScale }]}>
            <Text variant="titleMedium" {...MODEST_SCALE} style={[styles.headline, props.problem && { color: colors.error }]}>
                {headline}
            </Text>
            <MutedText {...MODEST_SCALE}>{detail}</MutedText>
        </View>
    );
}

const styles = StyleSheet.create({
    // The buttons beside it grow only once they have a line of their own.
    count: { flexGrow: 100 },
    headline: { ...tabular, lineHeight: 20 },
});
