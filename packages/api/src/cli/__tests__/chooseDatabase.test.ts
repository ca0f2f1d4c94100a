import { existsSync } from 'node:fs';
import path from 'node:path';
import request from 'supertest';
import { createTestApp } from '../../__tests__/support/app';
import { temporaryFolder } from '../../__tests__/support/folders';
import { batchOf, matchOn, storeBatch } from '../../__tests__/support/football';
import { createApp } from '../../app';
import { defaultDatabaseFolder, sampleDatabaseFolder } from '../../config/locations';
import { createLogger } from '../../config/logger';
import { readSettings } from '../../config/settings';
import { openDatabase } from '../../db/open';
import { chooseDatabase } from '../chooseDatabase';
import { startSampleBackend } from '../sampleBackend';

jest.setTimeout(180_000);

it('serves the sample until there are imports, lets them happen meanwhile, and keeps the accounts', async () => {
    const DATA_DIR = temporaryFolder();
    const [folder, settings, logger] = [defaultDatabaseFolder(DATA_DIR), readSettings({ DATA_DIR }), createLogger('silent')];
    const isSample = async (options = {}, environment = {}) => {
        const database = await chooseDatabase(options, readSettings({ DATA_DIR, ...environment }), logger);
        await database?.close();
        return !database;
    };

    expect(await isSample({ watch: path.join(DATA_DIR, 'files') })).toBe(false);
    expect(await isSample({ db: folder })).toBe(false);
    expect(await isSample({}, { DATABASE_URL: folder })).toBe(false);
    expect(await isSample()).toBe(true);

    const sample = startSampleBackend(settings, logger);
    expect(existsSync(sampleDatabaseFolder(DATA_DIR))).toBe(false);
    const credentials = { email: 'fan@example.org', password: 'a long password' };
    const { body: session } = await request(createApp(sample.services, settings, logger))
        .post('/auth/signup')
        .send(credentials);

    const imported = await openDatabase(folder);
    await storeBatch(createTestApp({ database: imported }).services.ingest, batchOf([matchOn('2025-09-01', 'Ash 2-1 Birch')]));
    await Promise.all([imported.close(), sample.stop()]);

    const database = (await chooseDatabase({}, settings, logger))!;
    const http = request(createTestApp({ database, clock: Date.now }).app);
    expect((await http.get('/leagues')).body).toMatchObject({ sample: false, leagues: [{ id: 'eng.1' }] });
    expect((await http.post('/auth/signin').send(credentials)).ok).toBe(true);
    expect((await http.delete('/account').auth(session.token, { type: 'bearer' })).ok).toBe(true);
    expect(existsSync(sampleDatabaseFolder(DATA_DIR))).toBe(false);
    await database.close();
});
