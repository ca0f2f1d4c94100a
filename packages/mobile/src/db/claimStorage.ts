import type { StorageProblem } from './sqlFile';

/** On a phone the app's files are its own. */
export async function claimStorage(): Promise<StorageProblem | null> {
    return null;
}
