import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { readStored, writeStored } from '@/services/storage';
import type { AppThunk, RootState } from '../store';

export const WELCOMED_KEY = 'welcomed';

export const welcomeSlice = createSlice({
    name: 'welcome',
    initialState: { seen: false },
    reducers: { welcomeSeen: () => ({ seen: true }) },
});

export const selectIsFirstRun = (state: RootState): boolean => !state.welcome.seen;

export const restoreWelcome = (): AppThunk => async (dispatch) => {
    if (await readStored(WELCOMED_KEY, z.boolean())) dispatch(welcomeSlice.actions.welcomeSeen());
};

/** A full disk must not keep anyone on the first screen: at worst they see it once more. */
export const finishWelcome = (): AppThunk => async (dispatch) => {
    dispatch(welcomeSlice.actions.welcomeSeen());
    await writeStored(WELCOMED_KEY, true).catch(() => undefined);
};
