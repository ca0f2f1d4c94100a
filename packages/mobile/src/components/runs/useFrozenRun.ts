import type { FootballIndex } from '@football-filter/shared';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useFootballIndex } from '@/hooks/useFootball';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { indexAt, runFilter, selectOpenedFilter, selectRunStamp, type OpenedFilter, type RunStamp } from '@/state/results';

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
        if (filter && !stamp) dispatch(runFilter(filter));
    }, [dispatch, filter, stamp]);

    return useMemo(() => {
        const index = stamp && indexAt(stamp);
        return filter && stamp && index ? { ...stamp, filter, index } : null;
    }, [filter, stamp]);
}

/**
 * Where newer leagues are on the phone, gives the way to run the filter on them.
 * A screen that has nothing to show has nothing to lose, and takes them in by itself.
 */
export function useNewerData({ filter, index }: FrozenRun, showsNothing: boolean): (() => void) | null {
    const dispatch = useAppDispatch();
    const isStale = useFootballIndex() !== index;
    const takesItIn = useIsFocused() && isStale && showsNothing;

    useEffect(() => {
        if (takesItIn) dispatch(runFilter(filter));
    }, [dispatch, filter, takesItIn]);

    return isStale && !showsNothing ? () => dispatch(runFilter(filter)) : null;
}
