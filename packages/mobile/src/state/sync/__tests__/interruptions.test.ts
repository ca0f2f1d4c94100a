import { DAY, HOUR } from '@football-filter/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { FakeBackend } from '@/__tests__/support/fakeBackend';
import { someLeague, someLeagues } from '@/__tests__/support/someLeagues';
import type { SqlFile } from '@/db/sqlFile';
import { BackendFailure } from '@/services/http';
import { TestPhone } from './support/testPhone';

/** What the backend has, as time goes by: leagues change, come and go, and sample data gives way to real. */
const WORLDS = [
    someLeagues({ sample: true, goals: 1 }, ['at.1', 'br.1', 'de.1', 'eng.1', 'es.1', 'fr.1']),
    someLeagues({ sample: true, goals: 2 }, ['at.1', 'br.1', 'de.1', 'eng.1', 'es.1', 'fr.1']),
    someLeagues({ goals: 3 }, ['de.1', 'eng.1', 'es.1', 'it.1', 'nl.1', 'pt.1']),
    [someLeague('de.1', { goals: 3 }), ...someLeagues({ goals: 4 }, ['eng.1', 'es.1', 'it.1', 'pt.1', 'tr.1'])],
];

const sessionArbitrary = fc.record({
    worldsOn: fc.nat(2),
    timeAway: fc.constantFrom(0, HOUR, DAY),
    mishap: fc.constantFrom('kill', 'kill', 'kill', 'offline', 'backendDown', 'fullDisk'),
    atStep: fc.nat(17),
});
type Session = typeof sessionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const setItem = jest.mocked(AsyncStorage.setItem);
const storeItem = setItem.getMockImplementation()!;

/** Runs the app until the mishap has struck and nothing moves. Each request and each write is a step. */
async function runInterrupted(phone: TestPhone, backend: FakeBackend, { mishap, atStep }: Session) {
    let steps = 0;
    function step<Result>(kind: 'request' | 'write', effect: () => Promise<Result>): Promise<Result> {
        if (steps++ < atStep) return effect();
        if (mishap === 'kill') return new Promise(() => {});
        if (mishap === 'fullDisk') return kind === 'write' ? Promise.reject(new Error('The disk is full.')) : effect();
        if (mishap === 'offline') phone.network.online = false;
        return kind === 'request' ? Promise.reject(new BackendFailure('unreachable')) : effect();
    }

    const file: SqlFile = {
        claim: () => phone.file.claim(),
        erase: () => phone.file.erase(),
        async open() {
            const connection = await phone.file.open();
            return { ...connection, runAsync: (sql, values) => step('write', () => connection.runAsync(sql, values)) };
        },
    };
    phone.backend = {
        leagues: () => step('request', () => backend.leagues()),
        snapshot: (id) => step('request', () => backend.snapshot(id)),
        live: (ids) => backend.live(ids),
    };
    setItem.mockImplementation((key, value) => step('write', () => storeItem(key, value)));

    await Promise.race([phone.restore(file).then(() => phone.startSync()), new Promise(setImmediate)]);
    await new Promise(setImmediate);
    phone.close();

    setItem.mockImplementation(storeItem);
    phone.backend = backend;
    phone.network.online = true;
}

const rowsOf = (phone: TestPhone) => phone.file.database.exec('SELECT id, version, hex(packed) FROM leagues ORDER BY id')[0].values;

it('ends with the same data as a clean sync, after each of 200 random runs of interruptions', async () => {
    const lastWorld = WORLDS.length - 1;
    const clean = new TestPhone(new FakeBackend(WORLDS[lastWorld]));
    await clean.launch();
    clean.close();

    const property = fc.asyncProperty(fc.array(sessionArbitrary, { minLength: 1, maxLength: 5 }), async (sessions) => {
        await AsyncStorage.clear();
        const backend = new FakeBackend();
        const phone = new TestPhone(backend);
        let world = 0;
        let heldBefore: string[] = [];
        let wasSample = true;

        for (const session of sessions) {
            world = Math.min(world + session.worldsOn, lastWorld);
            backend.snapshots = WORLDS[world];
            phone.now += session.timeAway;
            await runInterrupted(phone, backend, session);

            await phone.restore();
            const { leagues } = phone.football.index();
            expect(leagues.filter(({ sample }) => sample !== phone.sync.list.sample)).toEqual([]);

            const held = leagues.map(({ league }) => league.id);
            const stillServed = WORLDS[world].filter(
                ({ league, sample }) => sample === wasSample && heldBefore.includes(league.id)
            );
            expect(held).toEqual(expect.arrayContaining(stillServed.map(({ league }) => league.id)));
            heldBefore = held;
            wasSample = phone.sync.list.sample;
        }

        backend.snapshots = WORLDS[lastWorld];
        phone.now += DAY;
        await phone.launch();
        phone.close();
        expect(rowsOf(phone)).toEqual(rowsOf(clean));
        await phone.file.erase();
    });
    await fc.assert(property, { numRuns: 200, seed: 20270106 });
});
