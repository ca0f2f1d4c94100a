import { namedFilterSchema, type FilterQuery, type FootballIndex, type MatchSummary } from '@football-filter/shared';
import { z } from 'zod';
import { readStored, writeStored } from '@/services/storage';
import { recordRun } from '../filters/filterThunks';
import type { AppThunk } from '../store';
import { refreshLeagues, selectListedLeagues } from '../sync';
import { findLeagueGaps } from './leagueGaps';
import { resultsSlice, selectOpenedFilter, type OpenedFilter, type RunStamp } from './resultsSlice';

const STORAGE_KEY = 'openedFilter';
const openedFilterSchema = namedFilterSchema.extend({ id: z.string().optional() });

const { runChanged } = resultsSlice.actions;

/** Match data stays out of the store, so the leagues that a run read are kept beside its stamp. */
const indexes = new WeakMap<RunStamp, FootballIndex>();

export const indexAt = (stamp: RunStamp): FootballIndex | undefined => indexes.get(stamp);

const takeStamp =
    (query: FilterQuery): AppThunk<RunStamp> =>
    (_dispatch, getState, { clock, football }) => {
        football.announce();
        const index = football.announced();
        const stamp = { at: clock(), gaps: findLeagueGaps(index, selectListedLeagues(getState()), query) };
        indexes.set(stamp, index);
        return stamp;
    };

/** The filter is stored only so that a restart finds it, which is not worth an error. */
function remember({ id, name, criteria, daysAhead, leagueIds }: OpenedFilter): OpenedFilter {
    const filter = { id, name, criteria, daysAhead, leagueIds };
    writeStored(STORAGE_KEY, filter).catch(() => undefined);
    return filter;
}

/** A count goes to the filter's card only once every league has had its say. */
const countRun =
    (query: FilterQuery, stamp: RunStamp): AppThunk<void> =>
    (dispatch) => {
        const index = indexAt(stamp);
        if (index && !stamp.gaps) void dispatch(recordRun(query, index.run(query, stamp.at).matches.length));
    };

/** Holds a filter with the leagues as they are now, for the screens that follow. */
export const openFilter =
    (filter: OpenedFilter): AppThunk<RunStamp> =>
    (dispatch) => {
        const stamp = dispatch(takeStamp(filter));
        dispatch(runChanged({ filter: remember(filter), stamp, proofOrder: [] }));
        return stamp;
    };

/** Dispatched before going to `/results`. */
export const openResults =
    (filter: OpenedFilter): AppThunk<void> =>
    (dispatch) =>
        dispatch(countRun(filter, dispatch(openFilter(filter))));

/** Runs the opened filter on the leagues as they are now. */
export const renewRun = (): AppThunk<void> => (dispatch, getState) => {
    const filter = selectOpenedFilter(getState());
    if (!filter) return;
    const stamp = dispatch(takeStamp(filter));
    dispatch(runChanged({ stamp }));
    dispatch(countRun(filter, stamp));
};

/** Asks the backend for newer leagues first. Where it does not answer, the run still catches up with the clock. */
export const refreshRun = (): AppThunk => async (dispatch) => {
    await dispatch(refreshLeagues());
    dispatch(renewRun());
};

/** The opened filter has been saved. It asks what it did, so its run stands. */
export const adoptSavedFilter =
    (saved: OpenedFilter): AppThunk<void> =>
    (dispatch) =>
        void dispatch(runChanged({ filter: remember(saved) }));

/** The ids are frozen, so that the store does not walk through thousands of them. */
export const chooseProofOrder =
    (matches: readonly MatchSummary[]): AppThunk<void> =>
    (dispatch) =>
        void dispatch(runChanged({ proofOrder: Object.freeze(matches.map(({ id }) => id)) }));

export const restoreResults = (): AppThunk => async (dispatch) => {
    dispatch(runChanged({ filter: await readStored(STORAGE_KEY, openedFilterSchema), stamp: null }));
};
