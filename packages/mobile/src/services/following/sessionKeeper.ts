import { z } from 'zod';
import type { Server } from '../server';
import { hasErrorCode, type AccountClient } from './accountClient';
import { secureStorage } from './secureStorage';

/** A token is only ever sent to the server that gave it. Version 1.1 stored none, and knew only the built-in one. */
const sessionsSchema = z.object({
    server: z.string().optional(),
    current: z.object({ token: z.string(), email: z.string() }).nullable(),
    /** Tokens that were signed out of, and that the backend has not yet been told to end. */
    abandoned: z.array(z.string()),
});
type Sessions = z.infer<typeof sessionsSchema>;

const NO_SESSIONS: Sessions = { current: null, abandoned: [] };

/** Holds the session in memory and in the keychain, and nowhere else. */
export class SessionKeeper {
    private stored = NO_SESSIONS;

    constructor(
        private readonly client: AccountClient,
        private readonly server: Server
    ) {}

    get token(): string | null {
        return this.tokenFor(this.server.address);
    }

    get email(): string | null {
        return this.sessionsAt(this.server.address).current?.email ?? null;
    }

    tokenFor(address: string): string | null {
        return this.sessionsAt(address).current?.token ?? null;
    }

    /** A keychain that cannot be read leaves the app usable without an account. */
    async restore(): Promise<void> {
        this.stored = await secureStorage
            .read()
            .then((text) => (text === null ? this.stored : sessionsSchema.parse(JSON.parse(text))))
            .catch(() => this.stored);
    }

    begin(token: string, email: string, address = this.server.address): Promise<void> {
        return this.change(address, { current: { token, email } });
    }

    /** Works offline: the token is set aside for `revokeAbandoned`. */
    abandon(): Promise<void> {
        const { address } = this.server;
        const { current, abandoned } = this.sessionsAt(address);
        return this.change(address, { current: null, abandoned: current ? [...abandoned, current.token] : abandoned });
    }

    /** Also at a server that the app has just left. */
    async revokeAbandoned(address = this.server.address): Promise<void> {
        for (const token of this.sessionsAt(address).abandoned) {
            await this.client
                .signOut(token, address)
                .catch((error) => (hasErrorCode(error, 'unauthorized') ? null : Promise.reject(error)));
            const { abandoned } = this.sessionsAt(address);
            if (abandoned.includes(token)) await this.change(address, { abandoned: abandoned.filter((other) => other !== token) });
        }
    }

    private sessionsAt(address: string): Sessions {
        return (this.stored.server ?? this.server.builtInAddress) === address ? this.stored : NO_SESSIONS;
    }

    private change(address: string, change: Partial<Sessions>): Promise<void> {
        this.stored = { ...this.sessionsAt(address), ...change, server: address };
        return secureStorage.write(JSON.stringify(this.stored));
    }
}
