import { TEMPLATES, type Filter, type FilterQuery } from '@football-filter/shared';
import { createEntityAdapter, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { selectIsSample } from '../sync/selectors';
import type { LastCount } from './filterStorage';
import { sameQuery } from './sameQuery';

export const FILTER_TABS = ['templates', 'mine'] as const;
export type FilterTab = (typeof FILTER_TABS)[number];

/** How many runs are remembered, in case one of their filters is saved later. */
const RUNS_REMEMBERED = 20;

interface RunCount extends Omit<LastCount, 'filterId'> {
    query: FilterQuery;
}

const savedFilters = createEntityAdapter<Filter>({ sortComparer: (a, b) => b.createdAt - a.createdAt });

const initialState = {
    saved: savedFilters.getInitialState(),
    /** By a saved filter's id or a template's key. */
    lastCounts: {} as Partial<Record<string, LastCount>>,
    /** Newest first. */
    recentRuns: [] as RunCount[],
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
        runCounted(state, { payload }: PayloadAction<RunCount>) {
            state.recentRuns = [payload, ...state.recentRuns].slice(0, RUNS_REMEMBERED);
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

/** The saved filter that asks exactly this, if there is one. */
export const selectSavedFilterAsking = (state: RootState, query: FilterQuery): Filter | undefined =>
    selectSavedFilters(state).find((filter) => sameQuery(filter, query));

/** The ids of the saved filters, and the keys of the templates, that ask exactly this. */
export function selectCardsAsking(state: RootState, query: FilterQuery): string[] {
    return [...selectSavedFilters(state), ...TEMPLATES]
        .filter((card) => sameQuery(card, query))
        .map((card) => ('key' in card ? card.key : card.id));
}

/** What the last run of exactly this found, whether or not it had been saved. */
export function selectLastCountOfQuery(state: RootState, query: FilterQuery): Omit<LastCount, 'filterId'> | undefined {
    const { recentRuns, lastCounts } = state.filters;
    const onCards = selectCardsAsking(state, query).map((id) => lastCounts[id]);
    return recentRuns.find((run) => sameQuery(run.query, query)) ?? onCards.find(Boolean);
}

/** The names that a filter cannot have: those of all the others. */
export const selectTakenNames = createSelector(
    [selectSavedFilters, (_state: RootState, ownId?: string) => ownId],
    (filters, ownId) => filters.filter(({ id }) => id !== ownId).map(({ name }) => name)
);
