import { SECOND, type LeagueList } from '@football-filter/shared';
import { onForeground } from '@/services/foreground';
import { until } from '../listen';
import type { AppThunk } from '../store';
import { checkOnline, downloadPending } from './downloads';
import { persistSyncState } from './persistedSyncState';
import { addFailure, failureOf, type Failure } from './retryState';
import { canSync, dueRetries, isListDue } from './schedule';
import { selectSyncProgress } from './selectors';
import { downloadsQueued, leaguesForgotten, leaguesListed, sampleWorldLeft, syncChanged } from './syncSlice';

/** Looking costs no request. Unlike one long timer, it survives sleep and changes of the clock. */
const LOOK_EVERY = 5 * SECOND;

/** The persisted state is written last. After a kill part-way, the next start finds the old list and does all of this again. */
const adoptList =
    (list: LeagueList): AppThunk =>
    async (dispatch, getState, { football, clock }) => {
        if (getState().sync.list.sample && !list.sample) dispatch(sampleWorldLeft());
        const listed = new Set(list.leagues.map(({ id }) => id));
        const dropped = football.drop(({ id, data }) => data.sample !== list.sample || !listed.has(id));
        dispatch(leaguesListed({ list, at: clock() }));
        await dropped;
        await dispatch(persistSyncState());
    };

const fetchList =
    (): AppThunk<Promise<Failure | null>> =>
    async (dispatch, _getState, { backend, football }) => {
        dispatch(syncChanged({ listWanted: false }));
        const list = await backend.leagues();
        if (list.leagues.length === 0) return { fault: 'noLeagues' };
        // A backend that was started without its database must not cost anyone their real data.
        if (list.sample && football.index().leagues.some(({ sample }) => !sample)) return { fault: 'onlySample' };
        await dispatch(adoptList(list));
        return null;
    };

/** The list if it is due, then the leagues that are. */
const syncOnce =
    (): AppThunk =>
    async (dispatch, getState, { clock }) => {
        const { outage: outageBefore } = getState().sync;
        let failure = isListDue(getState().sync, clock()) ? await dispatch(fetchList()).catch(failureOf) : null;
        if (!failure) {
            dispatch(syncChanged({ outage: null }));
            dispatch(downloadsQueued({ ids: dueRetries(getState().sync, clock()) }));
            failure = await dispatch(downloadPending());
        }
        if (failure && (await dispatch(checkOnline())))
            dispatch(syncChanged({ outage: addFailure(outageBefore, failure, clock()) }));
        const { waiting, outdated } = selectSyncProgress(getState());
        if (waiting + outdated === 0) dispatch(syncChanged({ syncedAt: getState().sync.listedAt }));
        await dispatch(persistSyncState());
    };

/** Does whatever is due. Only one of these runs at a time, and it takes up any work that is added meanwhile. */
export const syncLeagues =
    (): AppThunk =>
    async (dispatch, getState, { football, clock }) => {
        function hasWork(): boolean {
            const { sync } = getState();
            if (!canSync(sync)) return false;
            if (isListDue(sync, clock())) return true;
            return !sync.outage && (selectSyncProgress(getState()).waiting > 0 || dueRetries(sync, clock()).length > 0);
        }

        if (getState().sync.running || !hasWork()) return;
        dispatch(syncChanged({ running: true }));
        try {
            while (hasWork()) await dispatch(syncOnce());
        } finally {
            football.announce();
            dispatch(syncChanged({ running: false }));
        }
    };

const syncWithList = (): AppThunk => (dispatch) => {
    dispatch(syncChanged({ listWanted: true }));
    return dispatch(syncLeagues());
};

/** "Refresh now": asks what has changed, and tries the failed leagues again. */
export const refreshLeagues = (): AppThunk => (dispatch, getState) => {
    const { downloads } = getState().sync;
    dispatch(downloadsQueued({ ids: Object.keys(downloads).filter((id) => downloads[id].syncState === 'failed'), afresh: true }));
    return dispatch(syncWithList());
};

/** Downloads one league again: because the user retries it, or because one of its matches has ended. */
export const resyncLeague =
    (id: string): AppThunk =>
    (dispatch, getState) => {
        dispatch(downloadsQueued({ ids: [id], afresh: true }));
        return dispatch(getState().sync.outage ? syncWithList() : syncLeagues());
    };

/** Drops every league, lets the caller turn to another server while nothing is on its way, and starts from nothing. */
export const syncAnew =
    (turnToServer: () => Promise<void>): AppThunk =>
    async (dispatch, _getState, { server, football }) => {
        dispatch(syncChanged({ stopped: true }));
        try {
            server.abortCalls();
            await dispatch(until(({ sync }) => !sync.running));
            dispatch(leaguesForgotten());
            await football.drop(() => true);
            await dispatch(persistSyncState());
            await turnToServer();
        } finally {
            dispatch(syncChanged({ stopped: false }));
            void dispatch(syncWithList());
        }
    };

/** Keeps the leagues up to date until the function that it returns is called. */
export const startLeagueSync =
    (): AppThunk<() => void> =>
    (dispatch, getState, { network }) => {
        /** Unlike the user, the app never presses a backend that has said it is busy. */
        function syncSoon(withList: boolean): void {
            void dispatch(withList && getState().sync.outage?.fault !== 'busy' ? syncWithList() : syncLeagues());
        }

        function onNetwork(online: boolean): void {
            const cameBack = online && !getState().sync.online;
            dispatch(syncChanged({ online }));
            if (cameBack) syncSoon(true);
        }

        // Sample data does not wait for its day to be up, so that real data replaces it as soon as there is some.
        function onOpened(): void {
            const { list, outage } = getState().sync;
            syncSoon(list.sample || outage !== null);
        }

        dispatch(syncChanged({ stopped: false }));
        const timer = setInterval(() => void dispatch(syncLeagues()), LOOK_EVERY);
        const stopWatchingNetwork = network.watch(onNetwork);
        // A phone does not report a change of network that happened while the app slept.
        const stopWatchingApp = onForeground(() => void network.isOnline().then(onNetwork).then(onOpened));
        onOpened();

        return () => {
            clearInterval(timer);
            stopWatchingNetwork();
            stopWatchingApp();
            dispatch(syncChanged({ stopped: true }));
        };
    };
