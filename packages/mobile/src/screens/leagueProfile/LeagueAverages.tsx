import type { StoredLeague } from '@football-filter/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MutedText, Text } from '@/components/common';
import { useFootballIndex } from '@/hooks/useFootball';
import { useFormats } from '@/hooks/useFormats';
import { space, tabular } from '@/styles';

const AVERAGED = ['totalGoals', 'totalCorners', 'totalCards'] as const;
const LEAST_WIDTH = 76;

export function LeagueAverages({ league }: { league: StoredLeague }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { fontScale } = useWindowDimensions();
    const index = useFootballIndex();
    const averages = useMemo(() => AVERAGED.map((measure) => index.leagueAverage(league, measure)), [index, league]);
    return (
        <View style={styles.averages}>
            {averages.map((average, at) => (
                <View key={at} accessible style={[styles.average, { minWidth: LEAST_WIDTH * fontScale }]}>
                    <Text variant="titleMedium" style={tabular}>
                        {average ? formats.average(average.value) : t('common.noData')}
                    </Text>
                    <MutedText>
                        {t(`leagueProfile.${AVERAGED[at]}`)}
                        {average && `\n${t('leagueProfile.sample', { count: average.matches })}`}
                    </MutedText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    averages: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
    average: { flex: 1 },
});
