import type { CatalogueLeague } from '../../catalogue';
import type { Database } from '../../db/database';
import { publishEdition, readStoredEditions, stillStands, type Edition, type Occasion } from './editions';
import { revisionReader } from './revisions';

/** Few enough to give other requests their turn in between, and enough that a crowd of those cannot hold up the list. */
const BUILDS_AT_ONCE = 8;

/** The current edition of each of these leagues that has data, in their order. */
type EditionShelf = (leagues: readonly CatalogueLeague[]) => Promise<Edition[]>;

/**
 * Keeps editions in memory. Every call first asks the database which leagues have changed, so that no instance
 * serves what another has replaced. A stale edition is read from the database, or failing that built.
 */
export function createEditionShelf(database: Database, occasionNow: () => Occasion): EditionShelf {
    const shelf = new Map<string, Edition>();
    const builds = new Map<string, Promise<Edition | undefined>>();
    const readRevisions = revisionReader(database);

    function build(league: CatalogueLeague): Promise<Edition | undefined> {
        const underWay =
            builds.get(league.id) ?? publishEdition(database, league, occasionNow()).finally(() => builds.delete(league.id));
        builds.set(league.id, underWay);
        return underWay;
    }

    return async (leagues) => {
        const revisions = await readRevisions();
        const occasion = occasionNow();
        const ifCurrent = (league: CatalogueLeague, edition?: Edition): Edition | undefined =>
            edition && stillStands(edition, league, revisions[league.id], occasion) ? edition : undefined;

        const withData = leagues.filter(({ id }) => id in revisions);
        const staleIds = withData.filter((league) => !ifCurrent(league, shelf.get(league.id))).map(({ id }) => id);
        const stored = staleIds.length > 0 ? await readStoredEditions(database, staleIds) : undefined;

        async function shelve(league: CatalogueLeague): Promise<Edition | undefined> {
            const edition =
                ifCurrent(league, shelf.get(league.id)) ??
                ifCurrent(league, stored?.get(league.id)) ??
                // A build that is already under way may have read its records too early. Any later one is new enough.
                ifCurrent(league, await builds.get(league.id)) ??
                (await build(league));
            if (edition) shelf.set(league.id, edition);
            return edition;
        }

        const editions: Edition[] = [];
        for (let first = 0; first < withData.length; first += BUILDS_AT_ONCE) {
            const batch = await Promise.all(withData.slice(first, first + BUILDS_AT_ONCE).map(shelve));
            editions.push(...batch.filter((edition) => edition !== undefined));
        }
        return editions;
    };
}
