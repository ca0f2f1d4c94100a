import type { ServerResponse } from 'node:http';
import { changesBetween, DAY, unpackSnapshot, type Snapshot } from '@football-filter/shared';
import { anyLeague } from '@football-filter/shared/src/testing/anyLeague';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { versionOf } from '@/__tests__/support/fakeBackend';
import { someLeague } from '@/__tests__/support/someLeagues';
import type { SqlFile } from '@/db/sqlFile';
import { createFootballClient } from '@/services/footballClient';
import { createHttp } from '@/services/http';
import { FaultyServer, sendJson } from './support/faultyServer';
import { TestPhone } from './support/testPhone';

// The phone presets have no XMLHttpRequest, so axios goes through Node's sockets.
jest.mock('axios', () => jest.requireActual('../../../../../../node_modules/axios/dist/node/axios.cjs'));

const PATH = '/leagues/eng.1/snapshot';
const MISHAPS = [
    'none',
    'cutOff',
    'fallbackCutOff',
    'wrongBase',
    'garbled',
    'forgotten',
    'killedBeforeWrite',
    'killedAfterWrite',
] as const;

let server: FaultyServer;
let phone: TestPhone;
let mishap: (typeof MISHAPS)[number];
let answers: ('changes' | 'whole')[];
const versions = new Map<string | null, Snapshot>();

function answer(response: ServerResponse, snapshot: Snapshot) {
    const since = new URL(response.req.url!, 'http://localhost').searchParams.get('since');
    const held = mishap === 'forgotten' ? undefined : versions.get(since);
    answers.push(held ? 'changes' : 'whole');
    if (mishap === 'cutOff' || (mishap === 'fallbackCutOff' && !held)) return void response.destroy();
    if (!held) return sendJson(response.setHeader('ETag', `W/"${versionOf(snapshot)}"`), snapshot);

    const changes = changesBetween(mishap === 'wrongBase' ? snapshot : held, snapshot);
    if (mishap === 'garbled' || mishap === 'fallbackCutOff') changes.replaced.league = { ...snapshot.league, name: 'Garbled' };
    sendJson(response, { since, version: versionOf(snapshot), ...changes });
}

function publish(snapshot: Snapshot) {
    versions.set(versionOf(snapshot), snapshot);
    server.snapshots = [snapshot];
}

/** The app learns of no write, as if it were killed at that moment. */
function dyingFile(): SqlFile {
    const { file } = phone;
    const open: SqlFile['open'] = async () => {
        const connection = await file.open();
        const runAsync: typeof connection.runAsync = async (sql, values) => {
            if (mishap === 'killedAfterWrite') await connection.runAsync(sql, values);
            throw new Error('Killed.');
        };
        return { ...connection, runAsync };
    };
    return { claim: () => file.claim(), erase: () => file.erase(), open };
}

async function openNextDay(next: typeof mishap = 'none') {
    [mishap, answers] = [next, []];
    phone.now += 2 * DAY;
    await phone.restore(mishap.startsWith('killed') ? dyingFile() : phone.file);
    phone.startSync();
    await phone.settled();
}

async function stored() {
    await phone.restore();
    const { version, data } = phone.football.find('eng.1')!;
    return { version, snapshot: unpackSnapshot(data) };
}

beforeEach(async () => {
    server = new FaultyServer();
    server.faults[PATH] = answer;
    const http = createHttp(await server.listen());
    http.defaults.proxy = false;
    phone = new TestPhone(createFootballClient(http));
});

afterEach(() => server.close());

it.each([
    ['none', ['changes']],
    ['forgotten', ['whole']],
    ['wrongBase', ['changes', 'whole']],
    ['garbled', ['changes', 'whole']],
] as const)('with the mishap "%s", a changed league takes these answers: %j', async (next, expected) => {
    publish(someLeague('eng.1', { goals: 1 }));
    await openNextDay();
    publish(someLeague('eng.1', { goals: 2 }));
    await openNextDay(next);
    expect([answers, phone.goals]).toEqual([expected, { 'eng.1': 2 }]);
});

it('stores a league that changed after it was listed under its own version', async () => {
    const newer = someLeague('eng.1', { goals: 2 });
    publish(someLeague('eng.1', { goals: 1 }));
    server.faults[PATH] = (response) => answer(response, newer);
    await openNextDay();
    expect(await stored()).toEqual({ version: versionOf(newer), snapshot: newer });
});

it('ends any chain of partial downloads, interrupted anywhere, in the same data as a whole one', async () => {
    const days = fc.array(fc.tuple(anyLeague, fc.constantFrom(...MISHAPS)), { minLength: 1, maxLength: 6 });
    const property = fc.asyncProperty(anyLeague, days, async (first, later) => {
        await Promise.all([AsyncStorage.clear(), phone.file.erase()]);
        publish(first);
        await openNextDay();

        for (const [snapshot, next] of later) {
            publish(snapshot);
            await openNextDay(next);
            const held = await stored();
            expect(held.snapshot).toEqual(versions.get(held.version));
            if (next === 'none') expect(answers).not.toContain('whole');
        }
        await openNextDay();
        expect((await stored()).snapshot).toEqual(server.snapshots[0]);
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
}, 60_000);
