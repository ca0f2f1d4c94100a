import { CsvError, parse } from 'csv-parse/sync';
import { nameKey } from '../../catalogue';
import { UnreadableFile } from '../errors';
import type { Reading } from '../Reading';
import { type Column, type Columns, columnsOf, type Layout, layoutOf } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_LINES = 30;
const LONGEST_ROW = 64 * 1024;

interface Headings {
    /** Without case, spaces or punctuation. */
    keys: string[];
    columns: Columns;
    layout: Layout;
}

export interface Header extends Headings {
    line: number;
    delimiter: string;
}

export class Row {
    constructor(
        readonly line: number,
        private readonly cells: string[],
        private readonly columns: Columns
    ) {}

    /** Empty where the file has no such column, or the row stops short of it. */
    get(column: Column): string {
        const position = this.columns[column];
        return position === undefined ? '' : (this.cells[position]?.trim() ?? '');
    }
}

function headingsOf(cells: string[]): Headings | undefined {
    const keys = cells.map(nameKey);
    const columns = columnsOf(keys);
    const layout = layoutOf(columns, keys.filter(Boolean).length);
    return layout && { keys, columns, layout };
}

/** The first line that names known columns, under any titles, and the separator with which it does. */
export function findHeader(opening: string): Header | undefined {
    for (const [index, text] of opening.split('\n', MOST_TITLE_LINES).entries()) {
        for (const delimiter of DELIMITERS.filter((candidate) => text.includes(candidate))) {
            const [cells] = parse(text, { delimiter, relax_quotes: true, skip_records_with_error: true });
            const headings = cells && headingsOf(cells);
            if (headings) return { ...headings, line: index + 1, delimiter };
        }
    }
    return undefined;
}

interface Cells {
    cells: string[];
    firstLine: number;
    lastLine: number;
}

function splitCells(text: string, header: Header): Cells[] {
    const body = text.replace(new RegExp(`^(?:[^\n]*\n){${header.line - 1}}`), '');
    const records: Cells[] = [];
    try {
        parse(body, {
            delimiter: header.delimiter,
            record_delimiter: '\n',
            relax_column_count: true,
            relax_quotes: true,
            ltrim: true,
            skip_empty_lines: true,
            max_record_size: LONGEST_ROW,
            on_record: (cells, { lines }) => {
                const lastLine = lines + header.line - 1;
                const breaks = cells.reduce((count, cell) => count + (cell.includes('\n') ? cell.split('\n').length - 1 : 0), 0);
                records.push({ cells, firstLine: lastLine - breaks, lastLine });
                return null;
            },
        });
    } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw new UnreadableFile('a quote is never closed, or the row is far too long', (records.at(-1)?.lastLine ?? 0) + 1);
    }
    return records.slice(1).filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
}

/** A download that broke off ends, without a line break, in the one row that is shorter than all the others. */
function isCutOff(text: string, records: Cells[]): boolean {
    const width = records.at(-1)?.cells.length ?? 0;
    return !text.endsWith('\n') && records.length > 1 && records.slice(0, -1).every(({ cells }) => cells.length > width);
}

/** The rows under the header. Where files were pasted together, each part is read by its own header. */
export function readRows(text: string, header: Header, reading: Reading): Row[] {
    const records = splitCells(text, header);
    const cutOff = isCutOff(text, records) ? records.pop() : undefined;
    if (cutOff) reading.skip(cutOff.firstLine, 'the file breaks off in the middle of this row');

    const rows: Row[] = [];
    let { columns } = header;
    for (const { cells, firstLine, lastLine } of records) {
        const repeated = cells.some((cell) => /^-?\d+([-./]|$)/.test(cell)) ? undefined : headingsOf(cells);
        if (repeated?.layout === header.layout) {
            columns = repeated.columns;
            continue;
        }
        if (lastLine > firstLine) reading.line(firstLine, (note) => note(`a quoted cell runs on to line ${lastLine}`));
        rows.push(new Row(firstLine, cells, columns));
    }
    return rows;
}
