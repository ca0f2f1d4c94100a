import type { Queryable } from '../db/database';
import { addTo } from '../utils/collections';
import type { Dispute } from './derive';
import type { Batch, LineRemark } from './records';
import { inDerivingOrder, refreshRegion, type Writer } from './refreshRegion';
import { finishReport, reportMatches, reportSources, startReport, type IngestReport } from './report';
import { FEED_PATH, joinRegions, NO_LINE, RECORD_LISTS, splitByRegion, type Records } from './sources/source';
import {
    deleteRecords,
    deleteSources,
    loadRegionsOfSource,
    loadReleasedSources,
    saveRecords,
    saveStatistics,
    versionTable,
} from './sources/sources.store';
import { earlierVersions, nextVersion, remainderOfRelease } from './sources/versions';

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

/** These files could be served only by guessing. Throwing it undoes the transaction. */
export class RefusedFiles extends Error {
    constructor(readonly reasons: Map<string, string[]>) {
        super([...reasons.values()].flat().join(' '));
    }
}

/** Stores checked files as the present versions of their sources, and derives the regions that they speak of, each once. */
export async function storeFiles(writer: Writer, files: SourceFile[]): Promise<Map<string, IngestReport>> {
    const reports = new Map(files.map(({ path, batch }) => [path, startReport(batch)]));
    const regions: string[] = [];
    for (const file of files) regions.push(...(await saveVersion(writer, file, reports.get(file.path)!)));

    const reasons = new Map<string, string[]>();
    for (const code of inDerivingOrder(regions)) {
        const region = await refreshRegion(writer, code);
        for (const dispute of region.disputes) {
            const { withheld, served, message } = dispute;
            const newcomer = [withheld, served].find(({ path }) => reports.has(path));
            if (!newcomer) continue;
            if (await hasOneCompetition(writer.database, withheld.path, files)) addTo(reasons, newcomer.path, message);
            else reports.get(newcomer.path)!.remarks.push(...remarksOn(dispute, newcomer === withheld));
        }
        reportSources(region, reports);
        reportMatches(region, ({ source, record: { line } }) => {
            const report = reports.get(source.path);
            return report && line !== NO_LINE ? { report, line } : undefined;
        });
    }
    if (reasons.size > 0) throw new RefusedFiles(reasons);

    for (const [path, report] of reports) reports.set(path, finishReport(report));
    await versionTable.upsert(
        writer.database,
        files.map(({ batch, ...file }) => ({ ...file, kind: batch.kind, storedAt: writer.now, report: reports.get(file.path)! }))
    );
    return reports;
}

/** A few doubted names do not cost a source of many competitions, such as a provider's whole day, all its other matches. */
async function hasOneCompetition(database: Queryable, path: string, files: SourceFile[]): Promise<boolean> {
    if (path === FEED_PATH) return false;
    const { matches } = files.find((file) => file.path === path)?.batch ?? joinRegions(await loadRegionsOfSource(database, path));
    return matches.every(({ leagueId }) => leagueId === matches[0].leagueId);
}

function remarksOn({ withheld, served, message }: Dispute, isWithheld: boolean): LineRemark[] {
    const lines = (isWithheld ? withheld : served).statements.map(({ record }) => record.line).filter((line) => line !== NO_LINE);
    if (isWithheld) return lines.map((line) => ({ line, reason: message, skipped: true }));
    return lines
        .slice(0, 1)
        .map((line) => ({ line, reason: `${message} Until then ${withheld.path}'s are withheld.`, skipped: false }));
}

/** Returns the regions that the file speaks of, or did before. */
async function saveVersion({ database, now }: Writer, { batch, ...file }: SourceFile, report: IngestReport): Promise<string[]> {
    const [before] = await versionTable.select(database, 'path = $1', [file.path]);
    const stored = before ? await loadRegionsOfSource(database, file.path) : [];
    if (!before) await versionTable.insert(database, [{ ...file, kind: batch.kind, storedAt: now, report: null }]);

    // The same bytes with other options replace the old reading whole.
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
