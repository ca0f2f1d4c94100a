import { DAY, MINUTE, type Kickoff } from '@football-filter/shared';

/** The day that a kick-off is shown under, counted from 1970: in the device's zone or, with no time, the date itself. */
export function calendarDay({ kickoff, timeKnown }: Kickoff): number {
    const offset = timeKnown ? new Date(kickoff).getTimezoneOffset() * MINUTE : 0;
    return Math.floor((kickoff - offset) / DAY);
}

export const calendarDayAt = (time: number): number => calendarDay({ kickoff: time, timeKnown: true });

/** A calendar day in the form that `Formats` takes. */
export const dateOf = (day: number): Kickoff => ({ kickoff: day * DAY, timeKnown: false });
