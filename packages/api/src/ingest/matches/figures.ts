import { FIGURES, type Figure, type FigureName, type MatchFigures } from '@football-filter/shared';

/** These tell how a score came about, so they hold only together with that score. */
const PARTS_OF_SCORE: FigureName[] = ['GoalsHT', 'EarlyGoals', 'LateGoals', 'ScoredFirst', 'GoalsAET', 'ShootOut'];

const [GOALS] = FIGURES;

/** Gives `match` the figures that it lacks and `other` has. Returns those on which the two disagree. */
export function fillFigures(match: MatchFigures, other: MatchFigures): Figure[] {
    const sameScore = !disagreeOnScore(match, other);
    // A source that does not know of the extra time has counted its corners and cards too.
    const sameLength = match.homeGoalsAET === null || other.homeGoalsAET !== null;
    const comparable = FIGURES.filter(
        (figure) => figure === GOALS || (PARTS_OF_SCORE.includes(figure.name) ? sameScore : sameLength)
    );
    const conflicts = comparable.filter((figure) => disagree(match, other, figure));
    for (const { home, away } of comparable) {
        match[home] ??= other[home];
        match[away] ??= other[away];
    }
    return conflicts;
}

function disagree(one: MatchFigures, other: MatchFigures, { home, away }: Figure): boolean {
    return [home, away].some((side) => one[side] !== null && other[side] !== null && one[side] !== other[side]);
}

export function disagreeOnScore(one: MatchFigures, other: MatchFigures): boolean {
    return disagree(one, other, GOALS);
}

export function haveSameScore(one: MatchFigures, other: MatchFigures): boolean {
    return one.homeGoals === other.homeGoals && one.awayGoals === other.awayGoals;
}

export function hasHalfTimeAboveScore(match: MatchFigures): boolean {
    return (match.homeGoalsHT ?? 0) > (match.homeGoals ?? Infinity) || (match.awayGoalsHT ?? 0) > (match.awayGoals ?? Infinity);
}

export function withSidesSwapped<Match extends MatchFigures>(match: Match): Match {
    const swapped: MatchFigures = { ...match };
    for (const { home, away } of FIGURES) [swapped[home], swapped[away]] = [match[away], match[home]];
    return swapped as Match;
}

/** `corners 7-3`. */
export function describeFigure(match: MatchFigures, { label, home, away, hundredths }: Figure): string {
    const shown = (value: number | null): string => (value === null ? '?' : String(hundredths ? value / 100 : value));
    return `${label} ${shown(match[home])}-${shown(match[away])}`;
}
