import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { readStored, writeStored } from '@/services/storage';
import type { AppThunk, RootState } from '../store';

const STORAGE_KEY = 'pinnedLeagues';

/** The ids of "My leagues". One that the backend stops listing stays pinned, in case it comes back. */
export const pinsSlice = createSlice({
    name: 'pins',
    initialState: [] as string[],
    reducers: {
        pinsChanged: (_state, { payload }: PayloadAction<string[]>) => payload,
    },
});
const { pinsChanged } = pinsSlice.actions;

export const selectIsPinned = (state: RootState, leagueId: string): boolean => state.pins.includes(leagueId);

export const restorePins = (): AppThunk => async (dispatch) => {
    dispatch(pinsChanged((await readStored(STORAGE_KEY, z.array(z.string()))) ?? []));
};

const toggled = (ids: string[], id: string): string[] => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);

/** Shows at once. If it cannot be stored, it is taken back and rejects. */
export const togglePin =
    (leagueId: string): AppThunk =>
    async (dispatch, getState) => {
        const toggle = (): unknown => dispatch(pinsChanged(toggled(getState().pins, leagueId)));
        toggle();
        try {
            await writeStored(STORAGE_KEY, getState().pins);
        } catch (error) {
            toggle();
            throw error;
        }
    };
