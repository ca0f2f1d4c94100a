import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Clock } from '@football-filter/shared';
import { checkLimit, checkReadOptions, readBatch, UnreadableFile, type ReadOptions } from '..';
import type { CatalogueLeague } from '../../catalogue';
import type { IngestReport, IngestService, SourceFile, SourceSummary } from '../../ingest';
import { listFiles } from './listFiles';

export type FileOutcome =
    { path: string; state: 'stored' | 'unchanged'; report: IngestReport } | { path: string; state: 'refused'; reason: string };

export interface ImportProgress {
    step: 'Reading' | 'Storing';
    position: number;
    total: number;
}

interface ForgetOutcome {
    /** The paths of the sources that are withdrawn. */
    forgotten: string[];
    /** The names that match no source. */
    unknown: string[];
    /** The team names that are in doubt without these sources. */
    doubts: string[];
}

/** Arguments and results are plain JSON, so that a command can reach the server that holds the database. */
export interface ImportService {
    /** Stores each file whole or not at all. One that is refused does not hold up the others. */
    importPaths(paths: string[], options?: ReadOptions, onProgress?: (progress: ImportProgress) => void): Promise<FileOutcome[]>;
    sources(): Promise<SourceSummary[]>;
    /** Withdraws sources, each named as `sources` lists it or by a folder that it is in. */
    forget(names: string[]): Promise<ForgetOutcome>;
}

export function createImportService(ingest: IngestService, clock: Clock): ImportService {
    async function read(file: string, options: ReadOptions, leagues: CatalogueLeague[]): Promise<SourceFile | FileOutcome> {
        const bytes = await readContent(file).catch((error) => refused(file, error));
        if ('state' in bytes) return bytes;

        const reading = JSON.stringify([options.league, options.timezone, options.encoding]);
        const version = { path: path.resolve(file), contentHash: hash('sha256', bytes), reading };
        const earlier = await ingest.findReport(version);
        if (earlier) return { path: file, state: 'unchanged', report: asUnchanged(earlier) };

        try {
            const batch = readBatch({ path: file, bytes }, options, clock(), leagues);
            // A record that was built field by field takes five times the memory of its copy, and all of them are held.
            return { ...version, batch: { ...batch, matches: batch.matches.map((match) => ({ ...match })) } };
        } catch (error) {
            return refused(file, error as Error);
        }
    }

    return {
        async importPaths(paths, options = {}, onProgress) {
            const leagues = await ingest.leagues();
            checkReadOptions(options, leagues);
            const files = await listFiles(paths);
            const results: (SourceFile | FileOutcome)[] = [];
            for (const file of files) {
                onProgress?.({ step: 'Reading', position: results.length + 1, total: files.length });
                results.push(await read(file, options, leagues));
            }

            const changed = results.filter((result) => 'batch' in result);
            const stored = await ingest.store(changed, (position) =>
                onProgress?.({ step: 'Storing', position, total: changed.length })
            );
            return results.map((result, index) =>
                'batch' in result ? { path: files[index], ...stored.get(result.path)! } : result
            );
        },

        sources: () => ingest.sources(),

        async forget(names) {
            const { paths, doubts } = await ingest.forget((source) => names.some((name) => isOrContains(name, source)));
            return {
                forgotten: paths,
                unknown: names.filter((name) => !paths.some((source) => isOrContains(name, source))),
                doubts,
            };
        },
    };
}

function isOrContains(name: string, source: string): boolean {
    return source === name || (name !== '' && source.startsWith(path.join(name, path.sep)));
}

async function readContent(file: string): Promise<Buffer> {
    const status = await stat(file);
    if (!status.isFile()) throw new UnreadableFile('it is neither a plain file nor a folder that can be read');
    checkLimit('bytes', status.size);
    return readFile(file);
}

function refused(file: string, error: NodeJS.ErrnoException): FileOutcome {
    return { path: file, state: 'refused', reason: error.code === 'ENOENT' ? 'there is no such file or folder' : error.message };
}

function asUnchanged(report: IngestReport): IngestReport {
    const { added, changed, unchanged } = report.matches;
    return {
        ...report,
        matches: { added: 0, changed: 0, unchanged: added + changed + unchanged },
        withdrawn: 0,
        newTeams: [],
        newLeagues: [],
    };
}
