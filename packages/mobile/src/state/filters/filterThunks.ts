import {
    MAX_SAVED_FILTERS,
    tidyName,
    validateFilter,
    validateName,
    type Filter,
    type FilterQuery,
    type NamedFilter,
    type NameProblem,
} from '@football-filter/shared';
import { randomUUID } from 'expo-crypto';
import type { AppThunk } from '../store';
import { selectIsSample } from '../sync/selectors';
import { filtersSlice, selectCardsAsking, selectLastCountOfQuery, selectSavedFiltersById, selectTakenNames } from './filtersSlice';
import { filterStorage, type LastCount } from './filterStorage';

const { filtersRestored, filterSaved, filterDeleted, runCounted, lastCountRecorded, lastCountForgotten } = filtersSlice.actions;

export type SaveRefusal = NameProblem | 'invalidFilter' | 'tooManyFilters' | 'storageFailed';

/** A count that fails to be stored is back with the next run, so it is not worth an error. */
const ignore = (): void => undefined;

export const restoreFilters = (): AppThunk => async (dispatch) => {
    const [filters, lastCounts] = await Promise.all([filterStorage.readFilters(), filterStorage.readLastCounts()]);
    dispatch(filtersRestored({ filters, lastCounts }));
};

const keepLastCount =
    (lastCount: LastCount): AppThunk =>
    (dispatch) => {
        dispatch(lastCountRecorded(lastCount));
        return filterStorage.writeLastCount(lastCount).catch(ignore);
    };

/** Puts a complete run's count on every card that asks the same, and on any that is saved later. */
export const recordRun =
    ({ criteria, daysAhead, leagueIds }: FilterQuery, count: number): AppThunk =>
    async (dispatch, getState) => {
        const query = { criteria, daysAhead, leagueIds };
        const sample = selectIsSample(getState());
        dispatch(runCounted({ query, count, sample }));
        await Promise.all(
            selectCardsAsking(getState(), query).map((filterId) => dispatch(keepLastCount({ filterId, count, sample })))
        );
    };

const forgetLastCount =
    (filterId: string): AppThunk =>
    (dispatch) => {
        dispatch(lastCountForgotten(filterId));
        return filterStorage.removeLastCount(filterId).catch(ignore);
    };

/** Adds a filter, or replaces the one with this id. The list changes only once the filter is stored. */
export const saveFilter =
    ({ name, criteria, daysAhead, leagueIds }: NamedFilter, id?: string): AppThunk<Promise<Filter | SaveRefusal>> =>
    async (dispatch, getState, { clock }) => {
        const query = { criteria, daysAhead, leagueIds };
        const otherNames = selectTakenNames(getState(), id);
        if (validateFilter(query).length > 0) return 'invalidFilter';
        if (otherNames.length >= MAX_SAVED_FILTERS) return 'tooManyFilters';
        const nameProblem = validateName(name, otherNames);
        if (nameProblem) return nameProblem;

        const now = clock();
        const replaced = id === undefined ? undefined : selectSavedFiltersById(getState())[id];
        const filter: Filter = {
            id: id ?? randomUUID(),
            name: tidyName(name),
            ...query,
            isTemplate: false,
            createdAt: replaced?.createdAt ?? now,
            updatedAt: now,
        };
        try {
            await filterStorage.writeFilter(filter);
        } catch {
            return 'storageFailed';
        }
        const lastRun = selectLastCountOfQuery(getState(), query);
        dispatch(filterSaved(filter));
        await dispatch(
            lastRun
                ? keepLastCount({ filterId: filter.id, count: lastRun.count, sample: lastRun.sample })
                : forgetLastCount(filter.id)
        );
        return filter;
    };

/** Rejects, and keeps the filter, if storage fails. */
export const deleteFilter =
    (id: string): AppThunk =>
    async (dispatch) => {
        await filterStorage.removeFilter(id);
        dispatch(filterDeleted(id));
        await dispatch(forgetLastCount(id));
    };
