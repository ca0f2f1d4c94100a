import { hash } from 'node:crypto';
import { INTERNATIONAL } from '@football-filter/shared';
import { CATALOGUE } from '../../catalogue';
import type { Queryable } from '../../db/database';
import type { NameRegistry, Team } from '../resolveNames';
import type { Source } from '../sources/source';

/** Raise it when the same files would be read or derived differently. A server then does both again by itself. */
export const RULES_VERSION = 1;

const RULES = `${RULES_VERSION} ${hash('sha1', JSON.stringify(CATALOGUE), 'base64url')}`;

/** What the competitions between countries need to know of a region. */
interface RegionClubs {
    teams: Team[];
    aliasLists: Source[];
}

export async function loadRegistry(database: Queryable, region: string): Promise<NameRegistry> {
    const [row] = await database.query<{ registry: Partial<Record<keyof NameRegistry, [string, string][]>> }>(
        'SELECT registry FROM regions WHERE code = $1',
        [region]
    );
    return { leagues: new Map(row?.registry.leagues), teams: new Map(row?.registry.teams) };
}

export async function loadDomesticClubs(database: Queryable): Promise<RegionClubs> {
    const rows = await database.query<{ clubs: string }>(
        'SELECT clubs FROM regions WHERE code <> $1 AND clubs IS NOT NULL ORDER BY code COLLATE "C"',
        [INTERNATIONAL]
    );
    const regions = rows.map(({ clubs }): RegionClubs => JSON.parse(clubs));
    return { teams: regions.flatMap(({ teams }) => teams), aliasLists: regions.flatMap(({ aliasLists }) => aliasLists) };
}

/** Marks the region as derived, and the competitions between countries as stale if its clubs have changed. */
export async function saveRegion(
    database: Queryable,
    region: string,
    { leagues, teams }: NameRegistry,
    clubs: RegionClubs
): Promise<void> {
    await database.query(
        `WITH outdated AS (
             UPDATE regions SET derived_with = NULL
             WHERE code = $5 AND code <> $1 AND $3 IS DISTINCT FROM (SELECT clubs FROM regions WHERE code = $1))
         INSERT INTO regions VALUES ($1, $2, $3, $4)
         ON CONFLICT (code) DO UPDATE SET (registry, clubs, derived_with) = (excluded.registry, excluded.clubs, excluded.derived_with)`,
        [region, JSON.stringify({ leagues: [...leagues], teams: [...teams] }), JSON.stringify(clubs), RULES, INTERNATIONAL]
    );
}

/** Marks regions for deriving, so that it happens even if this process ends before it gets to them. */
export async function markStale(database: Queryable, regions: string[]): Promise<void> {
    if (regions.length === 0) return;
    await database.query(
        `INSERT INTO regions SELECT unnest($1::text[]), '{}' ON CONFLICT (code) DO UPDATE SET derived_with = NULL`,
        [regions]
    );
}

/** Marks as stale what another version of the program has derived. */
export async function markOutdated(database: Queryable): Promise<void> {
    await database.query('UPDATE regions SET derived_with = NULL WHERE derived_with <> $1', [RULES]);
}

/** The next region to derive again, if there is one. Countries come first. */
export async function findStaleRegion(database: Queryable): Promise<string | undefined> {
    const [row] = await database.query<{ code: string }>(
        'SELECT code FROM regions WHERE derived_with IS NULL ORDER BY code = $1, code LIMIT 1',
        [INTERNATIONAL]
    );
    return row?.code;
}

/** Whether anything has ever been imported or fed. */
export async function hasImports(database: Queryable): Promise<boolean> {
    return (await database.query('SELECT FROM regions LIMIT 1')).length > 0;
}

/** For each id that sources call a league by, the one that it is served under. */
export async function loadLeagueIds(database: Queryable): Promise<Map<string, string>> {
    const rows = await database.query<{ pairs: [string, string][] | null }>(`SELECT registry -> 'leagues' AS pairs FROM regions`);
    return new Map(rows.flatMap(({ pairs }) => pairs ?? []));
}
