import { randomUUID } from 'expo-crypto';
import type { AccountClient } from '../following/accountClient';
import type { SessionKeeper } from '../following/sessionKeeper';
import type { PushService } from './pushService';

/** The local version, which also hears from the backend of each kick-off and full time. */
export function createBackendPush(local: PushService, client: AccountClient, session: SessionKeeper): PushService {
    let registeredSession: string | null = null;
    return {
        ...local,

        async registerDevice() {
            const { token } = session;
            await local.registerDevice();
            if (token === registeredSession) return;
            // There is no push vendor to issue a token, so the device makes its own.
            await client.registerDevice(randomUUID());
            registeredSession = token;
        },

        async collect() {
            const events = await client.events();
            await local.deliver(events.map(({ match }) => match));
            // Acknowledged last: whatever fails before this, the events come again.
            if (events.length > 0) await client.acknowledge(events.map(({ id }) => id));
        },
    };
}
