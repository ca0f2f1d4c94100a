import type { IngestReport } from '../../ingest';
import type { FileOutcome } from './importFiles';

/** One file's part of the report: a headline, and under it the new teams and each line that was not stored as written. */
export function describeOutcome(outcome: FileOutcome): string[] {
    const path = outcome.path.replace(/\p{Cc}/gu, '?');
    if (outcome.state === 'refused') return [`${path}: refused: ${outcome.reason}`];

    const { leagueIds, newTeams, remarks } = outcome.report;
    const headline = [leagueIds.join(', '), describeContent(outcome.report)].filter(Boolean).join(': ');
    return [
        `${path}: ${headline}${outcome.state === 'unchanged' ? ' (imported before)' : ''}`,
        ...(newTeams.length > 0 ? [`    new teams: ${newTeams.join(', ')}`] : []),
        ...remarks.map(({ line, reason, skipped }) => `    line ${line}${skipped ? ' skipped' : ''}: ${reason}`),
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

function describeContent({ matches, players, deductions, clubs }: IngestReport): string {
    const parts = [
        Object.values(matches).some(Boolean) && describeMatches(matches),
        players > 0 && counted(players, 'player'),
        deductions > 0 && counted(deductions, 'deduction'),
        clubs > 0 && `aliases of ${counted(clubs, 'club')}`,
    ];
    return parts.filter(Boolean).join('; ') || 'nothing to store';
}

function describeMatches({ added, changed, unchanged }: IngestReport['matches']): string {
    return `${counted(added, 'match', 'matches')} added, ${changed} changed, ${unchanged} unchanged`;
}

function counted(count: number, one: string, many = `${one}s`): string {
    return `${count} ${count === 1 ? one : many}`;
}
