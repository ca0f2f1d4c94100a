import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MutedText } from '@/components/common';
import { dayText } from '@/components/leagues/freshness';
import { OverallProgress } from '@/components/sync';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/state/hooks';
import { selectNewestResult } from '@/state/leagues';
import { centredColumn, space } from '@/styles';

/** How far the downloads are. A phone can have all that the backend has and still be months behind, so it dates that too. */
export function SyncSummary(): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { clock } = useServices();
    const kickoff = useAppSelector(selectNewestResult);
    return (
        <View style={styles.summary}>
            <OverallProgress />
            {kickoff !== null && (
                <MutedText>
                    {t('leagues.freshness.newest', { date: dayText(formats, { kickoff, timeKnown: true }, clock()) })}
                </MutedText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { ...centredColumn, gap: space.s, paddingHorizontal: space.page },
});
