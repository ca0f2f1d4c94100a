import { type Figure, MAX_FIGURE } from '@football-filter/shared';
import type { Note } from '../BatchBuilder';
import { quoted, UnreadableLine } from '../errors';

type Range = Pick<Figure, 'most' | 'hundredths'>;

const BLANK = /^([-–—?.]*|#?n\/?a|nan|null|none|\\N|tb[acd])$/i;
/** Nearly every cell of a figure. It needs none of the tidying that other spellings do. */
const PLAIN_NUMBER = /^\d{1,3}(\.\d{1,2})?$/;
const NOT_COLLECTED = /^[-−–]1([.,]0+)?$/;

/** Whether a cell is empty, in any of the ways that spreadsheets and databases write it. */
export function isBlank(text: string): boolean {
    return BLANK.test(text);
}

function numberWritten(text: string): number {
    if (PLAIN_NUMBER.test(text)) return Number(text);
    const plain = text.normalize('NFKC').replace(/^[−–]/, '-');
    return /^[-+]?(\d{1,9}([.,]\d{1,20})?|[.,]\d{1,20})(e[-+]?\d\d?)?$/i.test(plain) ? Number(plain.replace(',', '.')) : NaN;
}

/** `2`, `2.0` and `-8` as numbers. */
export function wholeNumber(text: string): number | undefined {
    const number = numberWritten(text);
    return Number.isInteger(number) ? number : undefined;
}

/** A figure that the line cannot do without. */
export function readFigure(text: string, label: string, { most, hundredths }: Range = { most: MAX_FIGURE }): number | null {
    const figure = hundredths ? Math.round(numberWritten(text) * 100) : numberWritten(text);
    if (Number.isInteger(figure) && figure >= 0 && figure <= most) return Math.abs(figure);
    if (isBlank(text)) return null;
    const range = hundredths ? `a number from 0 to ${most / 100}` : `a whole number from 0 to ${most}`;
    throw new UnreadableLine(`${label} ${quoted(text)} is not ${range}`);
}

/** A figure that the line can do without. Some sources write `-1` where they did not collect it. */
export function readOptionalFigure(text: string, label: string, note: Note, range?: Range): number | null {
    return text === '' || NOT_COLLECTED.test(text) ? null : orMissing(() => readFigure(text, label, range), note);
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
