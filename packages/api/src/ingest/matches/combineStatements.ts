import { DAY, isInPlay, MATCH_FIGURES, NO_FIGURES, type MatchFigures } from '@football-filter/shared';
import type { MatchRecord } from '../records';
import type { LeagueMatch } from '../served/leagueRecords';
import { describeFigure, fillFigures, withSidesSwapped } from './figures';
import { isCalledOff, isResult, isSameDay, timeBetween } from './match';
import type { Statement } from './statement';

/** Something that one source says and a higher one says otherwise. */
export interface Conflict {
    kept: Statement;
    keptText: string;
    overruled: Statement;
    overruledText: string;
}

export interface CombinedMatch {
    leagueId: string;
    /** Its id is still empty. */
    match: LeagueMatch;
    minute: number | null;
    /** The one that gives its status and date comes first. */
    statements: Statement[];
    conflicts: Conflict[];
}

const BLANK_MATCH: LeagueMatch = {
    ...{ id: '', season: '', stage: null, group: null, playOff: false, kickoff: 0, timeKnown: false },
    ...{ home: '', away: '', status: 'scheduled', referee: null },
    ...NO_FIGURES,
};

/** One match from all that is said of it, highest source first. The highest that gives a fact decides it. */
export function combineStatements(ranked: Statement[]): CombinedMatch {
    const lead = leadOf(ranked);
    const { record } = lead;
    const start = ranked.find((each) => each.record.timeKnown && isSameDay(each.record, record))?.record ?? record;
    const named = (field: 'stage' | 'group' | 'referee'): string | null =>
        ranked.find((each) => each.record[field])?.record[field] ?? null;

    // Copies of one object share its shape, which keeps hundreds of thousands of them small and quick.
    const match = Object.assign(
        { ...BLANK_MATCH },
        {
            season: record.season,
            stage: named('stage'),
            group: named('group'),
            // Most sources name no rounds, so one source that calls it a play-off is enough.
            playOff: ranked.some((each) => each.record.playOff),
            kickoff: start.kickoff,
            timeKnown: start.timeKnown,
            home: lead.home,
            away: lead.away,
            status: record.status,
            referee: named('referee'),
        }
    );
    for (const figure of MATCH_FIGURES) match[figure] = record[figure];

    const others = ranked.filter((each) => each !== lead);
    const conflicts = others.flatMap((other) => addStatement(match, lead, other, ranked));
    if (isResult(match) && match.homeGoals === 0 && match.awayGoals === 0) match.homeGoalsHT = match.awayGoalsHT = 0;
    return { leagueId: lead.leagueId, match, minute: record.minute, statements: [lead, ...others], conflicts };
}

/** A file that lacks a result is only older than one that has it. The feed alone can call a result off. */
function leadOf(ranked: Statement[]): Statement {
    const [highest] = ranked;
    if (ranked.length === 1) return highest;
    const played = ranked.find(({ record }) => isResult(record)) ?? ranked.find(({ record }) => isInPlay(record.status));
    if (!played) return ranked.find((one) => !ranked.some((other) => outdates(other, one))) ?? highest;
    const isCalledOffByFeed = highest.source.kind === 'feed' && isCalledOff(highest.record);
    // A match that was put off until the next day is not the one that was called off.
    return isCalledOffByFeed && timeBetween(highest.record, played.record) <= DAY / 2 ? highest : played;
}

/** A later date replaces one that was called off, or that the other source has seen pass. */
function outdates({ record: later, source }: Statement, { record }: Statement): boolean {
    if (later.kickoff < record.kickoff || isSameDay(later, record)) return false;
    return isCalledOff(record) || source.lastResult > record.kickoff + DAY;
}

function addStatement(match: LeagueMatch, lead: Statement, other: Statement, ranked: Statement[]): Conflict[] {
    const conflict = (keptText: string, overruledText: string, kept = lead): Conflict => ({
        kept,
        keptText,
        overruled: other,
        overruledText,
    });
    const { record } = other;
    if (isResult(match) !== isResult(record)) {
        return [match, record].some(({ status }) => status === 'cancelled') || isResult(record)
            ? [conflict(`status ${match.status}`, `status ${record.status}`)]
            : [];
    }
    if (!isResult(match)) return [];

    const figures: MatchFigures = other.home === lead.away ? withSidesSwapped(record) : record;
    const conflicts = fillFigures(match, figures).map((figure) => {
        const kept = ranked.find((each) => each.record[figure.home] !== null);
        return conflict(describeFigure(match, figure), describeFigure(figures, figure), kept);
    });
    return isSameDay(match, record) ? conflicts : [conflict(describeDate(lead.record), describeDate(record)), ...conflicts];
}

function describeDate({ kickoff }: MatchRecord): string {
    return `date ${new Date(kickoff).toISOString().slice(0, 10)}`;
}
