import { SECOND } from '@football-filter/shared';
import { readyFilePool } from './filePool';
import type { StorageProblem } from './sqlFile';

/** After a reload, the page before may take a moment to let go. */
const PATIENCE = 3 * SECOND;

let claim: Promise<StorageProblem | null> | undefined;

function holdLockUntilClosed(signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
        navigator.locks.request('football-database', { signal }, () => new Promise(() => resolve())).catch(reject);
    });
}

async function takeFiles(): Promise<StorageProblem | null> {
    try {
        await holdLockUntilClosed(AbortSignal.timeout(PATIENCE));
        await readyFilePool(AbortSignal.timeout(PATIENCE));
        return null;
    } catch (error) {
        return error instanceof DOMException && error.name === 'TimeoutError' ? 'otherTab' : 'unavailable';
    }
}

/** A browser gives files only to a secure origin, and to one tab at a time. */
export async function claimStorage(): Promise<StorageProblem | null> {
    return window.isSecureContext ? (claim ??= takeFiles()) : 'insecureOrigin';
}
