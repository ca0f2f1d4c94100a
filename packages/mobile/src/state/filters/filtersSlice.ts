import type { Filter } from '@football-filter/shared';
import { createEntityAdapter, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { selectIsSample } from '../sync/selectors';
import type { LastCount } from './filterStorage';

export const FILTER_TABS = ['templates', 'mine'] as const;
export type FilterTab = (typeof FILTER_TABS)[number];

const savedFilters = createEntityAdapter<Filter>({ sortComparer: (a, b) => b.createdAt - a.createdAt });

const initialState = {
    saved: savedFilters.getInitialState(),
    /** By a saved filter's id or a template's key. */
    lastCounts: {} as Partial<Record<string, LastCount>>,
    tab: 'templates' as FilterTab,
};

export const filtersSlice = createSlice({
    name: 'filters',
    initialState,
    reducers: {
        filtersRestored(state, { payload }: PayloadAction<{ filters: Filter[]; lastCounts: LastCount[] }>) {
            savedFilters.setAll(state.saved, payload.filters);
            state.lastCounts = Object.fromEntries(payload.lastCounts.map((lastCount) => [lastCount.filterId, lastCount]));
            state.tab = payload.filters.length > 0 ? 'mine' : 'templates';
        },
        filterSaved(state, { payload: filter }: PayloadAction<Filter>) {
            savedFilters.setOne(state.saved, filter);
            state.tab = 'mine';
        },
        filterDeleted(state, { payload: id }: PayloadAction<string>) {
            savedFilters.removeOne(state.saved, id);
        },
        lastCountRecorded(state, { payload }: PayloadAction<LastCount>) {
            state.lastCounts[payload.filterId] = payload;
        },
        lastCountForgotten(state, { payload: filterId }: PayloadAction<string>) {
            delete state.lastCounts[filterId];
        },
        filterTabChosen(state, { payload: tab }: PayloadAction<FilterTab>) {
            state.tab = tab;
        },
    },
});

export const { filterTabChosen } = filtersSlice.actions;

export const { selectAll: selectSavedFilters, selectEntities: selectSavedFiltersById } = savedFilters.getSelectors(
    (state: RootState) => state.filters.saved
);

export const selectFilterTab = (state: RootState): FilterTab => state.filters.tab;

/** `null` before the first run. A count of the sample world's matches says nothing about real ones. */
export function selectLastCount(state: RootState, filterId: string): number | null {
    const lastCount = state.filters.lastCounts[filterId];
    return lastCount?.sample === selectIsSample(state) ? lastCount.count : null;
}

/** The names that a filter cannot have: those of all the others. */
export const selectTakenNames = createSelector(
    [selectSavedFilters, (_state: RootState, ownId?: string) => ownId],
    (filters, ownId) => filters.filter(({ id }) => id !== ownId).map(({ name }) => name)
);
