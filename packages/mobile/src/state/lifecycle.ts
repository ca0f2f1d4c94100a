import { restoreAccount } from './account/accountThunks';
import { startFollowing } from './favourites/following';
import { restoreFilters } from './filters/filterThunks';
import { restorePins } from './leagues/pinsSlice';
import { followDevice, restorePreferences } from './preferences/preferencesSlice';
import { keepIndexReady, restoreResults } from './results';
import type { AppThunk } from './store';
import { restoreLeagueList, restoreLeagues } from './sync/persistedSyncState';
import { startLeagueSync } from './sync/syncService';
import { restoreWelcome } from './welcome/welcomeSlice';

type Stop = () => void;

/** What the first screen needs from the phone's storage. None of it waits for the network. */
const RESTORERS: (() => AppThunk)[] = [
    restorePreferences,
    restoreWelcome,
    restoreLeagueList,
    restoreFilters,
    restoreResults,
    restorePins,
    restoreAccount,
];

/** What runs for as long as the app does. */
const BACKGROUND_SERVICES: (() => AppThunk<Stop>)[] = [followDevice, startFollowing, startLeagueSync, keepIndexReady];

/** The leagues take longest to read, and the first screen need not wait for them. */
export const restoreApp =
    (onFirstScreenReady?: () => void): AppThunk =>
    async (dispatch) => {
        await Promise.all(RESTORERS.map((restore) => dispatch(restore())));
        onFirstScreenReady?.();
        await dispatch(restoreLeagues());
    };

export const startBackgroundServices = (): AppThunk<Stop> => (dispatch) => {
    const stops = BACKGROUND_SERVICES.map((start) => dispatch(start()));
    return () => stops.forEach((stop) => stop());
};
