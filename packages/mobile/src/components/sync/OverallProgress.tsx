import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '@/state/hooks';
import { selectSyncProgress } from '@/state/sync';
import { space, tabular, useAppTheme } from '@/styles';
import { MutedText } from '../common';
import { SyncPill } from './SyncPill';

/** How many leagues are on the phone, as words and as a bar. */
export function OverallProgress(): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const { total, missing } = useAppSelector(selectSyncProgress);
    const held = total - missing;
    const label = total === 0 ? t('sync.progress.none') : t('sync.progress.held', { held, count: total });
    const fill = { flex: held, backgroundColor: missing === 0 ? tints.pass.mark : colors.primary };
    return (
        <View style={styles.progress}>
            <View style={styles.words}>
                <MutedText maxFontSizeMultiplier={1.5} style={styles.label}>
                    {label}
                </MutedText>
                <SyncPill />
            </View>
            <View
                accessible
                role="progressbar"
                aria-label={t('sync.progress.label')}
                aria-valuemin={0}
                aria-valuemax={total}
                aria-valuenow={held}
                style={[styles.track, { backgroundColor: colors.outlineVariant }]}
            >
                <View style={fill} />
                <View style={{ flex: missing }} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { gap: space.s },
    words: { flexDirection: 'row', alignItems: 'center', gap: space.s, minHeight: 32 },
    label: { ...tabular, flex: 1 },
    track: { flexDirection: 'row', height: 4, borderRadius: 2, overflow: 'hidden' },
});
