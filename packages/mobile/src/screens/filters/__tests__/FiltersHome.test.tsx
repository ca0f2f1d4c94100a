import { newCriterion } from '@football-filter/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { button, field, press, pressInMenu, storeFilter, type } from '@/__tests__/support/filterScreens';
import { renderApp } from '@/__tests__/support/renderApp';

it('acceptance check 4: Save and delete', async () => {
    await renderApp();
    expect(screen.getByRole('radio', { name: 'Templates' })).toBeChecked();
    await press('New filter');
    await press('Save');
    await type('Name', 'Home form');
    await press('Save');
    await pressInMenu('Home form', 'Delete');
    await press('Delete');
    expect(screen.getByText('No saved filters yet')).toBeOnTheScreen();
});

it('groups the templates by theme, and lets one be copied but neither renamed nor deleted', async () => {
    await renderApp();
    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings.slice(headings.indexOf('Form'), headings.indexOf('Goals') + 2)).toEqual([
        'Form',
        'Strong home form',
        ...Array(5).fill(expect.any(String)),
        'Goals',
        'High-scoring teams',
    ]);
    await press('More for Strong home form');
    expect(screen.queryByRole('button', { name: /^(Rename|Delete)$/ })).toBeNull();
    await press('Duplicate');
    expect(field('Name')).toHaveDisplayValue('Strong home form (2)');
});

it('renames a filter, which keeps its count', async () => {
    await storeFilter();
    await AsyncStorage.setItem('lastCount:a', '{"filterId":"a","count":37,"sample":false}');
    await renderApp();
    await pressInMenu('Home form', 'Rename');
    await type('Name', 'Fortress');
    await press('Save');
    expect(screen.getAllByRole('button', { name: /^Run / })).toEqual([button('Run Fortress')]);
    expect(screen.getByText('37 matches last run')).toBeOnTheScreen();
});

it('leads to Look back from a card', async () => {
    await storeFilter();
    await renderApp();
    await pressInMenu('Home form', /^Look back/);
    expect(screen).toHavePathname('/look-back');
});

it('opens a saved filter that no longer validates with its error', async () => {
    await storeFilter({ criteria: [{ ...newCriterion(), measureKey: 'offsides' }] });
    await renderApp();
    await press('Fix Home form');
    expect(screen.getByText(/Choose another, or update the app/)).toBeOnTheScreen();
    expect(button('Save')).toBeDisabled();
});
