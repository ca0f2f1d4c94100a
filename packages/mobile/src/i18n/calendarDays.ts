import { DAY, MINUTE, type Kickoff } from '@football-filter/shared';

/** Gives how far a zone's clock is ahead of UTC at a whole minute, in milliseconds. */
function offsetReader(timeZone?: string): (time: number) => number {
    let clock: Intl.DateTimeFormat | undefined;
    return (time) => {
        const fields = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' } as const;
        clock ??= new Intl.DateTimeFormat('en-GB', { ...fields, hourCycle: 'h23', timeZone });
        const [day, month, year, hour, minute] = clock.format(time).split(/\D+/).map(Number);
        return Date.UTC(year, month - 1, day, hour, minute) - time;
    };
}

/**
 * Gives the day that a kick-off is shown under, counted from 1970: in that zone or, with no time, the date itself.
 * A formatter is too slow to ask for each of thousands of matches, so it is asked once a day, unless the clocks change on it.
 */
export function calendarDayIn(timeZone?: string): (kickoff: Kickoff) => number {
    const offsetAt = offsetReader(timeZone);
    const offsets = new Map<number, number>();
    function offsetAtStartOf(day: number): number {
        const offset = offsets.get(day) ?? offsetAt(day * DAY);
        offsets.set(day, offset);
        return offset;
    }

    return ({ kickoff, timeKnown }) => {
        const day = Math.floor(kickoff / DAY);
        if (!timeKnown) return day;
        const usual = offsetAtStartOf(day);
        const offset = usual === offsetAtStartOf(day + 1) ? usual : offsetAt(kickoff - (kickoff % MINUTE));
        return Math.floor((kickoff + offset) / DAY);
    };
}

/** A calendar day in the form that `Formats` takes. */
export const dateOf = (day: number): Kickoff => ({ kickoff: day * DAY, timeKnown: false });
