import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { checkLimit, readBatch, UnreadableFile, type ReadOptions } from '..';
import { RefusedBatch, type IngestReport, type IngestService } from '../../ingest';
import { inImportOrder, type ReadFile } from './importOrder';
import { listFiles } from './listFiles';

export type FileOutcome =
    { path: string; state: 'stored' | 'unchanged'; report: IngestReport } | { path: string; state: 'refused'; reason: string };

export interface ImportProgress {
    step: 'Reading' | 'Storing';
    position: number;
    total: number;
}

export interface ImportService {
    /** Stores each file whole or not at all. One that is refused does not hold up the others. */
    importPaths(paths: string[], options?: ReadOptions, onProgress?: (progress: ImportProgress) => void): Promise<FileOutcome[]>;
}

interface NewFile extends ReadFile {
    path: string;
    fingerprint: string;
}

export function createImportService(ingest: IngestService): ImportService {
    async function read(path: string, options: ReadOptions): Promise<NewFile | FileOutcome> {
        const content = await readContent(path).catch((error) => refusal(path, error));
        if ('state' in content) return content;

        const { bytes, modified } = content;
        const contentHash = hash('sha256', bytes);
        // The name and the options can say which league the content is about.
        const fingerprint = JSON.stringify([contentHash, basename(path), options.league, options.timezone, options.encoding]);
        const earlier = await ingest.recall(fingerprint);
        if (earlier) return { path, state: 'unchanged', report: asUnchanged(earlier) };

        try {
            return { path, fingerprint, contentHash, modified, batch: readBatch({ path, bytes }, options) };
        } catch (error) {
            return refusal(path, error as Error);
        }
    }

    async function store({ path, batch, fingerprint }: NewFile): Promise<FileOutcome> {
        try {
            // Deductions are the operator's word of today, and an appeal can bring back an earlier figure.
            const report = await ingest.store(batch, batch.deductions.length > 0 ? {} : { fingerprint });
            return { path, state: 'stored', report };
        } catch (error) {
            if (error instanceof RefusedBatch) return refusal(path, error);
            throw error;
        }
    }

    return {
        async importPaths(paths, options = {}, onProgress) {
            const files = await listFiles(paths);
            const outcomes = new Map<string, FileOutcome>();
            const newFiles: NewFile[] = [];

            for (const [index, path] of files.entries()) {
                onProgress?.({ step: 'Reading', position: index + 1, total: files.length });
                const result = await read(path, options);
                if ('state' in result) outcomes.set(path, result);
                else newFiles.push(result);
            }

            // A later file can bring the evidence that an earlier one lacked, so refusals are tried again while any file gets in.
            for (let waiting = inImportOrder(newFiles); waiting.length > 0;) {
                for (const [index, file] of waiting.entries()) {
                    onProgress?.({ step: 'Storing', position: index + 1, total: waiting.length });
                    outcomes.set(file.path, await store(file));
                }
                const refused = waiting.filter(({ path }) => outcomes.get(path)?.state === 'refused');
                waiting = refused.length < waiting.length ? refused : [];
            }
            return files.map((path) => outcomes.get(path)!);
        },
    };
}

async function readContent(path: string): Promise<{ bytes: Buffer; modified: number }> {
    const status = await stat(path);
    if (!status.isFile()) throw new UnreadableFile('it is neither a plain file nor a folder that can be read');
    checkLimit('bytes', status.size);
    return { bytes: await readFile(path), modified: status.mtimeMs };
}

function refusal(path: string, error: NodeJS.ErrnoException): FileOutcome {
    return { path, state: 'refused', reason: error.code === 'ENOENT' ? 'there is no such file or folder' : error.message };
}

function asUnchanged(report: IngestReport): IngestReport {
    const { added, changed, unchanged } = report.matches;
    return { ...report, matches: { added: 0, changed: 0, unchanged: added + changed + unchanged }, newTeams: [] };
}
