import { seasonAverage, type StoredLeague } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MutedText, Panel, Text } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { space, tabular } from '@/styles';

const AVERAGED = ['totalGoals', 'totalCorners', 'totalCards'] as const;

export function LeagueAverages({ league }: { league: StoredLeague }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    return (
        <Panel>
            {AVERAGED.map((measure) => {
                const average = seasonAverage(league, measure);
                return (
                    <View key={measure} accessible style={styles.row}>
                        <View style={styles.words}>
                            <Text variant="bodyMedium">{t(`leagueProfile.${measure}`)}</Text>
                            {average && <MutedText>{t('leagueProfile.sample', { count: average.matches })}</MutedText>}
                        </View>
                        <Text variant="titleMedium" style={tabular}>
                            {average ? formats.average(average.value) : t('common.noData')}
                        </Text>
                    </View>
                );
            })}
        </Panel>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
    words: { flex: 1 },
});
