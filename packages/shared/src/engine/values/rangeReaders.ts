import { FIGURES, MAX_FIGURE, type StoredLeague } from '../../football';
import { ODD_SCORELINE, type SideList } from '../../football/sideLists';

// A match's score is what it adds to a total: its value times the measure's scale; for a count, a share or a streak, 1 or 0.

/** The score of a match with no value. It is over twice any real total, so a total also tells how many matches had none. */
export const NO_DATA = 2 ** 29;
/** A total below this has data for every match. */
export const GAPLESS = NO_DATA / 2;

export const gapsIn = (total: number): number => (total < GAPLESS ? 0 : Math.round(total / NO_DATA));

/** Reads a league's list from `from` up to `to`. */
export type RangeReader = (league: StoredLeague, list: SideList, from: number, to: number) => number;

export type ScoreOf = (league: StoredLeague, side: number) => number;

// Thousands of matches end 2–1, and a look-up is much quicker than a formula, so each combination of figures is scored once.
// A score is stored plus BIAS, which leaves 0 for "not known yet". A key beyond a table is simply never known.
// The loops copy what they need into locals and declare nothing in a branch, as an interpreter likes.

const BIAS = 2 ** 13;
const GOALS = 0;

function overScorelines(scoreOf: ScoreOf): { totalOf: RangeReader; runOf: RangeReader } {
    const ofOne = new Int16Array(ODD_SCORELINE);
    const ofTwo = new Int16Array(ODD_SCORELINE << 8);

    function learnOne(league: StoredLeague, { sides, scorelines }: SideList, at: number): number {
        return ofOne[scorelines[at]] || (ofOne[scorelines[at]] = scoreOf(league, sides[at]) + BIAS);
    }

    function learnTwo(league: StoredLeague, list: SideList, pair: number): number {
        const key = list.scorelinePairs[pair];
        const one = ofOne[key & 0xff];
        const other = ofOne[key >> 8];
        return one && other ? (ofTwo[key] = one + other) : learnOne(league, list, 2 * pair) + learnOne(league, list, 2 * pair + 1);
    }

    function totalOf(league: StoredLeague, list: SideList, from: number, to: number): number {
        const pairs = list.scorelinePairs;
        const scores = ofTwo;
        let total = (from - to) * BIAS;
        if (from & 1) total += ofOne[list.scorelines[from]] || learnOne(league, list, from);
        if (to & 1) total += ofOne[list.scorelines[to - 1]] || learnOne(league, list, to - 1);
        for (let pair = (from + 1) >> 1, end = to >> 1; pair < end; pair++)
            total += scores[pairs[pair]] || learnTwo(league, list, pair);
        return total;
    }

    function runOf(league: StoredLeague, list: SideList, from: number, to: number): number {
        const { scorelines } = list;
        const scores = ofOne;
        const continues = BIAS + 1;
        let end = to;
        for (let at = to - 1; at >= from; at--) {
            const score = scores[scorelines[at]] || learnOne(league, list, at);
            if (score > continues) return NO_DATA;
            if (score < continues) end = at;
        }
        return end - from;
    }

    return { totalOf, runOf };
}

function overOneFigure(scoreOf: ScoreOf, figure: number): RangeReader {
    const known = new Int32Array(2 ** 13 + 2 ** 11);
    return (league, { sides }, from, to) => {
        const pairs = league.figurePairs[figure] || league.pairsOf(figure);
        const scores = known;
        let total = (from - to) * BIAS;
        for (let at = from; at < to; at++) {
            const side = sides[at];
            const key = 2 * pairs[side >> 1] + (side & 1);
            total += scores[key] || (scores[key] = scoreOf(league, side) + BIAS);
        }
        return total;
    };
}

/** Two pairs share a key of the same size as long as each figure fits four bits. A larger or missing one has these bits. */
const OVERFLOW = 0xf0f0;

function overTwoFigures(scoreOf: ScoreOf, one: number, other: number): RangeReader {
    const known = new Int32Array(2 ** 15);
    return (league, { sides }, from, to) => {
        const { figurePairs } = league;
        const firsts = figurePairs[one] || league.pairsOf(one);
        const seconds = figurePairs[other] || league.pairsOf(other);
        const scores = known;
        const overflow = OVERFLOW;
        let total = (from - to) * BIAS;
        for (let at = from; at < to; at++) {
            const side = sides[at];
            const match = side >> 1;
            const first = firsts[match];
            const second = seconds[match];
            const key = 2 * first + 32 * second + (side & 1);
            total +=
                (first | second) & overflow
                    ? scoreOf(league, side) + BIAS
                    : scores[key] || (scores[key] = scoreOf(league, side) + BIAS);
        }
        return total;
    };
}

/** Scores each match afresh. */
export function overEachMatch(scoreOf: ScoreOf): RangeReader {
    return (league, { sides }, from, to) => {
        let total = 0;
        for (let at = from; at < to; at++) total += scoreOf(league, sides[at]);
        return total;
    };
}

/** The quickest readers for a score that depends on these of `FIGURES`. */
export function rangeReadersOf(scoreOf: ScoreOf, figures: number[]): { totalOf: RangeReader; runOf?: RangeReader } {
    const [one, other] = figures;
    if (figures.length > 2 || figures.some((figure) => FIGURES[figure].most > MAX_FIGURE))
        return { totalOf: overEachMatch(scoreOf) };
    if (other !== undefined) return { totalOf: overTwoFigures(scoreOf, one, other) };
    return one === GOALS ? overScorelines(scoreOf) : { totalOf: overOneFigure(scoreOf, one) };
}
