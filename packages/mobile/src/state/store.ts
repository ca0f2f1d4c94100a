import {
    combineSlices,
    configureStore,
    createListenerMiddleware,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '@/services';
import { accountSlice } from './account/accountSlice';
import { favouritesSlice } from './favourites/favouritesSlice';
import { filtersSlice } from './filters/filtersSlice';
import { pinsSlice } from './leagues/pinsSlice';
import { liveSlice } from './live/liveSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { resultsSlice } from './results/resultsSlice';
import { syncSlice } from './sync/syncSlice';
import { welcomeSlice } from './welcome/welcomeSlice';

const rootReducer = combineSlices(
    accountSlice,
    favouritesSlice,
    pinsSlice,
    liveSlice,
    syncSlice,
    welcomeSlice,
    filtersSlice,
    resultsSlice,
    preferencesSlice
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
    return configureStore({
        reducer: rootReducer,
        middleware: (defaults) =>
            defaults({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false }).prepend(
                createListenerMiddleware().middleware
            ),
    });
}
