import { rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { commandLine } from '../../../__tests__/support/commandLine';
import { temporaryFolder } from '../../../__tests__/support/folders';
import { ingestOnTestDatabase, NOW } from '../../../ingest/__tests__/support';
import { LIMITS } from '../../limits';
import { describeOutcome, describeSource } from '../describeImport';
import { createImportService } from '../importFiles';

const { ingest, lines, matches, revisions } = ingestOnTestDatabase();
const imports = createImportService(ingest, () => NOW);

const csv = (...rows: string[]) => ['league,date,home,away,home_goals,away_goals', ...rows.map((row) => `eng.1,${row}`)].join('\n');
const EARLIER = csv('2025-08-16,Alder,Birch,1,1');
const LATER = csv('2025-08-16,Alder,Birch,1,0', '2025-08-23,Birch,Alder,2,1');
const CORRECTED = ['2025-08-16 Alder v Birch 1-0', '2025-08-23 Birch v Alder 2-1'];

it.each([
    [EARLIER, LATER],
    [LATER, EARLIER],
])('lets the newer file correct the older, whatever they are called', async (first, second) => {
    await imports.importPaths([temporaryFolder({ 'a.csv': first, 'b/b.csv': second, 'README.md': 'Results' })]);
    expect(await lines()).toEqual(CORRECTED);
});

it('reports each file, and knows unchanged content again', async () => {
    const folder = temporaryFolder({ 'a.csv': `${LATER.replace('\n', ',crowd\n')}\neng.1,2025-08-30,Alder,Alder,1,0` });
    const report = async () =>
        describeOutcome((await imports.importPaths([folder]))[0]).map((line) => line.replace(folder + path.sep, ''));

    const read = ['    figures read: goals', '    columns passed over: crowd'];
    const skipped = expect.stringMatching(/line 4 skipped: .*itself/);
    expect(await report()).toEqual([
        'a.csv: eng.1: 2 matches added, 0 changed, 0 unchanged',
        ...read,
        '    new leagues: eng.1 (Premier League)',
        '    new teams: Alder, Birch',
        skipped,
    ]);
    expect(await report()).toEqual(['a.csv: eng.1: 0 matches added, 0 changed, 2 unchanged (imported before)', ...read, skipped]);
    expect(await revisions()).toEqual({ 'eng.1': 1 });
});

it('replaces all that was read with wrong options, and keeps the file’s earlier versions', async () => {
    const file = path.join(temporaryFolder(), 'latest.csv');
    writeFileSync(file, 'date,time,home,away,score\n2025-08-16,15:00,Alder,Birch,1-0');
    await imports.importPaths([file], { league: 'eng.1' });
    writeFileSync(file, 'date,time,home,away,score\n2025-08-23,15:00,Birch,Alder,2-1');
    await imports.importPaths([file], { league: 'es.1', timezone: 'Asia/Tokyo' });
    await imports.importPaths([file], { league: 'eng.1' });

    expect([await lines(), Object.keys(await revisions())]).toEqual([CORRECTED, ['eng.1']]);
    expect((await matches())[1].kickoff).toBe(Date.parse('2025-08-23T14:00Z'));
});

it('lists its sources, and forgets those of a folder even once it is deleted', async () => {
    const folder = temporaryFolder({ 'data/a.csv': LATER, 'data-old/a.csv': EARLIER });
    await imports.importPaths([folder]);
    const [data, missing] = [path.join(folder, 'data'), path.join(folder, 'dat')];
    expect(describeSource((await imports.sources())[1])).toBe(
        `${path.join(data, 'a.csv')} (csv, stored 2026-07-01): eng.1: 2 results and 0 fixtures, 2025-08-16 to 2025-08-23`
    );

    rmSync(data, { recursive: true });
    expect(await imports.forget([data, missing])).toEqual({
        forgotten: [path.join(data, 'a.csv')],
        unknown: [missing],
        doubts: [],
    });
    expect(await lines()).toEqual(['2025-08-16 Alder v Birch 1-1']);
});

it('refuses what is too large, not data or not there, and goes on', async () => {
    const folder = temporaryFolder({ 'a.csv': '', 'b.csv': '<html>', 'c.csv': LATER });
    truncateSync(path.join(folder, 'a.csv'), LIMITS.bytes.most + 1);
    expect(await imports.importPaths([folder, path.join(folder, 'gone.csv')])).toMatchObject([
        { state: 'refused', reason: expect.stringContaining('100 MB') },
        { state: 'refused', reason: expect.stringContaining('web page') },
        { state: 'stored' },
        { state: 'refused', reason: 'there is no such file or folder' },
    ]);
});

it('exits with 1 when a file is refused, and when asked to forget an unknown source', async () => {
    const [location, folder] = [temporaryFolder(), temporaryFolder({ 'a.csv': LATER, 'bad.csv': '<html>' })];
    const cli = commandLine({ DATA_DIR: location });
    expect(await cli.attempt('import', path.relative('.', folder))).toMatchObject({
        exitCode: 1,
        stdout: expect.stringContaining('1 file imported, 1 refused: 2 matches added'),
    });
    expect(await cli.attempt('forget', path.relative('.', folder), 'feed')).toMatchObject({
        exitCode: 1,
        stdout: expect.stringMatching(/a\.csv: forgotten\nfeed: no source/),
    });
}, 120_000);
