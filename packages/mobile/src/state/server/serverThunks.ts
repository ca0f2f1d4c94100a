import { leaveSession } from '../account/exchange';
import type { AppThunk } from '../store';
import { syncAnew } from '../sync/syncService';

/** Rejects with a `BackendFailure`, and changes nothing, unless a backend answers there. Filters and stars stay. */
export const changeServer =
    (address: string): AppThunk =>
    async (dispatch, _getState, { server, session }) => {
        await server.check(address);
        const before = server.address;
        if (address === before) return;

        await dispatch(leaveSession('signedOut'));
        await dispatch(syncAnew(() => server.moveTo(address)));
        // The old server gets one call to end the session. If it is gone, the session expires there by itself.
        session.revokeAbandoned(before).catch(() => undefined);
    };
