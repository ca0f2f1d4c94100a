import { nameForCopy, type Filter, type FilterQuery, type NamedFilter } from '@football-filter/shared';
import { useState } from 'react';
import { selectSavedFilterAsking, selectSavedFilters } from '@/state/filters/filtersSlice';
import { sameQuery } from '@/state/filters/sameQuery';
import { useAppSelector } from '@/state/hooks';
import type { StartingPoint } from './useStartingPoint';

interface DraftOrigin extends StartingPoint {
    /** Whether leaving would lose anything. */
    unsaved: boolean;
    /** The draft as it is run, shared and saved. */
    current: NamedFilter & { id?: string };
}

/** What the draft is an edit of: its starting point, or the filter that it has since been saved as on Results. */
export function useDraftOrigin(start: StartingPoint, query: FilterQuery): DraftOrigin {
    const saved = useAppSelector(selectSavedFilters);
    const twin = useAppSelector((state) => selectSavedFilterAsking(state, query));
    const [known, setKnown] = useState<{ start: StartingPoint; saved: readonly Filter[] }>({ start, saved });

    if (known.saved !== saved) {
        const justSaved = saved.find((filter) => !known.saved.includes(filter) && sameQuery(filter, query));
        setKnown({ start: justSaved ? { origin: 'saved', filter: justSaved, id: justSaved.id } : known.start, saved });
    }

    const { origin, filter, id } = known.start;
    const changed = !sameQuery(query, filter);
    // An edited template is no longer the one that its name stands for.
    const name = changed && origin === 'template' ? nameForCopy(filter.name, []) : filter.name;
    return { ...known.start, unsaved: changed && !twin, current: { ...query, id, name } };
}
