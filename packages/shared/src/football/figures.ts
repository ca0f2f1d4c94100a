interface FigureRule {
    /** A match holds it as `home<name>` and `away<name>`. */
    name: string;
    /** What a team calls its own value, and its opponent's. */
    own: string;
    against: string;
    /** For messages to the operator. */
    label: string;
    /** A value is a whole number from 0 to this. */
    most: number;
    /** What a side has in an average match. The sample world plays around it, where it has no rule of its own for the figure. */
    typical?: number;
    /** The whole number counts hundredths, so that sums are exact. */
    hundredths?: true;
    /** Part of how a match ended after its 90 minutes. It is shown, and no measure reads it. */
    ending?: true;
}

/** The most that a signed byte holds. */
export const MAX_FIGURE = 127;
const most = MAX_FIGURE;

/**
 * Every figure that each side of a match may have. All but the endings cover 90 minutes.
 * Readers, the feed, storage, snapshots and packing all follow this list. Add to its end: stored leagues rely on the order.
 */
const RULES = [
    { name: 'Goals', own: 'goalsFor', against: 'goalsAgainst', label: 'goals', most },
    { name: 'GoalsHT', own: 'goalsForHT', against: 'goalsAgainstHT', label: 'half-time goals', most },
    { name: 'Corners', own: 'cornersFor', against: 'cornersAgainst', label: 'corners', most },
    { name: 'YellowCards', own: 'yellowCardsFor', against: 'yellowCardsAgainst', label: 'yellow cards', most },
    { name: 'RedCards', own: 'redCardsFor', against: 'redCardsAgainst', label: 'red cards', most },
    { name: 'CornersHT', own: 'cornersForHT', against: 'cornersAgainstHT', label: 'first-half corners', most },
    { name: 'Shots', own: 'shotsFor', against: 'shotsAgainst', label: 'shots', most, typical: 12.5 },
    { name: 'ShotsOnTarget', own: 'shotsOnTargetFor', against: 'shotsOnTargetAgainst', label: 'shots on target', most },
    { name: 'Fouls', own: 'foulsFor', against: 'foulsAgainst', label: 'fouls', most, typical: 12 },
    { name: 'Xg', own: 'xgFor', against: 'xgAgainst', label: 'expected goals', most: 3000, hundredths: true },
    { name: 'EarlyGoals', own: 'earlyGoalsFor', against: 'earlyGoalsAgainst', label: 'goals in minutes 1–15', most },
    { name: 'LateGoals', own: 'lateGoalsFor', against: 'lateGoalsAgainst', label: 'goals from minute 76', most },
    { name: 'ScoredFirst', own: 'scoredFirst', against: 'concededFirst', label: 'first goal', most: 1 },
    // The whole score after extra time, with the goals of the 90 minutes in it.
    { name: 'GoalsAET', own: 'goalsForAET', against: 'goalsAgainstAET', label: 'score after extra time', most, ending: true },
    { name: 'ShootOut', own: 'shootOutFor', against: 'shootOutAgainst', label: 'penalty shoot-out', most, ending: true },
] as const satisfies readonly FigureRule[];

type Rule = (typeof RULES)[number];
export type FigureName = Rule['name'];

/** One side's figure in a match: `homeCorners`. Missing is `null`, never 0. */
export type MatchFigure = `${'home' | 'away'}${FigureName}`;
export type MatchFigures = Record<MatchFigure, number | null>;

/** A figure as one team sees it: `cornersAgainst`. */
export type TeamFigure = Rule['own' | 'against'];
export type TeamFigures = Record<TeamFigure, number | null>;

export interface Figure extends FigureRule {
    name: FigureName;
    own: TeamFigure;
    against: TeamFigure;
    home: MatchFigure;
    away: MatchFigure;
}

export const FIGURES: readonly Figure[] = RULES.map((rule) => ({ ...rule, home: `home${rule.name}`, away: `away${rule.name}` }));

/** For each of `FIGURES`, the home side's and then the away side's. */
export const MATCH_FIGURES: readonly MatchFigure[] = FIGURES.flatMap(({ home, away }) => [home, away]);

/** In the order of `MATCH_FIGURES`, which is the home team's view. */
export const TEAM_FIGURES: readonly TeamFigure[] = FIGURES.flatMap(({ own, against }) => [own, against]);

export const NO_FIGURES = Object.fromEntries(MATCH_FIGURES.map((figure) => [figure, null])) as Readonly<MatchFigures>;
