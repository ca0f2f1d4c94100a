import type { Queryable } from '../../db/database';
import { distinct } from '../../utils/collections';
import { bulkTable } from '../bulkTable';
import { fromColumns, toColumns } from '../columns';
import type { MatchRecord, SourceKind, StatisticsRecord } from '../records';
import type { IngestReport } from '../report';
import { noRecords, NULLABLE_FIELDS, RELEASE_PREFIX, type Records, type Source } from './source';

/** A source's present version. */
interface Version {
    path: string;
    kind: SourceKind;
    storedAt: number;
    contentHash: string | null;
    /** The options that it was read with. */
    reading: string | null;
    report: IngestReport | null;
}

export const versionTable = bulkTable<Version>(
    'sources',
    { path: 'text', kind: 'text', storedAt: 'float8', contentHash: 'text', reading: 'text', report: 'json' },
    ['path']
);

const statisticsTable = bulkTable<{ path: string; providerId: string; record: StatisticsRecord }>(
    'statistics',
    { path: 'text', providerId: 'text', record: 'json' },
    ['providerId', 'path']
);

type RegionalSource = Source & { region: string };

async function loadSources(database: Queryable, condition: string, values: unknown[]): Promise<RegionalSource[]> {
    const rows = await database.query<Pick<RegionalSource, 'path' | 'kind' | 'storedAt' | 'region'> & { records: string }>(
        `SELECT path, kind, stored_at AS "storedAt", region, records FROM statements JOIN sources USING (path) WHERE ${condition}`,
        values
    );
    return rows.map(({ records: text, ...source }) => {
        const { matches = {}, ...lists } = JSON.parse(text);
        const records = {
            ...noRecords(),
            ...lists,
            matches: fromColumns<MatchRecord>(matches, NULLABLE_FIELDS),
        };
        return { ...source, ...records, statistics: [] };
    });
}

export function loadSourcesOfRegion(database: Queryable, region: string): Promise<Source[]> {
    return loadSources(database, 'region = $1', [region]);
}

export function loadRegionsOfSource(database: Queryable, path: string): Promise<RegionalSource[]> {
    return loadSources(database, 'path = $1', [path]);
}

export function loadReleasedSources(database: Queryable, kind: SourceKind, regions: string[]): Promise<RegionalSource[]> {
    return loadSources(database, 'starts_with(path, $1) AND region = ANY($2)', [`${RELEASE_PREFIX}${kind}/`, regions]);
}

export async function saveRecords(database: Queryable, path: string, region: string, records: Records): Promise<void> {
    const { competitions, matches, standings, players, deductions, aliases } = records;
    await database.query(
        'INSERT INTO statements VALUES ($1, $2, $3) ON CONFLICT (path, region) DO UPDATE SET records = excluded.records',
        [path, region, JSON.stringify({ competitions, matches: toColumns(matches), standings, players, deductions, aliases })]
    );
}

export async function deleteRecords(database: Queryable, path: string, regions: string[]): Promise<void> {
    if (regions.length > 0) await database.query('DELETE FROM statements WHERE path = $1 AND region = ANY($2)', [path, regions]);
}

/** Returns the regions that have these matches. */
export async function saveStatistics(database: Queryable, path: string, records: StatisticsRecord[]): Promise<string[]> {
    if (records.length === 0) return [];
    const rows = new Map(records.map((record) => [record.providerId, { path, providerId: record.providerId, record }]));
    await statisticsTable.upsert(database, [...rows.values()]);
    const found = await database.query<{ region: string }>('SELECT DISTINCT region FROM matches WHERE provider_ids && $1', [
        [...rows.keys()],
    ]);
    return found.map(({ region }) => region);
}

/** The sources, and with them the statistics that any source has of their matches. */
export async function withStatistics(database: Queryable, sources: Source[]): Promise<Source[]> {
    const providerIds = distinct(sources.flatMap(({ matches }) => matches.flatMap(({ providerId }) => providerId ?? [])));
    if (providerIds.length === 0) return sources;

    const rows = await database.query<Pick<Source, 'path' | 'kind' | 'storedAt' | 'statistics'>>(
        `SELECT path, kind, stored_at AS "storedAt", json_agg(record) AS statistics FROM statistics JOIN sources USING (path)
         WHERE provider_id = ANY($1) GROUP BY path, kind, stored_at`,
        [providerIds]
    );
    const byPath = new Map(sources.map((source) => [source.path, source]));
    for (const row of rows) byPath.set(row.path, { ...noRecords(), ...byPath.get(row.path), ...row });
    return [...byPath.values()];
}

/** Returns the regions that they had records of. */
export async function deleteSources(database: Queryable, paths: string[]): Promise<string[]> {
    const found = await database.query<{ region: string }>(
        `SELECT region FROM statements WHERE path = ANY($1)
         UNION SELECT region FROM feed_matches WHERE path = ANY($1)
         UNION SELECT region FROM matches WHERE provider_ids && ARRAY (SELECT provider_id FROM statistics WHERE path = ANY($1))`,
        [paths]
    );
    await database.query('DELETE FROM sources WHERE path = ANY($1)', [paths]);
    return found.map(({ region }) => region);
}

export async function countStatistics(database: Queryable): Promise<Map<string, number>> {
    const rows = await database.query<{ path: string; count: number }>('SELECT path, count(*) FROM statistics GROUP BY path');
    return new Map(rows.map(({ path, count }) => [path, count]));
}

export async function listPaths(database: Queryable): Promise<string[]> {
    const rows = await database.query<{ path: string }>('SELECT path FROM sources ORDER BY path COLLATE "C"');
    return rows.map(({ path }) => path);
}
