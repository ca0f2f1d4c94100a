import { createApp } from '../app';
import { createLogger } from '../config/logger';
import { readSettings } from '../config/settings';
import { listen } from '../server';
import { createServices } from '../services';
import { watchFolder } from '../services/files/watchFolder';
import { chooseDatabase } from './chooseDatabase';
import type { DatabaseOption } from './context';

interface ServeOptions extends DatabaseOption {
    host: string;
    port: number;
    watch?: string;
}

/** Serves until it is interrupted, and then closes all that it opened. */
export async function serveCommand(options: ServeOptions): Promise<void> {
    const settings = readSettings();
    const logger = createLogger(settings.logLevel);
    const closers: (() => Promise<unknown>)[] = [];

    try {
        const server = await listen(options.host, options.port);
        closers.push(server.close);

        const { database, sample } = await chooseDatabase(options, settings);
        closers.push(database.close);

        const feedToken = sample ? undefined : settings.feedToken;
        const services = createServices({ database, clock: settings.clock, logger, sample, feedToken });
        if (options.watch !== undefined) closers.unshift(await watchFolder(options.watch, services.imports, logger));

        const { leagues } = await services.leagues.list();
        server.answerWith(createApp(services, settings, logger));
        const interrupted = interruption();
        console.log(`Serving ${leagues.length} leagues at ${server.url}`);
        await interrupted;
    } finally {
        for (const close of closers) await close();
    }
}

/** The handlers stay, because npm passes on a Ctrl-C that the terminal has already delivered. */
function interruption(): Promise<unknown> {
    return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
