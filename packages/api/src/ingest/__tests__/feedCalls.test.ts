import { createIngestService } from '..';
import { batch, ingestOnTestDatabase, match, NOW } from './support';

const { database, ingest, store, feed, forget, lines, ids, states, matches, revisions } = ingestOnTestDatabase();

const FIXTURE = '2025-08-16 Alder v Birch';
const live = (minute: number, score: string) => match(`${FIXTURE} ${score}`, { status: 'live', minute });
const reasonsOf = async (call: ReturnType<typeof feed>) => (await call).report.remarks.map(({ reason }) => reason);

describe('a match in play', () => {
    it('follows the latest call without deriving anything or raising a revision', async () => {
        await feed(live(52, '0-0'));
        const before = await revisions();
        await database.query('UPDATE regions SET clubs = NULL');
        for (const update of [{ ...live(45, '0-0'), status: 'halftime' as const }, live(47, '1-0')]) {
            expect(await feed(update)).toMatchObject({ report: { matches: { changed: 1, unchanged: 0 } } });
        }
        expect((await feed(live(47, '1-0'))).report.matches).toEqual({ added: 0, changed: 0, unchanged: 1 });
        expect(await revisions()).toEqual(before);
        expect(await database.query('SELECT clubs FROM regions')).toEqual([{ clubs: null }]);
        expect(await matches()).toMatchObject([{ status: 'live', homeGoals: null }]);
        expect(await states(...(await ids()))).toMatchObject([{ status: 'live', minute: 47, homeGoals: 1 }]);
    });

    it('keeps its minute when its region is derived again', async () => {
        for (const minute of [10, 20]) await feed(live(minute, '1-0'));
        await store('csv', [FIXTURE, '2025-08-23 Birch v Alder']);
        expect(await states((await ids())[0])).toMatchObject([{ status: 'live', minute: 20, homeGoals: 1 }]);
    });

    it('passes its half-time score on to the result, but not its unfinished corners', async () => {
        await feed({ ...live(60, '1-0 (1-0)'), homeCorners: 3, awayCorners: 1 });
        await feed(`${FIXTURE} 2-0`);
        expect(await matches()).toMatchObject([{ homeGoals: 2, homeGoalsHT: 1, homeCorners: null }]);
    });

    it('is over once a file has its result', async () => {
        await feed(live(80, '1-0'));
        await store('csv', [`${FIXTURE} 2-0`]);
        expect(await reasonsOf(feed(live(81, '1-0')))).toEqual([
            'another source has the match as finished, so "live" is not taken',
        ]);
        expect(await states(...(await ids()))).toMatchObject([{ status: 'finished', minute: null, homeGoals: 2 }]);
    });
});

describe('a result', () => {
    it('outranks every file, until the feed is forgotten', async () => {
        await feed(`${FIXTURE} 2-0`);
        await store('api-football', [`${FIXTURE} 1-1`]);
        expect(await lines()).toEqual([`${FIXTURE} 2-0`]);
        await forget('feed');
        expect(await lines()).toEqual([`${FIXTURE} 1-1`]);
        expect(await database.query('SELECT FROM feed_matches')).toEqual([]);
    });

    it('keeps the figures that a correction leaves out, but not the half-time of a 0-0', async () => {
        await feed(match(`${FIXTURE} 0-0`, { homeCorners: 5, awayCorners: 4 }));
        await feed(`${FIXTURE} 1-0`);
        expect(await matches()).toMatchObject([{ homeGoals: 1, homeGoalsHT: null, homeCorners: 5 }]);
    });

    it('is not turned back, but may be called off', async () => {
        await feed(`${FIXTURE} 2-0`);
        expect(await reasonsOf(feed(live(80, '1-0')))).toEqual(['the match is finished, so "live" is not taken']);
        expect(await reasonsOf(feed('2025-08-02 Alder v Birch'))).toEqual(['the match is finished, so "scheduled" is not taken']);
        expect(await lines()).toEqual([`${FIXTURE} 2-0`]);

        await store('csv', [`${FIXTURE} 2-0`]);
        await feed(match(FIXTURE, { status: 'cancelled' }));
        expect(await matches()).toMatchObject([{ status: 'cancelled', homeGoals: null }]);
    });

    it('is not replaced by a call that was written before it', async () => {
        await feed(match(`${FIXTURE} 1-1`, { updatedAt: 2000 }));
        expect(await reasonsOf(feed(match(`${FIXTURE} 1-0`, { updatedAt: 1000 })))).toEqual([
            expect.stringContaining('older than'),
        ]);
        expect(await lines()).toEqual([`${FIXTURE} 1-1`]);
    });

    it('is replaced by a later call with the same updatedAt', async () => {
        for (const score of ['1-1', '1-0']) await feed(match(`${FIXTURE} ${score}`, { updatedAt: 2000 }));
        expect(await lines()).toEqual([`${FIXTURE} 1-0`]);
    });
});

describe('a fixture', () => {
    it('moves with each call, also back, and keeps its id', async () => {
        const { ids: first } = await feed(FIXTURE);
        for (const row of ['2025-11-04 Alder v Birch', FIXTURE]) {
            expect((await feed(row)).ids).toEqual(first);
            expect(await lines()).toEqual([row]);
        }
    });

    it('is a further meeting in a league whose teams meet often', async () => {
        await store('csv', ['2024-08-03 Alder v Birch 1-0', '2024-12-07 Alder v Birch 0-2']);
        for (const row of [FIXTURE, '2025-12-06 Alder v Birch']) await feed(row);
        expect(await matches()).toHaveLength(4);
    });

    it('that a call repeats has its id in both places', async () => {
        const { ids: given } = await feed(FIXTURE, `${FIXTURE} 1-0`);
        expect([given.get(1), given.get(2)]).toEqual([...(await ids()), ...(await ids())]);
    });
});

it('withholds only the matches whose teams are in doubt, until an alias list comes', async () => {
    await store('csv', [FIXTURE, '2025-08-23 Birch v Alder']);
    const call = await feed('2025-08-16 Alder v Gold 1-0', match('2025-08-16 Olmo v Pino', { leagueId: 'es.1' }));
    expect([...call.ids.keys()]).toEqual([2]);
    expect(call.report.remarks).toEqual([{ line: 1, reason: expect.stringMatching(/Gold.*alias list/), skipped: true }]);

    await store('openfootball', [], { aliases: [{ line: 1, countryCode: 'GB-ENG', name: 'Birch', aliases: ['Gold'] }] });
    expect(await lines()).toEqual(['2025-08-16 Alder v Gold 1-0', '2025-08-16 Olmo v Pino', '2025-08-23 Gold v Alder']);
});

it('keeps a call of several countries whole when deriving is interrupted, and derives the rest at the next chance', async () => {
    const call = (score: string) => [`${FIXTURE}${score}`, match(`2025-08-16 Olmo v Pino${score}`, { leagueId: 'es.1' })];
    await feed(...call(''));
    const onMatchesChanged = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValue(new Error('interrupted'));
    const failing = createIngestService({ database, clock: () => NOW, onMatchesChanged });
    await expect(failing.takeFeedCall(batch('feed', call(' 1-0')), { everyMatch: true })).rejects.toThrow('interrupted');

    await ingest.catchUp();
    expect(await lines()).toEqual([`${FIXTURE} 1-0`, '2025-08-16 Olmo v Pino 1-0']);
});
