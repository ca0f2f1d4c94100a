import type { IngestReport, SourceSummary } from '../../ingest';
import type { FileOutcome } from './importFiles';

const MOST_COLUMNS_LISTED = 12;

/** One file's part of the report: a headline, and under it what was read, what is new, and each line that was not stored as written. */
export function describeOutcome(outcome: FileOutcome): string[] {
    const path = printable(outcome.path);
    if (outcome.state === 'refused') return [`${path}: refused: ${outcome.reason}`];

    const { leagueIds, figuresRead, columnsPassedOver, newLeagues, newTeams, remarks } = outcome.report;
    const lists = {
        'figures read': figuresRead,
        'columns passed over': shortened(columnsPassedOver),
        'new leagues': newLeagues,
        'new teams': newTeams,
    };
    const headline = [leagueIds.join(', '), describeContent(outcome.report)].filter(Boolean).join(': ');
    return [
        `${path}: ${headline}${outcome.state === 'unchanged' ? ' (imported before)' : ''}`,
        ...Object.entries(lists).flatMap(([label, list]) => (list.length > 0 ? printable(`    ${label}: ${list.join(', ')}`) : [])),
        ...remarks.map(({ line, reason, skipped }) => printable(`    line ${line}${skipped ? ' skipped' : ''}: ${reason}`)),
    ];
}

export function summariseImport(outcomes: FileOutcome[]): string {
    const reports = outcomes.flatMap((outcome) => (outcome.state === 'refused' ? [] : outcome.report));
    const total = (figureOf: (report: IngestReport) => number): number =>
        reports.reduce((sum, report) => sum + figureOf(report), 0);
    const matches = describeMatches({
        added: total((report) => report.matches.added),
        changed: total((report) => report.matches.changed),
        unchanged: total((report) => report.matches.unchanged),
    });
    const skipped = total(({ remarks }) => remarks.filter((remark) => remark.skipped).length);
    return `${counted(reports.length, 'file')} imported, ${outcomes.length - reports.length} refused: ${matches}; ${counted(skipped, 'line')} skipped.`;
}

export function describeSource(source: SourceSummary): string {
    const { path, kind, storedAt, leagueIds, results, fixtures, period } = source;
    const matches =
        period && `${counted(results, 'result')} and ${counted(fixtures, 'fixture')}, ${period.map(dateOf).join(' to ')}`;
    const content = [matches, ...describeLists(source)].filter(Boolean).join('; ') || 'names of competitions';
    return `${printable(path)} (${kind}, stored ${dateOf(storedAt)}): ${[leagueIds.join(', '), content].filter(Boolean).join(': ')}`;
}

function describeContent(report: IngestReport): string {
    const { matches, withdrawn, competitions } = report;
    const parts = [
        Object.values(matches).some(Boolean) && describeMatches(matches),
        withdrawn > 0 && `${counted(withdrawn, 'row')} of its earlier version replaced`,
        ...describeLists(report),
    ];
    return (
        parts.filter(Boolean).join('; ') ||
        (competitions > 0 ? `names of ${counted(competitions, 'competition')}` : 'nothing to store')
    );
}

function describeLists({ statistics, tables, players, deductions, clubs }: IngestReport | SourceSummary): (string | false)[] {
    return [
        statistics > 0 && `statistics of ${counted(statistics, 'match', 'matches')}`,
        tables > 0 && counted(tables, 'table'),
        players > 0 && counted(players, 'player'),
        deductions > 0 && counted(deductions, 'deduction'),
        clubs > 0 && `aliases of ${counted(clubs, 'club')}`,
    ];
}

function describeMatches({ added, changed, unchanged }: IngestReport['matches']): string {
    return `${counted(added, 'match', 'matches')} added, ${changed} changed, ${unchanged} unchanged`;
}

/** Files with odds have hundreds of columns. */
function shortened(columns: string[]): string[] {
    const unlisted = columns.length - MOST_COLUMNS_LISTED;
    return unlisted > 1 ? [...columns.slice(0, MOST_COLUMNS_LISTED), `and ${unlisted} more`] : columns;
}

export function counted(count: number, one: string, many = `${one}s`): string {
    return `${count} ${count === 1 ? one : many}`;
}

/** Paths and headings are other people's text, so control characters must not reach a terminal. */
export function printable(text: string): string {
    return text.replace(/\p{Cc}/gu, '?');
}

function dateOf(time: number): string {
    return new Date(time).toISOString().slice(0, 10);
}
