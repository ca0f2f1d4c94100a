import { hasMatchCondition, rangeOf, type Criterion } from '../../filters';
import { figureSetOf, TEAM_FIGURES, type StoredLeague } from '../../football';
import type { MatchMeasure } from '../../measures';
import type { DayContext } from '../context';
import { NO_DATA, rangeReadersOf, type RangeReader, type ScoreOf } from './rangeReaders';

export interface MatchScorer {
    /** The figures that it reads, as `figureSetOf` writes them. */
    figures: number;
    /** The measure's value for a side, or `null`. */
    valueOf(league: StoredLeague, side: number): number | null;
    scoreOf: ScoreOf;
    totalOf: RangeReader;
    /** For a streak of the score: how many of the newest matches score 1, or `NO_DATA` if any of the matches has none. */
    runOf?: RangeReader;
}

/** Half of a team figure's place is its position in `FIGURES`, and an odd one is the opponent's. */
const placesOf = ({ needs }: MatchMeasure): number[] => needs.map((figure) => TEAM_FIGURES.indexOf(figure));

/** A match scores 1 if its value is in this range. */
export type Counted = [least: number, most: number];

export function matchReadersOf(measure: MatchMeasure, counted?: Counted): Pick<MatchScorer, 'valueOf' | 'scoreOf'> {
    const { formula, scale } = measure;
    const [a, b = a, c = a, d = a] = placesOf(measure);
    const [least, most] = counted ?? [];
    let latest: StoredLeague | undefined;
    let firsts: ArrayLike<number>, seconds: ArrayLike<number>, thirds: ArrayLike<number>, fourths: ArrayLike<number>;

    function turnTo(league: StoredLeague): void {
        latest = league;
        firsts = league.sidesOf(a >> 1);
        seconds = b >> 1 === a >> 1 ? firsts : league.sidesOf(b >> 1);
        thirds = c === a ? firsts : league.sidesOf(c >> 1);
        fourths = d === a ? firsts : league.sidesOf(d >> 1);
    }

    function scaledValueOf(league: StoredLeague, side: number): number | null {
        if (league !== latest) turnTo(league);
        const first = firsts[side ^ (a & 1)];
        const second = seconds[side ^ (b & 1)];
        const third = thirds[side ^ (c & 1)];
        const fourth = fourths[side ^ (d & 1)];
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

    return { valueOf, scoreOf };
}

export function scorerOf(measure: MatchMeasure, counted?: Counted): MatchScorer {
    const { valueOf, scoreOf } = matchReadersOf(measure, counted);
    const { totalOf, runOf } = rangeReadersOf(scoreOf, [...new Set(placesOf(measure).map((place) => place >> 1))]);
    return { figures: figureSetOf(measure.needs), valueOf, scoreOf, totalOf, runOf };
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
