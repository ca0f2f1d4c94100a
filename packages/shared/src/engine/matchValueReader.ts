import { modeOf, rangeOf, type Criterion } from '../filters';
import { figureSetOf, TEAM_FIGURES, type StoredLeague } from '../football';
import { type MatchMeasure } from '../measures';

/** Over twice any real total, so that a total also tells how many of its matches had no data. */
export const NO_DATA = 30_000;
/** A total below this has data for every match. */
export const GAPLESS = NO_DATA / 2;

/** One match that a criterion looked at. */
export interface ExaminedMatch {
    league: StoredLeague;
    side: number;
    value: number | null;
    score: number;
}

export interface MatchValueReader {
    /** What one match adds to the criterion's total: its value; for a count, 1 or 0; or `NO_DATA`. */
    contributionOf(league: StoredLeague, side: number): number;
    /** The figures that it reads, as `figureSetOf` writes them, and the one or two of a league's columns that hold them. */
    figures: number;
    columns: number[];
    /** Whether it lists each match that it scores, so that none may be passed by. */
    listing: boolean;
}

/** Given `readings`, it adds each match that it scores to them. */
export function valueReaderOf(
    criterion: Criterion,
    { needs, formula }: MatchMeasure,
    examined?: ExaminedMatch[]
): MatchValueReader {
    const counts = modeOf(criterion) === 'count';
    const [least, most] = rangeOf(criterion.perMatchComparator ?? 'eq', criterion.perMatchValue ?? 1);
    // Half of a figure's position is its column, and an odd one is the opponent's.
    const places = needs.map((figure) => TEAM_FIGURES.indexOf(figure));
    const [a, b = a, c = a, d = a] = places;

    function contributionOf(league: StoredLeague, side: number): number {
        const { figures } = league;
        const first = figures[a >> 1][side ^ (a & 1)];
        const second = figures[b >> 1][side ^ (b & 1)];
        const third = figures[c >> 1][side ^ (c & 1)];
        const fourth = figures[d >> 1][side ^ (d & 1)];
        const read = (first | second | third | fourth) < 0 ? null : formula(first, second, third, fourth);

        const value = read === null ? null : +read;
        const score = value === null ? NO_DATA : counts ? +(value >= least && value <= most) : value;
        examined?.push({ league, side, value, score });
        return score;
    }

    const columns = [...new Set(places.map((place) => place >> 1))];
    return { contributionOf, figures: figureSetOf(needs), columns, listing: examined !== undefined };
}
