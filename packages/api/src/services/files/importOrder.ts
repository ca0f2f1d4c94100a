import { MATCH_FIGURES } from '@football-filter/shared';
import { groupBy } from '../../utils/collections';
import type { Batch, MatchRecord } from '../ingest/records';

export interface ReadFile {
    batch: Batch;
    modified: number;
    contentHash: string;
}

/**
 * Aliases come first, and players and deductions last. The source with the fullest figures goes before the others, since the
 * first to give a result keeps it. A source's files go from its oldest state to its newest, so that a correction follows what it
 * corrects. File names play no part.
 */
export function inImportOrder<File extends ReadFile>(files: File[]): File[] {
    const ranked = [...groupBy(files, ({ batch }) => batch.source).values()].flatMap((ofSource) => {
        const fullness = figuresPerResult(ofSource.flatMap(({ batch }) => resultsOf(batch)));
        return ofSource.map((file) => ({ file, rank: [kindOf(file.batch), -fullness, ...ageOf(file.batch), file.modified] }));
    });
    ranked.sort((one, other) => {
        const differences = one.rank.map((value, position) => value - other.rank[position]);
        return differences.find(Boolean) ?? one.file.contentHash.localeCompare(other.file.contentHash, 'en');
    });
    return ranked.map(({ file }) => file);
}

function kindOf({ aliases, matches }: Batch): number {
    if (aliases.length > 0) return 0;
    return matches.length > 0 ? 1 : 2;
}

/** The time that the file is known to be at least as new as, and then how much it holds. */
function ageOf(batch: Batch): number[] {
    const results = resultsOf(batch);
    const lastResult = results.reduce((last, { kickoff }) => Math.max(last, kickoff), -Infinity);
    const firstKickoff = batch.matches.reduce((first, { kickoff }) => Math.min(first, kickoff), Infinity);
    const goals = batch.players.reduce((sum, player) => sum + (player.goals ?? 0), 0);
    return [results.length > 0 ? lastResult : firstKickoff, results.length + goals];
}

function figuresPerResult(results: MatchRecord[]): number {
    let figures = 0;
    for (const match of results) for (const figure of MATCH_FIGURES) figures += Number(match[figure] !== null);
    return figures / (results.length || 1);
}

function resultsOf({ matches }: Batch): MatchRecord[] {
    return matches.filter(({ status }) => status === 'finished');
}
