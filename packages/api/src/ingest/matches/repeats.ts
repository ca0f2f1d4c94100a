import { isInPlay } from '@football-filter/shared';
import { groupBy } from '../../utils/collections';
import type { Batch, MatchRecord } from '../records';
import { exactTeamKey } from '../sources/names';
import { fillFigures, haveSameScore } from './figures';
import { groupByDay, isResult } from './match';

/** The batch with each match once, and for the line of each repeat the line that stands for it. */
export function foldRepeats(batch: Batch): { batch: Batch; keptLines: Map<number, number> } {
    const meetings = groupBy(
        batch.matches,
        ({ leagueId, home, away }) => `${leagueId} ${exactTeamKey(home)} ${exactTeamKey(away)}`
    );
    const remarks = [...batch.remarks];
    const keptLines = new Map<number, number>();

    function fold(rows: MatchRecord[]): MatchRecord {
        if (rows.length === 1) return rows[0];
        const best = rows.reduce((one, other) => (progress(other) > progress(one) ? other : one));
        const match = { ...best };
        for (const row of rows.filter((each) => each !== best)) {
            const disagrees = isResult(row) && !haveSameScore(row, best);
            remarks.push({
                line: row.line,
                reason: `repeats the match on line ${best.line}${disagrees ? ', with another score' : ''}`,
                skipped: true,
            });
            keptLines.set(row.line, best.line);
            if (isResult(row)) fillFigures(match, row);
            if (row.timeKnown && !match.timeKnown) Object.assign(match, { kickoff: row.kickoff, timeKnown: true });
            match.referee ??= row.referee;
            match.stage ??= row.stage;
        }
        return match;
    }

    const matches = [...meetings.values()].flatMap((rows) => groupByDay(rows, (row) => row).map(fold));
    return { batch: { ...batch, matches: matches.sort((one, other) => one.line - other.line), remarks }, keptLines };
}

function progress({ status, minute }: MatchRecord): number {
    if (status === 'finished') return Infinity;
    return isInPlay(status) ? 2 + (minute ?? 45) : Number(status !== 'scheduled');
}
