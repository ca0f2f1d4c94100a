import { z } from 'zod';
import { isRefusal, type AccountClient } from './accountClient';
import { secureStorage } from './secureStorage';

const sessionsSchema = z.object({
    current: z.object({ token: z.string(), email: z.string() }).nullable(),
    /** Tokens that were signed out of, and that the backend has not yet been told to end. */
    abandoned: z.array(z.string()),
});
type Sessions = z.infer<typeof sessionsSchema>;

const NO_SESSIONS: Sessions = { current: null, abandoned: [] };

/** Holds the session in memory and in the keychain, and nowhere else. */
export class SessionKeeper {
    private sessions = NO_SESSIONS;

    constructor(private readonly client: AccountClient) {}

    get token(): string | null {
        return this.sessions.current?.token ?? null;
    }

    /** Gives the address that is signed in. A keychain that cannot be read leaves the app usable without an account. */
    async restore(): Promise<string | null> {
        this.sessions = await secureStorage
            .read()
            .then((text) => (text === null ? this.sessions : sessionsSchema.parse(JSON.parse(text))))
            .catch(() => this.sessions);
        return this.sessions.current?.email ?? null;
    }

    begin(token: string, email: string): Promise<void> {
        return this.change({ current: { token, email } });
    }

    /** Works offline: the token is set aside for `revokeAbandoned`. */
    abandon(): Promise<void> {
        const { current, abandoned } = this.sessions;
        return this.change({ current: null, abandoned: current ? [...abandoned, current.token] : abandoned });
    }

    async revokeAbandoned(): Promise<void> {
        for (const token of this.sessions.abandoned) {
            await this.client.signOut(token).catch((error) => (isRefusal(error, 'unauthorized') ? null : Promise.reject(error)));
            await this.change({ abandoned: this.sessions.abandoned.filter((other) => other !== token) });
        }
    }

    private change(change: Partial<Sessions>): Promise<void> {
        this.sessions = { ...this.sessions, ...change };
        return secureStorage.write(JSON.stringify(this.sessions));
    }
}
