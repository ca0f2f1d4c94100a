import { mkdir, readFile, rename, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { temporaryFolder } from '../../../__tests__/support/folders';
import { folderScanner } from '../folderScanner';
import { listFiles } from '../listFiles';
import { watchFolder } from '../watchFolder';

async function watching(folder: string) {
    const read: string[] = [];
    const warnings: string[] = [];
    const importPaths = async (paths: string[]) => {
        for (const file of await listFiles(paths)) read.push(await readFile(file, 'utf8'));
        return [];
    };
    const logger: any = { info() {}, warn: (text: string) => warnings.push(text) };
    return { read, warnings, stop: await watchFolder(folder, importPaths, logger, 10) };
}

async function until(holds: () => boolean) {
    for (let tries = 0; tries < 2000 && !holds(); tries++) await pause(10);
}

it.each([
    ['the folder', 'live/data'],
    ['its parent', 'live'],
])('goes on watching after %s is replaced', async (_, replaced) => {
    const root = temporaryFolder({ 'live/data/a.csv': 'first', 'next/live/data/a.csv': 'second' });
    const { read, stop } = await watching(path.join(root, 'live/data'));

    await rename(path.join(root, replaced), path.join(root, 'old'));
    await rename(path.join(root, 'next', replaced), path.join(root, replaced));
    await until(() => read.length > 1);
    await writeFile(path.join(root, 'live/data/b.csv'), 'third');
    await until(() => read.includes('third'));
    await stop();
    expect(read.filter(Boolean)).toEqual(['first', 'second', 'third']);
});

it('follows a link that is pointed at another folder', async () => {
    const root = temporaryFolder({ 'one/a.csv': 'first', 'two/a.csv': 'second' });
    await symlink('one', path.join(root, 'current'));
    const { read, stop } = await watching(path.join(root, 'current'));

    await symlink('two', path.join(root, 'next'));
    await rename(path.join(root, 'next'), path.join(root, 'current'));
    await until(() => read.length > 1);
    await stop();
    expect(read).toEqual(['first', 'second']);
});

it('says how to withdraw a deleted file, and takes up a folder that comes back', async () => {
    const folder = path.join(temporaryFolder({ 'data/a.csv': 'first' }), 'data');
    const { read, warnings, stop } = await watching(folder);

    await rm(folder, { recursive: true });
    await until(() => warnings.length > 0);
    await mkdir(folder);
    await writeFile(path.join(folder, 'a.csv'), 'second');
    await until(() => read.includes('second'));
    await stop();
    expect(warnings).toEqual([expect.stringMatching(/a\.csv is gone\. Its data stays.*forget/)]);
    expect(read.filter(Boolean)).toEqual(['first', 'second']);
});

it('reports a file only once it has stopped growing', async () => {
    const folder = temporaryFolder();
    const file = path.join(folder, 'a.csv');
    const scan = await folderScanner(folder);
    const written = async () => (await scan()).written;

    await writeFile(file, 'half');
    expect(await written()).toEqual([]);
    await writeFile(file, 'half and the rest');
    expect([await written(), await written(), await written()]).toEqual([[], [file], []]);
});
