import { FIGURES, NO_FIGURES, type FigureName, type MatchFigures } from '@football-filter/shared';
import { traitsOf } from './leagueTraits';
import { drawPair, type Pair, type Story } from './play';
import type { Fixture } from './seasons';
import { SeededRandom } from './seededRandom';

type Pairs = Partial<Record<FigureName, Pair>>;

const FIRST_HALF_CORNERS = 0.46;
const SAVED_SHOTS = 0.27;
const HUNDREDTHS_A_GOAL = 35;
const HUNDREDTHS_A_SHOT = 7;

const bothSides = (valueOf: (side: number) => number): Pair => [valueOf(0), valueOf(1)];

export function goalsBetween({ goalMinutes }: Story, first: number, last: number): Pair {
    return bothSides((side) => goalMinutes[side].filter((minute) => minute >= first && minute <= last).length);
}

function goalTiming(story: Story): Pairs {
    const [home, away] = story.goalMinutes.map((minutes) => Math.min(...minutes));
    const isTied = home === away && home !== Infinity;
    return {
        EarlyGoals: goalsBetween(story, 1, 15),
        LateGoals: goalsBetween(story, 76, 90),
        ScoredFirst: isTied ? undefined : [Number(home < away), Number(away < home)],
    };
}

/** Any figure with a typical value is drawn around it. Those that are part of another are then made to agree with it. */
function detail({ season, home, away, kickoff }: Fixture, story: Story, goals: Pair, corners: Pair): Pairs {
    const random = new SeededRandom('detail', home.seed, away.seed, kickoff);
    const drawn: Pairs = {};
    for (const { name, typical } of FIGURES) if (typical) drawn[name] = drawPair(random, typical, story.edge / 3);

    const shots = bothSides((side) => Math.max(goals[side], drawn.Shots![side]));
    const quality = (side: number): number => HUNDREDTHS_A_GOAL * goals[side] + HUNDREDTHS_A_SHOT * shots[side];
    return {
        ...drawn,
        Shots: shots,
        ShotsOnTarget: bothSides((side) => goals[side] + random.successes(shots[side] - goals[side], SAVED_SHOTS)),
        CornersHT: bothSides((side) => random.successes(corners[side], FIRST_HALF_CORNERS)),
        Xg: traitsOf(season.league).hasExpectedGoals
            ? bothSides((side) => Math.round(quality(side) * random.between(0.7, 1.3)))
            : undefined,
    };
}

/** All that the league records of a finished match. */
export function finalFigures(fixture: Fixture, story: Story): MatchFigures {
    const { hasHalfTimes, hasDetail } = traitsOf(fixture.season.league);
    const goals = goalsBetween(story, 1, 90);
    const corners = story.counts.Corners;
    const pairs: Pairs = {
        Goals: goals,
        GoalsHT: hasHalfTimes ? goalsBetween(story, 1, 45) : undefined,
        ShootOut: fixture.shootOut,
        ...story.counts,
        ...(hasDetail && goalTiming(story)),
        ...(hasDetail && corners && detail(fixture, story, goals, corners)),
    };

    const figures = { ...NO_FIGURES };
    for (const { name, home, away } of FIGURES) if (pairs[name]) [figures[home], figures[away]] = pairs[name];
    return figures;
}
