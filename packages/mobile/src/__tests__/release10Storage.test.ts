import { readFileSync } from 'node:fs';
import path from 'node:path';
import { HOUR } from '@football-filter/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { FootballLibrary } from '@/services/footballLibrary';
import { selectAccountEmail } from '@/state/account/accountSlice';
import { exchangeWithBackend } from '@/state/account/exchange';
import { selectFavourites } from '@/state/favourites/favouritesSlice';
import { selectLastCount, selectSavedFilters } from '@/state/filters/filtersSlice';
import { restoreApp } from '@/state/lifecycle';
import { selectAppearance, selectLanguage } from '@/state/preferences/preferencesSlice';
import { selectOpenedFilter } from '@/state/results';
import { createAppStore } from '@/state/store';
import { selectIsFirstRun } from '@/state/welcome/welcomeSlice';
import stores from './release-1.0/stores.json';
import { keychain } from './support/fakeKeychain';
import { phone } from './support/fakeNotifications';
import { createTestServices, TEST_NOW } from './support/testServices';
import { TestSqlFile } from './support/testSqlFile';

// Version 1.0 of the app wrote the files in `release-1.0`. Phones hold the like, so they are never made again or edited.

const FILTER_ID = '3c890be3-4f11-4150-bba4-ac7fdd84bb5b';

const asStored = (key: keyof typeof stores.storage) => JSON.parse(stores.storage[key]);

async function openAfterUpdate(now = TEST_NOW) {
    await AsyncStorage.multiSet(Object.entries(stores.storage));
    keychain.set('session', stores.keychain.session);
    const file = new TestSqlFile(new Uint8Array(readFileSync(path.join(__dirname, 'release-1.0/football.db'))));
    const services = createTestServices({ firstRun: true, clock: () => now, football: new FootballLibrary(file) });
    const store = createAppStore(services);
    await store.dispatch(restoreApp());
    return { ...services, store, state: store.getState() };
}

it('keeps filters, counts, favourites and settings', async () => {
    const { state } = await openAfterUpdate();
    expect(selectSavedFilters(state)).toEqual([asStored(`filter:${FILTER_ID}`)]);
    expect(selectLastCount(state, FILTER_ID)).toBe(1);
    expect(selectOpenedFilter(state)).toEqual(asStored('openedFilter'));
    expect(selectFavourites(state)).toEqual([asStored('favourite:next'), asStored('favourite:won')]);
    expect([selectAppearance(state), selectLanguage(state), selectIsFirstRun(state)]).toEqual(['night', 'tr', false]);
});

it('reads a downloaded league whole', async () => {
    const { state, football } = await openAfterUpdate();
    expect(state.sync).toMatchObject({ listedAt: TEST_NOW, downloads: { 'tr.1': { lastSyncedAt: TEST_NOW } } });

    const league = football.index().findLeague('tr.1')!;
    expect(league.standings.map(({ teamId, points, goalDiff }) => [teamId, points, goalDiff])).toEqual([
        ['Çamlık', 3, 2],
        ['Meşe', 1, 0],
        ['Kavak', 1, -2],
    ]);
    expect(league.players).toEqual({ name: ['Çağlar Işık'], team: [0], goals: [2], assists: [1], yellowCards: [null] });
    expect(league.referees).toEqual([{ id: 'r1', name: 'Özgür Güneş', matches: 1, avgYellow: 7, avgRed: 1 }]);
    expect(football.index().findMatch('later')).toMatchObject({ home: 'Kavak', timeKnown: false, homeGoals: null });

    const [filter] = selectSavedFilters(state);
    expect(football.index().run(filter, TEST_NOW).matches).toMatchObject([asStored('favourite:next').match]);
    expect(football.index().proof(filter.criteria, 'next', TEST_NOW)?.criteria).toMatchObject([
        { value: 2, parts: [{ rows: [{ opponent: 'Kavak', goalsFor: 3, goalsAgainst: 1 }, { opponent: 'Meşe' }] }] },
        { value: 7, parts: [{ rows: [{ match: { id: 'won' } }] }] },
    ]);
});

it('stays signed in, and tells the backend what was waiting', async () => {
    const { state, store, server, session, accounts } = await openAfterUpdate();
    const [signOut, put, remove] = (['signOut', 'putFavourite', 'removeFavourite'] as const).map((call) =>
        jest.spyOn(accounts, call).mockResolvedValue()
    );
    await store.dispatch(exchangeWithBackend());

    expect([selectAccountEmail(state), session.token]).toEqual(['fan@example.com', 'current-token']);
    expect(signOut.mock.calls).toEqual([['signed-out-offline', server.address]]);
    expect(put.mock.calls).toEqual([
        ['won', { notify: false }],
        ['next', { notify: true }],
    ]);
    expect(remove.mock.calls).toEqual([['later']]);
});

it('does not announce again a kick-off that the system has shown', async () => {
    phone.permission = 'granted';
    const { push } = await openAfterUpdate(TEST_NOW + 3 * HOUR);
    await push.deliver([{ ...asStored('favourite:next').match, status: 'live' }]);
    await push.deliver([{ ...asStored('favourite:next').match, status: 'finished', homeGoals: 2, awayGoals: 1 }]);
    expect(phone.shown).toEqual([expect.stringContaining('Çamlık 2–1 Meşe')]);
});
