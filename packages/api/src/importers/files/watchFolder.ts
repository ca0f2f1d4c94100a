import { stat } from 'node:fs/promises';
import path from 'node:path';
import { SECOND } from '@football-filter/shared';
import type { Logger } from 'pino';
import { repeat } from '../../utils/repeat';
import { describeOutcome, summariseImport } from './describeImport';
import { folderScanner } from './folderScanner';
import type { FileOutcome } from './importFiles';

/** A file counts as fully written once it is unchanged from one scan to the next. */
const SCAN_INTERVAL = 2 * SECOND;
const RETRY_DELAY = 30 * SECOND;

/** Imports the folder, and from then on each file that changes, one import at a time. Resolves to the function that stops it. */
export async function watchFolder(
    name: string,
    importPaths: (paths: string[]) => Promise<FileOutcome[]>,
    logger: Logger,
    scanInterval = SCAN_INTERVAL
): Promise<() => Promise<void>> {
    const folder = path.resolve(name);
    if (!(await stat(folder).catch(() => undefined))?.isDirectory())
        throw new Error(`--watch needs a folder, and ${name} is not one.`);

    const waiting = new Set([folder]);
    /** Refused files are tried again with the next change, which may be the alias list that they lacked. */
    const refused = new Set<string>();
    let retryAt = 0;

    async function importWaiting(): Promise<void> {
        try {
            const outcomes = await importPaths([...waiting, ...refused]);
            waiting.clear();
            refused.clear();
            for (const outcome of outcomes) {
                if (outcome.state === 'refused') refused.add(outcome.path);
                if (outcome.state !== 'unchanged')
                    logger[outcome.state === 'refused' ? 'warn' : 'info'](describeOutcome(outcome).join('\n'));
            }
            logger.info(summariseImport(outcomes));
        } catch (error) {
            logger.error({ err: error }, 'The import failed, and will be tried again');
            retryAt = performance.now() + RETRY_DELAY;
        }
    }

    const scan = await folderScanner(folder);
    await importWaiting();

    return repeat(scanInterval, async () => {
        const { written, deleted } = await scan();
        for (const file of written) waiting.add(file);
        for (const file of deleted) {
            waiting.delete(file);
            refused.delete(file);
            logger.warn(`${file} is gone. Its data stays; to withdraw it, run "football-filter forget" with that path.`);
        }
        if (waiting.size > 0 && (written.length > 0 || performance.now() >= retryAt)) await importWaiting();
    });
}
