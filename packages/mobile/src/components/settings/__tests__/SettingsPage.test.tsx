import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';

it('applies a theme and a language at once, and keeps them over a restart', async () => {
    const { services } = await renderApp('/settings');
    expect(await screen.findByText(/^Storage used: [\d.]+ MB$/)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('radio', { name: 'Night' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
    expect(await screen.findByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();

    screen.unmount();
    await renderApp('/settings', services);
    expect(await screen.findByRole('radio', { name: 'Nacht' })).toBeChecked();
}, 60_000);
