import type { Clock } from '@football-filter/shared';
import type { AxiosInstance } from 'axios';
import { sendTokens } from '../http';
import { createBackendPush } from '../push/backendPush';
import { createLocalPush } from '../push/localPush';
import type { PushService } from '../push/pushService';
import { Server } from '../server';
import { createAccountClient, type AccountClient } from './accountClient';
import { Outbox } from './outbox';
import { SessionKeeper } from './sessionKeeper';

export interface FollowingServices {
    server: Server;
    accounts: AccountClient;
    session: SessionKeeper;
    outbox: Outbox;
    push: PushService;
}

export function createFollowingServices(http: AxiosInstance, clock: Clock, pushVersion: 'local' | 'backend'): FollowingServices {
    const server = new Server(http);
    const accounts = createAccountClient(http);
    const session = new SessionKeeper(accounts, server);
    sendTokens(http, (address) => session.tokenFor(address));

    const localPush = createLocalPush(session, clock);
    const push = pushVersion === 'local' ? localPush : createBackendPush(localPush, accounts, session);
    return { server, accounts, session, outbox: new Outbox(accounts), push };
}
