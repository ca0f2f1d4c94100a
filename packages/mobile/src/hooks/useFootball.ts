import type { FootballIndex, StoredLeague } from '@football-filter/shared';
import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** The downloaded leagues, ready for filters. While more arrive, it changes about once a second. */
export function useFootballIndex(): FootballIndex {
    const { football } = useServices();
    return useSyncExternalStore(football.subscribe, football.announced);
}

/** `null` until the league is downloaded. Other leagues' downloads cause no render. */
export function useLeague(id: string): StoredLeague | null {
    const { football } = useServices();
    return useSyncExternalStore(football.subscribe, () => football.announced().findLeague(id));
}
