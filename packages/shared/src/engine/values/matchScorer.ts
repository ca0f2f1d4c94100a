import { hasMatchCondition, rangeOf, type Criterion } from '../../filters';
import { figureSetOf, TEAM_FIGURES, type StoredLeague } from '../../football';
import type { MatchMeasure } from '../../measures';
import type { DayContext } from '../context';
import { NO_DATA, overFigures, type RangeReader, type ScoreOf } from './rangeReaders';
import { overScorelines, scorelineTablesOf, type ScorelineTables } from './scorelineReaders';

export interface MatchScorer {
    /** The figures that it reads, as `figureSetOf` writes them. */
    figures: number;
    /** The measure's value for a side, or `null`. */
    valueOf(league: StoredLeague, side: number): number | null;
    scoreOf: ScoreOf;
    totalOf: RangeReader;
    /** For a measure that needs only the score. */
    scorelines: ScorelineTables | null;
}

/** Half of a team figure's place is its position in `FIGURES`, and an odd one is the opponent's. */
const placesOf = ({ needs }: MatchMeasure): number[] => needs.map((figure) => TEAM_FIGURES.indexOf(figure));

/** A match scores 1 if its value is in this range. */
export type Counted = [least: number, most: number];

/** Turns what a formula gave into a score. */
function scoring({ scale }: MatchMeasure, counted?: Counted): (scaled: number | boolean | null) => number {
    if (!counted) return (scaled) => (scaled === null ? NO_DATA : +scaled);
    const [least, most] = counted;
    return (scaled) => (scaled === null ? NO_DATA : +(+scaled / scale >= least && +scaled / scale <= most));
}

export function matchReadersOf(measure: MatchMeasure, counted?: Counted): Pick<MatchScorer, 'valueOf' | 'scoreOf'> {
    const { formula, scale } = measure;
    const [a, b = a, c = a, d = a] = placesOf(measure);
    const score = scoring(measure, counted);
    let latest: StoredLeague | undefined;
    let firsts: ArrayLike<number>, seconds: ArrayLike<number>, thirds: ArrayLike<number>, fourths: ArrayLike<number>;

    function turnTo(league: StoredLeague): void {
        latest = league;
        firsts = league.sidesOf(a >> 1);
        seconds = b >> 1 === a >> 1 ? firsts : league.sidesOf(b >> 1);
        thirds = c === a ? firsts : league.sidesOf(c >> 1);
        fourths = d === a ? firsts : league.sidesOf(d >> 1);
    }

    function scaledValueOf(league: StoredLeague, side: number): number | boolean | null {
        if (league !== latest) turnTo(league);
        const first = firsts[side ^ (a & 1)];
        const second = seconds[side ^ (b & 1)];
        const third = thirds[side ^ (c & 1)];
        const fourth = fourths[side ^ (d & 1)];
        return (first | second | third | fourth) < 0 ? null : formula(first, second, third, fourth);
    }

    function valueOf(league: StoredLeague, side: number): number | null {
        const scaled = scaledValueOf(league, side);
        return scaled === null ? null : +scaled / scale;
    }

    return { valueOf, scoreOf: (league, side) => score(scaledValueOf(league, side)) };
}

function tablesOf(measure: MatchMeasure, counted?: Counted): ScorelineTables {
    const [first, second] = measure.needs.map((figure) => figure === 'goalsFor');
    const score = scoring(measure, counted);
    return scorelineTablesOf((scored, conceded) =>
        score(measure.formula(first ? scored : conceded, second ? scored : conceded, 0, 0))
    );
}

export function scorerOf(measure: MatchMeasure, counted?: Counted): MatchScorer {
    const { valueOf, scoreOf } = matchReadersOf(measure, counted);
    const needsOnlyScore = measure.needs.every((figure) => figure === 'goalsFor' || figure === 'goalsAgainst');
    const scorelines = needsOnlyScore ? tablesOf(measure, counted) : null;
    const totalOf = scorelines
        ? overScorelines(scorelines, scoreOf)
        : overFigures(scoreOf, placesOf(measure), measure.ofWholeMatch);
    return { figures: figureSetOf(measure.needs), valueOf, scoreOf, totalOf, scorelines };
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
