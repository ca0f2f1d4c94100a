import type { Database } from '../db/database';
import type { CachedSnapshot } from './cachedSnapshot';

/** Versions kept of each league, which is over a week's worth. A phone that holds an older one downloads the whole snapshot. */
export const VERSIONS_KEPT = 32;

/** Keeps built snapshots: the latest for other instances and later starts, and those before it for partial downloads. */
export interface SnapshotStore {
    /** The one of each of these leagues that was saved last. */
    latest(leagueIds: string[]): Promise<CachedSnapshot[]>;
    gzipped(leagueId: string, version: string): Promise<Buffer | undefined>;
    save(cached: CachedSnapshot): Promise<void>;
}

const LATEST = `
    SELECT league_id AS "leagueId", version, revision, cache_key AS "cacheKey", fresh_from AS "freshFrom",
           fresh_until AS "freshUntil", listing, gzipped
    FROM snapshots WHERE (league_id, position) IN (SELECT league_id, max(position) FROM snapshots WHERE league_id = ANY($1) GROUP BY 1)`;

// Rows that another instance has locked are left for a later save, so that two saves never wait on each other.
const SAVE = `
    WITH pruned AS (
        DELETE FROM snapshots WHERE league_id = $1 AND version IN (
            SELECT version FROM snapshots WHERE league_id = $1 AND version <> $2
            ORDER BY position DESC OFFSET ${VERSIONS_KEPT - 1} FOR UPDATE SKIP LOCKED
        )
    )
    INSERT INTO snapshots (league_id, version, revision, cache_key, fresh_from, fresh_until, listing, gzipped)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
    ON CONFLICT (league_id, version) DO UPDATE
    SET (position, revision, cache_key, fresh_from, fresh_until, listing) = (DEFAULT, $3, $4, $5, $6, $7)`;

export function databaseSnapshotStore(database: Database): SnapshotStore {
    return {
        latest: (leagueIds) => database.query(LATEST, [leagueIds]),

        async gzipped(leagueId, version) {
            const sql = 'SELECT gzipped FROM snapshots WHERE league_id = $1 AND version = $2';
            return (await database.query<{ gzipped: Buffer }>(sql, [leagueId, version])).at(0)?.gzipped;
        },

        async save({ leagueId, version, revision, cacheKey, freshFrom, freshUntil, listing, gzipped }) {
            await database.query(SAVE, [
                leagueId,
                version,
                revision,
                cacheKey,
                freshFrom,
                freshUntil,
                JSON.stringify(listing),
                gzipped,
            ]);
        },
    };
}

/** For a source that needs no database. */
export function memorySnapshotStore(): SnapshotStore {
    const saved = new Map<string, CachedSnapshot[]>();
    return {
        latest: async (leagueIds) => leagueIds.flatMap((leagueId) => saved.get(leagueId)?.[0] ?? []),
        gzipped: async (leagueId, version) => saved.get(leagueId)?.find((cached) => cached.version === version)?.gzipped,
        async save(cached) {
            const others = saved.get(cached.leagueId)?.filter(({ version }) => version !== cached.version) ?? [];
            saved.set(cached.leagueId, [cached, ...others].slice(0, VERSIONS_KEPT));
        },
    };
}
