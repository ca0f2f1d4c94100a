import { stat } from 'node:fs/promises';
import { listFiles } from './listFiles';

interface FolderChanges {
    /** New or changed files that have not changed again since the last scan, and so are fully written. */
    written: string[];
    deleted: string[];
}

/** For each file, a fingerprint that changes whenever its content may have. */
type FileStamps = Map<string, string>;

async function stampsIn(folder: string): Promise<FileStamps> {
    const stamps: FileStamps = new Map();
    for (const file of await listFiles([folder])) {
        const status = await stat(file).catch(() => undefined);
        if (status?.isFile()) stamps.set(file, [status.ino, status.size, status.mtimeMs, status.ctimeMs].join());
    }
    return stamps;
}

/**
 * Resolves to a function that says what has changed in the folder since. It compares listings by path, because the system's own
 * events stop when the folder, a parent or a link to it is replaced, and never come from some network drives.
 */
export async function folderScanner(folder: string): Promise<() => Promise<FolderChanges>> {
    let previous = await stampsIn(folder);
    const reported = new Map(previous);

    return async () => {
        const current = await stampsIn(folder);
        const written = [...current].filter(([file, stamp]) => stamp === previous.get(file) && stamp !== reported.get(file));
        const deleted = [...reported.keys()].filter((file) => !current.has(file) && !previous.has(file));
        for (const [file, stamp] of written) reported.set(file, stamp);
        for (const file of deleted) reported.delete(file);
        previous = current;
        return { written: written.map(([file]) => file), deleted };
    };
}
