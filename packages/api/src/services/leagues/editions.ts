import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { historyCutoff, SNAPSHOT_FORMAT } from '@football-filter/shared';
import type { CatalogueLeague } from '../../catalogue';
import type { Database } from '../../db/database';
import { BUILDER_VERSION, buildSnapshot } from './buildSnapshot';
import { readLeagueRecords } from './leagueRecords';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

/** A league's snapshot, ready to send, with all that tells whether it is still the right one. */
export interface Edition {
    leagueId: string;
    revision: number;
    /** What it was made from, besides the league's records. */
    recipe: string;
    standsFrom: number;
    standsUntil: number;
    season: string;
    /** A hash of the content. */
    version: string;
    gzipped: Buffer;
}

/** The moment and the kind of data that an edition is asked for. */
export interface Occasion {
    now: number;
    sample: boolean;
}

export function stillStands(edition: Edition, league: CatalogueLeague, revision: number, occasion: Occasion): boolean {
    return (
        edition.revision === revision &&
        edition.standsFrom <= occasion.now &&
        occasion.now < edition.standsUntil &&
        edition.recipe === recipeOf(league, occasion)
    );
}

export function unzipEdition({ gzipped }: Edition): Promise<Buffer> {
    return gunzip(gzipped);
}

/** Builds a league's edition and stores it, for other instances and later starts. */
export async function publishEdition(
    database: Database,
    league: CatalogueLeague,
    occasion: Occasion
): Promise<Edition | undefined> {
    const { now, sample } = occasion;
    const records = await readLeagueRecords(database, league.id, now);
    if (!records) return undefined;

    const { snapshot, handovers } = buildSnapshot(league, records, now, sample);
    const json = JSON.stringify(snapshot);
    const edition: Edition = {
        leagueId: league.id,
        revision: records.revision,
        recipe: recipeOf(league, occasion),
        standsFrom: Math.max(...handovers.filter((time) => time <= now)),
        standsUntil: Math.min(...handovers.filter((time) => time > now)),
        season: records.season,
        version: createHash('sha256').update(json).digest('hex').slice(0, 16),
        gzipped: await gzip(json),
    };
    await storeEdition(database, edition);
    return edition;
}

export async function readStoredEditions(database: Database, leagueIds: string[]): Promise<Map<string, Edition>> {
    const editions = await database.query<Edition>(
        `SELECT league_id AS "leagueId", revision, recipe, stands_from AS "standsFrom", stands_until AS "standsUntil",
                season, version, gzipped
         FROM snapshots JOIN league_revisions USING (league_id, revision) WHERE league_id = ANY($1)`,
        [leagueIds]
    );
    return new Map(editions.map((edition) => [edition.leagueId, edition]));
}

async function storeEdition(database: Database, edition: Edition): Promise<void> {
    const { leagueId, revision, recipe, standsFrom, standsUntil, season, version, gzipped } = edition;
    await database.query(
        `INSERT INTO snapshots (league_id, revision, recipe, stands_from, stands_until, season, version, gzipped)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (league_id) DO UPDATE
         SET (revision, recipe, stands_from, stands_until, season, version, gzipped) = ($2, $3, $4, $5, $6, $7, $8)`,
        [leagueId, revision, recipe, standsFrom, standsUntil, season, version, gzipped]
    );
}

function recipeOf({ name, countryCode, kind, tieBreak }: CatalogueLeague, { now, sample }: Occasion): string {
    return [SNAPSHOT_FORMAT, BUILDER_VERSION, historyCutoff(now), sample, name, countryCode, kind, tieBreak].join('|');
}
