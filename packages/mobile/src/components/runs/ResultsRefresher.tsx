import type { MatchSummary } from '@football-filter/shared';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLivePolling } from '@/hooks/useLivePolling';
import { space, TOUCH_TARGET } from '@/styles';
import { ActionButton } from '../common';
import { useNewerData, type FrozenRun } from './useFrozenRun';

/**
 * Keeps a list's live scores fresh, and floats an offer of newer data over it, so that no row moves.
 * It stands apart from the list, which then need not redraw when the focus or the downloads change.
 */
export function ResultsRefresher({ run, matches }: { run: FrozenRun; matches: readonly MatchSummary[] }): ReactElement | null {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const update = useNewerData(run, matches.length === 0);
    // Looking through thousands of matches for the live ones can wait for the first paint.
    useLivePolling(useDeferredValue(matches, []));
    if (!update) return null;
    return (
        <View style={[styles.offer, { bottom: bottom + space.page }]}>
            <ActionButton icon="refresh" label={t('results.update')} onPress={update} style={styles.pill} />
        </View>
    );
}

const styles = StyleSheet.create({
    offer: { position: 'absolute', left: space.page, right: space.page, alignItems: 'center', pointerEvents: 'box-none' },
    pill: { borderRadius: TOUCH_TARGET / 2 },
});
