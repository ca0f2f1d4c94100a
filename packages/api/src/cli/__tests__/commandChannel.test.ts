import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import request from 'supertest';
import { commandLine, type RunningServer } from '../../__tests__/support/commandLine';
import { temporaryFolder } from '../../__tests__/support/folders';

const RESULTS = 'date,home,away,score\n2026-11-01,Alder,Birch,2-1\n';

const [home, watched, files] = [temporaryFolder(), temporaryFolder(), temporaryFolder({ 'results.csv': RESULTS })];
const cli = commandLine({ DATA_DIR: home, FIXED_TIME: '2027-01-06' });
let server: RunningServer;

beforeAll(async () => void (server = await cli.serve('--watch', watched)), 120_000);
afterAll(() => server.stop());

const served = async () => (await request(server.url).get('/leagues')).body.leagues.map(({ id }: any) => id);

it('imports, lists and forgets while a server holds the embedded database', async () => {
    const file = path.relative(process.cwd(), path.join(files, 'results.csv'));
    await cli.run('import', file, '--league', 'bg.1');
    expect(await served()).toEqual(['bg.1']);
    await cli.run('import', file, '--league', 'hu.1');
    expect(await served()).toEqual(['hu.1']);
    expect(await cli.run('sources')).toMatch(/results\.csv.*hu\.1/s);

    expect(await cli.attempt('import', file, '--timezone', 'Mars')).toMatchObject({
        exitCode: 1,
        stderr: expect.stringContaining('Mars'),
    });
    await cli.run('forget', file);
    expect(await served()).toEqual([]);
}, 120_000);

it('takes commands only from those who can read the database’s folder', async () => {
    const addressFile = path.join(home, 'database/commands.json');
    const { url } = JSON.parse(readFileSync(addressFile, 'utf8'));
    expect(statSync(addressFile).mode & 0o077).toBe(0);
    await request(url).post('/sources').send([]).expect(401);
    await request(url).post('/sources').auth('wrong', { type: 'bearer' }).send([]).expect(401);
    await request(server.url).post('/sources').send([]).expect(404);
});
