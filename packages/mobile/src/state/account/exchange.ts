import { isRefusal } from '@/services/following/accountClient';
import { selectAwaitsUpdates } from '../favourites/favouritesSlice';
import type { AppThunk } from '../store';
import { selectIsOffline } from '../sync/selectors';
import { accountChanged } from './accountSlice';

/** Lets go of the session on this phone and cancels its notifications. None of it needs the network. */
export const leaveSession =
    ({ expired }: { expired: boolean }): AppThunk =>
    async (dispatch, _getState, { session, outbox, push }) => {
        dispatch(accountChanged({ email: null, expired }));
        await Promise.allSettled([session.abandon(), outbox.clear(), push.deliver()]);
    };

/** Says what the backend has yet to hear, and fetches what it holds for this phone. What fails waits for the next time. */
export const exchangeWithBackend =
    (): AppThunk =>
    async (dispatch, getState, { session, outbox, push }) => {
        if (selectIsOffline(getState())) return;
        const { token } = session;
        try {
            await session.revokeAbandoned();
            if (!token) return;
            await push.registerDevice();
            await outbox.flush();
            if (selectAwaitsUpdates(getState())) await push.collect();
        } catch (error) {
            // The refusal may be about a session that the user has left meanwhile.
            if (isRefusal(error, 'unauthorized') && session.token === token) await dispatch(leaveSession({ expired: true }));
        }
    };
