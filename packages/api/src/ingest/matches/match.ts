import { DAY, HOUR, type Kickoff, type MatchStatus } from '@football-filter/shared';

/** Reaches from the noon that stands for an unknown time to the end of the next day. */
const SAME_DAY = 36 * HOUR;

export function isSameDay(one: Kickoff, other: Kickoff): boolean {
    return timeBetween(one, other) <= SAME_DAY;
}

export function timeBetween(one: Kickoff, other: Kickoff): number {
    return Math.abs(one.kickoff - other.kickoff);
}

/** Long enough that the day around a kick-off seldom reaches into the next. */
const PERIOD = 16 * DAY;

/** The periods in which a match of the same day can lie. Looking only there spares comparing all meetings with all. */
export function periodsAround({ kickoff }: Kickoff): number[] {
    const [first, last] = [kickoff - SAME_DAY, kickoff + SAME_DAY].map((time) => periodOf({ kickoff: time }));
    return first === last ? [first] : [first, last];
}

export function periodOf({ kickoff }: Pick<Kickoff, 'kickoff'>): number {
    return Math.floor(kickoff / PERIOD);
}

export function dayOf({ kickoff }: Pick<Kickoff, 'kickoff'>): number {
    return Math.floor(kickoff / DAY);
}

export function isResult({ status }: { status: MatchStatus }): boolean {
    return status === 'finished';
}

export function isCalledOff({ status }: { status: MatchStatus }): boolean {
    return status === 'postponed' || status === 'cancelled';
}

/** `-Infinity` where there is no result. */
export function lastResultOf(matches: (Kickoff & { status: MatchStatus })[]): number {
    return matches.reduce((last, match) => (isResult(match) ? Math.max(last, match.kickoff) : last), -Infinity);
}

/** Sorts meetings into sets that are within a day of their first. Each set keeps the order of the list. */
export function groupByDay<Item>(meetings: Item[], kickoffOf: (item: Item) => Kickoff): Item[][] {
    if (meetings.length === 1) return [meetings];
    const sets = new Map<Item, Item[]>();
    let first: { start: Kickoff; set: Item[] } | undefined;
    for (const item of meetings.toSorted((one, other) => kickoffOf(one).kickoff - kickoffOf(other).kickoff)) {
        if (!first || !isSameDay(first.start, kickoffOf(item))) first = { start: kickoffOf(item), set: [] };
        sets.set(item, first.set);
    }
    for (const item of meetings) sets.get(item)!.push(item);
    return [...new Set(sets.values())];
}
