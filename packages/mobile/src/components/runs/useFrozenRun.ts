import type { FootballIndex } from '@football-filter/shared';
import { useEffect, useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { indexAt, renewRun, selectOpenedFilter, selectRunStamp, type OpenedFilter, type RunStamp } from '@/state/results';

/** A filter with the leagues and the time that it was run on. Nothing in it changes, so no row moves under a thumb. */
export interface FrozenRun extends RunStamp {
    filter: OpenedFilter;
    index: FootballIndex;
}

/** `null` where no filter has been opened, and for the moment that it takes to run a restored one. */
export function useFrozenRun(): FrozenRun | null {
    const dispatch = useAppDispatch();
    const filter = useAppSelector(selectOpenedFilter);
    const stamp = useAppSelector(selectRunStamp);

    useEffect(() => {
        if (filter && !stamp) dispatch(renewRun());
    }, [dispatch, filter, stamp]);

    return useMemo(() => {
        const index = stamp && indexAt(stamp);
        return filter && stamp && index ? { ...stamp, filter, index } : null;
    }, [filter, stamp]);
}
