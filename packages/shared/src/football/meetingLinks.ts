import { FINISHED, NO_MEETING } from './layout';
import type { MatchColumns } from './snapshot';

/** Each pair of teams' finished matches as a chain, newest first. A link is a side, or `NO_MEETING`. */
export interface MeetingLinks {
    /** By match: its home team's side in the next older meeting. */
    previous: Uint16Array;
    /** Each pair that has met, as `pairOf` writes it, and the home side of its latest meeting. */
    pairs: Uint32Array;
    latest: Uint16Array;
}

export const pairOf = (one: number, other: number): number => (one < other ? (one << 16) + other : (other << 16) + one);

export function meetingLinksOf({ home, away, status }: MatchColumns, newestFirst: number[]): MeetingLinks {
    const previous = new Uint16Array(newestFirst.length).fill(NO_MEETING);
    const latest = new Map<number, number>();
    for (let at = newestFirst.length - 1; at >= 0; at--) {
        const match = newestFirst[at];
        const pair = pairOf(home[match], away[match]);
        const earlier = latest.get(pair);
        if (earlier !== undefined) previous[match] = earlier + (home[earlier >> 1] === home[match] ? 0 : 1);
        if (status[match] === FINISHED) latest.set(pair, 2 * match);
    }
    return { previous, pairs: Uint32Array.from(latest.keys()), latest: Uint16Array.from(latest.values()) };
}
