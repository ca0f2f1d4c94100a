import { INTERNATIONAL } from '@football-filter/shared';
import type { Queryable } from '../db/database';
import { addTo, groupBy } from '../utils/collections';
import { checkBatch } from './checks';
import type { Dispute } from './derive';
import { foldRepeats } from './matches/repeats';
import type { LineRemark } from './records';
import { inDerivingOrder, refreshRegion, type Write, type Writer } from './refreshRegion';
import { finishReport, reportMatches, reportSources, startReport, type IngestReport } from './report';
import { saveVersion, type SourceFile } from './sources/saveVersion';
import { FEED_PATH, joinRegions, NO_LINE, splitByRegion } from './sources/source';
import { loadRegionsOfSource, versionTable } from './sources/sources.store';

export type StoreOutcome = { state: 'stored'; report: IngestReport } | { state: 'refused'; reason: string };

/** These files could be served only by guessing. Throwing it undoes the transaction. */
class RefusedFiles extends Error {
    constructor(readonly reasons: Map<string, string[]>) {
        super([...reasons.values()].flat().join(' '));
    }
}

/** Stores each file whole or not at all. The outcomes are by path. */
export async function storeFiles(
    write: Write,
    unchecked: SourceFile[],
    onProgress?: (filesDone: number) => void
): Promise<Map<string, StoreOutcome>> {
    const outcomes = new Map<string, StoreOutcome>();

    async function attempt(files: SourceFile[]): Promise<void> {
        try {
            const reports = await write((writer) => storeTogether(writer, files));
            reports.forEach((report, path) => outcomes.set(path, { state: 'stored', report }));
        } catch (error) {
            if (!(error instanceof RefusedFiles)) throw error;
            error.reasons.forEach((doubts, path) => outcomes.set(path, { state: 'refused', reason: doubts.join(' ') }));
            await attempt(files.filter(({ path }) => !error.reasons.has(path)));
        }
    }

    let waiting = unchecked.map((file) => ({ ...file, batch: foldRepeats(checkBatch(file.batch)).batch }));
    // A later file can bring the evidence that an earlier one lacked, so refused files are tried again for as long as any file is stored.
    while (waiting.length > 0) {
        for (const files of groupByRegion(waiting)) {
            await attempt(files);
            onProgress?.(outcomes.size);
        }
        const refused = waiting.filter(({ path }) => outcomes.get(path)!.state === 'refused');
        waiting = refused.length < waiting.length ? refused : [];
    }
    return outcomes;
}

/**
 * Each group is one transaction, short enough to let requests in between. The files of several regions go together, after the
 * countries' own and before those of the competitions between countries.
 */
function groupByRegion(files: SourceFile[]): SourceFile[][] {
    const SEVERAL = '';
    const groups = groupBy(files, ({ batch }) => {
        const regions = [...splitByRegion(batch).keys()];
        return regions.length === 1 ? regions[0] : SEVERAL;
    });
    const placeOf = (region: string): number => [SEVERAL, INTERNATIONAL].indexOf(region);
    return [...groups].sort(([one], [other]) => placeOf(one) - placeOf(other)).map(([, group]) => group);
}

/** Derives each region that the files speak of once, however many they are. */
async function storeTogether(writer: Writer, files: SourceFile[]): Promise<Map<string, IngestReport>> {
    const reports = new Map(files.map(({ path, batch }) => [path, startReport(batch)]));
    const regions: string[] = [];
    for (const file of files) regions.push(...(await saveVersion(writer.database, file, reports.get(file.path)!)));

    const reasons = new Map<string, string[]>();
    for (const code of inDerivingOrder(regions)) {
        const region = await refreshRegion(writer, code);
        for (const dispute of region.disputes) {
            const { withheld, served, message } = dispute;
            const newcomer = [withheld, served].find(({ path }) => reports.has(path));
            if (!newcomer) {
                // A new version of an alias list may have dropped the line that settled these names.
                const list = files.find(({ batch }) => batch.aliases.length > 0);
                if (list) reports.get(list.path)!.remarks.push({ line: 1, reason: describeWithheld(dispute), skipped: false });
            } else if (await hasOneCompetition(writer.database, withheld.path, files)) addTo(reasons, newcomer.path, message);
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

function remarksOn(dispute: Dispute, isWithheld: boolean): LineRemark[] {
    const { statements } = isWithheld ? dispute.withheld : dispute.served;
    const lines = statements.map(({ record }) => record.line).filter((line) => line !== NO_LINE);
    if (isWithheld) return lines.map((line) => ({ line, reason: dispute.message, skipped: true }));
    return lines.slice(0, 1).map((line) => ({ line, reason: describeWithheld(dispute), skipped: false }));
}

function describeWithheld({ message, withheld }: Dispute): string {
    return `${message} Until then their matches in ${withheld.path} are withheld.`;
}
