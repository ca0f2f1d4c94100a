import { readFileSync } from 'node:fs';
import path from 'node:path';
import { HOUR, parseSnapshot, unpackSnapshot } from '@football-filter/shared';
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
import stores10 from './release-1.0/stores.json';
import stores11 from './release-1.1/stores.json';
import { keychain } from './support/fakeKeychain';
import { phone } from './support/fakeNotifications';
import { createTestServices, TEST_NOW } from './support/testServices';
import { TestSqlFile } from './support/testSqlFile';

// Released versions of the app wrote the files in `release-*`. Phones hold the like, so they are never made again or edited.

const STORAGE: Record<string, Record<string, string>> = { '1.0': stores10.storage, '1.1': stores11.storage };

const asStored = (version: string, key: string) => JSON.parse(STORAGE[version][key]);

async function openAfterUpdate(version: string, { now = TEST_NOW, online = false } = {}) {
    await AsyncStorage.multiSet(Object.entries(STORAGE[version]));
    if (version === '1.0') keychain.set('session', stores10.keychain.session);
    const file = new TestSqlFile(new Uint8Array(readFileSync(path.join(__dirname, `release-${version}/football.db`))));
    const services = createTestServices({ firstRun: true, clock: () => now, football: new FootballLibrary(file) });
    services.network.online = online;
    const store = createAppStore(services);
    await store.dispatch(restoreApp());
    return { ...services, file, store, state: store.getState() };
}

it.each([
    ['1.0', '3c890be3-4f11-4150-bba4-ac7fdd84bb5b', 'night', 'tr'],
    ['1.1', 'bcaf2d1f-acbb-4179-a643-acf3ad0eeebb', 'day', 'es'],
])('keeps the filters, counts, favourites and settings of version %s', async (version, filterId, appearance, language) => {
    const { state } = await openAfterUpdate(version);
    expect(selectSavedFilters(state)).toEqual([asStored(version, `filter:${filterId}`)]);
    expect(selectLastCount(state, filterId)).toBe(1);
    expect(selectOpenedFilter(state)).toEqual(asStored(version, 'openedFilter'));
    expect(selectFavourites(state)).toEqual([asStored(version, 'favourite:next'), asStored(version, 'favourite:won')]);
    expect([selectAppearance(state), selectLanguage(state), selectIsFirstRun(state)]).toEqual([appearance, language, false]);
});

describe('offline after version 1.1', () => {
    /** What that version downloaded. */
    const { snapshots } = stores11;

    it('holds all of each league, as if it had just been downloaded', async () => {
        const { football } = await openAfterUpdate('1.1');
        const held = snapshots.map(({ league }) => unpackSnapshot(football.find(league.id)!.data));
        expect(held).toMatchObject(snapshots);
        expect(held.map((snapshot) => ({ status: 'ok', snapshot }))).toEqual(snapshots.map(parseSnapshot));
    });

    it('runs a saved filter over its league, the cup and the table', async () => {
        const { football, state } = await openAfterUpdate('1.1');
        const [filter] = selectSavedFilters(state);
        expect(football.index().run(filter, TEST_NOW).matches).toMatchObject([asStored('1.1', 'favourite:next').match]);
        expect(football.index().proof(filter.criteria, 'next', TEST_NOW)?.criteria).toMatchObject([{ value: 7 }, { value: 1 }]);
    });

    it('upgrades each league once, and queues it to get what a snapshot now holds', async () => {
        const { file, football, state } = await openAfterUpdate('1.1');
        expect(state.sync.downloads['es.1']).toMatchObject({ syncState: 'pending', lastSyncedAt: TEST_NOW });

        await football.storageUsed();
        const { held } = await new FootballLibrary(file).open();
        expect(held).toMatchObject(
            snapshots.map(({ league }) => ({ id: league.id, version: football.find(league.id)!.version, upgraded: false }))
        );
    });
});

describe('after version 1.0', () => {
    it('reads a downloaded league whole', async () => {
        const { state, football } = await openAfterUpdate('1.0');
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
        expect(football.index().run(filter, TEST_NOW).matches).toMatchObject([asStored('1.0', 'favourite:next').match]);
        expect(football.index().proof(filter.criteria, 'next', TEST_NOW)?.criteria).toMatchObject([
            { value: 2, parts: [{ rows: [{ opponent: 'Kavak', goalsFor: 3, goalsAgainst: 1 }, { opponent: 'Meşe' }] }] },
            { value: 7, parts: [{ rows: [{ match: { id: 'won' } }] }] },
        ]);
    });

    it('stays signed in, and tells the backend what was waiting about matches still to come', async () => {
        const { state, store, server, session, accounts } = await openAfterUpdate('1.0', { online: true });
        const [signOut, put, remove] = (['signOut', 'putFavourite', 'removeFavourite'] as const).map((call) =>
            jest.spyOn(accounts, call).mockResolvedValue()
        );
        await store.dispatch(exchangeWithBackend());

        expect([selectAccountEmail(state), session.token]).toEqual(['fan@example.com', 'current-token']);
        expect(signOut.mock.calls).toEqual([['signed-out-offline', server.address]]);
        expect(put.mock.calls).toEqual([['next', { notify: true }]]);
        expect(remove.mock.calls).toEqual([['later']]);
    });

    it('does not announce again a kick-off that the system has shown', async () => {
        phone.permission = 'granted';
        const { push } = await openAfterUpdate('1.0', { now: TEST_NOW + 3 * HOUR });
        await push.deliver([{ ...asStored('1.0', 'favourite:next').match, status: 'live' }]);
        await push.deliver([{ ...asStored('1.0', 'favourite:next').match, status: 'finished', homeGoals: 2, awayGoals: 1 }]);
        expect(phone.shown).toEqual([expect.stringContaining('Çamlık 2–1 Meşe')]);
    });
});
