import type { Queryable } from '../../db/database';
import type { Batch } from '../records';
import type { IngestReport } from '../report';
import { joinRegions, RECORD_LISTS, splitByRegion, type Records } from './source';
import {
    deleteRecords,
    deleteSources,
    loadRegionsOfSource,
    loadReleasedSources,
    saveRecords,
    saveStatistics,
    versionTable,
} from './sources.store';
import { earlierVersions, nextVersion, remainderOfRelease } from './versions';

/** What tells one version of a file from another. */
export interface FileVersion {
    /** Absolute. */
    path: string;
    contentHash: string;
    /** The options that it is read with. */
    reading: string;
}

export interface SourceFile extends FileVersion {
    batch: Batch;
}

/** Makes the file its source's present version, and reports what that replaces. Returns the regions that this version or the last has records of. */
export async function saveVersion(database: Queryable, { batch, ...file }: SourceFile, report: IngestReport): Promise<string[]> {
    const [before] = await versionTable.select(database, 'path = $1', [file.path]);
    const stored = before ? await loadRegionsOfSource(database, file.path) : [];
    if (!before) await versionTable.insert(database, [{ ...file, kind: batch.kind, storedAt: 0, report: null }]);

    // The same bytes with other options replace all that was read from them before.
    const older = before?.contentHash === file.contentHash ? earlierVersions(joinRegions(stored)) : joinRegions(stored);
    const { records, outdated, withdrawn } = nextVersion(older, batch);
    report.withdrawn = withdrawn;
    for (const { line } of outdated)
        report.remarks.push({ line, reason: 'an earlier version has its result, which is kept', skipped: true });

    const regions = splitByRegion(records);
    const left = stored.map(({ region }) => region).filter((region) => !regions.has(region));
    await deleteRecords(database, file.path, left);
    for (const [region, part] of regions) await saveRecords(database, file.path, region, part);

    for (const released of await loadReleasedSources(database, batch.kind, [...regions.keys()])) {
        const remainder = remainderOfRelease(released, regions.get(released.region)!);
        if (sizeOf(remainder) === 0) await deleteSources(database, [released.path]);
        else if (sizeOf(remainder) < sizeOf(released)) await saveRecords(database, released.path, released.region, remainder);
    }
    return [...regions.keys(), ...left, ...(await saveStatistics(database, file.path, batch.statistics))];
}

function sizeOf(records: Records): number {
    return RECORD_LISTS.reduce((sum, list) => sum + records[list].length, 0);
}
