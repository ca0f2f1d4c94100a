import { stat } from 'node:fs/promises';
import path from 'node:path';
import { SECOND } from '@football-filter/shared';
import { watch } from 'chokidar';
import type { Logger } from 'pino';
import { isPassedOver } from '..';
import { describeOutcome, summariseImport } from './describeImport';
import type { FileOutcome } from './importFiles';

/** A file counts as fully written once its size has stood still for this long. */
const SETTLING_TIME = 2 * SECOND;
const RETRY_DELAY = 30 * SECOND;

/** Imports the folder, and from then on each file that changes, one import at a time. Resolves to the function that stops it. */
export async function watchFolder(
    name: string,
    importPaths: (paths: string[]) => Promise<FileOutcome[]>,
    logger: Logger
): Promise<() => Promise<void>> {
    const folder = path.resolve(name);
    if (!(await stat(folder).catch(() => undefined))?.isDirectory())
        throw new Error(`--watch needs a folder, and ${name} is none.`);

    const changed = new Set<string>();
    /** These go along with the next change, which may be the alias list that they lacked. */
    const refused = new Set<string>();
    let running = Promise.resolve();
    let retry: NodeJS.Timeout | undefined;

    async function importChanged(): Promise<void> {
        if (changed.size === 0) return;
        const paths = [...changed, ...refused];
        changed.clear();
        refused.clear();
        try {
            const outcomes = await importPaths(paths);
            for (const outcome of outcomes) {
                if (outcome.state === 'refused') refused.add(outcome.path);
                if (outcome.state !== 'unchanged')
                    logger[outcome.state === 'refused' ? 'warn' : 'info'](describeOutcome(outcome).join('\n'));
            }
            logger.info(summariseImport(outcomes));
        } catch (error) {
            logger.error({ err: error }, 'The import failed, and will be tried again');
            paths.forEach((each) => changed.add(each));
            clearTimeout(retry);
            retry = setTimeout(enqueue, RETRY_DELAY).unref();
        }
    }

    function enqueue(file?: string): void {
        if (file) changed.add(file);
        running = running.then(importChanged);
    }

    const watcher = watch(folder, {
        ignoreInitial: true,
        ignored: (entry) => entry !== folder && isPassedOver(entry),
        awaitWriteFinish: { stabilityThreshold: SETTLING_TIME },
    })
        .on('add', (file) => enqueue(file))
        .on('change', (file) => enqueue(file))
        .on('unlink', (file) => refused.delete(file))
        .on('error', (error) => logger.error({ err: error }, 'Part of the folder cannot be watched'));
    await new Promise<void>((resolve) => watcher.once('ready', resolve));
    enqueue(folder);
    await running;

    return async () => {
        await watcher.close();
        await running;
        clearTimeout(retry);
    };
}
