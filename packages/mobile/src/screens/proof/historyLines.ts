import type { MatchSummary, PartProof, ProofRow } from '@football-filter/shared';

/** A match that was read, or the matches in a row that have no result yet. */
export type HistoryLine = { row: ProofRow; unresolved?: undefined } | { row?: undefined; unresolved: MatchSummary[] };

/** Newest first, with the matches that lack a result in their places, so that no run seems to pass through them. */
export function historyLines({ rows, unresolvedMatches }: PartProof): HistoryLine[] {
    const lines: HistoryLine[] = [];
    let taken = 0;
    function takeUnresolvedAfter(time: number): void {
        const from = taken;
        while (taken < unresolvedMatches.length && unresolvedMatches[taken].kickoff > time) taken++;
        if (taken > from) lines.push({ unresolved: unresolvedMatches.slice(from, taken) });
    }
    for (const row of rows) {
        takeUnresolvedAfter(row.match.kickoff);
        lines.push({ row });
    }
    takeUnresolvedAfter(-Infinity);
    return lines;
}

export const keyOfLine = (line: HistoryLine): string => (line.row ? line.row.match.id : line.unresolved[0].id);
