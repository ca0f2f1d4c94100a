import { existsSync } from 'node:fs';
import type { Logger } from 'pino';
import { defaultDatabaseFolder, sampleDatabaseFolder } from '../config/locations';
import type { Settings } from '../config/settings';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { hasImports } from '../ingest';
import { adoptSampleAccounts } from './adoptSampleAccounts';

/**
 * The database of real data. There is none when nothing says that real data is wanted: no database is named, no folder is
 * watched and the default database has no imports. The default one is then left free, so that `import` can fill it.
 */
export async function chooseDatabase(
    { db, watch }: { db?: string; watch?: string },
    { databaseLocation, dataFolder }: Settings,
    logger: Logger
): Promise<Database | undefined> {
    const named = db ?? databaseLocation;
    if (named !== undefined) return openDatabase(named);

    const defaultFolder = defaultDatabaseFolder(dataFolder);
    const database = await (watch === undefined ? openIfImported(defaultFolder) : openDatabase(defaultFolder));
    if (!database) return undefined;

    await adoptSampleAccounts(database, sampleDatabaseFolder(dataFolder)).catch((error) =>
        logger.warn({ err: error }, 'The accounts made in the sample world are not moved yet. The next start tries again.')
    );
    return database;
}

async function openIfImported(folder: string): Promise<Database | undefined> {
    if (!existsSync(folder)) return undefined;
    const database = await openDatabase(folder);
    if (await hasImports(database)) return database;
    await database.close();
    return undefined;
}
