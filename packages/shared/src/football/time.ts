export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970. Injected everywhere, so that tests and `run --at` can choose the time. */
export type Clock = () => number;

function monthsBeforeHalfYear(now: number, months: number): number {
    const date = new Date(now);
    const halfYearStart = date.getUTCMonth() < 6 ? 0 : 6;
    return Date.UTC(date.getUTCFullYear(), halfYearStart - months, 1);
}

/** The oldest kick-off that counts as history: 18 months before the current half-year began. */
export const historyCutoff = (now: number): number => monthsBeforeHalfYear(now, 18);

/** The same for meetings between two teams: three years earlier. */
export const meetingsCutoff = (now: number): number => monthsBeforeHalfYear(now, 18 + 36);
