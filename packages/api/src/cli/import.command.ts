import { DatabaseInUseError } from '../db/database';
import { checkReadOptions, type ReadOptions } from '../importers';
import { describeOutcome, summariseImport } from '../importers/files/describeImport';
import type { ImportProgress } from '../importers/files/importFiles';
import { withServices, type DatabaseOption } from './context';

/** Without a terminal to redraw a line in, progress is a line for every so many files. */
const FILES_PER_LINE = 50;

export async function importCommand(paths: string[], { db, ...options }: DatabaseOption & ReadOptions): Promise<void> {
    checkReadOptions(options);
    const outcomes = await withServices({ db }, ({ imports }) => imports.importPaths(paths, options, showProgress))
        .catch(pointToWatch)
        .finally(clearProgress);
    if (outcomes.length === 0) throw new Error(`There are no data files in ${paths.join(', ')}.`);

    // Refusals come last, where they are seen.
    const refused = outcomes.filter(({ state }) => state === 'refused');
    const taken = outcomes.filter(({ state }) => state !== 'refused');
    console.log([...[...taken, ...refused].flatMap(describeOutcome), summariseImport(outcomes)].join('\n'));
    if (refused.length > 0) process.exitCode = 1;
}

function pointToWatch(error: Error): never {
    if (!(error instanceof DatabaseInUseError)) throw error;
    throw new Error(`${error.message} Stop that server first, or run it as "serve --watch DIR" and put the files in DIR.`);
}

function showProgress({ step, position, total }: ImportProgress): void {
    const text = `${step} file ${position} of ${total}`;
    clearProgress();
    if (process.stderr.isTTY) process.stderr.write(text);
    else if (position % FILES_PER_LINE === 1) console.error(text);
}

function clearProgress(): void {
    if (!process.stderr.isTTY) return;
    process.stderr.cursorTo(0);
    process.stderr.clearLine(0);
}
