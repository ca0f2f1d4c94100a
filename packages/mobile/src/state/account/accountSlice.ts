import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '@/services/push/osNotifications';
import { selectMatchesWithBell } from '../favourites/favouritesSlice';
import type { RootState } from '../store';

/** The token is not here: it stays with the session keeper. */
interface AccountState {
    email: string | null;
    /** The backend has ended the session, and the user has not signed in again. */
    expired: boolean;
    permission: NotificationPermission;
}

const initialState: AccountState = { email: null, expired: false, permission: 'undetermined' };

export const accountSlice = createSlice({
    name: 'account',
    initialState,
    reducers: {
        accountChanged: (state, { payload }: PayloadAction<Partial<AccountState>>) => ({ ...state, ...payload }),
    },
});

export const { accountChanged } = accountSlice.actions;

export const selectAccountEmail = (state: RootState): string | null => state.account.email;

export const selectIsSignedIn = (state: RootState): boolean => state.account.email !== null;

/** A bell that is on while nobody is signed in also means that the session was lost. */
export const selectHasExpired = (state: RootState): boolean =>
    state.account.expired || (!selectIsSignedIn(state) && selectMatchesWithBell(state).length > 0);

export const selectPermission = (state: RootState): NotificationPermission => state.account.permission;
