import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import { someLeagues } from '@/__tests__/support/someLeagues';
import { createTestServices } from '@/__tests__/support/testServices';

it('applies a theme and a language at once, and keeps them over a restart', async () => {
    const { services } = await renderApp('/settings');
    expect(await screen.findByText(/^Storage used: [\d.]+ MB$/)).toBeOnTheScreen();
    await fireEvent.press(screen.getByRole('radio', { name: 'Night' }));
    await fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
    expect(await screen.findByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();

    await screen.unmount();
    await renderApp('/settings', services);
    expect(await screen.findByRole('radio', { name: 'Nacht' })).toBeChecked();
});

it('says that a choice could not be stored, and applies it all the same', async () => {
    await renderApp('/settings');
    await screen.findByText(/^Storage used/);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
    await fireEvent.press(screen.getByRole('radio', { name: 'Night' }));
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
    expect(await AsyncStorage.getItem('preferences')).toBeNull();
});

it('downloads what is new on "Refresh now", which is off while offline', async () => {
    const services = createTestServices({ snapshots: someLeagues({}, ['de.1']) });
    await renderApp('/settings', services);
    expect(await screen.findByText('1 of 1 league downloaded')).toBeOnTheScreen();

    services.backend.snapshots = someLeagues({}, ['de.1', 'es.1']);
    await fireEvent.press(screen.getByRole('button', { name: 'Refresh now' }));
    expect(await screen.findByText('2 of 2 leagues downloaded')).toBeOnTheScreen();
    expect(services.backend.calls).toEqual(['leagues', 'snapshot es.1']);
    expect(await screen.findByRole('button', { name: 'Refresh now', disabled: false })).toBeOnTheScreen();

    await act(async () => services.network.setOnline(false));
    expect(screen.getByRole('button', { name: 'Refresh now' })).toBeDisabled();
});
