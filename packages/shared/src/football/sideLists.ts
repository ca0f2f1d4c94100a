import { MISSING } from './layout';
import type { MatchColumns, Snapshot } from './snapshot';
import { DAY, historyCutoff, MINUTE } from './time';

// The lists of finished matches that the engine reads. They are worked out when a league is packed, so that no start of the app has to.

/** Sides of one league, and their scores in step with them. */
export interface SideList {
    sides: Uint16Array;
    /** Goals for and against in one byte. Most measures read nothing else, and this spares finding the match first. */
    scorelines: Uint8Array;
    /** The same bytes, two at a time. */
    scorelinePairs: Uint16Array;
}

/** A league's lists, each newest first, end to end. List `n` runs from `starts[n]` up to `starts[n + 1]`. */
export interface SideLists extends SideList {
    starts: Uint32Array;
}

/** The list of the home side of every match, each team's three lists, and each referee's list of home sides. */
export type ListKind = 'league' | 'home' | 'away' | 'all' | 'referee';

/** The number of the first list of a kind: add a team or a referee. The list before the referees' is empty, for `MISSING`. */
export function firstListOf(kind: ListKind, teamCount: number): number {
    if (kind === 'league') return 0;
    return kind === 'referee' ? 2 + 3 * teamCount : 1 + (kind === 'home' ? 0 : kind === 'away' ? 1 : 2) * teamCount;
}

/** A scoreline has this many bits for each team's goals. */
export const SCORELINE_BITS = 3;
/** Stands for a score that is missing, or too high for them. Every other scoreline is below it. */
export const ODD_SCORELINE = 2 ** (2 * SCORELINE_BITS);

export function scorelineOf(goals: ArrayLike<number>, side: number): number {
    const scored = goals[side];
    const conceded = goals[side ^ 1];
    return (scored | conceded) >> SCORELINE_BITS === 0 ? (scored << SCORELINE_BITS) | conceded : ODD_SCORELINE;
}

export function emptySideList(length: number): SideList {
    const scorelinePairs = new Uint16Array((length + 1) >> 1);
    return { sides: new Uint16Array(length), scorelines: new Uint8Array(scorelinePairs.buffer), scorelinePairs };
}

/** Newest first, ties by id. */
export function newestFirst({ id, kickoff }: MatchColumns): number[] {
    const matches: number[] = [];
    for (let end = id.length, start = end - 1; end > 0; end = start--) {
        while (start > 0 && kickoff[start - 1] === kickoff[start]) start--;
        for (let match = start; match < end; match++) matches.push(match);
    }
    return matches;
}

/** How far a phone's clock may be behind the league's latest result. */
const CLOCK_MARGIN = 5 * DAY;

/** Those of the finished matches that can be history from now on. Older ones are only read as meetings, which need no list. */
export function listedMatches({ kickoff, inSeason }: MatchColumns, finished: number[]): number[] {
    const cutoff = historyCutoff(kickoff[finished[0]] * MINUTE - CLOCK_MARGIN) / MINUTE;
    return finished.filter((match) => kickoff[match] >= cutoff || inSeason[match]);
}

export function sideListsOf({ matches, teams, referees }: Snapshot, listed: number[], goals: ArrayLike<number>): SideLists {
    const [home, away, all, referee] = (['home', 'away', 'all', 'referee'] as const).map((kind) => firstListOf(kind, teams.length));
    const eachEntry = (visit: (list: number, side: number) => void): void => {
        for (const match of listed) {
            const side = 2 * match;
            visit(0, side);
            visit(home + matches.home[match], side);
            visit(all + matches.home[match], side);
            visit(away + matches.away[match], side + 1);
            visit(all + matches.away[match], side + 1);
            const official = matches.referee[match];
            if (official !== null) visit(referee + official, side);
        }
    };

    const starts = new Uint32Array(referee + referees.length + 1);
    eachEntry((list) => starts[list + 1]++);
    for (let list = 1; list < starts.length; list++) starts[list] += starts[list - 1];

    const { sides, scorelines, scorelinePairs } = emptySideList(starts[starts.length - 1]);
    const next = starts.slice();
    eachEntry((list, side) => {
        sides[next[list]] = side;
        scorelines[next[list]++] = scorelineOf(goals, side);
    });
    return { sides, scorelines, scorelinePairs, starts };
}

/** By season: its first match, if its matches are then all in a row. `MISSING` where another season's are among them. */
export function seasonStartsOf({ matches: { season, kickoff }, seasons }: Snapshot): Int16Array {
    return Int16Array.from(seasons, (_, number) => {
        const [first, last] = [season.indexOf(number), season.lastIndexOf(number)];
        const isInRow = season.every(
            (of, match) => of === number || kickoff[match] < kickoff[first] || kickoff[match] > kickoff[last]
        );
        return isInRow ? first : MISSING;
    });
}
