import { leagueListSchema, type LeagueList } from '@football-filter/shared';
import { z } from 'zod';
import type { HeldLeague } from '@/services/footballLibrary';
import { readStored, writeStored } from '@/services/storage';
import type { AppThunk } from '../store';
import { setbackSchema, type Setback } from './setbacks';
import { NOT_DOWNLOADED, syncChanged, type LeagueDownload } from './syncSlice';

export const LEDGER_KEY = 'sync';

/**
 * What the backend last listed, and what has failed since. What the phone holds is read from the rows themselves, so the two
 * need never be written together: whatever a kill leaves behind, their difference is the work still to do.
 */
const ledgerSchema = z.object({
    list: leagueListSchema,
    listedAt: z.number().nullable(),
    syncedAt: z.number().nullable(),
    setbacks: z.record(z.string(), setbackSchema),
});
export type Ledger = z.infer<typeof ledgerSchema>;

function ledgerFromRows(held: HeldLeague[]): Ledger {
    const sample = held.length > 0 && held.every(({ data }) => data.sample);
    const syncedAt = held.length > 0 ? Math.max(...held.map((league) => league.syncedAt)) : null;
    return { list: { sample, leagues: [] }, listedAt: null, syncedAt, setbacks: {} };
}

/** Only a list from the backend drops a league, so one that the ledger has no word of stays listed. */
function withUnlisted({ sample, leagues }: LeagueList, held: HeldLeague[]): LeagueList {
    const listed = new Set(leagues.map(({ id }) => id));
    const unlisted = held.filter(({ id }) => !listed.has(id)).map(({ data, version }) => ({ ...data.league, version }));
    return { sample, leagues: [...leagues, ...unlisted] };
}

function restoredDownload(version: string, held?: HeldLeague, setback?: Setback): LeagueDownload {
    const download = held ? { ...NOT_DOWNLOADED, heldVersion: held.version, lastSyncedAt: held.syncedAt } : NOT_DOWNLOADED;
    if (setback) return { ...download, syncState: 'failed', setback };
    return held?.version === version ? { ...download, syncState: 'ready' } : download;
}

export const restoreLeagues =
    (): AppThunk =>
    async (dispatch, _getState, { football, network }) => {
        const [stored, { held: rows, problem }, online] = await Promise.all([
            readStored(LEDGER_KEY, ledgerSchema),
            football.open(),
            network.isOnline(),
        ]);
        const { setbacks, ...ledger } = stored ?? ledgerFromRows(rows);
        const isOfThisWorld = ({ data }: HeldLeague): boolean => data.sample === ledger.list.sample;
        await football.drop((league) => !isOfThisWorld(league));

        const held = rows.filter(isOfThisWorld);
        const heldById = new Map(held.map((league) => [league.id, league]));
        const list = withUnlisted(ledger.list, held);
        const downloads = Object.fromEntries(
            list.leagues.map(({ id, version }) => [id, restoredDownload(version, heldById.get(id), setbacks[id])])
        );
        dispatch(syncChanged({ ...ledger, list, downloads, online, storageProblem: problem, stopped: false }));
    };

/** A ledger that cannot be written costs no more than some repeated requests after the next start. */
export const saveLedger = (): AppThunk => async (_dispatch, getState) => {
    const { list, listedAt, syncedAt, downloads, storageProblem } = getState().sync;
    // The ledger belongs to the tab that has the database.
    if (storageProblem === 'otherTab') return;
    const setbacks = Object.fromEntries(Object.entries(downloads).flatMap(([id, { setback }]) => (setback ? [[id, setback]] : [])));
    await writeStored(LEDGER_KEY, { list, listedAt, syncedAt, setbacks } satisfies Ledger).catch(() => undefined);
};
