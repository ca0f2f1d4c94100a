import { decodeFilterPayload, DEFAULT_DAYS_AHEAD, newCriterion, type NamedFilter } from '@football-filter/shared';
import type { BuilderParams } from '@/components/filters/openInBuilder';
import { useTemplates } from '@/components/filters/useTemplates';
import type { LinkRefusal } from '@/components/sharing/useLinkRefusal';
import { selectSavedFilters } from '@/state/filters/filtersSlice';
import { useAppSelector } from '@/state/hooks';

export interface StartingPoint {
    origin: 'new' | 'saved' | 'template' | 'link';
    filter: NamedFilter;
    /** The saved filter's id or the template's key. */
    id?: string;
}

/** What the builder's address stands for. A filter that has since been deleted gives a new one. */
export function useStartingPoint({ id, f }: BuilderParams): StartingPoint | LinkRefusal {
    const saved = useAppSelector(selectSavedFilters).find((filter) => filter.id === id);
    const template = useTemplates().find((filter) => filter.id === id);

    if (f !== undefined) {
        // A parameter that is given twice arrives as a list.
        const link = decodeFilterPayload(String(f));
        return link.status === 'ok' ? { origin: 'link', filter: link.filter } : link.status;
    }
    if (template) return { origin: 'template', filter: template, id };
    if (saved) return { origin: 'saved', filter: saved, id };
    return { origin: 'new', filter: { name: '', criteria: [newCriterion()], daysAhead: DEFAULT_DAYS_AHEAD, leagueIds: [] } };
}
