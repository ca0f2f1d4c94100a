import type { Kickoff } from '@football-filter/shared';
import { countryName } from './countries';
import type { Language } from './languages';

export interface Formats {
    /** `2.67`, or `−2,67`; at most two decimals. */
    number(value: number): string;
    /** `2.50`; always two decimals. */
    average(value: number): string;
    /** `60%`, or `%60`, of 60; at most two decimals. */
    percent(value: number): string;
    /** `15:00`. */
    time(time: number): string;
    /** `6 Jan, 15:00`. */
    moment(time: number): string;
    /** `Wed 6 Jan`. */
    day(kickoff: Kickoff): string;
    /** `Wed 6`. */
    shortDay(kickoff: Kickoff): string;
    /** `06/01/27`, for tables. */
    shortDate(kickoff: Kickoff): string;
    /** `Wed 6 Jan, 15:00`, or the day alone where the time is unknown. */
    kickoff(kickoff: Kickoff): string;
    country(countryCode: string): string;
}

const DAY: Intl.DateTimeFormatOptions = { weekday: 'short', day: 'numeric', month: 'short' };

/** A 24-hour clock keeps its leading zero, without which a kick-off at 03:00 reads as one in the afternoon. */
function clockOf(locale: string): Intl.DateTimeFormatOptions {
    const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
    return { hour: hour12 ? 'numeric' : '2-digit', minute: '2-digit' };
}

/** Formatters are slow to make on Hermes, so each is made when first used, and again only in another time zone. */
function dateFormat(locale: string, options: Intl.DateTimeFormatOptions): (time: number) => string {
    let made: { offset: number; format(time: number): string } | undefined;
    return (time) => {
        const offset = new Date().getTimezoneOffset();
        if (made?.offset !== offset) made = { offset, format: new Intl.DateTimeFormat(locale, options).format };
        return made.format(time);
    };
}

/** A date without a time is the same date everywhere; all else shows in the device's zone. */
function kickoffFormat(locale: string, date: Intl.DateTimeFormatOptions, withTime = date): (kickoff: Kickoff) => string {
    const timed = dateFormat(locale, withTime);
    const untimed = dateFormat(locale, { ...date, timeZone: 'UTC' });
    return ({ kickoff, timeKnown }) => (timeKnown ? timed(kickoff) : untimed(kickoff));
}

function numberFormat(locale: string, options?: Intl.NumberFormatOptions): (value: number) => string {
    const { format } = new Intl.NumberFormat(locale, { ...options, maximumFractionDigits: 2 });
    return (value) => format(value).replace('-', '−');
}

export function createFormats(language: Language, locale: string): Formats {
    const clock = clockOf(locale);
    const percent = numberFormat(locale, { style: 'percent' });
    const weekday = kickoffFormat(locale, { weekday: 'short' });
    return {
        number: numberFormat(locale),
        average: numberFormat(locale, { minimumFractionDigits: 2 }),
        percent: (value) => percent(value / 100),
        time: dateFormat(locale, clock),
        moment: dateFormat(locale, { day: 'numeric', month: 'short', ...clock }),
        day: kickoffFormat(locale, DAY),
        shortDay: (kickoff) => `${weekday(kickoff)} ${new Date(kickoff.kickoff)[kickoff.timeKnown ? 'getDate' : 'getUTCDate']()}`,
        shortDate: kickoffFormat(locale, { day: '2-digit', month: '2-digit', year: '2-digit' }),
        kickoff: kickoffFormat(locale, DAY, { ...DAY, ...clock }),
        country: (countryCode) => countryName(countryCode, language),
    };
}
