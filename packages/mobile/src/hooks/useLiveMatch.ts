import type { MatchSummary } from '@football-filter/shared';
import { withLiveUpdate, withoutStalePlay } from '@/services/following/matchProgress';
import { useAppSelector } from '@/state/hooks';
import { selectLiveUpdate } from '@/state/live/liveSlice';
import { selectIsOffline } from '@/state/sync';
import { useServices } from './useServices';

/** The match with the freshest state laid over it. Offline, the last known status stands in for the minute. */
export function useLiveMatch(match: MatchSummary): MatchSummary {
    const { clock } = useServices();
    const liveUpdate = useAppSelector((state) => selectLiveUpdate(state, match.id));
    const offline = useAppSelector(selectIsOffline);
    const freshest = withoutStalePlay(withLiveUpdate(match, liveUpdate), clock());
    return offline && freshest.minute !== null ? { ...freshest, minute: null } : freshest;
}
