import { isRefusal } from '@/services/following/accountClient';
import { selectRingingMatches } from '../favourites/favouritesSlice';
import type { AppThunk } from '../store';
import { selectIsOffline } from '../sync/selectors';
import { accountChanged } from './accountSlice';
import { handOverBells, type SessionEnd } from './bells';

/** Lets go of the session on this phone and cancels its notifications. None of it needs the network. */
export const leaveSession =
    (end: SessionEnd): AppThunk =>
    async (dispatch, _getState, { session, push }) => {
        dispatch(accountChanged({ email: null, expired: end === 'expired' }));
        await Promise.allSettled([session.abandon(), dispatch(handOverBells(end)), push.deliver()]);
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
            if (selectRingingMatches(getState()).length > 0) await push.collect();
        } catch (error) {
            // The refusal may be about a session that the user has left meanwhile.
            if (isRefusal(error, 'unauthorized') && session.token === token) await dispatch(leaveSession('expired'));
        }
    };
