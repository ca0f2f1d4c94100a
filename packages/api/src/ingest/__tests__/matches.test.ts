import { createIngestService, readRevisionTotal, type MatchChange } from '..';
import { storeBatch } from '../../__tests__/support/football';
import { aliasList, batch, ingestOnTestDatabase, match, NOW, servedBy } from './support';

const { database, ingest, store, forget, lines, ids, states, matches, revisions } = ingestOnTestDatabase();

const FIXTURE = '2025-08-16 Alder v Birch';
const ROUND = ['2025-08-15 Cedar v Damson 1-1', '2025-08-17 Elm v Fir 1-0'];

describe('one match', () => {
    it('changes nothing when it comes again, and raises only the revisions of leagues that changed', async () => {
        const other = match('2025-08-16 Cedar v Damson', { leagueId: 'eng.2' });
        await store('csv', [FIXTURE, other]);
        expect((await store('csv', [other, FIXTURE])).matches).toEqual({ added: 0, changed: 0, unchanged: 2 });
        expect((await store('csv', [`${FIXTURE} 1-0`, other])).matches).toEqual({ added: 0, changed: 1, unchanged: 1 });
        expect(await revisions()).toEqual({ 'eng.1': 2, 'eng.2': 1 });
    });

    it('keeps its id through a new date, its result and corrections, and an older file loses nothing', async () => {
        await store('csv', [FIXTURE]);
        const first = await ids();
        for (const row of [
            '2025-11-04 Alder v Birch',
            '2025-11-04 Birch v Alder 1-2',
            '2025-11-04 Alder v Birch 2-1',
            '2025-11-05 Alder v Birch 2-1',
            FIXTURE,
        ]) {
            await store('csv', [row]);
            expect(await ids()).toEqual(first);
        }
        expect(await lines()).toEqual(['2025-11-05 Alder v Birch 2-1']);
    });

    it('leaves its id to no other match on the date it moved from', async () => {
        await store('csv', [FIXTURE]);
        const [id] = await ids();
        await store('csv', ['2025-11-04 Alder v Birch']);
        await store('csv', [FIXTURE, '2025-11-04 Alder v Birch']);
        expect((await ids()).map((each) => each === id)).toEqual([false, true]);
    });

    it('is stored once when a file repeats it, each row filling the other’s gaps', async () => {
        const { remarks } = await store('csv', [`${FIXTURE} 2-1 (1-0)`, match(`${FIXTURE} 2-1`, { homeCorners: 7 })]);
        expect(await matches()).toMatchObject([{ homeGoalsHT: 1, homeCorners: 7 }]);
        expect(remarks).toEqual([{ line: 2, reason: 'repeats the match on line 1', skipped: true }]);
    });

    it('is the fuller of two rows that disagree on the score, and takes nothing from the other', async () => {
        const fuller = match('2025-08-17 Alder v Birch 3-1 (1-0)', { homeCorners: 7 });
        const { remarks } = await store('csv', [match(`${FIXTURE} 0-0`, { homeXg: 120 }), fuller]);
        expect(await matches()).toMatchObject([{ homeGoals: 3, homeXg: null }]);
        expect(remarks).toEqual([{ line: 1, reason: 'repeats the match on line 2, with another score', skipped: true }]);
    });

    it('has its real score beside a placeholder 0-0, also where the file has only goals', async () => {
        await store('csv', [match(`${FIXTURE} 0-0`, { homeXg: 120, awayXg: 90 }), `${FIXTURE} 1-0`]);
        expect(await lines()).toEqual([`${FIXTURE} 1-0`]);
    });

    it('is not doubled by a source that missed its postponement', async () => {
        await store('csv', [...ROUND, '2025-12-02 Alder v Birch 1-0']);
        expect((await store('openfootball', [...ROUND, `${FIXTURE} 3-0`])).matches.added).toBe(0);
        expect(await lines()).toContain('2025-12-02 Alder v Birch 1-0');
    });

    it('is not doubled by sources that differ on who was at home', async () => {
        await store('csv', [`${FIXTURE} 2-1`]);
        await store('openfootball', ['2025-08-16 Birch v Alder 1-2 (0-2)']);
        expect(await lines()).toEqual([`${FIXTURE} 2-1 (2-0)`]);
    });

    it('is not doubled by a source that gives it another of the league’s teams as the opponent', async () => {
        const others = ['2025-08-02 Birch v Cedar 0-1', '2025-08-09 Cedar v Alder 0-2', '2025-08-23 Birch v Alder 3-3'];
        await store('csv', [...others, `${FIXTURE} 2-1`]);
        await store('openfootball', [...others, '2025-08-16 Cedar v Birch 2-1 (2-0)']);
        expect(await lines()).toEqual([...others, `${FIXTURE} 2-1 (2-0)`].sort());
    });

    it('follows its provider’s id to any date', async () => {
        const providerId = 'api-football:7';
        await storeBatch(ingest, batch('api-football', [match(FIXTURE, { providerId, playOff: true })]), '/august.json');
        await storeBatch(ingest, batch('api-football', [match('2026-04-01 Alder v Birch 1-0', { providerId })]), '/april.json');
        expect(await lines()).toEqual(['2026-04-01 Alder v Birch 1-0']);
    });

    it.each([
        ['2025-08-15', '2025-08-25', '2025-08-23', '2025-08-25'],
        ['2025-08-30', '2025-08-23', '2025-09-10', '2025-09-10'],
    ])('has the higher source’s date, unless the lower has seen that pass (%#)', async (played, higher, lower, expected) => {
        await store('football-data.co.uk', [`${higher} Alder v Birch`]);
        await store('csv', [`${played} Birch v Alder 1-0`, `${lower} Alder v Birch`]);
        expect(await lines()).toEqual([`${played} Birch v Alder 1-0`, `${expected} Alder v Birch`]);
    });
});

describe('repeat meetings', () => {
    it('stay apart, played or not', async () => {
        const meetings = [`${FIXTURE} 1-0`, '2025-12-06 Alder v Birch 2-0', '2026-02-07 Alder v Birch', '2026-04-25 Alder v Birch'];
        for (const meeting of meetings) await store('csv', [meeting]);
        expect(await lines()).toEqual(meetings);
    });

    it('stay apart when one is a play-off', async () => {
        await store('csv', ['2026-05-02 Alder v Birch']);
        await store('openfootball', [match('2026-05-09 Alder v Birch', { playOff: true })]);
        expect(await matches()).toHaveLength(2);
    });
});

describe('a result in several sources', () => {
    it('has each figure from the highest that gives it, and the conflict is reported', async () => {
        await store('openfootball', [match(`${FIXTURE} 2-1 (2-0)`, { homeCorners: 0, awayCorners: 7, homeFouls: 9 })]);
        const { remarks } = await store('csv', [match(`${FIXTURE} 1-1`, { homeCorners: 0, awayCorners: 6 })]);
        expect(await matches()).toMatchObject([
            { homeGoals: 1, homeGoalsHT: null, awayCorners: 6, homeFouls: 9, homeRedCards: null },
        ]);
        expect(remarks.map(({ reason }) => reason)).toEqual([
            'goals 1-1 overrules goals 2-1 in /openfootball',
            'corners 0-6 overrules corners 0-7 in /openfootball',
        ]);
    });

    it('is that of the file with the later last result, among equals', async () => {
        await storeBatch(ingest, batch('csv', [`${FIXTURE} 1-0`, '2025-08-23 Birch v Alder 2-1']), '/a.csv');
        const { remarks } = await storeBatch(ingest, batch('csv', [`${FIXTURE} 1-1`]), '/b.csv');
        expect(await lines()).toContain(`${FIXTURE} 1-0`);
        expect(remarks).toEqual([{ line: 1, reason: 'goals 1-1 differs from goals 1-0 in /a.csv, which is kept', skipped: false }]);
    });

    it('stands although a higher file has the match as postponed', async () => {
        await store('openfootball', [`${FIXTURE} 2-1`]);
        await store('api-football', [match(FIXTURE, { status: 'postponed' })]);
        expect(await lines()).toEqual([`${FIXTURE} 2-1`]);
    });

    it('takes no separate statistics after extra time, even from a higher source', async () => {
        const providerId = 'api-football:7';
        const home = { name: 'Alder', providerId: 'api-football:1' } as const;
        const figures = { homeCorners: 11, awayCorners: 9 };
        await store('api-football', [match(`${FIXTURE} 1-1`, { providerId, home, homeGoalsAET: 2, awayGoalsAET: 1 })]);
        const statistics = [{ line: 1, providerId, homeProviderId: home.providerId, figures } as const];
        await ingest.takeFeedCall(batch('feed', [], { statistics }), { everyMatch: false });
        expect(await matches()).toMatchObject([{ homeGoals: 1, homeCorners: null }]);
    });

    it('takes no corners from a source that did not know of the extra time', async () => {
        await store('api-football', [match(`${FIXTURE} 1-1`, { homeGoalsAET: 2, awayGoalsAET: 1 })]);
        await store('csv', [match(`${FIXTURE} 2-1`, { homeCorners: 11, awayCorners: 9 })]);
        expect(await states(...(await ids()))).toMatchObject([{ homeGoals: 1, ending: { extraTime: [2, 1], shootOut: null } }]);
        expect(await matches()).toMatchObject([{ homeCorners: null }]);
    });

    it.each([false, true])('takes statistics that came separately (before it: %s), until they are forgotten', async (first) => {
        const [alder, birch] = [
            { name: 'Alder', providerId: 'api-football:1' },
            { name: 'Birch', providerId: 'api-football:2' },
        ] as const;
        const statistics = [
            {
                line: 1,
                providerId: 'api-football:7',
                homeProviderId: birch.providerId,
                figures: { homeCorners: 3, awayCorners: 8 },
            } as const,
        ];
        const steps = [
            () => store('api-football', [match(`${FIXTURE} 1-0`, { providerId: 'api-football:7', home: alder, away: birch })]),
            () => storeBatch(ingest, batch('api-football', [], { statistics }), '/statistics.json'),
        ];
        for (const step of first ? steps.reverse() : steps) await step();
        expect(await matches()).toMatchObject([{ homeGoals: 1, homeCorners: 8, awayCorners: 3 }]);
        await forget('/statistics.json');
        expect(await matches()).toMatchObject([{ homeGoals: 1, homeCorners: null }]);
    });
});

it('reports what cannot be true, and keeps the rest', async () => {
    const { remarks } = await store('csv', [
        '2025-08-16 Cedar v cedar 1-0',
        `${FIXTURE} 1-0 (2-0)`,
        match('2025-01-04 Birch v Alder 1-0', { season: '2025/26' }),
        match('2025-08-23 Birch v Alder 0-0', { homeCorners: 200, awayCorners: 1 }),
    ]);
    expect(await lines()).toEqual([`${FIXTURE} 1-0`, '2025-08-23 Birch v Alder 0-0 (0-0)']);
    expect(remarks.map(({ line, skipped }) => `${line} ${skipped}`)).toEqual(['1 true', '2 false', '3 true', '4 false']);
});

it('replaces all that was read from a file when the same bytes come with other options, even if nothing is repeated', async () => {
    const read = (reading: string, row: string) =>
        ingest.store([{ path: '/csv', contentHash: 'same', reading, batch: batch('csv', [row]) }]);
    await read('one way', '2025-03-08 Alder v Birch 1-0');
    await read('another way', '2025-08-03 Cedar v Damson 2-0');
    expect(await lines()).toEqual(['2025-08-03 Cedar v Damson 2-0']);
});

describe('forgetting', () => {
    it('takes a league off the list, and its ids come back with the file', async () => {
        await store('csv', [FIXTURE]);
        const [before, total] = [await ids(), await readRevisionTotal(database)];
        await forget('/csv');
        expect([await revisions(), await states(...before), await ingest.sources()]).toEqual([{}, [], []]);
        expect(await readRevisionTotal(database)).toBeGreaterThan(total);

        expect((await store('csv', ['2025-09-20 Alder v Birch'])).matches.added).toBe(1);
        expect(await ids()).toEqual(before);
    });

    it('parts the teams that a wrong alias had joined', async () => {
        const rows = ['2024-08-16 Alder v Birch 1-0', '2025-08-16 Cedar v Birch 2-0'];
        await store('csv', rows);
        const before = await matches();
        await storeBatch(ingest, aliasList(['Alder', 'Cedar']), '/aliases.csv');
        expect(await lines()).toEqual([rows[0], '2025-08-16 Alder v Birch 2-0']);
        await forget('/aliases.csv');
        expect(await matches()).toEqual(before);
    });
});

describe('names that might be the same teams', () => {
    const LONG = ['2025-08-16 Alder v Birch', '2025-08-23 Birch v Alder', '2025-08-30 Alder v Cedar'];
    const SHORT = ['2025-08-16 Owls v Gold', '2025-08-23 Gold v Owls'];
    const ALIASES = aliasList(['Alder', 'Owls'], ['Birch', 'Gold']);

    it('refuse the file that brings them, and are withheld once their aliases are forgotten', async () => {
        await store('csv', LONG);
        await expect(store('openfootball', SHORT)).rejects.toThrow(/Owls.*alias list/);
        expect(await ingest.sources()).toMatchObject([{ path: '/csv' }]);

        await storeBatch(ingest, ALIASES, '/aliases.csv');
        expect((await store('openfootball', SHORT)).matches).toEqual({ added: 0, changed: 0, unchanged: 2 });
        expect((await forget('/aliases.csv')).doubts).toEqual([expect.stringContaining('Owls')]);
        expect(await lines()).toEqual(LONG);
    });

    it.each([false, true])('cost a file of several competitions only those rows (it comes first: %s)', async (first) => {
        const spanish = '2025-08-16 Olmo v Pino';
        const steps = [() => store('csv', LONG), () => store('api-football', [SHORT[0], match(spanish, { leagueId: 'es.1' })])];
        const [earlier, later] = first ? steps.reverse() : steps;
        await earlier();
        expect((await later()).remarks).toEqual([{ line: 1, reason: expect.stringContaining('Owls'), skipped: !first }]);
        expect(await lines()).toEqual([...LONG, spanish].sort());
    });
});

it('gives a club in a competition between countries its own country’s id and name, whichever comes first', async () => {
    const abroad = {
        leagueId: 'uefa.cl',
        home: { name: 'Alder FC', countryCode: 'GB-ENG' },
        away: { name: 'Olmo', countryCode: 'ES' },
    };
    await store('openfootball', [match('2025-09-16 Home v Away 1-0', abroad)]);
    const [id] = await ids();
    await store('csv', [`${FIXTURE} 1-0`]);
    const [domestic, international] = await matches();
    expect(international).toMatchObject({ id, home: domestic.home, homeName: 'Alder' });
});

it('takes players figure by figure, and a team’s deductions from its highest source', async () => {
    const row = { line: 1, leagueId: 'eng.1', season: '2025/26', team: { name: 'Alder' } };
    await store('csv', [`${FIXTURE} 1-0`], {
        players: [{ ...row, season: null, name: 'Ann Other', goals: 1, assists: 4, yellowCards: null }],
        deductions: [
            { ...row, points: -6 },
            { ...row, points: -2 },
        ],
    });
    await store('api-football', [], { players: [{ ...row, name: 'A. Other', goals: 2, assists: null, yellowCards: null }] });
    await store('openfootball', [], { deductions: [{ ...row, points: -10 }] });
    expect(await servedBy(database)).toMatchObject([{ players: [{ goals: 2, assists: 4 }], deductions: [{ points: -8 }] }]);
});

it('keeps players that come before their season’s matches, and says so', async () => {
    const player = { line: 1, leagueId: 'eng.1', season: '2025/26', team: { name: 'Alder' }, goals: 1, assists: 0, yellowCards: 0 };
    const { remarks } = await store('csv', [], { players: ['Ann Other', 'Al Other'].map((name) => ({ ...player, name })) });
    expect(remarks).toMatchObject([{ reason: expect.stringContaining('no matches of eng.1 2025/26') }]);
    await store('openfootball', [`${FIXTURE} 1-0`]);
    expect(await servedBy(database)).toMatchObject([{ players: [{ name: 'Al Other' }, { name: 'Ann Other' }] }]);
});

describe('onMatchesChanged', () => {
    const withHook = (hook: (changes: MatchChange[]) => void) =>
        createIngestService({ database, clock: () => NOW, onMatchesChanged: async (_, changes) => hook(changes) });

    it('gets each change of status, and undoes the whole file by failing', async () => {
        const hook = jest.fn();
        await store('csv', [FIXTURE, '2025-08-16 Cedar v Damson']);
        const result = batch('csv', [`${FIXTURE} 1-0`, '2025-08-16 Cedar v Damson']);

        await expect(
            storeBatch(
                withHook(() => JSON.parse('{')),
                result,
                '/csv'
            )
        ).rejects.toThrow();
        expect(await revisions()).toEqual({ 'eng.1': 1 });
        await storeBatch(withHook(hook), result, '/csv');
        expect(hook.mock.calls).toMatchObject([[[{ before: 'scheduled', after: 'finished' }]]]);
    });
});

it('stores a match once when several instances get it at the same moment', async () => {
    const instances = [1, 2, 3].map(() => createIngestService({ database, clock: () => NOW }));
    const reports = await Promise.all(instances.map((each, index) => storeBatch(each, batch('csv', [FIXTURE]), `/${index}.csv`)));
    expect(reports.map((report) => report.matches.added).sort()).toEqual([0, 0, 1]);
});
