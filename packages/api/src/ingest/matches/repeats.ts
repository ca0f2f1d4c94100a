import { isInPlay } from '@football-filter/shared';
import { groupBy } from '../../utils/collections';
import { isSameDay, pairingKey, type Match } from './match';

/** Sorts matches into sets that are one match each: the same league, home and away team within a day. Each keeps its order. */
export function groupRepeats<Item extends Match>(matches: Item[]): Item[][] {
    const sets: Item[][] = [];
    for (const meetings of groupBy(matches, pairingKey).values()) {
        const firstOf = new Map<Item, Item>();
        let first: Item | undefined;
        for (const match of meetings.toSorted((one, other) => one.kickoff - other.kickoff)) {
            if (!first || !isSameDay(first, match)) first = match;
            firstOf.set(match, first);
        }
        for (const set of groupBy(meetings, (match) => firstOf.get(match)).values()) sets.push(set);
    }
    return sets;
}

/** The one that has got furthest, and of those the first. */
export function mostAdvanced<Item extends Match>(repeats: Item[]): Item {
    return repeats.reduce((best, match) => (progress(match) > progress(best) ? match : best));
}

function progress({ status, minute }: Match): number {
    if (status === 'finished') return Infinity;
    return isInPlay(status) ? 2 + (minute ?? 45) : Number(status !== 'scheduled');
}
