import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { historyCutoff, SNAPSHOT_FORMAT } from '@football-filter/shared';
import type { CatalogueLeague } from '../catalogue';
import type { Database } from '../db/database';
import { BUILDER_VERSION, buildSnapshot } from './buildSnapshot';
import { readLeagueRecords } from './leagueRecords';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

/** A league's snapshot, ready to send, with all that tells whether it is still the right one. */
export interface CachedSnapshot {
    leagueId: string;
    revision: number;
    /** What it was made from, besides the league's records. */
    cacheKey: string;
    freshFrom: number;
    freshUntil: number;
    season: string;
    /** A hash of the content. */
    version: string;
    gzipped: Buffer;
}

/** The moment and the kind of data that a snapshot is asked for. */
export interface BuildContext {
    now: number;
    sample: boolean;
}

export function isFresh(cached: CachedSnapshot, league: CatalogueLeague, revision: number, context: BuildContext): boolean {
    return (
        cached.revision === revision &&
        cached.freshFrom <= context.now &&
        context.now < cached.freshUntil &&
        cached.cacheKey === cacheKeyOf(league, context)
    );
}

export function unzipSnapshot({ gzipped }: CachedSnapshot): Promise<Buffer> {
    return gunzip(gzipped);
}

/** Builds a league's snapshot and stores it, for other instances and later starts. */
export async function buildAndStoreSnapshot(
    database: Database,
    league: CatalogueLeague,
    context: BuildContext
): Promise<CachedSnapshot | undefined> {
    const { now, sample } = context;
    const records = await readLeagueRecords(database, league.id, now);
    if (!records) return undefined;

    const { snapshot, handovers } = buildSnapshot(league, records, now, sample);
    const json = JSON.stringify(snapshot);
    const cached: CachedSnapshot = {
        leagueId: league.id,
        revision: records.revision,
        cacheKey: cacheKeyOf(league, context),
        freshFrom: Math.max(...handovers.filter((time) => time <= now)),
        freshUntil: Math.min(...handovers.filter((time) => time > now)),
        season: records.season,
        version: createHash('sha256').update(json).digest('hex').slice(0, 16),
        gzipped: await gzip(json),
    };
    await storeSnapshot(database, cached);
    return cached;
}

export async function readStoredSnapshots(database: Database, leagueIds: string[]): Promise<Map<string, CachedSnapshot>> {
    const cachedSnapshots = await database.query<CachedSnapshot>(
        `SELECT league_id AS "leagueId", revision, recipe AS "cacheKey", stands_from AS "freshFrom", stands_until AS "freshUntil",
                season, version, gzipped
         FROM snapshots JOIN league_revisions USING (league_id, revision) WHERE league_id = ANY($1)`,
        [leagueIds]
    );
    return new Map(cachedSnapshots.map((cached) => [cached.leagueId, cached]));
}

async function storeSnapshot(database: Database, cached: CachedSnapshot): Promise<void> {
    const { leagueId, revision, cacheKey, freshFrom, freshUntil, season, version, gzipped } = cached;
    await database.query(
        `INSERT INTO snapshots (league_id, revision, recipe, stands_from, stands_until, season, version, gzipped)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (league_id) DO UPDATE
         SET (revision, recipe, stands_from, stands_until, season, version, gzipped) = ($2, $3, $4, $5, $6, $7, $8)`,
        [leagueId, revision, cacheKey, freshFrom, freshUntil, season, version, gzipped]
    );
}

function cacheKeyOf({ name, countryCode, kind, tieBreak }: CatalogueLeague, { now, sample }: BuildContext): string {
    return [SNAPSHOT_FORMAT, BUILDER_VERSION, historyCutoff(now), sample, name, countryCode, kind, tieBreak].join('|');
}
