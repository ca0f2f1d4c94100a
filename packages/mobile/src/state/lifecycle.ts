import { restoreAccount } from './account/accountThunks';
import { startFollowing } from './favourites/following';
import { restoreFilters } from './filters/filterThunks';
import { restorePins } from './leagues/pinsSlice';
import { followDevice, restorePreferences } from './preferences/preferencesSlice';
import { keepIndexReady, restoreResults } from './results';
import type { AppThunk } from './store';
import { restoreLeagues } from './sync/persistedSyncState';
import { startLeagueSync } from './sync/syncService';
import { restoreWelcome } from './welcome/welcomeSlice';

type Stop = () => void;

/** What the first screen needs from the phone's storage. None of it waits for the network. */
const RESTORERS: (() => AppThunk)[] = [
    restorePreferences,
    restoreWelcome,
    restoreLeagues,
    restoreFilters,
    restoreResults,
    restorePins,
    restoreAccount,
];

/** What runs for as long as the app does. */
const BACKGROUND_SERVICES: (() => AppThunk<Stop>)[] = [followDevice, startFollowing, startLeagueSync, keepIndexReady];

export const restoreApp = (): AppThunk => async (dispatch) => {
    await Promise.all(RESTORERS.map((restore) => dispatch(restore())));
};

export const startBackgroundServices = (): AppThunk<Stop> => (dispatch) => {
    const stops = BACKGROUND_SERVICES.map((start) => dispatch(start()));
    return () => stops.forEach((stop) => stop());
};
