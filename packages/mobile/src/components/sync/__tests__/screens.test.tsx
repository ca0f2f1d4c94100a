import { encodeFilterLink, payloadOfLink, TEMPLATES } from '@football-filter/shared';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import { someLeagues } from '@/__tests__/support/someLeagues';
import { createTestServices } from '@/__tests__/support/testServices';
import { BackendFailure } from '@/services/http';
import { resyncLeague } from '@/state/sync';

const IDS = ['de.1', 'es.1', 'es.2', 'tr.1'] as const;
const snapshots = someLeagues({}, [...IDS]);
const leagueRows = () => screen.queryAllByRole('button', { name: /, Downloaded$/ }).map(({ props }) => props.accessibilityLabel);

it('welcomes once, with the downloads and the disclaimer, and leads to Filters', async () => {
    const services = createTestServices({ firstRun: true, snapshots: someLeagues({ sample: true }, [...IDS]) });
    await renderApp('/', services);
    expect(await screen.findByText('4 of 4 leagues downloaded')).toBeOnTheScreen();
    expect(screen.getByText(/It predicts nothing/)).toBeOnTheScreen();
    expect(screen.getByText(/^Sample data/)).toBeOnTheScreen();
    await fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    expect(await screen.findByRole('heading', { name: 'Filters' })).toBeOnTheScreen();

    await screen.unmount();
    await renderApp('/welcome', services);
    expect(await screen.findByRole('heading', { name: 'Filters' })).toBeOnTheScreen();
});

it('opens a shared link on the first run', async () => {
    const { link } = encodeFilterLink({ ...TEMPLATES[0], name: 'From a friend' }) as { link: string };
    await renderApp(`/shared?f=${payloadOfLink(link)}`, createTestServices({ firstRun: true, snapshots }));
    await act(async () => {});
    expect(screen).toHavePathname('/builder');
});

it('says why a first run without a connection has nothing, and downloads once there is one', async () => {
    const services = createTestServices({ firstRun: true, snapshots });
    services.network.online = false;
    await renderApp('/', services);
    expect(await screen.findByText('Offline – nothing downloaded yet')).toBeOnTheScreen();
    await act(async () => services.network.setOnline(true));
    expect(await screen.findByText('4 of 4 leagues downloaded')).toBeOnTheScreen();
});

it('lists the own country first, and searches without case or accents', async () => {
    await renderApp('/competitions', createTestServices({ snapshots, deviceLocale: { languageTag: 'en', regionCode: 'ES' } }));
    expect(leagueRows().slice(0, 3)).toEqual([
        'La Liga, Spain, Downloaded',
        'Segunda División, Spain, Downloaded',
        'Bundesliga, Germany, Downloaded',
    ]);
    await fireEvent.changeText(screen.getByLabelText('Search leagues or countries'), 'SUPER');
    expect(leagueRows()).toEqual([expect.stringMatching(/^Süper Lig/)]);
    await fireEvent.changeText(screen.getByLabelText('Search leagues or countries'), 'atlantis');
    expect(screen.getByText('No league found')).toBeOnTheScreen();
});

it('shows why a league failed, and retries it by hand', async () => {
    const services = createTestServices({ snapshots });
    const { store } = await renderApp('/competitions', services);
    services.backend.failure = new BackendFailure('timeout');
    await act(() => store.dispatch(resyncLeague('es.1')));
    expect(screen.getByText('2026/27 · Failed')).toBeOnTheScreen();
    expect(screen.getByText(/^The server took too long\. Next try/)).toBeOnTheScreen();

    services.backend.failure = null;
    await fireEvent.press(screen.getByRole('button', { name: 'Retry La Liga, Spain' }));
    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

it('says how old its data is when the backend is down, and when offline', async () => {
    const services = createTestServices({ snapshots });
    await renderApp('/competitions', services);
    services.backend.failure = new BackendFailure('unreachable');
    await fireEvent.press(screen.getByRole('button', { name: 'Refresh now' }));
    expect(await screen.findByText(/^The server cannot be reached – data from \d Jan/)).toBeOnTheScreen();
    await act(async () => services.network.setOnline(false));
    expect(screen.getByText(/^Offline – data from \d Jan/)).toBeOnTheScreen();
    expect(leagueRows()).toHaveLength(4);
});
