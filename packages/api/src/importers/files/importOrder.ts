import { DAY, MATCH_FIGURES, MAX_DAYS_AHEAD } from '@football-filter/shared';
import type { Batch, MatchRecord } from '../../ingest/records';
import { groupBy } from '../../utils/collections';

export interface ReadFile {
    batch: Batch;
    modified: number;
    contentHash: string;
}

/**
 * Aliases come first, and players and deductions last. The source with the fullest figures goes before the others, since the
 * first to give a result keeps it. A source's files go from its oldest state to its newest, so that a correction follows what it
 * corrects. A list of the coming days' fixtures follows the seasons' files, whose dates were set months ago.
 * File names play no part.
 */
export function inImportOrder<File extends ReadFile>(files: File[]): File[] {
    const newestResult = files.reduce((newest, { batch }) => Math.max(newest, lastKickoff(resultsOf(batch))), -Infinity);
    const ranked = [...groupBy(files, ({ batch }) => batch.source).values()].flatMap((ofSource) => {
        const fullness = figuresPerResult(ofSource.flatMap(({ batch }) => resultsOf(batch)));
        return ofSource.map((file) => ({
            file,
            rank: [kindOf(file.batch, newestResult), -fullness, ...ageOf(file.batch), file.modified],
        }));
    });
    ranked.sort((one, other) => {
        const differences = one.rank.map((value, position) => value - other.rank[position]);
        return differences.find(Boolean) ?? one.file.contentHash.localeCompare(other.file.contentHash, 'en');
    });
    return ranked.map(({ file }) => file);
}

function kindOf(batch: Batch, newestResult: number): number {
    const { aliases, matches } = batch;
    if (aliases.length > 0) return 0;
    if (matches.length === 0) return 3;

    const daysCovered = (lastKickoff(matches) - firstKickoff(matches)) / DAY;
    const listsComingDays = resultsOf(batch).length === 0 && daysCovered <= MAX_DAYS_AHEAD && lastKickoff(matches) > newestResult;
    return listsComingDays ? 2 : 1;
}

/** The time that the file is known to be at least as new as, and then how much it holds. */
function ageOf(batch: Batch): number[] {
    const results = resultsOf(batch);
    const goals = batch.players.reduce((sum, player) => sum + (player.goals ?? 0), 0);
    return [results.length > 0 ? lastKickoff(results) : firstKickoff(batch.matches), results.length + goals];
}

function figuresPerResult(results: MatchRecord[]): number {
    let figures = 0;
    for (const match of results) for (const figure of MATCH_FIGURES) figures += Number(match[figure] !== null);
    return figures / (results.length || 1);
}

function resultsOf({ matches }: Batch): MatchRecord[] {
    return matches.filter(({ status }) => status === 'finished');
}

function firstKickoff(matches: MatchRecord[]): number {
    return matches.reduce((first, { kickoff }) => Math.min(first, kickoff), Infinity);
}

function lastKickoff(matches: MatchRecord[]): number {
    return matches.reduce((last, { kickoff }) => Math.max(last, kickoff), -Infinity);
}
