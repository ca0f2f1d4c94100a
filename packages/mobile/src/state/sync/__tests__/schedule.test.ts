import { DAY, HOUR, MINUTE, SECOND } from '@football-filter/shared';
import { AppState } from 'react-native';
import { FakeBackend } from '@/__tests__/support/fakeBackend';
import { SOME_LEAGUE_IDS, someLeague, someLeagues } from '@/__tests__/support/someLeagues';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';
import { BackendFailure } from '@/services/http';
import { createAppStore } from '@/state/store';
import { refreshLeagues, resyncLeague, selectDataTime, selectSyncProgress } from '..';
import { TestPhone } from './support/testPhone';

let backend: FakeBackend;
let phone: TestPhone;

beforeEach(() => {
    backend = new FakeBackend(someLeagues());
    phone = new TestPhone(backend);
});

async function callsDuring(action: () => Promise<unknown>) {
    backend.calls.length = 0;
    await action();
    return [...backend.calls];
}

/** Runs `before` ahead of every answer to a snapshot call. It may throw in the answer's place. */
function interceptSnapshots(before: (id: string) => unknown) {
    return jest.spyOn(backend, 'snapshot').mockImplementation(async (id) => {
        const answer = await FakeBackend.prototype.snapshot.call(backend, id);
        await before(id);
        return answer;
    });
}

const failSnapshots = (ids: string[], failure = new BackendFailure('refused', 'internal')) =>
    interceptSnapshots((id) => ids.includes(id) && Promise.reject(failure));

const progress = () => selectSyncProgress(phone.store.getState());

describe('the first run', () => {
    it.each([
        ['ES', ['es.1', 'es.2']],
        ['GB', ['eng.1', 'sco.1']],
    ])('downloads every league, those of %s first', async (regionCode, own) => {
        phone.regionCode = regionCode;
        await phone.launch();
        expect(backend.calls.slice(0, 3)).toEqual(['leagues', ...own.map((id) => `snapshot ${id}`)]);
        expect(backend.calls).toHaveLength(1 + SOME_LEAGUE_IDS.length);
        expect(progress()).toEqual({ total: 14, missing: 0, waiting: 0, failed: 0, outdated: 0 });
    });

    it('downloads four at a time, and filters can read what has arrived', async () => {
        interceptSnapshots((id) => id === 'eng.1' || new Promise(() => {}));
        await phone.restore();
        phone.startSync();
        await new Promise(setImmediate);
        expect(Object.values(phone.sync.downloads).filter(({ syncState }) => syncState === 'downloading')).toHaveLength(4);
        expect(phone.goals).toEqual({ 'eng.1': 1 });
    });

    it('asks for nothing more once stopped, and resumes with what is missing', async () => {
        const spy = interceptSnapshots(() => phone.close());
        await phone.launch();
        expect(progress().missing).toBe(10);
        spy.mockRestore();
        expect(await callsDuring(() => phone.launch())).toHaveLength(10);
        expect(progress().missing).toBe(0);
    });
});

it('does nothing in a background task, where what is stored has not been read', async () => {
    await createAppStore(createTestServices({ backend })).dispatch(resyncLeague('es.1'));
    expect(backend.calls).toEqual([]);
});

describe('later syncs', () => {
    beforeEach(async () => {
        await phone.launch();
        backend.snapshots[4] = someLeague('es.1', { goals: 2 });
    });

    const CHANGED = ['leagues', 'snapshot es.1'];

    it('waits a day, also across a restart, and then takes only what changed', async () => {
        phone.now += DAY - SECOND;
        expect(await callsDuring(() => phone.launch())).toEqual([]);
        expect(await callsDuring(() => phone.wait(SECOND))).toEqual(CHANGED);
        expect(selectDataTime(phone.store.getState())).toBe(TEST_NOW + DAY);
    });

    it('runs by its own timer', async () => {
        await phone.restore();
        jest.useFakeTimers();
        phone.startSync();
        phone.now += DAY;
        const calls = await callsDuring(() => jest.advanceTimersByTimeAsync(5 * SECOND));
        phone.close();
        jest.useRealTimers();
        expect(calls).toEqual(CHANGED);
    });

    it('runs when the app comes back to the front', async () => {
        const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
        phone.now += DAY;
        listener('active');
        await phone.settled();
        expect(phone.goals['es.1']).toBe(2);
    });

    it('runs on "Refresh now"', async () => {
        expect(await callsDuring(() => phone.do(refreshLeagues()))).toEqual(CHANGED);
    });

    it('runs when the network comes back, and not before', async () => {
        await phone.setOnline(false);
        expect(await callsDuring(() => phone.do(refreshLeagues()))).toEqual([]);
        expect(await callsDuring(() => phone.setOnline(true))).toEqual(CHANGED);
    });

    it('is not put off by a clock that was set back', async () => {
        expect(await callsDuring(() => phone.wait(-400 * DAY))).toEqual(CHANGED);
    });

    it('takes one league again on request, also where it was already on its way', async () => {
        const spy = interceptSnapshots(() => {
            spy.mockRestore();
            backend.snapshots[4] = someLeague('es.1', { goals: 3 });
            void phone.store.dispatch(resyncLeague('es.1'));
        });
        expect(await callsDuring(() => phone.do(resyncLeague('es.1')))).toEqual(['snapshot es.1', 'snapshot es.1']);
        expect(phone.goals['es.1']).toBe(3);
    });

    it('drops for good a league that a valid list leaves out', async () => {
        backend.snapshots = someLeagues({}, ['de.1']);
        await phone.wait(DAY);
        expect(phone.goals).toEqual({ 'de.1': 1 });
        await phone.launch();
        expect(phone.goals).toEqual({ 'de.1': 1 });
    });
});

describe('retries', () => {
    it('come after 1, 5 and 30 minutes and then daily, across restarts', async () => {
        failSnapshots(['es.1']);
        await phone.launch();
        for (const delay of [MINUTE, 5 * MINUTE, 30 * MINUTE, DAY]) {
            phone.now += delay - SECOND;
            expect(await callsDuring(() => phone.launch())).not.toContain('snapshot es.1');
            expect(phone.sync.downloads['es.1'].syncState).toBe('failed');
            expect(await callsDuring(() => phone.wait(SECOND))).toEqual(['snapshot es.1']);
        }
    });

    it('can be had at once by hand, which starts their schedule anew', async () => {
        failSnapshots(['es.1']);
        await phone.launch();
        await phone.wait(MINUTE);
        expect(await callsDuring(() => phone.do(resyncLeague('es.1')))).toEqual(['snapshot es.1']);
        expect(await callsDuring(() => phone.wait(MINUTE))).toEqual(['snapshot es.1']);
    });

    it('are not used up by being offline', async () => {
        failSnapshots(['es.1']);
        await phone.launch();
        await phone.setOnline(false);
        expect(await callsDuring(() => phone.wait(HOUR))).toEqual([]);
        await phone.setOnline(true);
        expect(phone.sync.downloads['es.1'].retryState?.count).toBe(2);
    });

    it('are not used up by a connection that breaks before the phone reports it', async () => {
        const spy = interceptSnapshots(() => {
            phone.network.online = false;
            throw new BackendFailure('unreachable');
        });
        await phone.launch();
        expect(phone.sync).toMatchObject({ online: false, outage: null });
        expect(progress()).toMatchObject({ waiting: 14, failed: 0 });
        spy.mockRestore();
        await phone.setOnline(true);
        expect(progress().missing).toBe(0);
    });

    it('leave a busy backend alone for longer each time', async () => {
        failSnapshots(SOME_LEAGUE_IDS, new BackendFailure('refused', 'tooManyRequests'));
        expect(await callsDuring(() => phone.launch())).toHaveLength(1 + 4);
        for (const delay of [MINUTE, 5 * MINUTE, 30 * MINUTE, 30 * MINUTE]) {
            expect(await callsDuring(() => phone.wait(delay - SECOND))).toEqual([]);
            expect(await callsDuring(() => phone.wait(SECOND))).toHaveLength(1 + 4);
        }
    });

    it('stop after a run of failures, but never let broken leagues keep a sound one waiting', async () => {
        failSnapshots(SOME_LEAGUE_IDS.filter((id) => id !== 'tr.1'));
        await phone.launch();
        expect(phone.sync.outage?.fault).toBe('server');
        expect(phone.goals).toEqual({});
        await phone.wait(MINUTE);
        expect(phone.goals).toEqual({ 'tr.1': 1 });
    });
});

describe('when the backend turns from sample to real data', () => {
    const real = someLeagues({ goals: 5 }, ['de.1', 'es.1']);

    beforeEach(() => {
        backend.snapshots = someLeagues({ sample: true });
    });

    it('drops every invented league at the next start, also one whose real twin fails', async () => {
        await phone.launch();
        backend.snapshots = real;
        failSnapshots(['es.1']);
        await phone.launch();
        expect(phone.sync.list.sample).toBe(false);
        expect(phone.goals).toEqual({ 'de.1': 5 });
    });

    it('notices it in the middle of a download, and shows no mix meanwhile', async () => {
        const worldsShown = new Set<string>();
        interceptSnapshots(() => (backend.snapshots = real));
        await phone.restore();
        phone.store.subscribe(() =>
            phone.football.index().leagues.forEach(({ sample }) => worldsShown.add(`${sample} as ${phone.sync.list.sample}`))
        );
        phone.startSync();
        await phone.settled();
        expect([...worldsShown]).toEqual(['true as true', 'false as false']);
        expect(phone.goals).toEqual({ 'de.1': 5, 'es.1': 5 });
    });
});
