import { MAX_FAVOURITES, type MatchSummary } from '@football-filter/shared';
import { buildSnapshot, type MatchSketch } from '@football-filter/shared/src/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { IN_PLAY, matchWith, WON } from '@/__tests__/support/matches';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';
import { favouriteStorage } from '@/services/following/favouriteStorage';
import { BackendFailure } from '@/services/http';
import { restoreApp, startBackgroundServices } from '../../lifecycle';
import { selectFreshest } from '../../live/liveSlice';
import { refreshMatches } from '../../live/liveThunks';
import { createAppStore } from '../../store';
import { refreshLeagues } from '../../sync';
import { favouritesSlice, selectStarredMatches } from '../favouritesSlice';
import { starMatch } from '../favouriteThunks';

const match = matchWith();
const stops: (() => void)[] = [];

const snapshotWith = (sketch: Partial<MatchSketch> = {}, sample = false) =>
    buildSnapshot({ sample, matches: [{ id: match.id, kickoff: match.kickoff, home: 'Alder', away: 'Birch', ...sketch }] });

const settle = () => jest.advanceTimersByTimeAsync(1000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => stops.splice(0).forEach((stop) => stop()));

async function openApp(services = createTestServices({ snapshots: [snapshotWith()] })) {
    const { dispatch, getState } = createAppStore(services);
    await dispatch(restoreApp());
    stops.push(dispatch(startBackgroundServices()));
    await settle();
    return {
        services,
        dispatch,
        starred: () => selectStarredMatches(getState()),
        onScreen: () => selectFreshest(getState(), match),
        async hear(state: Partial<MatchSummary>) {
            services.backend.liveStates = [matchWith(state)];
            await dispatch(refreshMatches([match]));
            await settle();
        },
        async download(sketch: Partial<MatchSketch>) {
            services.backend.snapshots = [snapshotWith(sketch)];
            await dispatch(refreshLeagues());
            await settle();
        },
    };
}

it('opens a favourite beside a damaged one', async () => {
    await favouriteStorage.write({ match, starredAt: TEST_NOW, notify: false });
    await AsyncStorage.setItem('favourite:damaged', '{"match":');
    expect((await openApp()).starred()).toEqual([match]);
});

it('stores the score of a match that ended while the app was closed, and downloads its league again', async () => {
    const { services, dispatch } = await openApp();
    await dispatch(starMatch(match));
    stops.pop()!();

    services.backend.liveStates = [matchWith(WON)];
    await openApp(services);
    expect(services.backend.calls).toContain('snapshot eng.1');

    services.network.setOnline(false);
    expect((await openApp(services)).starred()).toEqual([matchWith(WON)]);
});

it('catches up when the connection comes back', async () => {
    const app = await openApp();
    await app.dispatch(starMatch(match));
    app.services.network.setOnline(false);
    app.services.backend.liveStates = [matchWith(WON)];
    app.services.network.setOnline(true);
    await settle();
    expect(app.starred()).toEqual([matchWith(WON)]);
});

it('never turns a finished match back, but takes a corrected score', async () => {
    const app = await openApp();
    await app.dispatch(starMatch(match));
    await app.hear(WON);
    await app.hear(IN_PLAY);
    await app.download({ status: 'live', score: [1, 0] });
    expect([app.onScreen(), ...app.starred()]).toMatchObject([WON, WON]);

    await app.download({ score: [3, 1] });
    expect([app.onScreen(), ...app.starred()]).toMatchObject([{ homeGoals: 3 }, { homeGoals: 3 }]);
});

it('takes a moved kick-off from a snapshot, but not its older state of a match in play', async () => {
    const app = await openApp();
    await app.dispatch(starMatch(match));
    await app.download({ kickoff: TEST_NOW });
    expect(app.starred()[0].kickoff).toBe(TEST_NOW);

    await app.hear(IN_PLAY);
    await app.download({ status: 'live', score: [0, 0] });
    expect(app.onScreen()).toMatchObject(IN_PLAY);
});

it('keeps the score and clears the minute when the backend stops answering', async () => {
    const app = await openApp();
    await app.hear(IN_PLAY);
    app.services.backend.failure = new BackendFailure('timeout');
    await app.hear(WON);
    expect(app.onScreen()).toMatchObject({ ...IN_PLAY, minute: null });
});

it('drops the favourites of the sample world when real data replaces it', async () => {
    const app = await openApp(createTestServices({ snapshots: [snapshotWith({}, true)] }));
    await app.dispatch(starMatch(match));
    await app.download({ id: 'real' });
    expect(app.starred()).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).not.toContain(`favourite:${match.id}`);
});

it('refuses a star that cannot be stored, or that is one too many', async () => {
    const app = await openApp();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
    expect(await app.dispatch(starMatch(match))).toBe('storageFailed');
    expect(app.starred()).toEqual([]);

    const many = Array.from({ length: MAX_FAVOURITES }, (_, id) => ({
        match: matchWith({ id: `${id}` }),
        starredAt: 0,
        notify: false,
    }));
    app.dispatch(favouritesSlice.actions.favouritesRestored(many));
    expect(await app.dispatch(starMatch(match))).toBe('tooMany');
});
