import { parse } from 'papaparse';
import { nameKey } from '../../catalogue';
import type { BatchBuilder } from '../BatchBuilder';
import { UnreadableFile } from '../errors';
import { checkLimit } from '../limits';
import { type Column, type Columns, type Layout, layoutOf } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_LINES = 30;
const LONGEST_ROW = 64 * 1024;
const MOST_QUOTES_IN_A_CELL = 1000;
const MOST_EXTRA_CELLS = 50;
const NUMBER_OR_DATE = /^-?\d+([-./]|$)/;

interface Headings {
    headings: string[];
    /** The headings without case, spaces or punctuation. */
    keys: string[];
    columns: Columns;
    layout: Layout;
}

export interface Header extends Headings {
    line: number;
    delimiter: string;
}

/** Where a row keeps each known column, and the place in the line that each comes from. */
interface Slots {
    byColumn: Map<string, number>;
    positions: number[];
    width: number;
}

function slotsOf({ columns, keys }: Headings): Slots {
    const byColumn = new Map(Object.keys(columns).map((column, slot) => [column, slot]));
    return { byColumn, positions: Object.values(columns), width: keys.length };
}

/** The cells of one line that stand in known columns. The rest, odds among them, are let go at once. */
export class Row {
    /** The cells past the last heading, as when a list in the last column was typed with commas and no quotes. */
    readonly extraCells: string[];
    private readonly cells: string[];

    constructor(
        readonly line: number,
        cells: string[],
        private readonly slots: Slots
    ) {
        this.cells = slots.positions.map((position) => cells[position]?.trim() ?? '');
        this.extraCells = cells.slice(slots.width, slots.width + MOST_EXTRA_CELLS);
    }

    /** Empty where the file has no such column, or the row stops short of it. */
    get(column: Column): string {
        const slot = this.slots.byColumn.get(column);
        return slot === undefined ? '' : this.cells[slot];
    }

    /** Does nothing where the file has no such column. */
    set(column: Column, text: string): void {
        const slot = this.slots.byColumn.get(column);
        if (slot !== undefined) this.cells[slot] = text;
    }
}

/** People type spaces around a quoted cell, and quotes that are part of a name: `"Dynamo" Kyiv`. This writes both as CSV does. */
function withStandardQuotes(text: string, delimiter: string): string {
    const end = `[${delimiter}\\n]`;
    const rest = `[^${delimiter}\\n]*`;
    const quotedCell = new RegExp(
        `(^|${end}) *(?:("[^"]*(?:""[^"]*){0,${MOST_QUOTES_IN_A_CELL}}") *(?=${end}|$)|("[^"${delimiter}\\n]*"${rest}))`,
        'g'
    );
    return text.replace(
        quotedCell,
        (_cell, start: string, whole?: string, partly = '') => start + (whole ?? `"${partly.replaceAll('"', '""')}"`)
    );
}

function headingsOf(cells: string[]): Headings | undefined {
    const keys = cells.map(nameKey);
    const found = layoutOf(keys);
    return found && { ...found, headings: cells.map((cell) => cell.trim()), keys };
}

/** The first line that names known columns, under any titles, and the separator with which it does. */
export function findHeader(opening: string): Header | undefined {
    for (const [index, text] of opening.split('\n', MOST_TITLE_LINES).entries()) {
        for (const delimiter of DELIMITERS.filter((candidate) => text.includes(candidate))) {
            const [cells] = parse<string[]>(withStandardQuotes(text, delimiter), { delimiter }).data;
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

    const body = withStandardQuotes(lines.slice(header.line - 1).join('\n'), header.delimiter);
    let [line, start] = [header.line, 0];
    parse<string[]>(body, {
        delimiter: header.delimiter,
        newline: '\n',
        step({ data: cells, errors, meta: { cursor } }) {
            if (errors.length > 0 || cursor - start > LONGEST_ROW + 1) throw new UnreadableFile('a quote is never closed', line);
            const lastLine = line + body.slice(start, cursor - 1).split('\n').length - 1;
            visit(cells, line, lastLine);
            [line, start] = [lastLine + 1, cursor];
        },
    });
}

/** The rows under the header. Where files were pasted together, each part is read by its own header. */
export function readRows(text: string, header: Header, builder: BatchBuilder): Row[] {
    const rows: Row[] = [];
    const widths: number[] = [];
    let slots = slotsOf(header);

    eachRecord(text, header, (cells, firstLine, lastLine) => {
        if (cells.every((cell) => cell.trim() === '')) return;
        const headings = firstLine > header.line && cells.some((cell) => NUMBER_OR_DATE.test(cell)) ? undefined : headingsOf(cells);
        if (headings?.layout === header.layout) {
            slots = slotsOf(headings);
            return;
        }
        if (lastLine > firstLine) builder.line(firstLine, (note) => note(`a quoted cell runs on to line ${lastLine}`));
        rows.push(new Row(firstLine, cells, slots));
        widths.push(cells.length);
    });

    // A download that broke off ends, without a line break, in the one row that is shorter than all the others.
    const lastWidth = widths.pop() ?? 0;
    const cutOff = !text.endsWith('\n') && widths.length > 0 && widths.every((width) => width > lastWidth) ? rows.pop() : undefined;
    if (cutOff) builder.skip(cutOff.line, 'the file breaks off in the middle of this row');
    return rows;
}
