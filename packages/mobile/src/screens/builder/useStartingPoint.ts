import { decodeFilterPayload, DEFAULT_DAYS_AHEAD, newCriterion, TEMPLATES, type NamedFilter } from '@football-filter/shared';
import { useTranslation } from 'react-i18next';
import type { BuilderParams } from '@/components/filters/openInBuilder';
import { templateAsFilter } from '@/components/filters/useTemplates';
import type { LinkRefusal } from '@/components/sharing/useLinkRefusal';
import { useListedLeagueIds } from '@/components/sharing/useListedLeagueIds';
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
    const { t } = useTranslation();
    const leagueIds = useListedLeagueIds();
    const saved = useAppSelector(selectSavedFilters).find((filter) => filter.id === id);
    const template = TEMPLATES.find(({ key }) => key === id);

    if (f !== undefined) {
        // A parameter that is given twice arrives as a list.
        const link = decodeFilterPayload(String(f), leagueIds);
        return link.status === 'ok' ? { origin: 'link', filter: link.filter } : link.status;
    }
    if (template) return { origin: 'template', filter: templateAsFilter(t, template), id };
    if (saved) return { origin: 'saved', filter: saved, id };
    return { origin: 'new', filter: { name: '', criteria: [newCriterion()], daysAhead: DEFAULT_DAYS_AHEAD, leagueIds: [] } };
}
