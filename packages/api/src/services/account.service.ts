import type { Credentials } from '@football-filter/shared';
import bcrypt from 'bcrypt';
import type { Database } from '../db/database';
import { HttpError } from './httpError';
import type { SessionService } from './session.service';

const BCRYPT_COST = 11;

/** Matches no password. Checking against it makes an unknown address take as long as a wrong password. */
const DECOY_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(60, '.');

export interface AccountService {
    /** Both give the token of a new session. */
    signUp(credentials: Credentials): Promise<string>;
    signIn(credentials: Credentials): Promise<string>;
    /** Deletes the account with its sessions, devices, favourites and events. */
    erase(accountId: string): Promise<void>;
}

export function createAccountService(database: Database, sessions: SessionService): AccountService {
    return {
        async signUp({ email, password }) {
            const [account] = await database.query<{ id: string }>(
                'INSERT INTO accounts (email, password_hash) VALUES ($1, $2) ON CONFLICT (email) DO NOTHING RETURNING id',
                [email, await bcrypt.hash(password, BCRYPT_COST)]
            );
            if (!account) throw new HttpError('emailTaken', 'This e-mail address already has an account.');
            return sessions.open(account.id);
        },

        async signIn({ email, password }) {
            const [account] = await database.query<{ id: string; hash: string } | undefined>(
                'SELECT id, password_hash AS hash FROM accounts WHERE email = $1',
                [email]
            );
            const matches = await bcrypt.compare(password, account?.hash ?? DECOY_HASH);
            if (!account || !matches) throw new HttpError('wrongCredentials', 'The e-mail address or the password is wrong.');
            return sessions.open(account.id);
        },

        async erase(accountId) {
            await database.query('DELETE FROM accounts WHERE id = $1', [accountId]);
        },
    };
}
