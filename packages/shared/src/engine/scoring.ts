import { modeOf, rangeOf, type Criterion } from '../filters';
import type { StoredLeague } from '../football';
import { TEAM_FIGURES, type MatchMeasure, type TeamFigure } from '../measures';

/** Above any real score. */
export const NO_DATA = 30_000;

/** One match that a criterion looked at. */
export interface Reading {
    league: StoredLeague;
    side: number;
    value: number | null;
    score: number;
}

export interface Scorer {
    /** What one match adds to the criterion's total: its value; for a count, 1 or 0; or `NO_DATA`. */
    scoreOf(league: StoredLeague, side: number): number;
    needs: readonly TeamFigure[];
    /** Whether it lists each match that it scores, so that none may be passed by. */
    listing: boolean;
}

/** Given `readings`, it adds each match that it scores to them. */
export function scorerOf(criterion: Criterion, { needs, formula }: MatchMeasure, readings?: Reading[]): Scorer {
    const counts = modeOf(criterion) === 'count';
    const [least, most] = rangeOf(criterion.perMatchComparator ?? 'eq', criterion.perMatchValue ?? 1);
    // Half of a figure's position is its column, and an odd one is the opponent's.
    const [a, b = a, c = a, d = a] = needs.map((figure) => TEAM_FIGURES.indexOf(figure));

    function scoreOf(league: StoredLeague, side: number): number {
        const { figures } = league;
        const first = figures[a >> 1][side ^ (a & 1)];
        const second = figures[b >> 1][side ^ (b & 1)];
        const third = figures[c >> 1][side ^ (c & 1)];
        const fourth = figures[d >> 1][side ^ (d & 1)];
        const read = (first | second | third | fourth) < 0 ? null : formula(first, second, third, fourth);

        const value = read === null ? null : +read;
        const score = value === null ? NO_DATA : counts ? +(value >= least && value <= most) : value;
        readings?.push({ league, side, value, score });
        return score;
    }

    return { scoreOf, needs, listing: readings !== undefined };
}
