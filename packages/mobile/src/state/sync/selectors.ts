import type { ListedLeague } from '@football-filter/shared';
import { createSelector } from '@reduxjs/toolkit';
import type { StorageProblem } from '@/db/sqlFile';
import type { RootState } from '../store';
import type { RetryState } from './retryState';
import { NOT_DOWNLOADED, type LeagueDownload } from './syncSlice';

export interface SyncProgress {
    total: number;
    /** Leagues that filters cannot read, since no version of them is on the phone. */
    missing: number;
    /** Pending or downloading. */
    waiting: number;
    failed: number;
    /** Those of the failed that the phone holds an older version of. */
    outdated: number;
}

export type SyncStatus = 'offline' | 'checking' | 'downloading' | 'outage' | 'failed' | 'upToDate';

export const selectIsOffline = (state: RootState): boolean => !state.sync.online;

export const selectIsSample = (state: RootState): boolean => state.sync.list.sample;

export const selectLeaguesOpened = (state: RootState): boolean => state.sync.opened;

export const selectIsSyncing = (state: RootState): boolean => state.sync.running;

export const selectOutage = (state: RootState): RetryState | null => state.sync.outage;

export const selectStorageProblem = (state: RootState): StorageProblem | null => state.sync.storageProblem;

/** Every league that the backend has, downloaded or not. It changes only with a new list. */
export const selectListedLeagues = (state: RootState): ListedLeague[] => state.sync.list.leagues;

export const selectLeagueDownload = (state: RootState, leagueId: string): LeagueDownload =>
    state.sync.downloads[leagueId] ?? NOT_DOWNLOADED;

export const selectSyncProgress = createSelector([(state: RootState) => state.sync.downloads], (downloads): SyncProgress => {
    const progress = { total: 0, missing: 0, waiting: 0, failed: 0, outdated: 0 };
    for (const { syncState, heldVersion } of Object.values(downloads)) {
        progress.total++;
        if (heldVersion === null) progress.missing++;
        else if (syncState === 'failed') progress.outdated++;
        if (syncState === 'failed') progress.failed++;
        else if (syncState !== 'ready') progress.waiting++;
    }
    return progress;
});

export const selectMissingCount = (state: RootState): number => selectSyncProgress(state).missing;

export const selectOutdatedCount = (state: RootState): number => selectSyncProgress(state).outdated;

/** How fresh the data is, at its oldest; `null` while there is none. */
export function selectDataTime(state: RootState): number | null {
    const { total, missing } = selectSyncProgress(state);
    return missing === total ? null : (state.sync.syncedAt ?? state.sync.listedAt);
}

export function selectSyncStatus(state: RootState): SyncStatus {
    const { online, running, outage, listedAt } = state.sync;
    const { waiting, failed } = selectSyncProgress(state);
    if (!online) return 'offline';
    if (outage) return running ? 'checking' : 'outage';
    if (waiting > 0) return 'downloading';
    if (running || listedAt === null) return 'checking';
    return failed > 0 ? 'failed' : 'upToDate';
}
