import type { StoredLeague } from '../football';
import { ODD_SCORELINE } from '../football/scorelines';
import { NO_DATA, type MatchValueReader } from './matchValueReader';

/** Adds up the scores of `league.histories` from `from` up to `to`. */
export type RangeTotal = (league: StoredLeague, from: number, to: number) => number;

/** Scores each match afresh, for a reader that lists what it reads. */
export function listingRangeTotal({ contributionOf }: MatchValueReader): RangeTotal {
    return (league, from, to) =>
        league.histories.subarray(from, to).reduce((total, side) => total + contributionOf(league, side), 0);
}

const GOALS = 0;
const UNSCORED = NO_DATA + 1;

function overScorelines({ contributionOf }: MatchValueReader): RangeTotal {
    const known = new Int16Array(2 ** 8).fill(UNSCORED);
    function learn(league: StoredLeague, at: number): number {
        const score = contributionOf(league, league.histories[at]);
        if (league.scorelines[at] !== ODD_SCORELINE) known[league.scorelines[at]] = score;
        return score;
    }
    return (league, from, to) => {
        const { scorelines } = league;
        const scores = known;
        const unscored = UNSCORED;
        let total = 0;
        for (let at = from; at < to; at++) {
            const score = scores[scorelines[at]];
            total += score !== unscored ? score : learn(league, at);
        }
        return total;
    };
}

/** By a match's figures, and which side they are seen from. Only one criterion is evaluated at a time, so one table serves all. */
const knownScores = new Int16Array(2 * 2 ** 16);

function overOneColumn({ contributionOf }: MatchValueReader, column: number): RangeTotal {
    return (league, from, to) => {
        const { histories } = league;
        const pairs = league.figurePairs[column];
        const scores = knownScores;
        const unscored = UNSCORED;
        let total = 0;
        for (let at = from; at < to; at++) {
            const side = histories[at];
            const key = 2 * pairs[side >> 1] + (side & 1);
            const score = scores[key];
            total += score !== unscored ? score : (scores[key] = contributionOf(league, side));
        }
        return total;
    };
}

/** Two pairs share a key of the same size as long as each figure fits four bits. A larger or missing one has these bits. */
const OVERFLOW = 0xf0f0;

function overTwoColumns({ contributionOf }: MatchValueReader, one: number, other: number): RangeTotal {
    return (league, from, to) => {
        const { histories, figurePairs } = league;
        const firsts = figurePairs[one];
        const seconds = figurePairs[other];
        const scores = knownScores;
        const unscored = UNSCORED;
        const overflow = OVERFLOW;
        let total = 0;
        for (let at = from; at < to; at++) {
            const side = histories[at];
            const match = side >> 1;
            const first = firsts[match];
            const second = seconds[match];
            const key = 2 * first + 32 * second + (side & 1);
            const score = (first | second) & overflow ? contributionOf(league, side) : scores[key];
            total += score !== unscored ? score : (scores[key] = contributionOf(league, side));
        }
        return total;
    };
}

/**
 * Scores each combination of figures once: thousands of matches end 2–1, and a look-up is much quicker than a formula.
 * The function made before must no longer be used. These loops copy what they need into locals, as an interpreter likes.
 */
export function cachedRangeTotal(reader: MatchValueReader): RangeTotal {
    const [one, other] = reader.columns;
    if (one === GOALS && other === undefined) return overScorelines(reader);
    knownScores.fill(UNSCORED);
    return other === undefined ? overOneColumn(reader, one) : overTwoColumns(reader, one, other);
}
