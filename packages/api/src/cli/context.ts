import { defaultDatabaseFolder } from '../config/locations';
import { createLogger } from '../config/logger';
import { readSettings } from '../config/settings';
import { openDatabase } from '../db/open';
import { createServices, type Services, type Surroundings } from '../services';

export interface DatabaseOption {
    db?: string;
}

/** Opens the named database, or else the default one, for as long as a command's work takes. */
export async function withServices<Result>(
    { db }: DatabaseOption,
    work: (services: Services, surroundings: Surroundings) => Promise<Result>
): Promise<Result> {
    const { databaseLocation, dataFolder, clock, logLevel } = readSettings();
    const database = await openDatabase(db ?? databaseLocation ?? defaultDatabaseFolder(dataFolder));
    try {
        const surroundings = { database, clock, logger: createLogger(logLevel), sample: false };
        return await work(createServices(surroundings), surroundings);
    } finally {
        await database.close();
    }
}
