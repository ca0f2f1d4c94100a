import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MIGRATIONS_FOLDER } from '../../config/locations';
import type { Database } from '../../db/database';

const RELEASED_MIGRATIONS = 7;

/** The files that the released database was imported from. */
export const RELEASED_FILES = path.join(__dirname, 'released/files');

/** Makes the database one that version 1.1 wrote, whatever it held. */
export async function restoreRelease(database: Database): Promise<void> {
    const migrations = readdirSync(MIGRATIONS_FOLDER).sort().slice(0, RELEASED_MIGRATIONS);
    const scripts = [
        ...migrations.map((name) => path.join(MIGRATIONS_FOLDER, name)),
        path.join(__dirname, 'released/database.sql'),
    ];
    await database.transaction(async (transaction) => {
        await transaction.runScript(`
            DROP SCHEMA public CASCADE;
            CREATE SCHEMA public;
            CREATE TABLE schemaversion (version bigint PRIMARY KEY, name text, md5 text, run_at timestamptz)`);
        for (const script of scripts) await transaction.runScript(readFileSync(script, 'utf8'));
    });
}
