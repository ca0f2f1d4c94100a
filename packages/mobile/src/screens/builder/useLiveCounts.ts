import { validateDraft, type FilterQuery } from '@football-filter/shared';
import { useMemo } from 'react';
import { useFootballIndex } from '@/hooks/useFootball';
import { useNow } from '@/hooks/useNow';
import { queryOf, type Draft } from '@/state/builder/draft';

export interface LiveCounts {
    candidates: number;
    matches: number;
    /** The position of the first criterion that no candidate passes, or -1. */
    emptiedBy: number;
    /** By card: how many candidates pass it alone. A card that cannot be counted has no entry. */
    alone: Partial<Record<string, number | null>>;
}

const hasValidDays = (query: FilterQuery): boolean => validateDraft(query).every(({ field }) => field !== 'daysAhead');

/** Counts in the same render as the edit: the engine remembers every other criterion, and takes less than a second render would. */
export function useLiveCounts(draft: Draft): LiveCounts {
    const index = useFootballIndex();
    const now = useNow();

    return useMemo(() => {
        const query = queryOf(draft);
        const { candidateCount, matches } = index.run(query, now);
        const alone = candidateCount > 0 && hasValidDays(query) ? index.countAlone(query, now) : [];
        return {
            candidates: candidateCount,
            matches: matches.length,
            emptiedBy: alone.indexOf(0),
            alone: Object.fromEntries(draft.cards.map(({ id }, position) => [id, alone[position]])),
        };
    }, [index, now, draft]);
}
