import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import { createTestServices } from '@/__tests__/support/testServices';

it('leads from an unknown page to Filters', async () => {
    await renderApp('/nowhere');
    await fireEvent.press(screen.getByRole('button', { name: 'Go to Filters' }));
    expect(await screen.findByRole('heading', { name: 'Filters' })).toBeOnTheScreen();
});

it('speaks the device’s language', async () => {
    await renderApp('/nowhere', createTestServices({ deviceLocale: { languageTag: 'tr-TR', regionCode: 'TR' } }));
    expect(screen.getByText('Böyle bir sayfa yok')).toBeOnTheScreen();
});

it('marks the tab in front, and comes back to a tab as it was left', async () => {
    await renderApp('/leaders?league=eng.1');
    await fireEvent.press(screen.getByLabelText('Settings'));
    expect(await screen.findByText(/^Storage used/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Settings')).toBeSelected();
    await fireEvent.press(screen.getByLabelText('Leaders'));
    expect(screen).toHavePathnameWithParams('/leaders?league=eng.1');
});
