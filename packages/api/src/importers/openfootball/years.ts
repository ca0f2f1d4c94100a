import { DAY } from '@football-filter/shared';
import { dayOf, type WrittenDate } from '../fields/dates';
import type { Season } from '../fields/seasons';

/** How soon after the date above it a date must come, to count as the season running on past its usual end. */
const RUNNING_ON = 45 * DAY;

/**
 * The day of a Football.TXT date, which mostly has no year. The season gives one, but around the turn of the season a date
 * may belong to the year before or after, as July 2020 does in 2019/20: its weekday tells, or else the date above it.
 */
export function dayInSeason(
    { year, month, day, weekday }: WrittenDate,
    season: Season,
    previous: number | undefined
): number | undefined {
    if (year !== undefined) return dayOf(year, month, day);

    const usualYear = season.kind === 'split' && month < 7 ? season.firstYear + 1 : season.firstYear;
    const monthOfSeason = season.kind === 'split' ? (month + 5) % 12 : month - 1;
    const usual = dayOf(usualYear, month, day);
    const late = monthOfSeason < 4 ? dayOf(usualYear + 1, month, day) : undefined;
    const early = monthOfSeason > 9 ? dayOf(usualYear - 1, month, day) : undefined;

    if (weekday !== undefined) {
        return [usual, late, early].find((date) => date !== undefined && new Date(date).getUTCDay() === weekday) ?? usual;
    }
    return late !== undefined && previous !== undefined && Math.abs(late - previous) < RUNNING_ON ? late : usual;
}

/** In a file that names no season: the year that puts a date nearest to the one above it. */
export function dayNear({ year, month, day }: WrittenDate, previous: number): number | undefined {
    const previousYear = new Date(previous).getUTCFullYear();
    const years = year === undefined ? [previousYear - 1, previousYear, previousYear + 1] : [year];
    const days = years.flatMap((candidate) => dayOf(candidate, month, day) ?? []);
    return days.sort((a, b) => Math.abs(a - previous) - Math.abs(b - previous))[0];
}
