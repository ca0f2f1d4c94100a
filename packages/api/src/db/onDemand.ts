import type { Database } from './database';

/** A database that is opened by its first query. If that fails, the next one tries again. */
export function openOnDemand(open: () => Promise<Database>): Database {
    let opening: Promise<Database> | undefined;
    const opened = (): Promise<Database> =>
        (opening ??= open().catch((error) => {
            opening = undefined;
            throw error;
        }));
    return {
        query: async (sql, values) => (await opened()).query(sql, values),
        transaction: async (work) => (await opened()).transaction(work),
        close: async () => (await opening)?.close(),
    };
}
