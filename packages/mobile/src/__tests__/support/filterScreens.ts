import { newCriterion, type Criterion } from '@football-filter/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

export const SENTENCE = 'The home team won at least 3 of its last 5 home matches';
export const HOME_FORM = { name: 'Home form', criteria: [newCriterion()] as Criterion[], daysAhead: 3, leagueIds: [] as string[] };

/** The last one, which is the dialog's where one is open. */
export const button = (name: string | RegExp) => screen.getAllByRole('button', { name }).at(-1)!;
export const press = (name: string | RegExp) => fireEvent.press(button(name));
export const choose = (name: string | RegExp) => fireEvent.press(screen.getAllByRole('radio', { name })[0]);
export const field = (label: string) => screen.getAllByLabelText(label).at(-1)!;
export const type = (label: string, text: string) => fireEvent.changeText(field(label), text);

export async function pressInMenu(filterName: string, action: string | RegExp) {
    await press(`More for ${filterName}`);
    await press(action);
}

/** Saves "Home form" under the id `a`, before the app starts. */
export const storeFilter = (changes = {}) =>
    AsyncStorage.setItem(
        'filter:a',
        JSON.stringify({ ...HOME_FORM, id: 'a', isTemplate: false, createdAt: 1, updatedAt: 1, ...changes })
    );
