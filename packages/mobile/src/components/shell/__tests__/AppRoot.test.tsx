import { act, fireEvent, screen } from 'expo-router/testing-library';
import { press, storeFilter } from '@/__tests__/support/filterScreens';
import { renderApp } from '@/__tests__/support/renderApp';
import { england, NOW } from '@/__tests__/support/smallLeagues';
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

describe('while the stored leagues are still being read', () => {
    async function startSlowly() {
        const services = createTestServices({ snapshots: [england()], clock: () => NOW });
        const open = services.football.open.bind(services.football);
        let finish!: () => void;
        jest.spyOn(services.football, 'open').mockReturnValue(new Promise<void>((resolve) => (finish = resolve)).then(open));
        await storeFilter();
        await renderApp('/', services, { untilLeaguesOpen: false });
        return () => act(async () => finish());
    }

    it('shows the filters, and runs one on all the leagues once they are there', async () => {
        const finishReading = await startSlowly();
        await press(/^Run.*Home form/);
        expect(screen).toHavePathname('/');
        await finishReading();
        expect(await screen.findByRole('button', { name: /^Avon .*Derwent/ })).toBeOnTheScreen();
    });

    it('lets no other tab claim that nothing is downloaded', async () => {
        const finishReading = await startSlowly();
        await fireEvent.press(screen.getByLabelText('Settings'));
        expect(screen.queryByText(/downloaded/)).toBeNull();
        await finishReading();
        expect(await screen.findByText(/^1 of 1 league/)).toBeOnTheScreen();
    });
});
