import { traitsOf } from './leagueTraits';
import type { Fixture } from './seasons';
import { SeededRandom } from './seededRandom';

export type Pair = [home: number, away: number];

/** All that will ever happen in a match, known before it starts. */
export interface SimulatedMatch {
    /** A `lateResult` match is played, but its result arrives some days late. */
    course: 'played' | 'lateResult' | 'postponed' | 'cancelled';
    /** The minute of each goal. */
    goalMinutes: [home: number[], away: number[]];
    corners?: Pair;
    yellowCards?: Pair;
    redCards?: Pair;
    /** How much better the hosts are; 0 in an even match. */
    edge: number;
    referee: string | null;
    /** For what is drawn only once the match is over. */
    random: SeededRandom;
}

const HOME_ADVANTAGE = 0.13;
const FIRST_HALF_SHARE = 0.45;
const RED_CARDS_PER_TEAM = 0.1;
const GAP_RATE = 0.02;

function courseOf(roll: number): SimulatedMatch['course'] {
    if (roll < 0.01) return 'postponed';
    if (roll < 0.012) return 'cancelled';
    return roll < 0.03 ? 'lateResult' : 'played';
}

/** A count for each side, around `mean`, and higher for the hosts by `tilt`. */
export function drawPair(random: SeededRandom, mean: number, tilt: number): Pair {
    return [random.events(mean * Math.exp(tilt)), random.events(mean * Math.exp(-tilt))];
}

export function simulate({ season: { league }, home, away, kickoff }: Fixture): SimulatedMatch {
    const traits = traitsOf(league);
    const random = new SeededRandom(home.seed, away.seed, kickoff);
    const edge = HOME_ADVANTAGE + home.strength - away.strength;
    const both = (mean: number, tilt: number): Pair => drawPair(random, mean, tilt);
    const minutes = (goals: number): number[] =>
        new Array(goals).fill(0).map(() => (random.chance(FIRST_HALF_SHARE) ? 1 : 46) + random.below(45));

    const [homeGoals, awayGoals] = both(traits.goalsPerTeam * home.openness * away.openness, edge);
    const recorded = !random.chance(GAP_RATE);
    const hasCards = recorded && traits.hasCards;
    const referee = random.below(traits.referees.length);
    const strictness = 0.8 + (0.4 * referee) / traits.referees.length;
    return {
        course: league.kind === 'cup' ? 'played' : courseOf(random.fraction()),
        goalMinutes: [minutes(homeGoals), minutes(awayGoals)],
        corners: recorded && traits.hasCorners ? both(traits.cornersPerTeam, edge / 2) : undefined,
        yellowCards: hasCards ? both(traits.yellowCardsPerTeam * strictness, -edge / 3) : undefined,
        redCards: hasCards ? both(RED_CARDS_PER_TEAM * strictness, -edge / 3) : undefined,
        edge,
        referee: traits.referees[referee] ?? null,
        random,
    };
}
