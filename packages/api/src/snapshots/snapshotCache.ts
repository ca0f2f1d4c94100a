import type { CatalogueLeague } from '../catalogue';
import type { Database } from '../db/database';
import { buildAndStoreSnapshot, readStoredSnapshots, isFresh, type CachedSnapshot, type BuildContext } from './cachedSnapshot';
import { revisionReader } from './revisions';

/** Few enough to give other requests their turn in between, and enough that a crowd of those cannot hold up the list. */
const BUILDS_AT_ONCE = 8;

/** The current snapshot of each of these leagues that has data, in their order. */
type SnapshotCache = (leagues: readonly CatalogueLeague[]) => Promise<CachedSnapshot[]>;

/**
 * Keeps snapshots in memory. Every call first asks the database which leagues have changed, so that no instance
 * serves what another has replaced. A stale snapshot is read from the database, or failing that built.
 */
export function createSnapshotCache(database: Database, contextNow: () => BuildContext): SnapshotCache {
    const cache = new Map<string, CachedSnapshot>();
    const builds = new Map<string, Promise<CachedSnapshot | undefined>>();
    const readRevisions = revisionReader(database);

    function build(league: CatalogueLeague): Promise<CachedSnapshot | undefined> {
        const underWay =
            builds.get(league.id) ?? buildAndStoreSnapshot(database, league, contextNow()).finally(() => builds.delete(league.id));
        builds.set(league.id, underWay);
        return underWay;
    }

    return async (leagues) => {
        const revisions = await readRevisions();
        const context = contextNow();
        const ifCurrent = (league: CatalogueLeague, cached?: CachedSnapshot): CachedSnapshot | undefined =>
            cached && isFresh(cached, league, revisions[league.id], context) ? cached : undefined;

        const withData = leagues.filter(({ id }) => id in revisions);
        const staleIds = withData.filter((league) => !ifCurrent(league, cache.get(league.id))).map(({ id }) => id);
        const stored = staleIds.length > 0 ? await readStoredSnapshots(database, staleIds) : undefined;

        async function shelve(league: CatalogueLeague): Promise<CachedSnapshot | undefined> {
            const cached =
                ifCurrent(league, cache.get(league.id)) ??
                ifCurrent(league, stored?.get(league.id)) ??
                // A build that is already under way may have read its records too early. Any later one is new enough.
                ifCurrent(league, await builds.get(league.id)) ??
                (await build(league));
            if (cached) cache.set(league.id, cached);
            return cached;
        }

        const cachedSnapshots: CachedSnapshot[] = [];
        for (let first = 0; first < withData.length; first += BUILDS_AT_ONCE) {
            const batch = await Promise.all(withData.slice(first, first + BUILDS_AT_ONCE).map(shelve));
            cachedSnapshots.push(...batch.filter((cached) => cached !== undefined));
        }
        return cachedSnapshots;
    };
}
