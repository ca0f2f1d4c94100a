import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '..');

export const inRoot = (...parts) => path.join(ROOT, ...parts);

export const EXPO_CLI = inRoot('node_modules/expo/bin/cli');

/** Runs a Node program to its end. It prints to standard error, which leaves standard output to the command that follows. */
export function runNode(args, options) {
    const { status } = spawnSync(process.execPath, args, {
        cwd: ROOT,
        stdio: ['ignore', process.stderr, process.stderr],
        ...options,
    });
    if (status !== 0) process.exit(status ?? 1);
}

function lastChange(location) {
    const stats = statSync(location);
    const inside = stats.isDirectory() ? readdirSync(location).filter((name) => name !== '__tests__') : [];
    return Math.max(stats.mtimeMs, ...inside.map((name) => lastChange(path.join(location, name))));
}

/** Runs `make` unless it last finished after every source was changed. */
export async function whenStale({ stamp, sources }, make) {
    const newest = Math.max(...sources.map((source) => lastChange(inRoot(source))));
    if (existsSync(inRoot(stamp)) && statSync(inRoot(stamp)).mtimeMs >= newest) return;
    await make();
    writeFileSync(inRoot(stamp), '');
}
