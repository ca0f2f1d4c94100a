import { hasMatchCondition, rangeOf, type Criterion } from '../../filters';
import { FIGURES, figureSetOf, MAX_FIGURE, TEAM_FIGURES, type StoredLeague } from '../../football';
import { ODD_SCORELINE, type SideList } from '../../football/sideLists';
import type { MatchMeasure } from '../../measures';
import type { DayContext } from '../context';

// A match's score is what it adds to a total: its value times the measure's scale; for a count, a share or a streak, 1 or 0.

/** The score of a match with no value. It is over twice any real total, so a total also tells how many matches had none. */
export const NO_DATA = 2 ** 29;
/** A total below this has data for every match. */
export const GAPLESS = NO_DATA / 2;

export const gapsIn = (total: number): number => (total < GAPLESS ? 0 : Math.round(total / NO_DATA));

/** Adds up the scores of a list from `from` up to `to`. */
export type RangeTotal = (from: number, to: number) => number;

export interface MatchScorer {
    /** The figures that it reads, as `figureSetOf` writes them. */
    figures: number;
    /** The measure's value for a side, or `null`. */
    valueOf(league: StoredLeague, side: number): number | null;
    scoreOf(league: StoredLeague, side: number): number;
    totalsIn(league: StoredLeague, list: SideList): RangeTotal;
}

type ScoreOf = MatchScorer['scoreOf'];
type TotalsIn = MatchScorer['totalsIn'];

// Thousands of matches end 2–1, and a look-up is much quicker than a formula, so each combination of figures is scored once.
// A score is stored plus BIAS, which leaves 0 for "not known yet". A key beyond a table is simply never known.
// The loops copy what they need into locals and declare nothing in a branch, as an interpreter likes.

const BIAS = 2 ** 15;
const GOALS = 0;

function overScorelines(scoreOf: ScoreOf): TotalsIn {
    const ofOne = new Int32Array(2 ** 8);
    const ofTwo = new Int32Array(2 ** 15);

    function learnOne(league: StoredLeague, { sides, scorelines }: SideList, at: number): number {
        const score = ofOne[scorelines[at]] || scoreOf(league, sides[at]) + BIAS;
        if (scorelines[at] !== ODD_SCORELINE) ofOne[scorelines[at]] = score;
        return score;
    }

    function learnTwo(league: StoredLeague, list: SideList, pair: number): number {
        const score = learnOne(league, list, 2 * pair) + learnOne(league, list, 2 * pair + 1);
        const { scorelines, scorelinePairs } = list;
        if (scorelines[2 * pair] !== ODD_SCORELINE && scorelines[2 * pair + 1] !== ODD_SCORELINE)
            ofTwo[scorelinePairs[pair]] = score;
        return score;
    }

    return (league, list) => {
        const { scorelines, scorelinePairs } = list;
        return (from, to) => {
            const pairs = scorelinePairs;
            const scores = ofTwo;
            let total = (from - to) * BIAS;
            if (from & 1) total += ofOne[scorelines[from]] || learnOne(league, list, from);
            if (to & 1) total += ofOne[scorelines[to - 1]] || learnOne(league, list, to - 1);
            for (let pair = (from + 1) >> 1, end = to >> 1; pair < end; pair++)
                total += scores[pairs[pair]] || learnTwo(league, list, pair);
            return total;
        };
    };
}

function overOneFigure(scoreOf: ScoreOf, figure: number): TotalsIn {
    const known = new Int32Array(2 ** 15);
    return (league, list) => {
        const figurePairs = league.pairsOf(figure);
        return (from, to) => {
            const { sides } = list;
            const pairs = figurePairs;
            const scores = known;
            let total = (from - to) * BIAS;
            for (let at = from; at < to; at++) {
                const side = sides[at];
                const key = 2 * pairs[side >> 1] + (side & 1);
                total += scores[key] || (scores[key] = scoreOf(league, side) + BIAS);
            }
            return total;
        };
    };
}

/** Two pairs share a key of the same size as long as each figure fits four bits. A larger or missing one has these bits. */
const OVERFLOW = 0xf0f0;

function overTwoFigures(scoreOf: ScoreOf, one: number, other: number): TotalsIn {
    const known = new Int32Array(2 ** 15 + 2 ** 14);
    return (league, list) => {
        const [firstPairs, secondPairs] = [league.pairsOf(one), league.pairsOf(other)];
        return (from, to) => {
            const { sides } = list;
            const firsts = firstPairs;
            const seconds = secondPairs;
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
    };
}

/** Scores each match afresh. */
export function overEachMatch(scoreOf: ScoreOf): TotalsIn {
    return (league, { sides }) =>
        (from, to) => {
            let total = 0;
            for (let at = from; at < to; at++) total += scoreOf(league, sides[at]);
            return total;
        };
}

function totalsBy(scoreOf: ScoreOf, figures: number[]): TotalsIn {
    const [one, other] = figures;
    if (figures.length > 2 || figures.some((figure) => FIGURES[figure].most > MAX_FIGURE)) return overEachMatch(scoreOf);
    if (other !== undefined) return overTwoFigures(scoreOf, one, other);
    return one === GOALS ? overScorelines(scoreOf) : overOneFigure(scoreOf, one);
}

/** With `counted`, a match scores 1 if its value is in that range. */
export function scorerOf({ needs, formula, scale }: MatchMeasure, counted?: [least: number, most: number]): MatchScorer {
    // Half of a team figure's position is its place in `FIGURES`, and an odd one is the opponent's.
    const places = needs.map((figure) => TEAM_FIGURES.indexOf(figure));
    const [a, b = a, c = a, d = a] = places;
    const [least, most] = counted ?? [];
    let latest: StoredLeague | undefined;
    let columns: ArrayLike<number>[];

    function scaledValueOf(league: StoredLeague, side: number): number | null {
        if (league !== latest) columns = [a, b, c, d].map((place) => league.sidesOf(place >> 1));
        latest = league;
        const first = columns[0][side ^ (a & 1)];
        const second = columns[1][side ^ (b & 1)];
        const third = columns[2][side ^ (c & 1)];
        const fourth = columns[3][side ^ (d & 1)];
        const value = (first | second | third | fourth) < 0 ? null : formula(first, second, third, fourth);
        return value === null ? null : +value;
    }

    function valueOf(league: StoredLeague, side: number): number | null {
        const scaled = scaledValueOf(league, side);
        return scaled === null ? null : scaled / scale;
    }

    function scoreOf(league: StoredLeague, side: number): number {
        const scaled = scaledValueOf(league, side);
        if (scaled === null) return NO_DATA;
        return counted ? +(scaled / scale >= least! && scaled / scale <= most!) : scaled;
    }

    const totalsIn = totalsBy(scoreOf, [...new Set(places.map((place) => place >> 1))]);
    return { figures: figureSetOf(needs), valueOf, scoreOf, totalsIn };
}

/** All that decides a criterion's scores. */
export function scorerKeyOf(criterion: Criterion): string {
    const { measureKey, perMatchComparator, perMatchValue } = criterion;
    return hasMatchCondition(criterion) ? `${measureKey} ${perMatchComparator} ${perMatchValue}` : measureKey;
}

export function scorerFor({ scorers }: DayContext, criterion: Criterion, measure: MatchMeasure): MatchScorer {
    const { perMatchComparator = 'eq', perMatchValue = 1 } = criterion;
    return scorers.get(scorerKeyOf(criterion), () =>
        scorerOf(measure, hasMatchCondition(criterion) ? rangeOf(perMatchComparator, perMatchValue) : undefined)
    );
}
