import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import { i18n, loadLanguage, translations } from '@/i18n';
import type { DeviceLocale } from '@/i18n/deviceLocale';
import { createFormats } from '@/i18n/formats';
import { LANGUAGES, supportedLanguage, type Language } from '@/i18n/languages';
import { onForeground } from '@/services/foreground';
import { readStored, writeStored } from '@/services/storage';
import type { AppThunk, RootState } from '../store';

const STORAGE_KEY = 'preferences';

export const APPEARANCES = ['system', 'day', 'night'] as const;

/** Only what the user chose is stored, so that the rest keeps following the device. */
const choicesSchema = z.object({ theme: z.enum(APPEARANCES), language: z.enum(LANGUAGES) }).partial();
type Choices = z.infer<typeof choicesSchema>;

interface PreferencesState {
    choices: Choices;
    device: DeviceLocale;
}

const initialState: PreferencesState = { choices: {}, device: { languageTag: 'en', regionCode: null } };

export const preferencesSlice = createSlice({
    name: 'preferences',
    initialState,
    reducers: {
        preferencesChanged: (state, action: PayloadAction<Partial<PreferencesState>>) => ({ ...state, ...action.payload }),
    },
});

export const selectAppearance = (state: RootState): (typeof APPEARANCES)[number] => state.preferences.choices.theme ?? 'system';

const languageOf = ({ choices, device }: PreferencesState): Language => choices.language ?? supportedLanguage(device.languageTag);

export const selectLanguage = (state: RootState): Language => languageOf(state.preferences);

export const selectRegion = (state: RootState): string | null => state.preferences.device.regionCode;

export const selectFormats = createSelector([selectLanguage, (state: RootState) => state.preferences.device], createFormats);

const applyPreferences =
    (change: Partial<PreferencesState>): AppThunk =>
    async (dispatch, getState) => {
        const language = languageOf({ ...getState().preferences, ...change });
        if (!(language in translations)) await loadLanguage(language);
        dispatch(preferencesSlice.actions.preferencesChanged(change));
        if (language !== i18n.language) await i18n.changeLanguage(language);
    };

export const restorePreferences =
    (): AppThunk =>
    async (dispatch, _getState, { deviceLocale }) => {
        const choices = (await readStored(STORAGE_KEY, choicesSchema)) ?? {};
        await dispatch(applyPreferences({ choices, device: deviceLocale }));
    };

/** The zone changes with travel, and the rest in the system's settings: both while the app is away. */
export const followDevice = (): AppThunk<() => void> => (dispatch, getState, services) =>
    onForeground(() => {
        const device = services.deviceLocale;
        if (!shallowEqual(device, getState().preferences.device)) void dispatch(applyPreferences({ device }));
    });

/** Applies before it stores, and rejects if either fails. */
export const choosePreference =
    (choice: Choices): AppThunk =>
    async (dispatch, getState) => {
        const choices = { ...getState().preferences.choices, ...choice };
        await dispatch(applyPreferences({ choices }));
        await writeStored(STORAGE_KEY, choices);
    };
