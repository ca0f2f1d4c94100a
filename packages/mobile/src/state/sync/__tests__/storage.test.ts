import { DAY } from '@football-filter/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { FakeBackend } from '@/__tests__/support/fakeBackend';
import { someLeague, someLeagues } from '@/__tests__/support/someLeagues';
import type { TestSqlFile } from '@/__tests__/support/testSqlFile';
import { resyncLeague, selectDataTime } from '..';
import { SYNC_STATE_KEY } from '../persistedSyncState';
import { TestPhone } from './support/testPhone';

const PAGE = 8192;
const BOTH = { 'de.1': 1, 'es.1': 1 };

let backend: FakeBackend;
let phone: TestPhone;

beforeEach(async () => {
    backend = new FakeBackend(someLeagues({}, ['de.1', 'es.1']));
    phone = new TestPhone(backend);
    await phone.launch();
    backend.calls.length = 0;
});

it('downloads again the one league whose row is damaged', async () => {
    phone.file.database.exec("UPDATE leagues SET packed = substr(packed, 1, 200) WHERE id = 'es.1'");
    await phone.launch();
    expect(backend.calls).toEqual(['snapshot es.1']);
    expect(phone.goals).toEqual(BOTH);
});

it.each<[string, (file: TestSqlFile) => void]>([
    ['is no database at all', (file) => file.overwrite((bytes) => bytes.fill(0x55))],
    ['has damaged pages', (file) => file.overwrite((bytes) => bytes.fill(0x55, 2 * PAGE))],
    ['has lost its table', (file) => file.database.exec('DROP TABLE leagues')],
    ['is of another schema version', (file) => file.database.exec('PRAGMA user_version = 99')],
])('rebuilds a file that %s, and leaves the user’s own data alone', async (_name, damage) => {
    await AsyncStorage.setItem('a saved filter', 'kept');
    damage(phone.file);
    await phone.launch();
    expect(backend.calls).toEqual(['snapshot de.1', 'snapshot es.1']);

    await phone.restore();
    expect(phone.goals).toEqual(BOTH);
    expect(await AsyncStorage.getItem('a saved filter')).toBe('kept');
});

it('rebuilds from memory a file that is damaged while the app runs', async () => {
    phone.file.overwrite((bytes) => bytes.fill(0x55, 2 * PAGE));
    backend.snapshots[1] = someLeague('es.1', { goals: 2 });
    await phone.do(resyncLeague('es.1'));
    await phone.restore();
    expect(phone.goals).toEqual({ 'de.1': 1, 'es.1': 2 });
});

it('lists what it holds, offline, where its record of the list is damaged', async () => {
    await AsyncStorage.setItem(SYNC_STATE_KEY, '{"list":');
    phone.network.online = false;
    await phone.launch();
    expect(phone.sync.list.leagues.map(({ name }) => name)).toEqual(['Bundesliga', 'La Liga']);
    expect(selectDataTime(phone.store.getState())).toBe(phone.now);

    await phone.setOnline(true);
    expect(backend.calls).toEqual(['leagues']);
});

it('runs from memory in a second tab, and leaves the first tab’s storage alone', async () => {
    const persisted = await AsyncStorage.getItem(SYNC_STATE_KEY);
    backend.snapshots = someLeagues({ goals: 2 }, ['de.1']);
    phone.file.problem = 'otherTab';
    phone.now += DAY;
    await phone.launch();
    expect(phone.sync.storageProblem).toBe('otherTab');
    expect(phone.goals).toEqual({ 'de.1': 2 });

    phone.file.problem = null;
    await phone.restore();
    expect(phone.goals).toEqual(BOTH);
    expect(await AsyncStorage.getItem(SYNC_STATE_KEY)).toBe(persisted);
});

it('runs from memory where no file can be opened', async () => {
    jest.spyOn(phone.file, 'open').mockRejectedValue(new Error('No storage here.'));
    await phone.launch();
    expect(phone.sync.storageProblem).toBe('unavailable');
    expect(phone.goals).toEqual(BOTH);
});

it('gives back the space of the leagues that it drops', async () => {
    const small = await phone.football.storageUsed();
    backend.snapshots = someLeagues();
    await phone.wait(DAY);
    const large = await phone.football.storageUsed();
    backend.snapshots = someLeagues({}, ['de.1', 'es.1']);
    await phone.wait(DAY);
    expect(large).toBeGreaterThan(small);
    expect(await phone.football.storageUsed()).toBe(small);
});
