import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFootballIndex } from '@/hooks/useFootball';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import type { Formats } from '@/i18n/formats';
import { useAppDispatch } from '@/state/hooks';
import { renewRun } from '@/state/results';
import { space, TOUCH_TARGET } from '@/styles';
import { ActionButton } from '../common';
import type { FrozenRun } from './useFrozenRun';

/** Whether time has let other fixtures in or out, or turned "Today" into yesterday. */
function hasAged({ filter, index, at }: FrozenRun, now: number, { calendarDay }: Formats): boolean {
    if (now <= at) return false;
    const [dayThen, today] = [at, now].map((kickoff) => calendarDay({ kickoff, timeKnown: true }));
    if (dayThen !== today) return true;
    const [then, current] = [at, now].map((time) => index.run(filter, time).matches);
    return then.length !== current.length || then.some(({ id }, row) => id !== current[row].id);
}

interface NewerAnswerOfferProps {
    run: FrozenRun;
    /** A screen with nothing on it has nothing to lose, and takes the newer answer by itself. */
    showsNothing: boolean;
    /** For a screen about one match or about the past, which the clock does not change. */
    ignoresClock?: boolean;
    /** The height of a bar at the foot of the screen. */
    above?: number;
}

/** Floats over a screen once newer leagues or the clock have changed its answer, so that no row moves unasked. */
export function NewerAnswerOffer({ run, showsNothing, ignoresClock, above = 0 }: NewerAnswerOfferProps): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { bottom } = useSafeAreaInsets();
    const focused = useIsFocused();
    const formats = useFormats();
    const now = useNow();
    const hasNewerData = useFootballIndex() !== run.index;
    const isStale = useMemo(
        () => focused && (hasNewerData || (!ignoresClock && hasAged(run, now, formats))),
        [focused, formats, hasNewerData, ignoresClock, run, now]
    );

    useEffect(() => {
        if (isStale && showsNothing) dispatch(renewRun());
    }, [dispatch, isStale, showsNothing, run]);

    if (!isStale || showsNothing) return null;
    return (
        <View style={[styles.offer, { bottom: bottom + above + space.page }]}>
            <ActionButton
                pinned
                icon="refresh"
                label={t(hasNewerData ? 'results.newerData' : 'results.newerTime')}
                onPress={() => dispatch(renewRun())}
                style={styles.pill}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    offer: { position: 'absolute', left: space.page, right: space.page, alignItems: 'center', pointerEvents: 'box-none' },
    pill: { borderRadius: TOUCH_TARGET / 2 },
});
