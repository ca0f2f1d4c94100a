import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { isOver } from '@/services/following/matchProgress';
import { readStored, writeStored } from '@/services/storage';
import { selectFavourites, selectMatchesWithBell } from '../favourites/favouritesSlice';
import { storeFavourite } from '../favourites/storeFavourite';
import type { AppThunk } from '../store';
import { accountChanged } from './accountSlice';

// Stars belong to the phone, and bells to an account. The favourites carry the bells of whoever is signed in, and those of
// everyone else are set aside until they sign in again.

const STORAGE_KEY = 'bells';

/** Match ids. */
const setAsideSchema = z.object({ withBell: z.array(z.string()), knownToServer: z.array(z.string()) });
type SetAside = z.infer<typeof setAsideSchema>;

/** An account is named by its server and e-mail address. */
const bellOwnersSchema = z.object({
    owner: z.string().nullable(),
    /** The last owner's session ended without a sign-out, while bells were on. */
    lost: z.boolean(),
    setAside: z.record(z.string(), setAsideSchema),
});

/** How the last session ended, if it has. */
export type SessionEnd = 'signedOut' | 'expired' | 'erased';

const turns = new Mutex();

const currentBells =
    (): AppThunk<SetAside> =>
    (_dispatch, getState, { outbox }) => {
        return {
            withBell: selectMatchesWithBell(getState()).map(({ id }) => id),
            knownToServer: [...new Set([...Object.keys(getState().favourites), ...outbox.matchIds])],
        };
    };

const setBellsTo =
    (matchIds: string[]): AppThunk =>
    async (dispatch, getState) => {
        const withBell = new Set(matchIds);
        const wrong = selectFavourites(getState()).filter(({ match, notify }) => notify !== withBell.has(match.id));
        await Promise.all(wrong.map((each) => dispatch(storeFavourite(each.match.id, { ...each, notify: !each.notify }))));
    };

/** Queues the stars as they are now, and the removal of those that went while the account was signed out. */
const queueAllFavourites =
    (knownToServer: string[]): AppThunk =>
    (_dispatch, getState, { outbox }) => {
        const gone = knownToServer.filter((matchId) => !(matchId in getState().favourites));
        const open = selectFavourites(getState()).filter(({ match }) => !isOver(match));
        return outbox.add([
            ...gone.map((matchId) => ({ matchId, choice: null })),
            ...open.map(({ match, notify }) => ({ matchId: match.id, choice: { notify } })),
        ]);
    };

/** Gives the bells to whoever is signed in now, or to nobody. It can be repeated safely. */
export const handOverBells =
    (end: SessionEnd = 'expired'): AppThunk =>
    (dispatch, _getState, { server, session, outbox }) =>
        turns.runExclusive(async () => {
            const stored = await readStored(STORAGE_KEY, bellOwnersSchema);
            const owner = session.email && `${server.address} ${session.email}`;
            if (owner === (stored?.owner ?? null)) return void (stored?.lost && dispatch(accountChanged({ expired: true })));

            const before = dispatch(currentBells());
            const setAside = { ...stored?.setAside };
            if (stored?.owner && end !== 'erased') setAside[stored.owner] = before;
            // Version 1.1 named no owner, so its bells go to the first account that is seen.
            const theirs = stored ? setAside[owner ?? ''] : before;
            delete setAside[owner ?? ''];

            const lost = owner === null && end === 'expired' && before.withBell.length > 0;
            if (lost) dispatch(accountChanged({ expired: true }));
            await writeStored(STORAGE_KEY, { owner, lost, setAside } satisfies z.infer<typeof bellOwnersSchema>);
            await Promise.all([outbox.clear(), dispatch(setBellsTo(theirs?.withBell ?? []))]);
            if (owner) await dispatch(queueAllFavourites(theirs?.knownToServer ?? []));
        });
