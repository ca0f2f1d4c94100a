import type { Kickoff } from '@football-filter/shared';
import { calendarDayIn } from './calendarDays';
import { countryName } from './countries';
import type { DeviceLocale } from './deviceLocale';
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
    /** The day that a kick-off is shown under, counted from 1970. */
    calendarDay(kickoff: Kickoff): number;
    country(countryCode: string): string;
}

const DAY: Intl.DateTimeFormatOptions = { weekday: 'short', day: 'numeric', month: 'short' };

/** Where English has dates and clocks of its own. Elsewhere, systems fall back on those of the United States. */
const ENGLISH_REGIONS = ['AU', 'CA', 'GB', 'IE', 'IN', 'NZ', 'PH', 'PR', 'SG', 'US', 'ZA'];

/** The interface's language with the device's regional habits: English in Germany reads `6 Jan, 15:00`. */
function localeOf(language: Language, { languageTag, regionCode }: DeviceLocale): string {
    const hasOwnEnglish = regionCode ? ENGLISH_REGIONS.includes(regionCode) : languageTag === 'en';
    if (language === 'en' && !hasOwnEnglish) return 'en-GB';
    return regionCode ? `${language}-${regionCode}` : language;
}

/** A 24-hour clock keeps its leading zero, without which a kick-off at 03:00 reads as one in the afternoon. */
function clockOf(locale: string, uses24HourClock?: boolean): Intl.DateTimeFormatOptions {
    const has24 = uses24HourClock ?? !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;
    return has24
        ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

/** Formatters are slow to make on Hermes, so each is made when first used. */
function lazyFormat(make: () => { format(value: number): string }): (value: number) => string {
    let formatter: ReturnType<typeof make> | undefined;
    return (value) => (formatter ??= make()).format(value);
}

/** The zone is always named, because Hermes keeps the one that it started in: https://github.com/facebook/hermes/pull/1693 */
export function createFormats(language: Language, device: DeviceLocale): Formats {
    const locale = localeOf(language, device);
    const clock = clockOf(locale, device.uses24HourClock);

    const dateFormat = (options: Intl.DateTimeFormatOptions, timeZone = device.timeZone): Formats['time'] =>
        lazyFormat(() => new Intl.DateTimeFormat(locale, { ...options, timeZone }));

    /** A date without a time is the same date everywhere; all else shows in the device's zone. */
    function kickoffFormat(date: Intl.DateTimeFormatOptions, withTime = date): Formats['day'] {
        const [timed, untimed] = [dateFormat(withTime), dateFormat(date, 'UTC')];
        return ({ kickoff, timeKnown }) => (timeKnown ? timed(kickoff) : untimed(kickoff));
    }

    function numberFormat(options?: Intl.NumberFormatOptions): Formats['number'] {
        const format = lazyFormat(() => new Intl.NumberFormat(locale, { ...options, maximumFractionDigits: 2 }));
        return (value) => format(value).replace('-', '−');
    }

    const percent = numberFormat({ style: 'percent' });
    const [weekday, dayOfMonth] = [kickoffFormat({ weekday: 'short' }), kickoffFormat({ day: 'numeric' })];
    return {
        number: numberFormat(),
        average: numberFormat({ minimumFractionDigits: 2 }),
        percent: (value) => percent(value / 100),
        time: dateFormat(clock),
        moment: dateFormat({ day: 'numeric', month: 'short', ...clock }),
        day: kickoffFormat(DAY),
        shortDay: (kickoff) => `${weekday(kickoff)} ${dayOfMonth(kickoff)}`,
        shortDate: kickoffFormat({ day: '2-digit', month: '2-digit', year: '2-digit' }),
        kickoff: kickoffFormat(DAY, { ...DAY, ...clock }),
        calendarDay: calendarDayIn(device.timeZone),
        country: (countryCode) => countryName(countryCode, language),
    };
}
