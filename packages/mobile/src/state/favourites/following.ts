import { MINUTE, type MatchSummary } from '@football-filter/shared';
import { AppState } from 'react-native';
import { i18n } from '@/i18n';
import { onForeground } from '@/services/foreground';
import { selectIsSignedIn } from '../account/accountSlice';
import { readPermission, restoreAccount } from '../account/accountThunks';
import { exchangeWithBackend } from '../account/exchange';
import { listen } from '../listen';
import { followSnapshots, refreshMatches, takePushedMatch } from '../live/liveThunks';
import { restorePreferences } from '../preferences/preferencesSlice';
import type { AppThunk, RootState } from '../store';
import { sampleWorldLeft, selectIsOffline } from '../sync';
import { checkOnline } from '../sync/downloads';
import { selectMatchesWithBell, selectStarredMatches } from './favouritesSlice';
import { dropAllFavourites, renewNotifications } from './favouriteThunks';

const refreshOnline =
    (select: (state: RootState) => MatchSummary[]): AppThunk =>
    async (dispatch, getState) => {
        if (!selectIsOffline(getState())) await dispatch(refreshMatches(select(getState())));
    };

/** Asks about every favourite, since a result can be corrected and a match far ahead can move. */
export const refreshFavourites = (): AppThunk => refreshOnline(selectStarredMatches);

/** On any screen, matches with their bell on are refreshed, so that no kick-off is announced that has been called off or moved. */
const checkMatchesWithBell = (): AppThunk => async (dispatch, getState) => {
    await dispatch(exchangeWithBackend());
    if (!selectIsSignedIn(getState())) return;
    await dispatch(refreshOnline(selectMatchesWithBell));
    await dispatch(renewNotifications());
};

/** All that may have happened while the app was closed, asleep or offline. One step's failure does not stop the next. */
const catchUp = (): AppThunk => async (dispatch) => {
    await Promise.allSettled([dispatch(readPermission()), dispatch(exchangeWithBackend())]);
    await dispatch(refreshFavourites());
    await dispatch(renewNotifications());
};

/** For when the system wakes the app with no screen: nothing may be restored, and no change of network has been reported. */
export const catchUpInBackground = (): AppThunk => async (dispatch) => {
    await Promise.all([dispatch(restorePreferences()), dispatch(restoreAccount()), dispatch(checkOnline())]);
    await dispatch(catchUp());
};

/** Keeps favourites and their notifications up to date until the function that it returns is called. */
export const startFollowing =
    (): AppThunk<() => void> =>
    (dispatch, _getState, { push }) => {
        const onOpened = (): void => void dispatch(catchUp());
        const reword = (): void => void dispatch(renewNotifications());

        const timer = setInterval(() => AppState.currentState !== 'background' && void dispatch(checkMatchesWithBell()), MINUTE);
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
