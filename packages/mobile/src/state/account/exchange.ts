import { hasErrorCode } from '@/services/following/accountClient';
import { selectMatchesWithBell } from '../favourites/favouritesSlice';
import type { AppThunk } from '../store';
import { selectIsOffline } from '../sync/selectors';
import { accountChanged } from './accountSlice';
import { handOverBells, type SessionEnd } from './bells';

/** Ends the session on this phone and cancels its notifications. None of it needs the network. */
export const leaveSession =
    (end: SessionEnd): AppThunk =>
    async (dispatch, _getState, { session, push }) => {
        dispatch(accountChanged({ email: null, expired: end === 'expired' }));
        await Promise.allSettled([session.abandon(), dispatch(handOverBells(end)), push.deliver()]);
    };

/** Sends the queued changes to the backend, and fetches this phone's events. What fails waits for the next time. */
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
            if (selectMatchesWithBell(getState()).length > 0) await push.collect();
        } catch (error) {
            // The error may be about a session that the user has left meanwhile.
            if (hasErrorCode(error, 'unauthorized') && session.token === token) await dispatch(leaveSession('expired'));
        }
    };
