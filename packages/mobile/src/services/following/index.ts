import type { Clock } from '@football-filter/shared';
import type { AxiosInstance } from 'axios';
import { setTokenSource } from '../http';
import { createBackendPush } from '../push/backendPush';
import { createLocalPush } from '../push/localPush';
import type { PushService } from '../push/pushService';
import { createAccountClient, type AccountClient } from './accountClient';
import { Outbox } from './outbox';
import { SessionKeeper } from './sessionKeeper';

export interface FollowingServices {
    accounts: AccountClient;
    session: SessionKeeper;
    outbox: Outbox;
    push: PushService;
}

export function createFollowingServices(http: AxiosInstance, clock: Clock, pushVersion: 'local' | 'backend'): FollowingServices {
    const accounts = createAccountClient(http);
    const session = new SessionKeeper(accounts);
    setTokenSource(() => session.token);

    const localPush = createLocalPush(session, clock);
    const push = pushVersion === 'local' ? localPush : createBackendPush(localPush, accounts, session);
    return { accounts, session, outbox: new Outbox(accounts), push };
}
