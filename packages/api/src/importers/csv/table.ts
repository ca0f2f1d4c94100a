import { CsvError, parse } from 'csv-parse/sync';
import { nameKey } from '../../catalogue';
import type { BatchBuilder } from '../BatchBuilder';
import { UnreadableFile } from '../errors';
import { checkLimit } from '../limits';
import { type Column, type Columns, type Layout, layoutOf } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_LINES = 30;
const LONGEST_ROW = 64 * 1024;
const NUMBER_OR_DATE = /^-?\d+([-./]|$)/;

interface Headings {
    headings: string[];
    /** Without case, spaces or punctuation. */
    keys: string[];
    columns: Columns;
    layout: Layout;
}

export interface Header extends Headings {
    line: number;
    delimiter: string;
}

/** The parser leaves the quotes on a cell that has a space after them. Its own trimming would refuse `"Big" Club` instead. */
function tidied(cell: string): string {
    return cell
        .trim()
        .replace(/^"(.*)"$/, '$1')
        .trim();
}

/** The cells of one line that stand in known columns. The rest, odds among them, are let go at once. */
export class Row {
    /** Those past the last heading, as when a list in the last column was typed with commas and no quotes. */
    readonly extraCells: string[];
    private readonly cells: Partial<Record<Column, string>> = {};

    constructor(
        readonly line: number,
        cells: string[],
        { columns, keys }: Headings
    ) {
        this.extraCells = cells.slice(keys.length);
        for (const column of Object.keys(columns) as Column[]) this.cells[column] = tidied(cells[columns[column] ?? -1] ?? '');
    }

    /** Empty where the file has no such column, or the row stops short of it. */
    get(column: Column): string {
        return this.cells[column] ?? '';
    }

    set(column: Column, text: string): void {
        this.cells[column] = text;
    }
}

function headingsOf(cells: string[]): Headings | undefined {
    const keys = cells.map(nameKey);
    const found = layoutOf(keys);
    return found && { ...found, headings: cells.map(tidied), keys };
}

/** The first line that names known columns, under any titles, and the separator with which it does. */
export function findHeader(opening: string): Header | undefined {
    for (const [index, text] of opening.split('\n', MOST_TITLE_LINES).entries()) {
        for (const delimiter of DELIMITERS.filter((candidate) => text.includes(candidate))) {
            const [cells] = parse(text, { delimiter, relax_quotes: true, ltrim: true, skip_records_with_error: true });
            const headings = cells && headingsOf(cells);
            if (headings) return { ...headings, line: index + 1, delimiter };
        }
    }
    return undefined;
}

/** Calls back with each record from the header on, and the lines it spans. */
function eachRecord(text: string, header: Header, visit: (cells: string[], firstLine: number, lastLine: number) => void): void {
    const lines = text.split('\n');
    checkLimit('records', lines.filter((line) => /\w/.test(line)).length - header.line);
    const tooLong = lines.findIndex((line) => line.length > LONGEST_ROW);
    if (tooLong !== -1) throw new UnreadableFile('the row is longer than 64 KB', tooLong + 1);

    const titleLines = header.line - 1;
    let lastLine = titleLines;
    try {
        parse(text.replace(new RegExp(`^(?:[^\n]*\n){${titleLines}}`), ''), {
            delimiter: header.delimiter,
            record_delimiter: '\n',
            relax_column_count: true,
            relax_quotes: true,
            ltrim: true,
            skip_empty_lines: true,
            max_record_size: LONGEST_ROW,
            on_record: (cells, progress) => {
                lastLine = titleLines + progress.lines;
                const breaks = cells.reduce((count, cell) => count + (cell.includes('\n') ? cell.split('\n').length - 1 : 0), 0);
                visit(cells, lastLine - breaks, lastLine);
                return null;
            },
        });
    } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw new UnreadableFile('a quote is never closed', lastLine + 1);
    }
}

/** The rows under the header. Where files were pasted together, each part is read by its own header. */
export function readRows(text: string, header: Header, builder: BatchBuilder): Row[] {
    const rows: Row[] = [];
    const widths: number[] = [];
    let current: Headings = header;

    eachRecord(text, header, (cells, firstLine, lastLine) => {
        if (cells.every((cell) => cell.trim() === '')) return;
        const headings = firstLine > header.line && cells.some((cell) => NUMBER_OR_DATE.test(cell)) ? undefined : headingsOf(cells);
        if (headings?.layout === header.layout) {
            current = headings;
            return;
        }
        if (lastLine > firstLine) builder.line(firstLine, (note) => note(`a quoted cell runs on to line ${lastLine}`));
        rows.push(new Row(firstLine, cells, current));
        widths.push(cells.length);
    });

    // A download that broke off ends, without a line break, in the one row that is shorter than all the others.
    const lastWidth = widths.pop() ?? 0;
    const cutOff = !text.endsWith('\n') && widths.length > 0 && widths.every((width) => width > lastWidth) ? rows.pop() : undefined;
    if (cutOff) builder.skip(cutOff.line, 'the file breaks off in the middle of this row');
    return rows;
}
