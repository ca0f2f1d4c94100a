import type { Database } from '../db/database';
import { coalesce } from '../utils/coalesce';

type Revisions = Record<string, number>;

const TOTAL = `SELECT coalesce(sum(revision), 0) AS total FROM league_revisions`;
const REVISIONS = `
    SELECT coalesce(sum(revision), 0) AS total, coalesce(json_object_agg(league_id, revision), '{}') AS revisions
    FROM league_revisions`;

/** Gives each league's revision as it is now. It runs for every request, so it asks the database as little as it can. */
export function revisionReader(database: Database): () => Promise<Revisions> {
    let known = { total: 0, revisions: {} };
    let writesSeen: number | undefined;

    const ask = coalesce(async () => {
        const writes = database.writeCount?.();
        // Revisions only go up, so their sum tells whether any has changed.
        const [{ total }] = await database.query<{ total: number }>(TOTAL);
        if (total !== known.total) [known] = await database.query<typeof known>(REVISIONS);
        writesSeen = writes;
        return known.revisions;
    });

    return async () => (writesSeen !== undefined && writesSeen === database.writeCount?.() ? known.revisions : ask());
}
