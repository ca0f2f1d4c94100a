import { createHash, randomBytes } from 'node:crypto';
import { DAY, type Clock } from '@football-filter/shared';
import type { Database } from '../db/database';

/** Counted from the last day of use. */
const SESSION_LIFETIME = 90 * DAY;

export interface Session {
    id: string;
    accountId: string;
}

export interface SessionService {
    /** Gives the new session's token. Only its hash is stored. */
    open(accountId: string): Promise<string>;
    /** The session that this token opens, if any. Using it keeps it alive. */
    resume(token: string): Promise<Session | undefined>;
    /** Deletes the session with its device and its waiting events. */
    end(session: Session): Promise<void>;
}

function digestOf(token: string): string {
    return createHash('sha256').update(token).digest('hex');
}

export function createSessionService(database: Database, clock: Clock): SessionService {
    const expiry = (): Date => new Date(clock() + SESSION_LIFETIME);
    return {
        async open(accountId) {
            const token = randomBytes(32).toString('base64url');
            await database.query('INSERT INTO sessions (account_id, token_hash, expires_at) VALUES ($1, $2, $3)', [
                accountId,
                digestOf(token),
                expiry(),
            ]);
            return token;
        },

        async resume(token) {
            // Renewed once a day, so that a phone's polling does not write.
            const [session] = await database.query<Session>(
                `WITH found AS (SELECT id, account_id, expires_at FROM sessions WHERE token_hash = $1 AND expires_at > $2),
                      renewed AS (UPDATE sessions SET expires_at = $3 FROM found
                                  WHERE sessions.id = found.id AND found.expires_at < $3::timestamptz - interval '1 day')
                 SELECT id, account_id AS "accountId" FROM found`,
                [digestOf(token), new Date(clock()), expiry()]
            );
            return session;
        },

        async end({ id }) {
            await database.query('DELETE FROM sessions WHERE id = $1', [id]);
        },
    };
}
