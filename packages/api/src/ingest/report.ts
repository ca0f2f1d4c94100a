import { distinct } from '../utils/collections';
import type { Conflict } from './matches/combineStatements';
import type { Statement } from './matches/statement';
import type { Batch, LineRemark } from './records';
import type { RefreshedRegion } from './refreshRegion';
import { NO_LINE } from './sources/source';

interface ChangeCounts {
    added: number;
    changed: number;
    unchanged: number;
}

/** What a file brought. Plain JSON. */
export interface IngestReport extends Pick<Batch, 'figuresRead' | 'columnsPassedOver'> {
    leagueIds: string[];
    matches: ChangeCounts;
    /** The matches of the file's earlier version that this one took back. */
    withdrawn: number;
    /** The matches whose figures came separately, in a provider's statistics reply. */
    statistics: number;
    tables: number;
    players: number;
    deductions: number;
    clubs: number;
    competitions: number;
    newTeams: string[];
    /** Such as `it.serie-d-a (Serie D Group A)`. */
    newLeagues: string[];
    /** In order of line. */
    remarks: LineRemark[];
}

/** Starts the report on a batch, before it is compared with the other sources. */
export function startReport(batch: Batch): IngestReport {
    return {
        leagueIds: [],
        matches: { added: 0, changed: 0, unchanged: 0 },
        withdrawn: 0,
        statistics: batch.statistics.length,
        tables: batch.standings.length,
        players: batch.players.length,
        deductions: batch.deductions.length,
        clubs: batch.aliases.length,
        competitions: batch.competitions.length,
        newTeams: [],
        newLeagues: [],
        figuresRead: batch.figuresRead,
        columnsPassedOver: batch.columnsPassedOver,
        remarks: [...batch.remarks],
    };
}

/** Says which line of which report a statement is, if it is one of those that have just come. */
type Locate = (statement: Statement) => { report: IngestReport; line: number } | undefined;

/** Adds what a region made of the statements that have just come. What is new is credited to the first that has it. */
export function reportMatches(region: RefreshedRegion, locate: Locate): void {
    const { addedMatchIds, changedMatchIds, newTeamIds, newLeagueIds, names } = region;
    for (const { leagueId, match, statements, conflicts } of region.matches) {
        const places = statements.flatMap((statement) => locate(statement) ?? []);
        if (places.length === 0) continue;

        const [{ report }, ...others] = places;
        report.matches[addedMatchIds.has(match.id) ? 'added' : changedMatchIds.has(match.id) ? 'changed' : 'unchanged']++;
        others.forEach((place) => place.report.matches.unchanged++);
        if (newLeagueIds.delete(leagueId)) report.newLeagues.push(`${leagueId} (${names.leagues.get(leagueId)!.name})`);
        for (const id of [match.home, match.away]) if (newTeamIds.delete(id)) report.newTeams.push(names.teams.get(id)!.name);
        conflicts.forEach((conflict) => reportConflict(conflict, locate));
    }
}

/** A conflict goes in the report of the source that is overruled, or else in that of the one that overrules. */
function reportConflict({ kept, keptText, overruled, overruledText }: Conflict, locate: Locate): void {
    const [loser, winner] = [locate(overruled), locate(kept)];
    const place = loser ?? winner;
    const reason = loser
        ? `${overruledText} differs from ${keptText} in ${kept.source.path}, which is kept`
        : `${keptText} overrules ${overruledText} in ${overruled.source.path}`;
    place?.report.remarks.push({ line: place.line, reason, skipped: false });
}

/** Adds each source's leagues, and the remarks that deriving the region made on its lines. */
export function reportSources({ sources, names, remarks }: RefreshedRegion, reports: Map<string, IngestReport>): void {
    for (const { path, matches, standings, players, deductions } of sources.filter((source) => reports.has(source.path))) {
        const listed = [...matches, ...standings, ...players, ...deductions].filter(({ line }) => line !== NO_LINE);
        reports.get(path)!.leagueIds.push(...distinct(distinct(listed.map(({ leagueId }) => leagueId)).map(names.leagueIdOf)));
    }
    for (const { path, ...remark } of remarks) if (remark.line !== NO_LINE) reports.get(path)?.remarks.push(remark);
}

export function finishReport(report: IngestReport): IngestReport {
    return {
        ...report,
        newTeams: report.newTeams.toSorted(),
        remarks: report.remarks.toSorted((one, other) => one.line - other.line),
    };
}
