import type { MatchSummary } from '@football-filter/shared';
import { useMemo } from 'react';
import { withLiveUpdate } from '@/services/following/matchProgress';
import { useAppSelector } from '@/state/hooks';
import { selectLiveUpdate } from '@/state/live/liveSlice';
import { selectIsOffline } from '@/state/sync';

/** The match with the freshest state laid over it. Offline, the last known status stands in for the minute. */
export function useLiveMatch(match: MatchSummary): MatchSummary {
    const liveUpdate = useAppSelector((state) => selectLiveUpdate(state, match.id));
    const offline = useAppSelector(selectIsOffline);
    return useMemo(() => {
        const freshest = withLiveUpdate(match, liveUpdate);
        return offline ? { ...freshest, minute: null } : freshest;
    }, [match, liveUpdate, offline]);
}
