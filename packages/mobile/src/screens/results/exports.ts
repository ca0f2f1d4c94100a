import {
    DAY,
    joinsTwoTeams,
    readsTwoTeams,
    toShownNumber,
    type Criterion,
    type CriterionVerdict,
    type MatchSummary,
} from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import type { RowReader } from '@/components/runs/useRowReader';
import type { CriterionWording } from '@/i18n/describeCriterion';
import type { Formats } from '@/i18n/formats';
import { isPercentage } from '@/i18n/measureUnits';

export interface ExportWording {
    t: TFunction;
    formats: Formats;
    wording: CriterionWording;
}

/** Without it, Excel reads the file in the system's old encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would take for a formula. A negative number is none. */
const FORMULA = /^(?!-\d+([.,]\d+)?%?$)\s*[=+\-@]|^[\t\r]/;

const hasValuePerTeam = ({ subject }: Criterion): boolean => readsTwoTeams(subject) && !joinsTwoTeams(subject);

/** One row for each match, with a column for each value. Values are plain numbers: a spreadsheet would read "4/5" as a date. */
export function listAsCsv(run: FrozenRun, matches: readonly MatchSummary[], { t, formats, wording }: ExportWording): string {
    const { criteria } = run.filter;
    // Where the decimal mark is a comma, spreadsheets expect semicolons between the cells.
    const decimalMark = formats.number(0.5).includes(',') ? ',' : '.';

    const valueHeadings = criteria.flatMap((criterion, position) => {
        const heading = `${position + 1}. ${wording.label(criterion)}`;
        return hasValuePerTeam(criterion)
            ? [`${heading}: ${t('results.csv.home')}`, `${heading}: ${t('results.csv.away')}`]
            : heading;
    });

    function valueCells({ value: whole, parts }: CriterionVerdict, position: number): string[] {
        const criterion = criteria[position];
        const values = joinsTwoTeams(criterion.subject) ? [{ value: whole, fillsWindow: false }] : parts;
        return values.map(({ value, fillsWindow }) => {
            if (value === null) return '';
            const digits = String(toShownNumber(criterion, value)).replace('.', decimalMark);
            return `${digits}${isPercentage(criterion) ? '%' : ''}${fillsWindow ? '+' : ''}`;
        });
    }

    const rowOf = (match: MatchSummary): string[] => [
        new Date(formats.calendarDay(match) * DAY).toISOString().split('T')[0],
        match.timeKnown ? formats.time(match.kickoff) : t('match.timeUnknown'),
        formats.country(match.countryCode),
        match.leagueName,
        match.home,
        match.away,
        ...(run.index.verdict(criteria, match.id, run.at, match.leagueId)?.criteria.flatMap(valueCells) ?? []),
    ];

    const headings = (['date', 'time', 'country', 'league', 'home', 'away'] as const).map((name) => t(`results.csv.${name}`));
    const delimiter = decimalMark === ',' ? ';' : ',';
    return (
        BYTE_ORDER_MARK + unparse([[...headings, ...valueHeadings], ...matches.map(rowOf)], { delimiter, escapeFormulae: FORMULA })
    );
}

/** For a message: the criteria in words, then each match with its values. */
export function listAsText(run: FrozenRun, matches: readonly MatchSummary[], read: RowReader, words: ExportWording): string {
    const { t, formats, wording } = words;
    const { name, criteria } = run.filter;
    const count = t('results.fixtures', { count: matches.length, total: formats.number(matches.length) });
    const heading = [name ? `${count}: ${name}` : count, ...criteria.map((criterion) => `• ${wording.sentence(criterion)}`)];
    const entries = matches.map((match) => [
        `${formats.kickoff(match)} · ${match.leagueName}`,
        t('match.teams', { home: match.home, away: match.away }),
        read(match)?.spoken,
    ]);
    return [heading, ...entries].map((lines) => lines.join('\n')).join('\n\n');
}

/** The filter's name as far as any file system takes it. */
export function csvFileName(filterName: string): string {
    const name = filterName.replace(/[^\p{L}\p{N}]+/gu, ' ').trim();
    return `${name || 'fixtures'}.csv`;
}
