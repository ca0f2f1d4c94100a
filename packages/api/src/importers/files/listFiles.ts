import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { isPassedOver } from '..';

/** The named files and all that the named folders hold, each once. A path that leads nowhere is listed, to be refused by name. */
export async function listFiles(paths: string[]): Promise<string[]> {
    const files: string[] = [];
    const seen = new Set<string>();

    async function visit(entry: string): Promise<void> {
        const real = await realpath(entry).catch(() => entry);
        if (seen.has(real)) return;
        seen.add(real);

        const isFolder = await stat(real).then(
            (status) => status.isDirectory(),
            () => false
        );
        const names = isFolder ? await readdir(entry).catch(() => undefined) : undefined;
        if (!names) files.push(entry);
        const children = names?.sort().map((name) => path.join(entry, name)) ?? [];
        for (const child of children) if (!isPassedOver(child)) await visit(child);
    }

    for (const entry of paths) await visit(entry);
    return files;
}
