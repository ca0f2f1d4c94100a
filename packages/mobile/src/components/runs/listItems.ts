import type { MatchSummary } from '@football-filter/shared';
import type { Formats } from '@/i18n/formats';

// A list is flat, with its headings as rows, so that it keeps its position when rows update.

export interface MatchItem {
    type: 'match';
    key: string;
    match: MatchSummary;
    /** Its place among the matches of the run, by which its values are found. */
    row: number;
    day: number;
}

export interface DayItem {
    type: 'day';
    key: string;
    day: number;
    count: number;
}

/** The names of the columns, which stay on screen. */
export const HEADS_ITEM = { type: 'heads', key: 'heads' } as const;
export const STICKY_HEADS = [0];

export function toMatchItems(matches: readonly MatchSummary[], { calendarDay }: Formats): MatchItem[] {
    return matches.map((match, row) => ({ type: 'match', key: match.id, match, row, day: calendarDay(match) }));
}

/** By day, then time. A match with no time comes last in its day. */
export function compareKickoffs({ day: dayA, match: a }: MatchItem, { day: dayB, match: b }: MatchItem): number {
    return dayA - dayB || Number(b.timeKnown) - Number(a.timeKnown) || a.kickoff - b.kickoff;
}

/** Splits a list wherever the key changes. */
export function splitByKey<Key>(items: readonly MatchItem[], keyOf: (item: MatchItem) => Key): MatchItem[][] {
    const sections: MatchItem[][] = [];
    items.forEach((item, at) => {
        if (at === 0 || keyOf(item) !== keyOf(items[at - 1])) sections.push([]);
        sections[sections.length - 1].push(item);
    });
    return sections;
}

export function withDayHeadings(items: readonly MatchItem[]): (DayItem | MatchItem)[] {
    return splitByKey(items, ({ day }) => day).flatMap((section) => {
        const [{ day }] = section;
        return [{ type: 'day', key: `day:${section[0].key}`, day, count: section.length }, ...section];
    });
}

export const keyOfItem = ({ key }: { key: string }): string => key;
export const typeOfItem = ({ type }: { type: string }): string => type;
