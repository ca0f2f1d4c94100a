import { createIngestService, type MatchChange } from '..';
import { batch, ingestOnTestDatabase, match } from './support';

const { database, store, lines, matches, revisions } = ingestOnTestDatabase();

const FIXTURE = '2025-08-16 Alder v Birch';
const live = (minute: number, score: string) => match(`${FIXTURE} ${score}`, { status: 'live', minute });

describe('one match', () => {
    it('changes nothing when it comes again, and raises only the revisions of leagues that changed', async () => {
        const spanish = match('2025-08-16 Olmo v Pino', { leagueId: 'es.1' });
        await store('a', [FIXTURE, spanish]);
        expect((await store('a', [FIXTURE, spanish])).matches).toEqual({ added: 0, changed: 0, unchanged: 2 });
        await store('a', [`${FIXTURE} 1-0`, spanish]);
        expect(await revisions()).toEqual([
            { league_id: 'eng.1', revision: 2 },
            { league_id: 'es.1', revision: 1 },
        ]);
    });

    it('keeps its id through a new date and its result, and an older file loses nothing', async () => {
        const { matchIds } = await store('a', [FIXTURE]);
        expect(matchIds[0]).toMatch(/^[\w-]{10}$/);
        for (const line of ['2025-11-04 Alder v Birch', FIXTURE, '2025-11-05 Alder v Birch 2-1', FIXTURE]) {
            expect((await store('a', [line])).matchIds).toEqual(matchIds);
        }
        expect(await lines()).toEqual(['2025-11-05 Alder v Birch 2-1']);
    });

    it('is not moved back to a date that was given before', async () => {
        for (const line of [FIXTURE, '2025-11-04 Alder v Birch', FIXTURE]) await store('a', [line]);
        expect(await lines()).toEqual(['2025-11-04 Alder v Birch']);
    });

    it('leaves its id to no other match on the date it moved from', async () => {
        const [id] = (await store('a', [FIXTURE])).matchIds;
        await store('a', ['2025-11-04 Alder v Birch']);
        const { matchIds } = await store('a', [FIXTURE, '2025-11-04 Alder v Birch']);
        expect(matchIds.map((each) => each === id)).toEqual([false, true]);
    });

    it('is stored once when a file repeats it, and the repeat is reported', async () => {
        const { remarks } = await store('a', [`${FIXTURE} 2-1`, '2025-08-17 Alder v Birch 3-1']);
        expect(await lines()).toEqual([`${FIXTURE} 2-1`]);
        expect(remarks).toEqual([{ line: 2, reason: 'repeats the match on line 1, with another score', skipped: true }]);
    });

    it('is not doubled by a source that missed its postponement', async () => {
        const round = ['2025-08-15 Cedar v Damson 1-1', '2025-08-17 Elm v Fir 1-0'];
        await store('a', [...round, '2025-12-02 Alder v Birch 1-0']);
        expect((await store('b', [...round, `${FIXTURE} 3-0`])).matches.added).toBe(0);
    });
});

describe('repeat meetings', () => {
    it('stay apart, played or not', async () => {
        const meetings = [`${FIXTURE} 1-0`, '2025-12-06 Alder v Birch 1-0', '2026-02-07 Alder v Birch', '2026-04-25 Alder v Birch'];
        for (const meeting of meetings) await store('a', [meeting]);
        expect(await lines()).toEqual(meetings);
    });

    it('stay apart when one is a play-off', async () => {
        await store('a', ['2026-05-02 Alder v Birch']);
        await store('a', [match('2026-05-09 Alder v Birch', { playOff: true })]);
        expect(await matches()).toHaveLength(2);
    });
});

describe('a finished match', () => {
    it('is corrected by its source, and old content never undoes that', async () => {
        for (const score of ['1-1', '1-0']) await store('a', [`${FIXTURE} ${score}`]);
        const { remarks } = await store('a', [`${FIXTURE} 1-1`]);
        expect(await lines()).toEqual([`${FIXTURE} 1-0`]);
        expect(remarks[0].reason).toBe('score 1-1 was corrected to 1-0, which is kept');
    });

    it('has its gaps filled by another source, which may correct only what it gave', async () => {
        await store('a', [`${FIXTURE} 1-1`]);
        await store('b', [match(`${FIXTURE} 1-1 (1-0)`, { homeCorners: 0, awayCorners: 6 })]);
        const { remarks } = await store('b', [match(`${FIXTURE} 2-1 (2-0)`, { homeCorners: 0, awayCorners: 7 })]);
        expect(await matches()).toMatchObject([
            { homeGoals: 1, homeGoalsHT: 1, homeCorners: 0, awayCorners: 7, homeRedCards: null },
        ]);
        expect(remarks).toEqual([{ line: 1, reason: "score 2-1 differs from a's 1-1, which is kept", skipped: false }]);
    });

    it.each([
        ['corrects', '2-2'],
        ['confirms', '1-1'],
    ])('is out of the reach of files once the feed %s it', async (_, score) => {
        await store('a', [`${FIXTURE} 1-1`]);
        await store('feed', [`${FIXTURE} ${score}`]);
        await store('a', [`${FIXTURE} 3-3`]);
        expect(await lines()).toEqual([`${FIXTURE} ${score}`]);
    });

    it.each([
        ['feed', 'a'],
        ['a', 'feed'],
    ])('is the feed’s, when %s gives it before %s', async (...sources) => {
        for (const source of sources) await store(source, [`2025-08-16 Alder v Birch ${source === 'feed' ? '2-0' : '1-1'}`]);
        expect(await lines()).toEqual(['2025-08-16 Alder v Birch 2-0']);
    });

    it('is not turned back by a stale update', async () => {
        await store('feed', [`${FIXTURE} 2-0`]);
        await store('feed', [live(80, '1-0')]);
        expect(await matches()).toMatchObject([{ status: 'finished', minute: null, homeGoals: 2 }]);
    });

    it('takes half-time 0-0 from 0-0, and drops it with a correction', async () => {
        await store('a', [`${FIXTURE} 0-0`]);
        expect(await lines()).toEqual([`${FIXTURE} 0-0 (0-0)`]);
        await store('feed', [`${FIXTURE} 1-0`]);
        expect(await lines()).toEqual([`${FIXTURE} 1-0`]);
    });

    it('keeps the half-time score of its live updates, but not their unfinished corners', async () => {
        await store('feed', [{ ...live(60, '1-0 (1-0)'), homeCorners: 3, awayCorners: 1 }]);
        await store('feed', [`${FIXTURE} 2-0`]);
        expect(await matches()).toMatchObject([{ homeGoalsHT: 1, homeCorners: null }]);
    });
});

it('never runs the clock of a live match backwards', async () => {
    for (const update of [live(70, '2-0'), live(30, '1-0'), { ...live(45, '1-0'), status: 'halftime' as const }, match(FIXTURE)]) {
        await store('feed', [update]);
    }
    expect(await matches()).toMatchObject([{ status: 'live', minute: 70, homeGoals: 2 }]);
});

it('reports what cannot be true, and keeps the rest', async () => {
    const { remarks } = await store('a', [
        '2025-08-16 Cedar v cedar 1-0',
        `${FIXTURE} 1-0 (2-0)`,
        match('2025-01-04 Birch v Alder 1-0', { season: '2025/26' }),
    ]);
    expect(await lines()).toEqual([`${FIXTURE} 1-0`]);
    expect(remarks.map(({ line, skipped }) => [line, skipped])).toEqual([
        [1, true],
        [2, false],
        [3, true],
    ]);
});

describe('the hook', () => {
    const withHook = (hook: (changes: MatchChange[]) => void) =>
        createIngestService({ database, clock: () => 0, onMatchesChanged: async (_, changes) => hook(changes) });

    it('gets each changed match as it was and is', async () => {
        const hook = jest.fn();
        await store('a', [FIXTURE, '2025-08-16 Cedar v Damson']);
        await withHook(hook).store(batch('a', [`${FIXTURE} 1-0`, '2025-08-16 Cedar v Damson']));
        expect(hook.mock.calls).toMatchObject([[[{ before: { status: 'scheduled' }, after: { status: 'finished' } }]]]);
    });

    it('undoes the whole batch by failing', async () => {
        await expect(withHook(() => JSON.parse('{')).store(batch('a', [FIXTURE]))).rejects.toThrow();
        expect([await matches(), await revisions(), await database.query('SELECT FROM teams')]).toEqual([[], [], []]);
    });
});

it('stores a match once when several instances get it at the same moment', async () => {
    const instances = [1, 2, 3].map(() => createIngestService({ database, clock: () => 0 }));
    const results = await Promise.all(instances.map((ingest) => ingest.store(batch('a', [FIXTURE]))));
    expect(results.map((result) => result.matches.added).sort()).toEqual([0, 0, 1]);
});
