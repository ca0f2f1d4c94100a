import { readdir } from 'node:fs/promises';
import { MIGRATIONS_FOLDER } from '../config/locations';
import type { Database } from './database';

/** Brings the tables up to date in one transaction. Instances that start together take turns. */
export async function migrate(database: Database): Promise<void> {
    const { default: Postgrator } = await import('postgrator');
    await database.transaction(async (transaction) => {
        await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('migrations'))`);
        const postgrator = new Postgrator({
            driver: 'pg',
            migrationPattern: `${literalGlob(MIGRATIONS_FOLDER)}/*.sql`,
            newline: 'LF',
            execQuery: async (sql) => ({ rows: await transaction.query(sql) }),
            execSqlScript: transaction.runScript,
        });

        if ((await postgrator.getMigrations()).length !== (await readdir(MIGRATIONS_FOLDER)).length) {
            throw new Error(`Every file in ${MIGRATIONS_FOLDER} must be named like 001.do.football.sql.`);
        }
        if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
            throw new Error('The database was made by a newer version of football-filter. Update this one.');
        }
        await postgrator.migrate();
    });
}

/** A pattern that matches just this folder, also where it is `C:\Program Files (x86)`. */
function literalGlob(folder: string): string {
    return folder.replaceAll('\\', '/').replace(/[[*?(]/g, '[$&]');
}
