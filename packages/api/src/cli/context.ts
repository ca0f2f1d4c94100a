import { defaultDatabaseFolder } from '../config/locations';
import { createLogger } from '../config/logger';
import { readSettings } from '../config/settings';
import { DatabaseInUseError } from '../db/database';
import { openDatabase } from '../db/open';
import type { ImportService } from '../importers/files/importFiles';
import { createServices, type Dependencies, type Services } from '../services';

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
        const dependencies = { database, clock, logger: createLogger(logLevel) };
        const services = createServices(dependencies);
        await services.ingest.catchUp();
        return await work(services, dependencies);
    } finally {
        await database.close();
    }
}

/** Like `withServices`, for work on sources. If a running server has the database open, that server does the work. */
export async function withImports<Result>(
    option: DatabaseOption,
    work: (imports: ImportService) => Promise<Result>
): Promise<Result> {
    try {
        return await withServices(option, ({ imports }) => work(imports));
    } catch (error) {
        if (!(error instanceof DatabaseInUseError)) throw error;
        return work((await import('./commandChannel')).importsOfServer(error));
    }
}
