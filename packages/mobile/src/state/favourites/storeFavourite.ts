import { favouriteStorage, type Favourite } from '@/services/following/favouriteStorage';
import type { AppThunk } from '../store';
import { favouritesSlice, selectFavourite } from './favouritesSlice';

const { favouritesRestored, favouriteChanged } = favouritesSlice.actions;

export const restoreFavourites = (): AppThunk => async (dispatch) => {
    dispatch(favouritesRestored(await favouriteStorage.readAll()));
};

/** Shows the change at once, and takes it back if it cannot be stored. Resolves to whether it was. */
export const storeFavourite =
    (matchId: string, favourite?: Favourite): AppThunk<Promise<boolean>> =>
    async (dispatch, getState) => {
        const before = selectFavourite(getState(), matchId);
        dispatch(favouriteChanged({ matchId, favourite }));
        try {
            await (favourite ? favouriteStorage.write(favourite) : favouriteStorage.remove(matchId));
            return true;
        } catch {
            dispatch(favouriteChanged({ matchId, favourite: before }));
            return false;
        }
    };
