import { SECOND } from '@football-filter/shared';
import type { StorageProblem } from './sqlFile';

/** After a reload, the page before may take a moment to let go. */
const PATIENCE = SECOND;

let claim: Promise<StorageProblem | null> | undefined;

function holdLockUntilClosed(): Promise<StorageProblem | null> {
    return new Promise((resolve) => {
        const signal = AbortSignal.timeout(PATIENCE);
        navigator.locks
            .request('football-database', { signal }, () => new Promise(() => resolve(null)))
            .catch(() => resolve(signal.aborted ? 'otherTab' : 'unavailable'));
    });
}

/** A browser gives files only to a secure origin, and to one tab at a time. */
export async function claimStorage(): Promise<StorageProblem | null> {
    return window.isSecureContext ? (claim ??= holdLockUntilClosed()) : 'insecureOrigin';
}
