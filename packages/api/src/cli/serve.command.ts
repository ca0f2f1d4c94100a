import type { Logger } from 'pino';
import { createApp } from '../app';
import { createLogger } from '../config/logger';
import { readSettings, type Settings } from '../config/settings';
import { checkReadOptions, type ReadOptions } from '../importers';
import { watchFolder } from '../importers/files/watchFolder';
import { listen } from '../server';
import { createServices, type Services } from '../services';
import { chooseDatabase } from './chooseDatabase';
import { acceptCommands } from './commandChannel';
import type { DatabaseOption } from './context';
import { startSampleBackend } from './sampleBackend';

const SAMPLE_NOTICE = 'Nothing has been imported, so this is the sample world. For real data, run "import" and start again.';
const FEED_NOTICE = 'The feed is off in the sample world. To use it, name a database with --db.';

interface ServeOptions extends DatabaseOption, ReadOptions {
    host: string;
    port: number;
    watch?: string;
}

type Stop = () => Promise<void>;

/** Opens the database or the sample world. Each part that it starts registers its clean-up with `onStop`. */
async function startBackend(
    options: ServeOptions,
    settings: Settings,
    logger: Logger,
    onStop: (stop: Stop) => void
): Promise<Services> {
    const { clock, feedToken } = settings;
    const database = await chooseDatabase(options, settings, logger);
    if (!database) {
        console.log(feedToken ? `${SAMPLE_NOTICE}\n${FEED_NOTICE}` : SAMPLE_NOTICE);
        const { services, stop } = startSampleBackend(settings, logger);
        onStop(stop);
        return services;
    }

    onStop(database.close);
    const services = createServices({ database, clock, logger, feedToken });
    await services.ingest.catchUp();
    checkReadOptions(options, await services.ingest.leagues());
    if (database.folder) onStop(await acceptCommands(database.folder, services.imports));
    return services;
}

/** Serves until it is interrupted. The address is printed once every league is ready. */
export async function serveCommand(options: ServeOptions): Promise<void> {
    const settings = readSettings();
    const logger = createLogger(settings.logLevel);

    const server = await listen(options.host, options.port);
    const stops: Stop[] = [];
    try {
        const services = await startBackend(options, settings, logger, (stop) => stops.push(stop));
        server.answerWith(createApp(services, settings, logger));
        if (options.watch !== undefined) {
            stops.push(await watchFolder(options.watch, (paths) => services.imports.importPaths(paths, options), logger));
        }

        const { leagues } = await services.leagues.list();
        const interrupted = interruption();
        console.log(`Serving ${leagues.length} ${leagues.length === 1 ? 'league' : 'leagues'} at ${server.url}`);
        await interrupted;
    } finally {
        await server.close();
        for (const stop of stops.reverse()) await stop();
    }
}

/** The handlers stay, because npm passes on a Ctrl-C that the terminal has already delivered. */
function interruption(): Promise<unknown> {
    return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
