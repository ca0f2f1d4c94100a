import { createApp } from '../app';
import { createLogger } from '../config/logger';
import { readSettings } from '../config/settings';
import { checkReadOptions, type ReadOptions } from '../importers';
import { watchFolder } from '../importers/files/watchFolder';
import { startSampleWorld } from '../sample';
import { listen } from '../server';
import { createServices } from '../services';
import { chooseDatabase } from './chooseDatabase';
import type { DatabaseOption } from './context';

const SAMPLE_NOTICE = 'Nothing has been imported, so this is the sample world. For real data, run "import" and start again.';
const FEED_NOTICE = 'The feed is off in the sample world. To use it, name a database with --db.';

interface ServeOptions extends DatabaseOption, ReadOptions {
    host: string;
    port: number;
    watch?: string;
}

/** Serves until it is interrupted. The address is printed once every league is ready. */
export async function serveCommand(options: ServeOptions): Promise<void> {
    checkReadOptions(options);
    const settings = readSettings();
    const { clock, feedToken } = settings;
    const logger = createLogger(settings.logLevel);

    const server = await listen(options.host, options.port);
    const closers: (() => Promise<void>)[] = [];
    try {
        const { database, sample } = await chooseDatabase(options, settings, logger);
        closers.push(database.close);

        const services = createServices({ database, clock, logger, sample, feedToken });
        if (sample) {
            console.log(feedToken ? `${SAMPLE_NOTICE}\n${FEED_NOTICE}` : SAMPLE_NOTICE);
            closers.push((await startSampleWorld({ database, ingest: services.ingest, clock, logger })).stop);
        }
        server.answerWith(createApp(services, settings, logger));
        if (options.watch !== undefined) {
            closers.push(await watchFolder(options.watch, (paths) => services.imports.importPaths(paths, options), logger));
        }

        const { leagues } = await services.leagues.list();
        const interrupted = interruption();
        console.log(`Serving ${leagues.length} ${leagues.length === 1 ? 'league' : 'leagues'} at ${server.url}`);
        await interrupted;
    } finally {
        await server.close();
        for (const close of closers.reverse()) await close();
    }
}

/** The handlers stay, because npm passes on a Ctrl-C that the terminal has already delivered. */
function interruption(): Promise<unknown> {
    return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
