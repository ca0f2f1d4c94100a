import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import type { Database } from '../../db/database';
import { startEmbedded } from '../../db/embedded';
import { migrate } from '../../db/migrate';
import { openDatabase } from '../../db/open';
import { createServerDatabase, TEST_SERVER_URL } from './serverDatabase';

/** A fresh real database with its tables. Closing it throws it away. */
async function openTestDatabase(): Promise<Database> {
    if (TEST_SERVER_URL) {
        const { url, drop } = await createServerDatabase(TEST_SERVER_URL);
        const database = await openDatabase(url);
        return { ...database, close: () => database.close().finally(drop) };
    }
    const database = await startEmbedded({ loadDataDir: await blankDataFolder() });
    await migrate(database);
    return database;
}

/** The quickest way: one database for the file or `describe` block, emptied before each test. */
export function sharedTestDatabase(): Database {
    let database: Database;
    beforeAll(async () => {
        database = await openTestDatabase();
    });
    beforeEach(() => emptyTables(database));
    afterAll(() => database.close());
    return {
        query: (sql, values) => database.query(sql, values),
        transaction: (work) => database.transaction(work),
        writeCount: TEST_SERVER_URL ? undefined : () => database.writeCount!(),
        close: async () => undefined,
    };
}

export async function emptyTables(database: Database): Promise<void> {
    const tables = await database.query<{ name: string }>(
        `SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schemaversion'`
    );
    await database.query(`TRUNCATE ${tables.map(({ name }) => name).join(', ')} RESTART IDENTITY`);
}

/** Making a data folder takes seconds and loading one a fraction of that, so it is kept between runs. */
async function blankDataFolder(): Promise<Blob> {
    const pglite = require.resolve('@electric-sql/pglite');
    const cache = path.join(pglite, '../../../../.cache/football-filter');
    const file = path.join(cache, `blank-${(await stat(pglite)).mtimeMs}.tar`);
    if (!existsSync(file)) {
        const postgres = await PGlite.create();
        const dump = await postgres.dumpDataDir('none');
        await postgres.close();
        const draft = path.join(cache, randomUUID());
        await mkdir(cache, { recursive: true });
        await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
        await rename(draft, file);
    }
    return new Blob([await readFile(file)]);
}
