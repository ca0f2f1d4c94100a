import { namedFilterSchema, TEMPLATES, type FootballIndex } from '@football-filter/shared';
import { z } from 'zod';
import { readStored, writeStored } from '@/services/storage';
import { selectSavedFiltersById } from '../filters/filtersSlice';
import { recordLastCount } from '../filters/filterThunks';
import { sameQuery } from '../filters/sameQuery';
import type { AppThunk } from '../store';
import { selectMissingCount } from '../sync';
import { resultsSlice, type OpenedFilter, type RunStamp } from './resultsSlice';

const STORAGE_KEY = 'openedFilter';
const openedFilterSchema = namedFilterSchema.extend({ id: z.string().optional() });

const { resultsChanged } = resultsSlice.actions;

/** Match data stays out of the store, so the leagues that a run read are kept beside its stamp. */
const indexes = new WeakMap<RunStamp, FootballIndex>();

export const indexAt = (stamp: RunStamp): FootballIndex | undefined => indexes.get(stamp);

/** Runs the filter on the leagues as they are now. The count goes to the filter's card, unless the two have come to differ. */
export const runFilter =
    (filter: OpenedFilter): AppThunk<void> =>
    (dispatch, getState, { clock, football }) => {
        football.announce();
        const index = football.announced();
        const stamp = { at: clock(), missingLeagues: selectMissingCount(getState()) };
        indexes.set(stamp, index);
        dispatch(resultsChanged({ filter, stamp }));

        const { id } = filter;
        if (id === undefined) return;
        const onCard = TEMPLATES.find(({ key }) => key === id) ?? selectSavedFiltersById(getState())[id];
        if (onCard && sameQuery(onCard, filter)) void dispatch(recordLastCount(id, index.run(filter, stamp.at).matches.length));
    };

/** Dispatched before going to `/results`. The filter is stored only so that a reload finds it, which is not worth an error. */
export const openResults =
    ({ id, name, criteria, daysAhead, leagueIds }: OpenedFilter): AppThunk<void> =>
    (dispatch) => {
        const filter = { id, name, criteria, daysAhead, leagueIds };
        dispatch(runFilter(filter));
        writeStored(STORAGE_KEY, filter).catch(() => undefined);
    };

export const openFilter =
    (filter: OpenedFilter): AppThunk<void> =>
    (dispatch) => {
        dispatch(resultsChanged({ filter, stamp: null }));
    };

export const restoreResults = (): AppThunk => async (dispatch) => {
    dispatch(resultsChanged({ filter: await readStored(STORAGE_KEY, openedFilterSchema), stamp: null }));
};
