import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSnapshot, unpackSnapshot } from '@football-filter/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { FootballLibrary } from '@/services/footballLibrary';
import { selectFavourites } from '@/state/favourites/favouritesSlice';
import { selectLastCount, selectSavedFilters } from '@/state/filters/filtersSlice';
import { restoreApp } from '@/state/lifecycle';
import { selectAppearance, selectLanguage } from '@/state/preferences/preferencesSlice';
import { selectOpenedFilter } from '@/state/results';
import { createAppStore } from '@/state/store';
import { selectIsFirstRun } from '@/state/welcome/welcomeSlice';
import { snapshots, storage } from './release-1.1/stores.json';
import { createTestServices, TEST_NOW } from './support/testServices';
import { TestSqlFile } from './support/testSqlFile';

// Version 1.1 of the app wrote the files in `release-1.1`, after downloading the `snapshots` there. They are never made again or edited.

const FILTER_ID = 'bcaf2d1f-acbb-4179-a643-acf3ad0eeebb';

const asStored = (key: keyof typeof storage) => JSON.parse(storage[key]);

async function openOffline() {
    await AsyncStorage.multiSet(Object.entries(storage));
    const file = new TestSqlFile(new Uint8Array(readFileSync(path.join(__dirname, 'release-1.1/football.db'))));
    const services = createTestServices({ firstRun: true, football: new FootballLibrary(file) });
    services.network.online = false;
    const store = createAppStore(services);
    await store.dispatch(restoreApp());
    return { file, football: services.football, state: store.getState() };
}

it('keeps filters, counts, favourites and settings', async () => {
    const { state } = await openOffline();
    expect(selectSavedFilters(state)).toEqual([asStored(`filter:${FILTER_ID}`)]);
    expect(selectLastCount(state, FILTER_ID)).toBe(1);
    expect(selectOpenedFilter(state)).toEqual(asStored('openedFilter'));
    expect(selectFavourites(state)).toEqual([asStored('favourite:next'), asStored('favourite:won')]);
    expect([selectAppearance(state), selectLanguage(state), selectIsFirstRun(state)]).toEqual(['day', 'es', false]);
});

it('holds all of each league, as if it had just been downloaded', async () => {
    const { football } = await openOffline();
    const held = snapshots.map(({ league }) => unpackSnapshot(football.find(league.id)!.data));
    expect(held).toMatchObject(snapshots);
    expect(held.map((snapshot) => ({ status: 'ok', snapshot }))).toEqual(snapshots.map(parseSnapshot));
});

it('runs a saved filter over its league, the cup and the table', async () => {
    const { football, state } = await openOffline();
    const [filter] = selectSavedFilters(state);
    expect(football.index().run(filter, TEST_NOW).matches).toMatchObject([asStored('favourite:next').match]);
    expect(football.index().proof(filter.criteria, 'next', TEST_NOW)?.criteria).toMatchObject([{ value: 7 }, { value: 1 }]);
});

it('upgrades each league once, and queues it to get what a snapshot now holds', async () => {
    const { file, football, state } = await openOffline();
    expect(state.sync.downloads['es.1']).toMatchObject({ syncState: 'pending', lastSyncedAt: TEST_NOW });

    await football.storageUsed();
    const { held } = await new FootballLibrary(file).open();
    expect(held).toMatchObject(
        snapshots.map(({ league }) => ({ id: league.id, version: football.find(league.id)!.version, upgraded: false }))
    );
});
