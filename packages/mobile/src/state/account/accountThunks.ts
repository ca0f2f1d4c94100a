import { credentialsSchema, type Credentials } from '@football-filter/shared';
import { hasErrorCode } from '@/services/following/accountClient';
import { osNotifications, type NotificationPermission } from '@/services/push/osNotifications';
import { restoreFavourites } from '../favourites/storeFavourite';
import type { AppThunk } from '../store';
import { accountChanged } from './accountSlice';
import { handOverBells } from './bells';
import { exchangeWithBackend, leaveSession } from './exchange';

export type WayIn = 'signIn' | 'signUp';

/** The server, the session and the favourites, which only make sense together. */
export const restoreAccount =
    (): AppThunk =>
    async (dispatch, _getState, { server, session, outbox }) => {
        await Promise.all([server.restore(), session.restore(), outbox.restore(), dispatch(restoreFavourites())]);
        dispatch(accountChanged({ email: session.email }));
        await dispatch(handOverBells()).catch(() => undefined);
    };

export const readPermission = (): AppThunk => async (dispatch) => {
    dispatch(accountChanged({ permission: await osNotifications.permission() }));
};

export const askPermission = (): AppThunk<Promise<NotificationPermission>> => async (dispatch) => {
    const permission = await osNotifications.askPermission();
    dispatch(accountChanged({ permission }));
    return permission;
};

/** Rejects with a `BackendFailure`. Once in, the account has its bells back, and is sent the matches still to be played. */
export const enterAccount =
    (way: WayIn, typed: Credentials): AppThunk =>
    async (dispatch, _getState, { server, accounts, session, push }) => {
        const credentials = credentialsSchema.parse(typed);
        const { address } = server;
        const token = await accounts[way](credentials);

        // A phone that cannot store these still has them in memory, for as long as the app runs.
        await Promise.allSettled([session.begin(token, credentials.email, address), dispatch(handOverBells())]);
        await push.deliver().catch(() => undefined);
        dispatch(accountChanged({ email: session.email, expired: false }));
        void dispatch(exchangeWithBackend());
    };

export const signOut = (): AppThunk => async (dispatch) => {
    await dispatch(leaveSession('signedOut'));
    void dispatch(exchangeWithBackend());
};

/** Rejects with a `BackendFailure`, and then the account is still there. */
export const eraseAccount =
    (): AppThunk =>
    async (dispatch, _getState, { accounts }) => {
        try {
            await accounts.erase();
        } catch (error) {
            if (hasErrorCode(error, 'unauthorized')) await dispatch(leaveSession('expired'));
            throw error;
        }
        await dispatch(leaveSession('erased'));
        void dispatch(exchangeWithBackend());
    };
