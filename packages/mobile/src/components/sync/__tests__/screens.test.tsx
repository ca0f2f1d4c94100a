import { DAY, encodeFilterLink, payloadOfLink, TEMPLATES } from '@football-filter/shared';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import { someLeagues } from '@/__tests__/support/someLeagues';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';
import { BackendFailure } from '@/services/http';
import { resyncLeague, syncLeagues } from '@/state/sync/syncService';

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
    await fireEvent.changeText(screen.getByLabelText('Search leagues or teams'), 'SUPER');
    expect(leagueRows()).toEqual([expect.stringMatching(/^Süper Lig/)]);
    await fireEvent.changeText(screen.getByLabelText('Search leagues or teams'), 'atlantis');
    expect(screen.getByText('No league or team found')).toBeOnTheScreen();
});

it('shows why a league failed, and retries it by hand', async () => {
    const services = createTestServices({ snapshots });
    const { store } = await renderApp('/competitions', services);
    services.backend.failure = new BackendFailure('timeout');
    await act(() => store.dispatch(resyncLeague('es.1')));
    expect(screen.getByRole('button', { name: /La Liga, Spain, Failed/ })).toBeOnTheScreen();
    expect(screen.getByText(/^The server took too long\. Next try/)).toBeOnTheScreen();

    services.backend.failure = null;
    await fireEvent.press(screen.getByRole('button', { name: 'Retry La Liga, Spain' }));
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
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

it('gives the age of the data held, with a warning, when one league fails in the daily sync', async () => {
    let now = TEST_NOW;
    const services = createTestServices({ snapshots, clock: () => now });
    const { store } = await renderApp('/settings', services);
    const { backend } = services;
    const answer = backend.snapshot.bind(backend);
    backend.snapshots = someLeagues({ goals: 2 }, [...IDS]);
    backend.snapshot = (id, ...rest) =>
        id === 'es.1' ? Promise.reject(new BackendFailure('refused', 'internal')) : answer(id, ...rest);
    now += 2 * DAY;
    await act(() => store.dispatch(syncLeagues()));

    expect(screen.getByText(/^1 league could not be updated – data from 6 Jan/)).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated: 6 Jan/)).toBeOnTheScreen();
    await act(async () => services.network.setOnline(false));
    expect(screen.getByText(/^Offline – data from 6 Jan/)).toBeOnTheScreen();
});

it('offers another address on a first run that cannot reach its server, and keeps only one that answers', async () => {
    const services = createTestServices({ firstRun: true, snapshots });
    const check = jest.spyOn(services.server, 'check').mockRejectedValueOnce(new BackendFailure('garbled')).mockResolvedValue();
    services.backend.failure = new BackendFailure('unreachable');
    await renderApp('/', services);
    await fireEvent.press(await screen.findByRole('button', { name: 'Change server' }));
    async function connectTo(typed: string) {
        await fireEvent.changeText(screen.getByLabelText('Server address'), typed);
        await fireEvent.press(screen.getByRole('button', { name: 'Connect' }));
    }

    await connectTo('my server');
    expect(screen.getByText(/^Enter an address/)).toBeOnTheScreen();
    await connectTo('wrong.example');
    expect(screen.getByText(/not a server for this app/)).toBeOnTheScreen();
    expect(services.server.address).toBe(services.server.builtInAddress);

    services.backend.failure = null;
    await connectTo(' football.example/ ');
    expect(await screen.findByText('4 of 4 leagues downloaded')).toBeOnTheScreen();
    expect(check.mock.calls).toEqual([['https://wrong.example'], ['https://football.example']]);
});
