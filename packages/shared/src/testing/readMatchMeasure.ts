import type { TeamFigures } from '../football';
import type { MatchMeasure } from '../measures';

/** The value of one match for one team; `null` where a figure is missing. For a streak, 1 if the match continues it. */
export function readMatchMeasure({ needs, formula, scale }: MatchMeasure, figures: TeamFigures): number | null {
    const [first, second = 0, third = 0, fourth = 0] = needs.map((figure) => figures[figure]);
    if (first === null || second === null || third === null || fourth === null) return null;
    const value = formula(first, second, third, fourth);
    return value === null ? null : Number(value) / scale;
}
