import { MAX_FAVOURITES, type Clock, type FavouriteChoice } from '@football-filter/shared';
import type { Database, Queryable } from '../db/database';
import { HttpError } from './httpError';
import type { Session } from './session.service';

/**
 * Both calls can be repeated safely. A bell is one session's wish to be notified of a favourite. Both calls delete the waiting events
 * that the account no longer wants, but neither turns off the bell of another session.
 */
export interface FavouriteService {
    put(session: Session, matchId: string, choice: FavouriteChoice): Promise<void>;
    remove(session: Session, matchId: string): Promise<void>;
}

/** Without the lock, two calls at once could exceed `MAX_FAVOURITES`, or each see the other's bell as still on. */
async function lockAccount(transaction: Queryable, { accountId }: Session): Promise<void> {
    const accounts = await transaction.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [accountId]);
    if (accounts.length === 0) throw new HttpError('unauthorized', 'The account has been deleted.');
}

async function checkFavouriteLimit(transaction: Queryable, { accountId }: Session, matchId: string): Promise<void> {
    const [{ others }] = await transaction.query<{ others: number }>(
        'SELECT count(*) AS others FROM favourites WHERE account_id = $1 AND match_id <> $2',
        [accountId, matchId]
    );
    if (others >= MAX_FAVOURITES) throw new HttpError('tooLarge', `An account holds at most ${MAX_FAVOURITES} favourites.`);
}

async function turnBellOn(transaction: Queryable, { id }: Session, matchId: string): Promise<void> {
    await transaction.query(
        'INSERT INTO bells SELECT id, account_id, $2 FROM sessions WHERE id = $1 FOR KEY SHARE ON CONFLICT DO NOTHING',
        [id, matchId]
    );
}

/** Turns this session's bell off, and says whether that leaves none on. */
async function turnBellOff(transaction: Queryable, { id, accountId }: Session, matchId: string): Promise<boolean> {
    await transaction.query('DELETE FROM bells WHERE session_id = $1 AND match_id = $2', [id, matchId]);
    const left = await transaction.query('SELECT FROM bells WHERE account_id = $1 AND match_id = $2', [accountId, matchId]);
    return left.length === 0;
}

export function createFavouriteService(database: Database, clock: Clock): FavouriteService {
    return {
        put: (session, matchId, { notify }) =>
            database.transaction(async (transaction) => {
                await lockAccount(transaction, session);
                await checkFavouriteLimit(transaction, session, matchId);
                if (!notify && !(await turnBellOff(transaction, session, matchId))) return;

                const key = [session.accountId, matchId];
                await transaction.query(
                    `INSERT INTO favourites (account_id, match_id, notify, starred_at) VALUES ($1, $2, $3, $4)
                     ON CONFLICT (account_id, match_id) DO UPDATE SET notify = excluded.notify`,
                    [...key, notify, new Date(clock())]
                );
                if (notify) await turnBellOn(transaction, session, matchId);
                else await transaction.query('DELETE FROM match_events WHERE account_id = $1 AND match_id = $2', key);
            }),

        remove: (session, matchId) =>
            database.transaction(async (transaction) => {
                await lockAccount(transaction, session);
                if (!(await turnBellOff(transaction, session, matchId))) return;
                await transaction.query('DELETE FROM favourites WHERE account_id = $1 AND match_id = $2', [
                    session.accountId,
                    matchId,
                ]);
            }),
    };
}
