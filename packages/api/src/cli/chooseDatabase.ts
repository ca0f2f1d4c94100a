import { existsSync } from 'node:fs';
import type { Logger } from 'pino';
import { defaultDatabaseFolder, sampleDatabaseFolder } from '../config/locations';
import type { Settings } from '../config/settings';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { adoptSampleAccounts } from './adoptSampleAccounts';

/**
 * The sample world is served only when nothing says that real data is wanted: no database is named, no folder is
 * watched and the default database has no imports. The default one is then left free, so that `import` can fill it.
 */
export async function chooseDatabase(
    { db, watch }: { db?: string; watch?: string },
    { databaseLocation, dataFolder }: Settings,
    logger: Logger
): Promise<{ database: Database; sample: boolean }> {
    const named = db ?? databaseLocation;
    if (named !== undefined) return { database: await openDatabase(named), sample: false };

    const defaultFolder = defaultDatabaseFolder(dataFolder);
    const sampleFolder = sampleDatabaseFolder(dataFolder);
    const database = await (watch === undefined ? openIfImported(defaultFolder) : openDatabase(defaultFolder));
    if (!database) return { database: await openDatabase(sampleFolder), sample: true };

    await adoptSampleAccounts(database, sampleFolder).catch((error) =>
        logger.warn({ err: error }, 'The accounts made in the sample world are not moved yet. The next start tries again.')
    );
    return { database, sample: false };
}

async function openIfImported(folder: string): Promise<Database | undefined> {
    if (!existsSync(folder)) return undefined;
    const database = await openDatabase(folder);
    const imported = await database.query('SELECT FROM league_revisions LIMIT 1');
    if (imported.length > 0) return database;
    await database.close();
    return undefined;
}
