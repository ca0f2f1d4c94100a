import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { commandLine } from '../../../__tests__/support/commandLine';
import { temporaryFolder } from '../../../__tests__/support/folders';
import { createLogger } from '../../../config/logger';
import { openDatabase } from '../../../db/open';
import { ingestOnTestDatabase } from '../../../ingest/__tests__/support';
import { LIMITS } from '../../limits';
import { describeOutcome } from '../describeImport';
import { createImportService } from '../importFiles';
import { watchFolder } from '../watchFolder';

const { ingest, lines, revisions } = ingestOnTestDatabase();
const imports = createImportService(ingest);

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

it.each([
    { played: '2025-08-16', listed: '2025-08-25', planned: '2025-08-23', expected: '2025-08-25' },
    { played: '2025-08-30', listed: '2025-08-23', planned: '2025-09-10', expected: '2025-09-10' },
])(
    'believes a list of the next days’ fixtures over a season’s, unless it is old (%#)',
    async ({ played, listed, planned, expected }) => {
        await imports.importPaths([
            temporaryFolder({
                'E0.csv': `Div,Date,HomeTeam,AwayTeam,FTHG,FTAG,HC,AC\nE0,${played},Alder,Birch,1,1,5,4`,
                'fixtures.csv': `Div,Date,HomeTeam,AwayTeam\nE0,${listed},Birch,Alder`,
                'season.csv': csv(`${played},Alder,Birch,1,1`, `${planned},Birch,Alder,,`),
            }),
        ]);
        expect(await lines()).toContain(`${expected} Birch v Alder`);
    }
);

it('reports each file, and knows unchanged content again', async () => {
    const folder = temporaryFolder({ 'a.csv': `${LATER}\neng.1,2025-08-30,Alder,Alder,1,0` });
    const report = async () =>
        describeOutcome((await imports.importPaths([folder]))[0]).map((line) => line.replace(folder + path.sep, ''));

    const skipped = expect.stringMatching(/line 4 skipped: .*itself/);
    expect(await report()).toEqual([
        'a.csv: eng.1: 2 matches added, 0 changed, 0 unchanged',
        '    new teams: Alder, Birch',
        skipped,
    ]);
    expect(await report()).toEqual(['a.csv: eng.1: 0 matches added, 0 changed, 2 unchanged (imported before)', skipped]);
    expect(await revisions()).toEqual([{ league_id: 'eng.1', revision: 1 }]);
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

it('watches a folder past a bad file', async () => {
    const folder = temporaryFolder({ 'a.csv': EARLIER, 'bad.csv': '<html>' });
    const stop = await watchFolder(folder, imports.importPaths, createLogger('silent'));
    try {
        expect(await lines()).toEqual(['2025-08-16 Alder v Birch 1-1']);
        writeFileSync(path.join(folder, 'a.csv'), LATER);
        for (let tries = 0; tries < 400 && (await lines()).length < 2; tries++) await pause(100);
        expect(await lines()).toEqual(CORRECTED);
    } finally {
        await stop();
    }
});

it('points to --watch while the database is held, and exits with 1 after a refusal', async () => {
    const [location, folder] = [temporaryFolder(), temporaryFolder({ 'a.csv': LATER, 'bad.csv': '<html>' })];
    const attempt = () => commandLine({ DATA_DIR: location }).attempt('import', folder, '--db', location);

    const held = await openDatabase(location);
    expect(await attempt().finally(held.close)).toMatchObject({
        exitCode: 1,
        stderr: expect.stringContaining('serve --watch DIR'),
    });
    expect(await attempt()).toMatchObject({
        exitCode: 1,
        stdout: expect.stringContaining('1 file imported, 1 refused: 2 matches added'),
    });
}, 120_000);
