import { existsSync } from 'node:fs';
import path from 'node:path';
import request from 'supertest';
import { createTestApp } from '../../__tests__/support/app';
import { temporaryFolder } from '../../__tests__/support/folders';
import { batchOf, matchOn } from '../../__tests__/support/football';
import { defaultDatabaseFolder, sampleDatabaseFolder } from '../../config/locations';
import { createLogger } from '../../config/logger';
import { readSettings } from '../../config/settings';
import { openDatabase } from '../../db/open';
import { chooseDatabase } from '../chooseDatabase';

jest.setTimeout(180_000);

it('serves the sample until there are imports, lets them happen meanwhile, and keeps the accounts', async () => {
    const DATA_DIR = temporaryFolder();
    const folder = defaultDatabaseFolder(DATA_DIR);
    const choose = (options = {}, environment = {}) =>
        chooseDatabase(options, readSettings({ DATA_DIR, ...environment }), createLogger('silent'));
    const isSample = async (options?: object, environment?: object) => {
        const { database, sample } = await choose(options, environment);
        await database.close();
        return sample;
    };

    expect(await isSample({ watch: path.join(DATA_DIR, 'files') })).toBe(false);
    expect(await isSample({ db: folder })).toBe(false);
    expect(await isSample({}, { DATABASE_URL: folder })).toBe(false);

    const first = await choose();
    expect(first.sample).toBe(true);
    const credentials = { email: 'fan@example.org', password: 'a long password' };
    const { body: session } = await request(createTestApp(first).app).post('/auth/signup').send(credentials);

    const imported = await openDatabase(folder);
    await createTestApp({ database: imported }).services.ingest.store(batchOf([matchOn('2025-09-01', 'Ash 2-1 Birch')]));
    await Promise.all([imported.close(), first.database.close()]);

    const second = await choose();
    const http = request(createTestApp(second).app);
    expect((await http.get('/leagues')).body).toMatchObject({ sample: false, leagues: [{ id: 'eng.1' }] });
    expect((await http.post('/auth/signin').send(credentials)).ok).toBe(true);
    expect((await http.delete('/account').auth(session.token, { type: 'bearer' })).ok).toBe(true);
    expect(existsSync(sampleDatabaseFolder(DATA_DIR))).toBe(false);
    await second.database.close();
});
