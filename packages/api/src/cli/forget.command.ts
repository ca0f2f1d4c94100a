import path from 'node:path';
import { counted, printable } from '../importers/files/describeImport';
import { isFilePath } from '../ingest/sources/source';
import { withImports, type DatabaseOption } from './context';

export async function forgetCommand(names: string[], { db }: DatabaseOption): Promise<void> {
    // An empty name, as from a variable that is not set, would mean the whole working folder.
    if (names.includes('')) throw new Error('Expected the path of a file or a folder.');
    const resolved = names.map((name) => (isFilePath(name) ? path.resolve(name) : name));
    const { forgotten, unknown, doubts } = await withImports({ db }, (imports) => imports.forget(resolved));

    const lines = [
        ...forgotten.map((source) => `${source}: forgotten`),
        ...unknown.map((name) => `${name}: no source has this path; "sources" lists them`),
        ...doubts.map((doubt) => `Some matches are withheld: ${doubt}`),
        `${counted(forgotten.length, 'source')} forgotten.`,
    ];
    console.log(lines.map(printable).join('\n'));
    if (unknown.length > 0) process.exitCode = 1;
}
