import { MINUTE, EVENT_LIFETIME } from '@football-filter/shared';
import { AppState } from 'react-native';
import { i18n } from '@/i18n';
import { isOver } from '@/services/following/matchProgress';
import { onForeground } from '@/services/foreground';
import { readPermission, restoreAccount } from '../account/accountThunks';
import { exchangeWithBackend } from '../account/exchange';
import { listen } from '../listen';
import { followSnapshots, refreshMatches, takePushedMatch } from '../live/liveThunks';
import { restorePreferences } from '../preferences/preferencesSlice';
import type { AppThunk } from '../store';
import { sampleWorldLeft, selectIsOffline } from '../sync';
import { selectStarredMatches } from './favouritesSlice';
import { dropAllFavourites, renewNotifications, restoreFavourites } from './favouriteThunks';

/** Asks about every favourite that can still change. A fresh result can, since scores get corrected. */
export const refreshFavourites =
    (): AppThunk =>
    async (dispatch, getState, { clock }) => {
        if (selectIsOffline(getState())) return;
        const open = selectStarredMatches(getState()).filter((match) => !isOver(match) || clock() - match.kickoff < EVENT_LIFETIME);
        await dispatch(refreshMatches(open));
    };

/** All that may have happened while the app was closed, asleep or offline. One step's failure does not stop the next. */
const catchUp = (): AppThunk => async (dispatch) => {
    await Promise.allSettled([dispatch(readPermission()), dispatch(exchangeWithBackend())]);
    await dispatch(refreshFavourites());
    await dispatch(renewNotifications());
};

/** For when the system wakes the app with no screen, and so with nothing restored. */
export const catchUpInBackground = (): AppThunk => async (dispatch) => {
    await Promise.all([dispatch(restorePreferences()), dispatch(restoreAccount()), dispatch(restoreFavourites())]);
    await dispatch(catchUp());
};

/** Keeps favourites and their notifications up to date until the function that it returns is called. */
export const startFollowing =
    (): AppThunk<() => void> =>
    (dispatch, _getState, { push }) => {
        const onOpened = (): void => void dispatch(catchUp());
        const reword = (): void => void dispatch(renewNotifications());

        const timer = setInterval(() => AppState.currentState !== 'background' && void dispatch(exchangeWithBackend()), MINUTE);
        i18n.on('languageChanged', reword);
        const stops = [
            () => clearInterval(timer),
            () => i18n.off('languageChanged', reword),
            onForeground(onOpened),
            push.onReceive((match) => void dispatch(takePushedMatch(match))),
            dispatch(followSnapshots()),
            dispatch(listen((_action, state, before) => selectIsOffline(before) && !selectIsOffline(state), onOpened)),
            dispatch(listen(sampleWorldLeft.match, () => dispatch(dropAllFavourites()))),
        ];
        onOpened();
        return () => stops.forEach((stop) => stop());
    };
