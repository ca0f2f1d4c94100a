import path from 'node:path';
import type { ReadOptions } from '../importers';
import { describeOutcome, summariseImport } from '../importers/files/describeImport';
import type { ImportProgress } from '../importers/files/importFiles';
import { withImports, type DatabaseOption } from './context';

/** Without a terminal to redraw a line in, progress is a line for every so many files. */
const FILES_PER_LINE = 50;

export async function importCommand(paths: string[], { db, ...options }: DatabaseOption & ReadOptions): Promise<void> {
    const absolute = paths.map((each) => each && path.resolve(each));
    const outcomes = await withImports({ db }, (imports) => imports.importPaths(absolute, options, progressPrinter())).finally(
        clearProgress
    );
    if (outcomes.length === 0) throw new Error(`There are no data files in ${paths.join(', ')}.`);

    // Refused files come last, where they are seen.
    const refused = outcomes.filter(({ state }) => state === 'refused');
    const taken = outcomes.filter(({ state }) => state !== 'refused');
    console.log([...[...taken, ...refused].flatMap(describeOutcome), summariseImport(outcomes)].join('\n'));
    if (refused.length > 0) process.exitCode = 1;
}

function progressPrinter(): (progress: ImportProgress) => void {
    let printedBatch = '';
    return ({ step, position, total }) => {
        const text = `${step} file ${position} of ${total}`;
        const batch = `${step} ${Math.floor(position / FILES_PER_LINE)}`;
        clearProgress();
        if (process.stderr.isTTY) process.stderr.write(text);
        else if (batch !== printedBatch) console.error(text);
        printedBatch = batch;
    };
}

function clearProgress(): void {
    if (!process.stderr.isTTY) return;
    process.stderr.cursorTo(0);
    process.stderr.clearLine(0);
}
