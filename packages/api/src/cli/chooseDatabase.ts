import { existsSync } from 'node:fs';
import { defaultDatabaseFolder, sampleDatabaseFolder } from '../config/locations';
import type { Settings } from '../config/settings';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';

interface ChosenDatabase {
    database: Database;
    sample: boolean;
}

/**
 * The sample world is served only when nothing says that real data is wanted: no database is named, no folder is
 * watched and the default database has no imports. The default one is then left free, so that `import` can fill it.
 */
export async function chooseDatabase(options: { db?: string; watch?: string }, settings: Settings): Promise<ChosenDatabase> {
    const named = options.db ?? settings.databaseLocation;
    if (named !== undefined) return { database: await openDatabase(named), sample: false };

    const folder = defaultDatabaseFolder(settings.dataFolder);
    if (options.watch !== undefined || existsSync(folder)) {
        const database = await openDatabase(folder);
        if (options.watch !== undefined || (await hasImports(database))) return { database, sample: false };
        await database.close();
    }
    return { database: await openDatabase(sampleDatabaseFolder(settings.dataFolder)), sample: true };
}

async function hasImports(database: Database): Promise<boolean> {
    return (await database.query('SELECT FROM league_revisions LIMIT 1')).length > 0;
}
