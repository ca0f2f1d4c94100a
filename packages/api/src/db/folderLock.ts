import { readFile, rm, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import path from 'node:path';
import { MINUTE, SECOND } from '@football-filter/shared';
import lockfile from 'proper-lockfile';
import { DatabaseInUseError } from './database';

const heldHere = new Set<string>();

/**
 * Keeps other processes out of a folder, and returns the function that lets them in again.
 *
 * A long query holds up the lock's heartbeat, so a lock without one is freed only after a minute.
 * A lock whose owner is known to be dead is freed at once.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
    const lockfilePath = path.join(folder, 'lock');
    const ownerFile = path.join(folder, 'lock-owner');

    if (!heldHere.has(folder) && (await ownerHasDied(ownerFile))) {
        // Of several processes that saw the same dead owner, only one can remove its file.
        await rm(ownerFile).then(
            () => rm(lockfilePath, { recursive: true, force: true }),
            () => undefined
        );
    }

    const release = await lockfile.lock(folder, { lockfilePath, stale: MINUTE, update: 2 * SECOND }).catch((error) => {
        throw error.code === 'ELOCKED' ? new DatabaseInUseError(folder) : error;
    });
    await writeFile(ownerFile, `${process.pid}@${hostname()}`).catch(async (error) => {
        await release();
        throw error;
    });
    heldHere.add(folder);

    return async () => {
        await rm(ownerFile, { force: true });
        await release();
        heldHere.delete(folder);
    };
}

async function ownerHasDied(ownerFile: string): Promise<boolean> {
    const [pid, host] = (await readFile(ownerFile, 'utf8').catch(() => '')).split('@');
    // A restarted container hands out the same process id again.
    return host === hostname() && (Number(pid) === process.pid || !isRunning(Number(pid)));
}

function isRunning(pid: number): boolean {
    try {
        return process.kill(pid, 0);
    } catch (error) {
        return (error as NodeJS.ErrnoException).code === 'EPERM';
    }
}
