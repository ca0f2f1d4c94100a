import { MAX_FAVOURITES, type Clock, type FavouriteChoice } from '@football-filter/shared';
import type { Database } from '../../db/database';
import { Refusal } from '../../middleware/refusal';

/** Both calls can be repeated safely. Either takes back the events that the account no longer wants. */
export interface FavouriteService {
    put(accountId: string, matchId: string, choice: FavouriteChoice): Promise<void>;
    remove(accountId: string, matchId: string): Promise<void>;
}

export function createFavouriteService(database: Database, clock: Clock): FavouriteService {
    return {
        put: (accountId, matchId, { notify }) =>
            database.transaction(async (transaction) => {
                const key = [accountId, matchId];
                // An account's calls take turns, so that two at once cannot both take the last place.
                const accounts = await transaction.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [accountId]);
                if (accounts.length === 0) throw new Refusal('unauthorized', 'The account has been deleted.');

                const [{ others }] = await transaction.query<{ others: number }>(
                    'SELECT count(*) AS others FROM favourites WHERE account_id = $1 AND match_id <> $2',
                    key
                );
                if (others >= MAX_FAVOURITES) throw new Refusal('tooLarge', `An account holds ${MAX_FAVOURITES} favourites.`);

                await transaction.query(
                    `INSERT INTO favourites (account_id, match_id, notify, starred_at) VALUES ($1, $2, $3, $4)
                     ON CONFLICT (account_id, match_id) DO UPDATE SET notify = excluded.notify`,
                    [...key, notify, new Date(clock())]
                );
                if (!notify) await transaction.query('DELETE FROM match_events WHERE account_id = $1 AND match_id = $2', key);
            }),

        async remove(accountId, matchId) {
            await database.query('DELETE FROM favourites WHERE account_id = $1 AND match_id = $2', [accountId, matchId]);
        },
    };
}
