export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970. Injected everywhere, so that tests and `run --at` can choose the time. */
export type Clock = () => number;

/** The oldest kick-off that counts as history: 18 months before the current half-year began. */
export function historyCutoff(now: number): number {
    const date = new Date(now);
    const halfYearStart = date.getUTCMonth() < 6 ? 0 : 6;
    return Date.UTC(date.getUTCFullYear(), halfYearStart - 18, 1);
}

/** The same for meetings between two teams: three years earlier. */
export function meetingsCutoff(now: number): number {
    const date = new Date(historyCutoff(now));
    return date.setUTCFullYear(date.getUTCFullYear() - 3);
}
