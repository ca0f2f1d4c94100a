import type { MatchSummary } from '@football-filter/shared';
import { useMemo } from 'react';
import { withNews } from '@/services/following/matchProgress';
import { useAppSelector } from '@/state/hooks';
import { selectMatchNews } from '@/state/live/liveSlice';
import { selectIsOffline } from '@/state/sync';

/** The match with the freshest state laid over it. Offline, the last known status stands in for the minute. */
export function useLiveMatch(match: MatchSummary): MatchSummary {
    const news = useAppSelector((state) => selectMatchNews(state, match.id));
    const offline = useAppSelector(selectIsOffline);
    return useMemo(() => {
        const freshest = withNews(match, news);
        return offline ? { ...freshest, minute: null } : freshest;
    }, [match, news, offline]);
}
