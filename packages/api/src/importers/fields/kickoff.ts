import { DAY, HOUR, type Kickoff, MINUTE } from '@football-filter/shared';
import { DateTime, Info } from 'luxon';
import { quoted, UnreadableLine } from '../errors';
import { isBlank } from './figures';

export interface TimeOfDay {
    sinceMidnight: number;
    /** Where the time names its own zone. */
    zone?: string;
}

const TIME = /^(?<hour>\d\d?)(?:[:.h](?<minute>\d\d)(?::\d\d(?:\.\d+)?)?)? ?(?:(?<half>[ap])\.?m\.?)? ?(?<zone>[a-z+-].{0,30})?$/i;
const ZONE_ABBREVIATIONS: Record<string, string> = { Z: 'UTC', BST: 'UTC+1', CET: 'Europe/Paris', CEST: 'UTC+2' };

function zoneWritten(text: string): string | undefined {
    const offset = /^(?:UTC|GMT)?(?:([+-](?:1[0-4]|0?\d))(?::?([0-5]\d))?)?$/i.exec(text);
    return offset ? `UTC${offset[1] ?? '+0'}:${offset[2] ?? '00'}` : ZONE_ABBREVIATIONS[text.toUpperCase()];
}

/** `20:00`, `20.00`, `8:00 PM`, `19:00:00Z`, `20:00+01:00` or a spreadsheet's fraction of a day. */
export function readTime(text: string): TimeOfDay | null {
    if (isBlank(text)) return null;
    if (/^0[.,](\d|\d{3,20})$/.test(text)) {
        return { sinceMidnight: Math.round((Number(text.replace(',', '.')) * DAY) / MINUTE) * MINUTE };
    }

    const parts = TIME.exec(text.replace(/\s/g, ' '))?.groups ?? {};
    const [hour, minute] = [Number(parts.hour), Number(parts.minute ?? 0)];
    const zone = parts.zone && zoneWritten(parts.zone);
    const onTheClock = parts.half ? hour <= 12 : parts.minute !== undefined && hour * 60 + minute <= 24 * 60;
    if (!onTheClock || minute > 59 || (parts.zone && !zone)) throw new UnreadableLine(`the time ${quoted(text)} cannot be read`);

    const hourOfDay = parts.half ? (hour % 12) + (parts.half.toLowerCase() === 'p' ? 12 : 0) : hour;
    return { sinceMidnight: hourOfDay * HOUR + minute * MINUTE, zone };
}

/** Asking a zone for its offset is slow, so it is asked once a fortnight, and more only around a change of the clocks. */
const FORTNIGHT = 14 * DAY;
const offsets = new Map<string, number>();

function offsetAtStartOf(fortnight: number, zone: string): number {
    const key = `${zone} ${fortnight}`;
    const offset = offsets.get(key) ?? Info.normalizeZone(zone).offset(fortnight * FORTNIGHT) * MINUTE;
    offsets.set(key, offset);
    return offset;
}

function toUtc(wallClock: number, zone: string): number {
    const before = offsetAtStartOf(Math.floor((wallClock - DAY) / FORTNIGHT), zone);
    const after = offsetAtStartOf(Math.ceil((wallClock + DAY) / FORTNIGHT), zone);
    if (before === after) return wallClock - before;
    return DateTime.fromMillis(wallClock, { zone: 'utc' }).setZone(zone, { keepLocalTime: true }).toMillis();
}

/** `day` is midnight UTC of the written date. A known time is in `zone`; an unknown one becomes the league's noon. */
export function kickoffOf(day: number, time: TimeOfDay | null, leagueZone: string, zone = leagueZone): Kickoff {
    if (time) return { kickoff: toUtc(day + time.sinceMidnight, time.zone ?? zone), timeKnown: true };
    const noon = toUtc(day + 12 * HOUR, leagueZone);
    return { kickoff: Math.min(Math.max(noon, day), day + DAY - MINUTE), timeKnown: false };
}
