import type { LeagueList } from '@football-filter/shared';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StorageProblem } from '@/db/sqlFile';
import { addFailure, type Failure, type RetryState } from './retryState';

export interface LeagueDownload {
    syncState: 'pending' | 'downloading' | 'ready' | 'failed';
    /** The version on the phone, which stays in use while a newer one is pending or has failed. */
    heldVersion: string | null;
    lastSyncedAt: number | null;
    retryState: RetryState | null;
}

export interface SyncState {
    /** The backend's last valid list, and when it came. */
    list: LeagueList;
    listedAt: number | null;
    /** Set where the list is wanted before its day is up. */
    listWanted: boolean;
    /** When all that the phone holds was last known to be current. */
    syncedAt: number | null;
    downloads: Record<string, LeagueDownload>;
    /** Set while the backend as a whole fails. Downloads wait for it to pass. */
    outage: RetryState | null;
    online: boolean;
    running: boolean;
    /** Also set until what is stored has been read, as when the system wakes the app for a background task. */
    stopped: boolean;
    /** Whether the stored leagues have been read. The Filters tab shows before that. */
    opened: boolean;
    storageProblem: StorageProblem | null;
}

const initialState: SyncState = {
    list: { sample: false, leagues: [] },
    listedAt: null,
    listWanted: false,
    syncedAt: null,
    downloads: {},
    outage: null,
    online: true,
    running: false,
    stopped: true,
    opened: false,
    storageProblem: null,
};

export const NOT_DOWNLOADED: LeagueDownload = { syncState: 'pending', heldVersion: null, lastSyncedAt: null, retryState: null };

/** The backend has turned from sample to real data. Whoever keeps a copy of an invented match drops it. */
export const sampleWorldLeft = createAction('sync/sampleWorldLeft');

/** A failed league keeps its place in the retry schedule, unless there is a new version to try. */
function afterListing(download: LeagueDownload, version: string, versionBefore?: string): LeagueDownload {
    if (version === versionBefore) return download;
    return { ...download, syncState: version === download.heldVersion ? 'ready' : 'pending', retryState: null };
}

export const syncSlice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        syncChanged: (state, { payload }: PayloadAction<Partial<SyncState>>) => ({ ...state, ...payload }),

        leaguesListed(state, { payload: { list, at } }: PayloadAction<{ list: LeagueList; at: number }>) {
            const known = list.sample === state.list.sample ? state : initialState;
            const versions = new Map(known.list.leagues.map(({ id, version }) => [id, version]));
            state.downloads = Object.fromEntries(
                list.leagues.map(({ id, version }) => [
                    id,
                    afterListing(known.downloads[id] ?? NOT_DOWNLOADED, version, versions.get(id)),
                ])
            );
            state.syncedAt = known.syncedAt;
            state.list = list;
            state.listedAt = at;
        },

        /** They were another server's. Whether they were invented is kept, for the next list to be compared with. */
        leaguesForgotten(state) {
            const { list, listedAt, syncedAt, downloads, outage } = initialState;
            return { ...state, list: { ...list, sample: state.list.sample }, listedAt, syncedAt, downloads, outage };
        },

        /** Asked for by the user, a league also starts its retries anew. */
        downloadsQueued(state, { payload: { ids, afresh } }: PayloadAction<{ ids: string[]; afresh?: boolean }>) {
            for (const download of ids.flatMap((id) => state.downloads[id] ?? [])) {
                download.syncState = 'pending';
                if (afresh) download.retryState = null;
            }
        },

        downloadStarted(state, { payload: id }: PayloadAction<string>) {
            state.downloads[id].syncState = 'downloading';
        },

        downloadStored(state, { payload: { id, version, at } }: PayloadAction<{ id: string; version: string; at: number }>) {
            // Queued again while it was on its way, it may already be out of date.
            const syncState = state.downloads[id].syncState === 'pending' ? 'pending' : 'ready';
            state.downloads[id] = { syncState, heldVersion: version, lastSyncedAt: at, retryState: null };
        },

        downloadFailed(state, { payload: { id, failure, at } }: PayloadAction<{ id: string; failure: Failure; at: number }>) {
            const download = state.downloads[id];
            download.syncState = 'failed';
            download.retryState = addFailure(download.retryState, failure, at);
            if (failure.fault === 'moved') state.listWanted = true;
        },
    },
});

export const { syncChanged, leaguesListed, leaguesForgotten, downloadsQueued, downloadStarted, downloadStored, downloadFailed } =
    syncSlice.actions;
