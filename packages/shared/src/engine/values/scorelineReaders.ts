import type { StoredLeague } from '../../football';
import { ODD_SCORELINE, SCORELINE_BITS, type SideList } from '../../football/sideLists';
import { GAPLESS, gapsIn, NO_DATA, type RangeReader, type ScoreOf } from './rangeReaders';

/** What each scoreline scores, and what each two in a row do. An odd scoreline counts as `NO_DATA`, and must be looked up. */
export interface ScorelineTables {
    ofOne: Int32Array;
    ofTwo: Int32Array;
}

const SCORELINES = ODD_SCORELINE + 1;
const BYTE = 2 ** 8;

export function scorelineTablesOf(scoreOfGoals: (scored: number, conceded: number) => number): ScorelineTables {
    const ofOne = new Int32Array(SCORELINES).fill(NO_DATA);
    for (let scoreline = 0; scoreline < ODD_SCORELINE; scoreline++) {
        ofOne[scoreline] = scoreOfGoals(scoreline >> SCORELINE_BITS, scoreline % 2 ** SCORELINE_BITS);
    }

    // Scorelines with the same score have the same row, and a measure has few different scores.
    const ofTwo = new Int32Array(SCORELINES * BYTE);
    const rows = new Map<number, Int32Array>();
    for (let scoreline = 0; scoreline < SCORELINES; scoreline++) {
        const score = ofOne[scoreline];
        if (!rows.has(score)) rows.set(score, plus(ofOne, score));
        ofTwo.set(rows.get(score)!, scoreline * BYTE);
    }
    return { ofOne, ofTwo };
}

function plus(scores: Int32Array, score: number): Int32Array {
    const sums = new Int32Array(SCORELINES);
    for (let at = 0, { length } = sums; at < length; at++) sums[at] = scores[at] + score;
    return sums;
}

/** For a measure that needs only the score, which is read two matches at a time. */
export function overScorelines({ ofOne, ofTwo }: ScorelineTables, scoreOf: ScoreOf): RangeReader {
    /** Puts the real score of each odd scoreline in a total in place of its `NO_DATA`. */
    function withOddOnes(total: number, league: StoredLeague, { sides, scorelines }: SideList, from: number): number {
        for (let left = gapsIn(total), at = from - 1; left > 0; left--) {
            at = scorelines.indexOf(ODD_SCORELINE, at + 1);
            total += scoreOf(league, sides[at]) - NO_DATA;
        }
        return total;
    }

    return (league, list, from, to) => {
        const pairs = list.scorelinePairs;
        const scores = ofTwo;
        let total = (from & 1 ? ofOne[list.scorelines[from]] : 0) + (to & 1 ? ofOne[list.scorelines[to - 1]] : 0);
        for (let pair = (from + 1) >> 1, end = to >> 1; pair < end; pair++) total += scores[pairs[pair]];
        return total < GAPLESS ? total : withOddOnes(total, league, list, from);
    };
}

/** For a streak: how many of the newest matches score 1, or `NO_DATA` if any of the matches has an odd scoreline. */
export function runOverScorelines({ ofOne }: ScorelineTables): RangeReader {
    return (_, { scorelines }, from, to) => {
        const scores = ofOne;
        let end = to;
        for (let at = to - 1; at >= from; at--) {
            const score = scores[scorelines[at]];
            if (score > 1) return NO_DATA;
            if (score < 1) end = at;
        }
        return end - from;
    };
}
