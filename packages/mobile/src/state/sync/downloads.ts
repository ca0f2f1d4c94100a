import type { ListedLeague } from '@football-filter/shared';
import { selectRegion } from '../preferences/preferencesSlice';
import type { AppThunk } from '../store';
import { persistSyncState } from './persistedSyncState';
import { failureOf, type Failure } from './retryState';
import { canSync, pendingLeagues } from './schedule';
import { downloadFailed, downloadsQueued, downloadStarted, downloadStored, syncChanged } from './syncSlice';

const AT_ONCE = 4;

/** After this many failures in a row, it is not the leagues that are at fault. */
const FAILURES_OF_AN_OUTAGE = 8;

/** The system may report a lost connection later than the requests that it broke, so it is asked. */
export const checkOnline =
    (): AppThunk<Promise<boolean>> =>
    async (dispatch, _getState, { network }) => {
        const online = await network.isOnline();
        dispatch(syncChanged({ online }));
        return online;
    };

const fetchAndKeep =
    ({ id, version: listedVersion }: ListedLeague): AppThunk<Promise<Failure | null>> =>
    async (dispatch, getState, { backend, football, clock }) => {
        const parsed = await backend.snapshot(id, football.find(id));
        if (parsed.status !== 'ok') return { fault: parsed.status === 'newerFormat' ? 'newerFormat' : 'garbled' };

        const { snapshot, version = listedVersion } = parsed;
        if (snapshot.league.id !== id) return { fault: 'garbled' };
        // Real and invented clubs never mix: the backend has turned since it gave its list.
        if (snapshot.sample !== getState().sync.list.sample) return { fault: 'moved' };
        try {
            await football.keep(snapshot, version, clock());
        } catch {
            return { fault: 'noRoom' };
        }
        dispatch(downloadStored({ id, version, at: clock() }));
        return null;
    };

/** Resolves to the failure, if there was one. Being offline is no failure: the league goes back in the queue. */
const downloadLeague =
    (league: ListedLeague): AppThunk<Promise<Failure | null>> =>
    async (dispatch, _getState, { clock }) => {
        const { id } = league;
        dispatch(downloadStarted(id));
        const failure = await dispatch(fetchAndKeep(league)).catch(failureOf);
        if (!failure) return null;
        if (!(await dispatch(checkOnline()))) {
            dispatch(downloadsQueued({ ids: [id] }));
            return null;
        }
        dispatch(downloadFailed({ id, failure, at: clock() }));
        await dispatch(persistSyncState());
        return failure;
    };

/** Works through the pending leagues, a few at a time. Resolves to the failure that made it stop early, if one did. */
export const downloadPending = (): AppThunk<Promise<Failure | null>> => async (dispatch, getState) => {
    const queue = pendingLeagues(getState().sync, selectRegion(getState()));
    let failuresInARow = 0;
    let outage: Failure | null = null;

    const mayGoOn = (): boolean => !outage && canSync(getState().sync) && !getState().sync.listWanted;

    async function work(): Promise<void> {
        while (queue.length > 0 && mayGoOn()) {
            const failure = await dispatch(downloadLeague(queue.shift()!));
            failuresInARow = failure ? failuresInARow + 1 : 0;
            if (failure?.fault === 'busy' || failuresInARow >= FAILURES_OF_AN_OUTAGE) outage ??= failure;
        }
    }

    await Promise.all(Array.from({ length: AT_ONCE }, work));
    return outage;
};
