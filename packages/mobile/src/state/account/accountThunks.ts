import { credentialsSchema, type Credentials } from '@football-filter/shared';
import { isRefusal } from '@/services/following/accountClient';
import { isOver } from '@/services/following/matchProgress';
import { osNotifications, type NotificationPermission } from '@/services/push/osNotifications';
import { selectFavourites } from '../favourites/favouritesSlice';
import { storeFavourite } from '../favourites/favouriteThunks';
import type { AppThunk } from '../store';
import { accountChanged } from './accountSlice';
import { exchangeWithBackend, leaveSession } from './exchange';

export type WayIn = 'signIn' | 'signUp';

export const restoreAccount =
    (): AppThunk =>
    async (dispatch, _getState, { session, outbox }) => {
        const [email] = await Promise.all([session.restore(), outbox.restore()]);
        dispatch(accountChanged({ email }));
    };

export const readPermission = (): AppThunk => async (dispatch) => {
    dispatch(accountChanged({ permission: await osNotifications.permission() }));
};

export const askPermission = (): AppThunk<Promise<NotificationPermission>> => async (dispatch) => {
    const permission = await osNotifications.askPermission();
    dispatch(accountChanged({ permission }));
    return permission;
};

/** Rejects with a `BackendFailure`. Once in, the matches still to be played are sent to the account. */
export const enterAccount =
    (way: WayIn, typed: Credentials): AppThunk =>
    async (dispatch, getState, { accounts, session, outbox, push }) => {
        const credentials = credentialsSchema.parse(typed);
        const token = await accounts[way](credentials);
        const changes = selectFavourites(getState())
            .filter(({ match }) => !isOver(match))
            .map(({ match, notify }) => ({ matchId: match.id, choice: { notify } }));

        // A phone that cannot store these still has them in memory, for as long as the app runs.
        await Promise.allSettled([session.begin(token, credentials.email), outbox.add(changes), push.deliver()]);
        dispatch(accountChanged({ email: credentials.email, expired: false }));
        void dispatch(exchangeWithBackend());
    };

/** The stars stay and the bells go off, so that whoever signs in next starts with none. */
export const signOut = (): AppThunk => async (dispatch, getState) => {
    const ringing = selectFavourites(getState()).filter(({ notify }) => notify);
    const silenced = ringing.map((favourite) => dispatch(storeFavourite(favourite.match.id, { ...favourite, notify: false })));
    await Promise.all([...silenced, dispatch(leaveSession({ expired: false }))]);
    void dispatch(exchangeWithBackend());
};

/** Rejects with a `BackendFailure`, and then the account is still there. */
export const eraseAccount =
    (): AppThunk =>
    async (dispatch, _getState, { accounts }) => {
        try {
            await accounts.erase();
        } catch (error) {
            if (isRefusal(error, 'unauthorized')) await dispatch(leaveSession({ expired: true }));
            throw error;
        }
        await dispatch(signOut());
    };
