import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common';
import { useAppSelector } from '@/state/hooks';
import { selectSyncProgress, selectSyncStatus, type SyncProgress, type SyncStatus } from '@/state/sync';
import { space, tabular, useAppTheme, type Tone } from '@/styles';

const TONES: Record<SyncStatus, Tone> = {
    offline: 'warning',
    checking: 'neutral',
    downloading: 'neutral',
    outage: 'warning',
    failed: 'fail',
    upToDate: 'pass',
};

function describe(status: SyncStatus, { total, waiting, failed }: SyncProgress, t: TFunction): string {
    if (status === 'downloading') return t('sync.status.downloading', { percent: Math.floor((100 * (total - waiting)) / total) });
    if (status === 'failed') return t('sync.status.failed', { count: failed });
    return t(`sync.status.${status}`);
}

/** The state of the downloads, in a word or two. */
export function SyncPill(): ReactElement {
    const { t } = useTranslation();
    const status = useAppSelector(selectSyncStatus);
    const label = useAppSelector((state) => describe(status, selectSyncProgress(state), t));
    const { fill, text, mark } = useAppTheme().tints[TONES[status]];
    return (
        <View style={[styles.pill, { backgroundColor: fill }]}>
            <View style={[styles.dot, { backgroundColor: mark }]} />
            <Text variant="labelMedium" maxFontSizeMultiplier={1.5} style={[styles.label, { color: text }]}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        borderRadius: 16,
        paddingHorizontal: 10,
        paddingVertical: space.xs,
    },
    dot: { width: 8, height: 8, borderRadius: 4 },
    label: { ...tabular, flexShrink: 1 },
});
