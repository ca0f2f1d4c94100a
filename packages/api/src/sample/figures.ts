import { FIGURES, type FigureName, type MatchFigures } from '@football-filter/shared';
import { traitsOf } from './leagueTraits';
import type { Fixture } from './seasons';
import { drawPair, type Pair, type SimulatedMatch } from './simulate';

const FIRST_HALF_CORNERS = 0.46;
const SAVED_SHOTS = 0.27;
const HUNDREDTHS_A_GOAL = 35;
const HUNDREDTHS_A_SHOT = 7;

const FIGURES_BY_NAME = new Map(FIGURES.map((figure) => [figure.name, figure]));
const DRAWN_FIGURES = FIGURES.filter(({ typical }) => typical);

const bothSides = (valueOf: (side: number) => number): Pair => [valueOf(0), valueOf(1)];

function record(figures: MatchFigures, name: FigureName, pair: Pair | undefined): void {
    if (!pair) return;
    const { home, away } = FIGURES_BY_NAME.get(name)!;
    figures[home] = pair[0];
    figures[away] = pair[1];
}

export function goalsBetween({ goalMinutes }: SimulatedMatch, first: number, last: number): Pair {
    return bothSides((side) => goalMinutes[side].reduce((goals, minute) => goals + Number(minute >= first && minute <= last), 0));
}

function recordGoalTiming(figures: MatchFigures, simulated: SimulatedMatch): void {
    const [home, away] = bothSides((side) => Math.min(...simulated.goalMinutes[side]));
    record(figures, 'EarlyGoals', goalsBetween(simulated, 1, 15));
    record(figures, 'LateGoals', goalsBetween(simulated, 76, 90));
    if (home !== away || home === Infinity) record(figures, 'ScoredFirst', [Number(home < away), Number(away < home)]);
}

/** Any figure with a typical value is drawn around it. Those that are part of another are then made to agree with it. */
function recordDetail(figures: MatchFigures, simulated: SimulatedMatch, corners: Pair, hasExpectedGoals: boolean): void {
    const random = simulated.random.copy();
    for (const { name, typical } of DRAWN_FIGURES) record(figures, name, drawPair(random, typical!, simulated.edge / 3));

    const goals = goalsBetween(simulated, 1, 90);
    const shots: Pair = [Math.max(goals[0], figures.homeShots!), Math.max(goals[1], figures.awayShots!)];
    const onTarget = (side: number): number => goals[side] + random.successes(shots[side] - goals[side], SAVED_SHOTS);
    const beforeHalfTime = (side: number): number => random.successes(corners[side], FIRST_HALF_CORNERS);
    const expected = (side: number): number =>
        Math.round((HUNDREDTHS_A_GOAL * goals[side] + HUNDREDTHS_A_SHOT * shots[side]) * random.between(0.7, 1.3));

    record(figures, 'Shots', shots);
    record(figures, 'ShotsOnTarget', bothSides(onTarget));
    record(figures, 'CornersHT', bothSides(beforeHalfTime));
    if (hasExpectedGoals) record(figures, 'Xg', bothSides(expected));
}

/** Fills in all that the league records of a finished match. */
export function withFinalFigures<Figures extends MatchFigures>(
    figures: Figures,
    fixture: Fixture,
    simulated: SimulatedMatch
): Figures {
    const { hasHalfTimes, hasDetail, hasExpectedGoals } = traitsOf(fixture.season.league);
    record(figures, 'Goals', goalsBetween(simulated, 1, 90));
    record(figures, 'Corners', simulated.corners);
    record(figures, 'YellowCards', simulated.yellowCards);
    record(figures, 'RedCards', simulated.redCards);
    record(figures, 'ShootOut', fixture.shootOut);
    if (hasHalfTimes) record(figures, 'GoalsHT', goalsBetween(simulated, 1, 45));
    if (hasDetail) recordGoalTiming(figures, simulated);
    if (hasDetail && simulated.corners) recordDetail(figures, simulated, simulated.corners, hasExpectedGoals);
    return figures;
}
