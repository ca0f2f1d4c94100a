import { parse } from 'node:path';
import type { Kickoff } from '@football-filter/shared';
import { Info } from 'luxon';
import type { CatalogueLeague } from '../../catalogue';
import { memoize } from '../../utils/memoize';
import type { BatchBuilder, Note, ReadContext } from '../BatchBuilder';
import { quoted, UnreadableLine } from '../errors';
import { dateOrderOf, readDay } from '../fields/dates';
import { isBlank, orMissing } from '../fields/figures';
import { kickoffOf, readTime } from '../fields/kickoff';
import type { Header, Row } from './table';

const DATE_THEN_TIME = /^(.{5,40}?)(?:T|,?\s(?:[-–—] |at )?)(\d\d?(?:[:h]\d\d|\.\d\d$| ?[ap]m).{0,40})$/i;
const MIDNIGHT = /^(0?0:00(:00(\.0+)?)?|12:00(:00)? AM)(?<zone>Z|\+00:00)?$/;

/** A date cell's two parts. A spreadsheet writes the time as the fraction of a day number. */
function dateAndTime(cell: string): [date: string, time: string] {
    const [, dayNumber, fraction] = /^(\d{5})[.,](\d+)$/.exec(cell) ?? [];
    if (dayNumber) return [dayNumber, Number(fraction) === 0 ? '' : `0.${fraction.padEnd(3, '0')}`];
    const [, date = cell, time = ''] = DATE_THEN_TIME.exec(cell) ?? [];
    return [date, time];
}

/** Exports pad plain dates with `00:00:00`. One real kick-off at midnight UTC is told from that by its zone. */
function isPadding(times: string[]): boolean {
    return times.every((time) => MIDNIGHT.test(time)) && (times.length > 1 || !MIDNIGHT.exec(times[0])?.groups?.zone);
}

/** The zone of all the file's times, where that is not each league's own. */
function zoneOfFile({ keys, columns }: Header, { options, path }: ReadContext): string | undefined {
    if ([columns.date, columns.time].some((position) => /utc|gmt/.test(keys[position ?? -1] ?? ''))) return 'UTC';
    return options.timezone ?? (/[-_ ]UTC\b/i.test(parse(path).name) ? 'UTC' : undefined);
}

function zoneOfRow(row: Row): string | undefined {
    const zone = row.get('timezone');
    if (isBlank(zone)) return undefined;
    if (!Info.normalizeZone(zone).isValid) throw new UnreadableLine(`the time zone ${quoted(zone)} is unknown`);
    return zone;
}

interface KickoffReader {
    kickoffOf(row: Row, league: CatalogueLeague, note: Note): Kickoff;
    /** The row's day if the month came first, where no date in the file rules that out. */
    monthFirstDayOf(row: Row): number | undefined;
}

/** Reads each row's kick-off, in the order of day and month and the zone that hold for the whole file. */
export function kickoffReader(rows: Row[], header: Header, { context }: BatchBuilder, fixedZone?: string): KickoffReader {
    const cells = [...new Set(rows.map((row) => row.get('date')))];
    const order = dateOrderOf(cells);
    const padded = isPadding(cells.map((cell) => dateAndTime(cell)[1]).filter(Boolean));
    const fileZone = fixedZone ?? zoneOfFile(header, context);
    const readDateCell = memoize((cell) => {
        const [date, timeInDate] = dateAndTime(cell);
        return { day: readDay(date, order), timeInDate };
    });
    const readTimeCell = memoize((cell) => readTime(dateAndTime(cell)[1] || cell));

    return {
        kickoffOf(row, league, note) {
            const { day, timeInDate } = readDateCell(row.get('date'));
            const time = orMissing(() => readTimeCell(row.get('time') || (padded ? '' : timeInDate)), note);
            return kickoffOf(day, time, league.timeZone, zoneOfRow(row) ?? fileZone);
        },
        monthFirstDayOf: (row) => (order ? undefined : readDay(dateAndTime(row.get('date'))[0], 'monthFirst')),
    };
}
