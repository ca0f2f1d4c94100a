import { FIGURES, isInPlay } from '@football-filter/shared';
import { groupBy } from '../../utils/collections';
import type { Batch, MatchRecord } from '../records';
import { exactTeamKey } from '../sources/names';
import { disagreeOnScore, fillFigures } from './figures';
import { groupByDay, isResult } from './match';

const AFTER_ANY_MINUTE = 1000;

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
            const disagrees = isResult(row) && disagreeOnScore(row, best);
            remarks.push({
                line: row.line,
                reason: `repeats the match on line ${best.line}${disagrees ? ', with another score' : ''}`,
                skipped: true,
            });
            keptLines.set(row.line, best.line);
            if (isResult(row) && !disagrees) fillFigures(match, row);
            if (row.timeKnown && !match.timeKnown) Object.assign(match, { kickoff: row.kickoff, timeKnown: true });
            match.referee ??= row.referee;
            match.stage ??= row.stage;
        }
        return match;
    }

    const matches = [...meetings.values()].flatMap((rows) => groupByDay(rows, (row) => row).map(fold));
    return { batch: { ...batch, matches: matches.sort((one, other) => one.line - other.line), remarks }, keptLines };
}

/**
 * How far a row says that the match has got. Of two results the one with more figures above zero counts, since some files leave
 * a bare 0-0 on the date that a match was moved from. Expected goals do not count: exports give them before the match.
 */
function progress(match: MatchRecord): number {
    const { status, minute } = match;
    if (status === 'finished')
        return AFTER_ANY_MINUTE + FIGURES.filter(({ name, home, away }) => name !== 'Xg' && (match[home] || match[away])).length;
    return isInPlay(status) ? 2 + (minute ?? 45) : Number(status !== 'scheduled');
}
