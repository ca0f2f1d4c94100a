import type { Batch } from '../ingest/records';

export interface ReadFile {
    batch: Batch;
    modified: number;
    contentHash: string;
}

/**
 * Aliases come first, and players and deductions last. Matches go from the oldest state of things to the newest, so that a
 * correction follows what it corrects. File names play no part.
 */
export function inImportOrder<File extends ReadFile>(files: File[]): File[] {
    const ranked = files.map((file) => ({ file, rank: rankOf(file) }));
    ranked.sort((one, other) => {
        const differences = one.rank.map((value, position) => value - other.rank[position]);
        return differences.find(Boolean) ?? one.file.contentHash.localeCompare(other.file.contentHash, 'en');
    });
    return ranked.map(({ file }) => file);
}

function rankOf({ batch: { aliases, matches, players }, modified }: ReadFile): number[] {
    const results = matches.filter(({ status }) => status === 'finished');
    const lastResult = results.reduce((last, { kickoff }) => Math.max(last, kickoff), -Infinity);
    const firstKickoff = matches.reduce((first, { kickoff }) => Math.min(first, kickoff), Infinity);
    const kind = aliases.length > 0 ? 0 : matches.length > 0 ? 1 : 2;
    return [kind, results.length > 0 ? lastResult : firstKickoff, results.length + players.length, modified];
}
