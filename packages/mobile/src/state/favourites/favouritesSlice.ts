import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Favourite } from '@/services/following/favouriteStorage';
import { isOver } from '@/services/following/matchProgress';
import type { RootState } from '../store';

/** By match id. */
type FavouritesState = Record<string, Favourite>;

const initialState: FavouritesState = {};

export const favouritesSlice = createSlice({
    name: 'favourites',
    initialState,
    reducers: {
        favouritesRestored: (_state, { payload }: PayloadAction<Favourite[]>) =>
            Object.fromEntries(payload.map((favourite) => [favourite.match.id, favourite])),

        /** Without a favourite, the match is unstarred. */
        favouriteChanged(state, { payload: { matchId, favourite } }: PayloadAction<{ matchId: string; favourite?: Favourite }>) {
            if (favourite) state[matchId] = favourite;
            else delete state[matchId];
        },
    },
});

export const selectFavourite = (state: RootState, matchId: string): Favourite | undefined => state.favourites[matchId];

export const selectFavourites = createSelector([(state: RootState) => state.favourites], (byId) => Object.values(byId));

export const selectStarredMatches = createSelector([selectFavourites], (favourites) => favourites.map(({ match }) => match));

/** The matches whose bell is on, and that are still to end. */
export const selectMatchesWithBell = createSelector([selectFavourites], (favourites) =>
    favourites.filter(({ match, notify }) => notify && !isOver(match)).map(({ match }) => match)
);
