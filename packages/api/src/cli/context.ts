import { defaultDatabaseFolder } from '../config/locations';
import { createLogger } from '../config/logger';
import { readSettings } from '../config/settings';
import { openDatabase } from '../db/open';
import { createServices, type Services, type Dependencies } from '../services';

export interface DatabaseOption {
    db?: string;
}

/** Opens the named database, or else the default one, for as long as a command's work takes. */
export async function withServices<Result>(
    { db }: DatabaseOption,
    work: (services: Services, dependencies: Dependencies) => Promise<Result>
): Promise<Result> {
    const { databaseLocation, dataFolder, clock, logLevel } = readSettings();
    const database = await openDatabase(db ?? databaseLocation ?? defaultDatabaseFolder(dataFolder));
    try {
        const dependencies = { database, clock, logger: createLogger(logLevel), sample: false };
        return await work(createServices(dependencies), dependencies);
    } finally {
        await database.close();
    }
}
