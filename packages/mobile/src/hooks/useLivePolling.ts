import { MINUTE, type MatchSummary } from '@football-filter/shared';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { pollLiveMatches } from '@/state/live/liveThunks';
import type { AppThunk } from '@/state/store';
import { selectIsOffline } from '@/state/sync';

function watchAppState(listener: () => void): () => void {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

type Ask = (matches: readonly MatchSummary[]) => AppThunk;

/** While the calling screen is in front, asks at once and then every minute: by default, about its matches that are live or due. */
export function useLivePolling(matches: readonly MatchSummary[], ask: Ask = pollLiveMatches): void {
    const dispatch = useAppDispatch();
    const focused = useIsFocused();
    const asleep = useSyncExternalStore(watchAppState, () => AppState.currentState === 'background');
    const offline = useAppSelector(selectIsOffline);
    const polling = focused && !asleep && !offline;

    // The minute starts anew for other matches, but not for updates to the same ones.
    const listedIds = useMemo(() => matches.map(({ id }) => id).join(), [matches]);
    const poll = useEffectEvent(() => void dispatch(ask(matches)));

    useEffect(() => {
        if (!polling) return;
        poll();
        const timer = setInterval(() => poll(), MINUTE);
        return () => clearInterval(timer);
    }, [polling, listedIds]);
}
