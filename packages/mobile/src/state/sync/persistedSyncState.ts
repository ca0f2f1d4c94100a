import { leagueListSchema, type LeagueList } from '@football-filter/shared';
import { z } from 'zod';
import type { HeldLeague } from '@/services/footballLibrary';
import { readStored, writeStored } from '@/services/storage';
import type { AppThunk } from '../store';
import { retryStateSchema, type RetryState } from './retryState';
import { NOT_DOWNLOADED, syncChanged, type LeagueDownload } from './syncSlice';

export const SYNC_STATE_KEY = 'sync';

/**
 * What the backend last listed, and what has failed since. What the phone holds is read from the rows themselves, so the two
 * need never be written together: whatever a kill leaves behind, their difference is the work still to do.
 */
const persistedSyncSchema = z.object({
    list: leagueListSchema,
    listedAt: z.number().nullable(),
    syncedAt: z.number().nullable(),
    setbacks: z.record(z.string(), retryStateSchema),
});
export type PersistedSyncState = z.infer<typeof persistedSyncSchema>;

function syncStateFromRows(held: HeldLeague[]): PersistedSyncState {
    const sample = held.length > 0 && held.every(({ data }) => data.sample);
    const syncedAt = held.length > 0 ? Math.max(...held.map((league) => league.syncedAt)) : null;
    return { list: { sample, leagues: [] }, listedAt: null, syncedAt, setbacks: {} };
}

/** Only a list from the backend drops a league, so one that the persisted state lacks stays listed. */
function withUnlisted({ sample, leagues }: LeagueList, held: HeldLeague[]): LeagueList {
    const listed = new Set(leagues.map(({ id }) => id));
    const unlisted = held.filter(({ id }) => !listed.has(id)).map(({ data, version }) => ({ ...data.league, version }));
    return { sample, leagues: [...leagues, ...unlisted] };
}

function restoredDownload(version: string, held?: HeldLeague, retryState?: RetryState): LeagueDownload {
    const download = held ? { ...NOT_DOWNLOADED, heldVersion: held.version, lastSyncedAt: held.syncedAt } : NOT_DOWNLOADED;
    if (retryState) return { ...download, syncState: 'failed', retryState };
    return held?.version === version ? { ...download, syncState: 'ready' } : download;
}

/** The leagues' names and whether they are invented, which is all that the first screen says of them. */
export const restoreLeagueList = (): AppThunk => async (dispatch) => {
    const stored = await readStored(SYNC_STATE_KEY, persistedSyncSchema);
    if (stored) dispatch(syncChanged({ list: stored.list }));
};

export const restoreLeagues =
    (): AppThunk =>
    async (dispatch, _getState, { football, network }) => {
        const [stored, { held: rows, problem }, online] = await Promise.all([
            readStored(SYNC_STATE_KEY, persistedSyncSchema),
            football.open(),
            network.isOnline(),
        ]);
        const { setbacks, ...persisted } = stored ?? syncStateFromRows(rows);
        const isOfThisWorld = ({ data }: HeldLeague): boolean => data.sample === persisted.list.sample;
        await football.drop((league) => !isOfThisWorld(league));

        const held = rows.filter(isOfThisWorld);
        const heldById = new Map(held.map((league) => [league.id, league]));
        const list = withUnlisted(persisted.list, held);
        const downloads = Object.fromEntries(
            list.leagues.map(({ id, version }) => [id, restoredDownload(version, heldById.get(id), setbacks[id])])
        );
        dispatch(syncChanged({ ...persisted, list, downloads, online, storageProblem: problem, stopped: false, opened: true }));
    };

/** A state that cannot be written costs no more than some repeated requests after the next start. */
export const persistSyncState = (): AppThunk => async (_dispatch, getState) => {
    const { list, listedAt, syncedAt, downloads, storageProblem } = getState().sync;
    // The persisted state belongs to the tab that has the database.
    if (storageProblem === 'otherTab') return;
    const setbacks = Object.fromEntries(
        Object.entries(downloads).flatMap(([id, { retryState }]) => (retryState ? [[id, retryState]] : []))
    );
    await writeStored(SYNC_STATE_KEY, { list, listedAt, syncedAt, setbacks } satisfies PersistedSyncState).catch(() => undefined);
};
