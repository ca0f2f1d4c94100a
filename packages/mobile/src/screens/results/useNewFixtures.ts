import type { FilterRun } from '@football-filter/shared';
import { useEffect, useState } from 'react';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { useAppDispatch } from '@/state/hooks';
import { findNewFixtures } from '@/state/results';

/** In milliseconds. Comparing and storing thousands of ids can wait until the list is drawn. */
const AFTER_PAINT = 150;
const NONE: ReadonlySet<string> = new Set();

/** The ids that a saved filter did not find on its last run. They stay marked for as long as the screen is open. */
export function useNewFixtures({ filter, gaps }: FrozenRun, { matches }: FilterRun): ReadonlySet<string> {
    const dispatch = useAppDispatch();
    const [newIds, setNewIds] = useState(NONE);

    useEffect(() => {
        // After a partial run, the leagues that it lacked would all look new.
        if (gaps) return;
        const mark = (ids: string[]): void => {
            if (ids.length > 0) setNewIds((before) => new Set([...before, ...ids]));
        };
        // The marks are a convenience, so a store that fails costs only them.
        const timer = setTimeout(() => dispatch(findNewFixtures(filter, matches)).then(mark, () => undefined), AFTER_PAINT);
        return () => clearTimeout(timer);
    }, [dispatch, filter, gaps, matches]);

    return newIds;
}
