import { MAX_FIGURE } from '@football-filter/shared';
import type { Note } from '../BatchBuilder';
import { quoted, UnreadableLine } from '../errors';

const BLANK = /^([-–—?.]*|#?n\/?a|nan|null|none|\\N|tb[acd])$/i;

/** Whether a cell is empty, in any of the ways that spreadsheets and databases write it. */
export function isBlank(text: string): boolean {
    return BLANK.test(text);
}

/** `2`, `2.0` and `-8` as numbers. */
export function wholeNumber(text: string): number | undefined {
    const plain = text.normalize('NFKC').replace(/^[−–]/, '-');
    const number = /^[-+]?\d{1,9}([.,]\d{1,20})?(e\+?\d\d?)?$/i.test(plain) ? Number(plain.replace(',', '.')) : NaN;
    return Number.isInteger(number) ? number : undefined;
}

/** A figure that the line cannot do without. */
export function readFigure(text: string, label: string): number | null {
    if (isBlank(text)) return null;
    const figure = wholeNumber(text);
    if (figure === undefined || figure < 0 || figure > MAX_FIGURE) {
        throw new UnreadableLine(`${label} ${quoted(text)} is not a whole number from 0 to ${MAX_FIGURE}`);
    }
    return Math.abs(figure);
}

/** Reads a part that the line can do without: where it is bad, it is reported and counts as missing. */
export function orMissing<T>(read: () => T, note: Note): T | null {
    try {
        return read();
    } catch (error) {
        if (!(error instanceof UnreadableLine)) throw error;
        note(`${error.message}, so it is left out`);
        return null;
    }
}
