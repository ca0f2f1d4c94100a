import { DAY } from '@football-filter/shared';
import { Info } from 'luxon';
import { nameKey } from '../../catalogue';
import { quoted, UnreadableLine } from '../errors';

/** A date as a file writes it. Football.TXT mostly leaves out the year. */
export interface WrittenDate {
    year?: number;
    month: number;
    day: number;
    /** From 0 for Sunday. */
    weekday?: number;
}

type DateOrder = 'dayFirst' | 'monthFirst';

const LONGEST_DATE = 50;
const LOCALES = ['en', 'de', 'es', 'fr', 'it', 'pt', 'tr'];
const LENGTHS = ['long', 'short'] as const;

const MONTHS = new Map([
    ['sept', 9],
    ...LOCALES.flatMap((locale) =>
        LENGTHS.flatMap((length) => Info.months(length, { locale }).map((name, index) => [nameKey(name), index + 1] as const))
    ),
]);
const WEEKDAYS = new Map(
    LENGTHS.flatMap((length) =>
        Info.weekdays(length, { locale: 'en' }).map((name, index) => [nameKey(name), (index + 1) % 7] as const)
    )
);

/** Spreadsheets count days from here. */
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

export function fullYear(digits: string): number {
    const year = Number(digits);
    if (digits.length > 2) return year;
    return year + (year < 60 ? 2000 : 1900);
}

/** The order that most of a file's dates can only be read in. Where none shows it there is no answer, and the day comes first. */
export function dateOrderOf(dates: Iterable<string>): DateOrder | undefined {
    let lead = 0;
    for (const date of dates) {
        const [, first, second] = /^(?:[a-z]{3,9},? )?(\d\d?)[./\p{Pd}](\d\d?)[./\p{Pd}]\d/iu.exec(date) ?? [];
        lead += Number(Number(second) > 12) - Number(Number(first) > 12);
    }
    if (lead === 0) return undefined;
    return lead > 0 ? 'monthFirst' : 'dayFirst';
}

/** `14/08/10`, `08.11.2026`, `2025-08-15`, `20250815`, `15-Aug-25`, `Sat Aug/16`, `06.12.` or a spreadsheet's day number. */
export function dateWritten(text: string, order: DateOrder = 'dayFirst'): WrittenDate | undefined {
    if (text.length > LONGEST_DATE || /[^\p{L}\d\s,./\p{Pd}]/u.test(text)) return undefined;
    if (/^[1-6]\d{4}$/.test(text)) {
        const date = new Date(SPREADSHEET_EPOCH + Number(text) * DAY);
        return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
    }

    const spaced = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').replace(/(?<=\d)(st|nd|rd|th)\b| de /gi, ' ');
    const parts: string[] = spaced.match(/\d+|\p{L}+/gu) ?? [];
    const weekday = WEEKDAYS.get(parts[0]?.toLowerCase());
    if (weekday !== undefined) parts.shift();
    if (parts.length < 2 || parts.length > 3) return undefined;

    const [day, month, year] = inDayMonthYearOrder(parts, order);
    if (!/^\d\d?$/.test(day) || !/^(\d\d|\d{4})?$/.test(year ?? '')) return undefined;
    const monthNumber = /^\d\d?$/.test(month) ? Number(month) : MONTHS.get(nameKey(month));
    if (monthNumber === undefined) return undefined;
    return { year: year === undefined ? undefined : fullYear(year), month: monthNumber, day: Number(day), weekday };
}

function inDayMonthYearOrder([first, second, third]: string[], order: DateOrder): string[] {
    if (/^\d{4}$/.test(first)) return [third, second, first];
    const monthFirst = /^\D/.test(first) || (order === 'monthFirst' && /^\d/.test(second));
    return monthFirst ? [second, first, third] : [first, second, third];
}

/** Midnight UTC of a date, where the calendar has it. */
export function dayOf(year: number, month: number, day: number): number | undefined {
    const date = new Date(Date.UTC(year, month - 1, day));
    const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
    return exists && year >= 1850 && year <= 2100 ? date.getTime() : undefined;
}

/** A date with its year, as midnight UTC. */
export function readDay(text: string, order?: DateOrder): number {
    if (text === '') throw new UnreadableLine('the date is missing');
    const date = dateWritten(text, order);
    const day = date?.year === undefined ? undefined : dayOf(date.year, date.month, date.day);
    if (day === undefined) throw new UnreadableLine(`the date ${quoted(text)} cannot be read`);
    return day;
}
