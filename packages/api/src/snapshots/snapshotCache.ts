import { setImmediate as nextTurn } from 'node:timers/promises';
import type { BuildContext } from './buildSnapshot';
import { buildCachedSnapshot, isFresh, type CachedSnapshot } from './cachedSnapshot';
import type { LeagueSource, RevisedLeague } from './leagueSource';
import type { SnapshotStore } from './snapshotStore';

/** Other requests are answered between batches. With smaller batches, heavy traffic would delay the list of leagues. */
const BUILDS_AT_ONCE = 4;

/** The current snapshot of each of these leagues, in their order. One that has lost its matches meanwhile is left out. */
type SnapshotCache = (leagues: RevisedLeague[], context: BuildContext) => Promise<CachedSnapshot[]>;

/** Keeps snapshots in memory. One that is stale is read from the store, or failing that built. */
export function createSnapshotCache(source: LeagueSource, store: SnapshotStore): SnapshotCache {
    const cache = new Map<string, CachedSnapshot>();
    const builds = new Map<string, Promise<CachedSnapshot | undefined>>();

    async function buildAndSave({ league }: RevisedLeague, context: BuildContext): Promise<CachedSnapshot | undefined> {
        // A source in memory answers at once, and would leave other requests no turn.
        await nextTurn();
        const built = await buildCachedSnapshot(source, league, context);
        if (built) await store.save(built);
        return built;
    }

    function build(revised: RevisedLeague, context: BuildContext): Promise<CachedSnapshot | undefined> {
        const { id } = revised.league;
        const underWay = builds.get(id) ?? buildAndSave(revised, context).finally(() => builds.delete(id));
        builds.set(id, underWay);
        return underWay;
    }

    return async (leagues, context) => {
        const ifFresh = (revised: RevisedLeague, cached?: CachedSnapshot): CachedSnapshot | undefined =>
            cached && isFresh(cached, revised, context) ? cached : undefined;

        const found = new Map(leagues.map((revised) => [revised, ifFresh(revised, cache.get(revised.league.id))]));
        const stale = leagues.filter((revised) => !found.get(revised));
        const latest = stale.length > 0 ? await store.latest(stale.map(({ league }) => league.id)) : [];
        const stored = new Map(latest.map((cached) => [cached.leagueId, cached]));

        async function refresh(revised: RevisedLeague): Promise<void> {
            const { id } = revised.league;
            const cached =
                ifFresh(revised, cache.get(id)) ??
                ifFresh(revised, stored.get(id)) ??
                // A build that is already under way may have read its records too early. Any later one is new enough.
                ifFresh(revised, await builds.get(id)) ??
                (await build(revised, context));
            if (cached) cache.set(id, cached);
            found.set(revised, cached);
        }

        for (let first = 0; first < stale.length; first += BUILDS_AT_ONCE) {
            await Promise.all(stale.slice(first, first + BUILDS_AT_ONCE).map(refresh));
        }
        return [...found.values()].filter((cached) => cached !== undefined);
    };
}
