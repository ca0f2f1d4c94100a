import { MAX_FAVOURITES, type MatchSummary } from '@football-filter/shared';
import type { Favourite } from '@/services/following/favouriteStorage';
import { isSameMatch, withLiveUpdate } from '@/services/following/matchProgress';
import { exchangeWithBackend } from '../account/exchange';
import { selectFreshest } from '../live/liveSlice';
import type { AppThunk } from '../store';
import { selectFavourite, selectFavourites } from './favouritesSlice';
import { storeFavourite } from './storeFavourite';

export type FavouriteProblem = 'tooMany' | 'storageFailed';
type FavouriteThunk = AppThunk<Promise<FavouriteProblem | null>>;

/** The match minute is not stored: it is stale after a restart, and would mean a write each minute. */
const copyOf = (match: MatchSummary): MatchSummary => ({ ...match, minute: null });

/** The user's own change, which the notifications and the backend then follow. Without a favourite, it unstars. */
export const changeFavourite =
    (matchId: string, favourite?: Favourite): FavouriteThunk =>
    async (dispatch, getState, { session, outbox, push }) => {
        if (!(await dispatch(storeFavourite(matchId, favourite)))) return 'storageFailed';
        if (!session.token) return null;

        const notify = selectFavourite(getState(), matchId)?.notify;
        const choice = notify === undefined ? null : { notify };
        await Promise.allSettled([push.setNotify(matchId, notify === true), outbox.add([{ matchId, choice }])]);
        void dispatch(exchangeWithBackend());
        return null;
    };

export const starMatch =
    (match: MatchSummary): FavouriteThunk =>
    async (dispatch, getState, { clock }) => {
        if (selectFavourites(getState()).length >= MAX_FAVOURITES) return 'tooMany';
        const favourite = { match: copyOf(selectFreshest(getState(), match)), starredAt: clock(), notify: false };
        return dispatch(changeFavourite(match.id, favourite));
    };

export const setBell =
    (matchId: string, notify: boolean): FavouriteThunk =>
    async (dispatch, getState) => {
        const favourite = selectFavourite(getState(), matchId);
        return favourite ? dispatch(changeFavourite(matchId, { ...favourite, notify })) : null;
    };

/** A failure is ignored, since notifications are worked out again every minute. */
export const renewNotifications =
    (): AppThunk =>
    (_dispatch, _getState, { push }) =>
        push.deliver().catch(() => undefined);

/** Brings the favourites' own copies of these matches up to date, and announces what has happened to them. */
export const updateFavouriteMatches =
    (matches: MatchSummary[]): AppThunk =>
    async (dispatch, getState, { session }) => {
        const writes = matches.flatMap((liveUpdate) => {
            const favourite = selectFavourite(getState(), liveUpdate.id);
            if (!favourite) return [];
            const match = copyOf(withLiveUpdate(favourite.match, liveUpdate));
            return isSameMatch(match, favourite.match) ? [] : [dispatch(storeFavourite(match.id, { ...favourite, match }))];
        });
        await Promise.all(writes);
        if (writes.length > 0 && session.token) await dispatch(renewNotifications());
    };

export const dropAllFavourites = (): AppThunk => async (dispatch, getState) => {
    await Promise.all(selectFavourites(getState()).map(({ match }) => dispatch(changeFavourite(match.id))));
};
