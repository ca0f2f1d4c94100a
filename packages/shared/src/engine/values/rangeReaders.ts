import { FIGURES, MAX_FIGURE, type StoredLeague } from '../../football';
import type { SideList } from '../../football/sideLists';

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

/** For a score that is the same for both sides, so that the pair of figures is all of its key. */
function overWholeMatch(scoreOf: ScoreOf, figure: number): RangeReader {
    const known = new Int32Array(2 ** 13);
    return (league, { sides }, from, to) => {
        const pairs = league.figurePairs[figure] || league.pairsOf(figure);
        const scores = known;
        let total = (from - to) * BIAS;
        for (let at = from; at < to; at++) {
            total += scores[pairs[sides[at] >> 1]] || (scores[pairs[sides[at] >> 1]] = scoreOf(league, sides[at]) + BIAS);
        }
        return total;
    };
}

/** For a score that needs only the side's own value of a figure. */
function overOwnFigure(scoreOf: ScoreOf, figure: number): RangeReader {
    const known = new Int32Array(MAX_FIGURE + 1);
    let latest: StoredLeague | undefined;
    let latestValues: ArrayLike<number>;
    return (league, { sides }, from, to) => {
        const values = league === latest ? latestValues : (latestValues = (latest = league).sidesOf(figure));
        const scores = known;
        let total = (from - to) * BIAS;
        for (let at = from; at < to; at++)
            total += scores[values[sides[at]]] || (scores[values[sides[at]]] = scoreOf(league, sides[at]) + BIAS);
        return total;
    };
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

function overTwoFigures(scoreOf: ScoreOf, one: number, other: number, ofWholeMatch: boolean): RangeReader {
    const known = new Int32Array(2 ** 15);
    return (league, { sides }, from, to) => {
        const { figurePairs } = league;
        const firsts = figurePairs[one] || league.pairsOf(one);
        const seconds = figurePairs[other] || league.pairsOf(other);
        const scores = known;
        const overflow = OVERFLOW;
        const sideBit = ofWholeMatch ? 0 : 1;
        let total = (from - to) * BIAS;
        for (let at = from; at < to; at++) {
            const side = sides[at];
            const match = side >> 1;
            const first = firsts[match];
            const second = seconds[match];
            const key = 2 * first + 32 * second + (side & sideBit);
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

/** The quickest way to add up scores that depend on these places in `TEAM_FIGURES`. */
export function overFigures(scoreOf: ScoreOf, places: number[], ofWholeMatch: boolean): RangeReader {
    const figures = [...new Set(places.map((place) => place >> 1))];
    const [one, other] = figures;
    if (figures.length > 2 || figures.some((figure) => FIGURES[figure].most > MAX_FIGURE)) return overEachMatch(scoreOf);
    if (other !== undefined) return overTwoFigures(scoreOf, one, other, ofWholeMatch);
    if (ofWholeMatch) return overWholeMatch(scoreOf, one);
    return places.every((place) => place === 2 * one) ? overOwnFigure(scoreOf, one) : overOneFigure(scoreOf, one);
}

/**
 * For windows of one length in stored lists, oldest first. A past match's window is the one before it with a match added and
 * a match dropped, so only those two are read.
 */
export function overSlidingWindows(totalOf: RangeReader): RangeReader {
    let latest: SideList | undefined;
    // By the start of a window. A total of 0 is simply read again.
    let known = new Float64Array(0);
    return (league, list, from, to) => {
        if (list !== latest) known = known.length > list.sides.length ? known.fill(0) : new Float64Array(2 * list.sides.length);
        latest = list;
        const earlier = known[from + 1];
        return (known[from] = earlier
            ? earlier + totalOf(league, list, from, from + 1) - totalOf(league, list, to, to + 1)
            : totalOf(league, list, from, to));
    };
}
