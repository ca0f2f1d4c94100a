import { traitsOf } from './leagueTraits';
import type { Fixture } from './seasons';
import { SeededRandom } from './seededRandom';

type Pair = [home: number, away: number];

/** All that will ever happen in a match, known before it starts. */
export interface Story {
    /** A `lateResult` match is played, but nothing is heard of it for some days. */
    fate: 'played' | 'lateResult' | 'postponed' | 'cancelled';
    /** The minute of each goal. */
    homeGoals: number[];
    awayGoals: number[];
    corners: Pair | null;
    yellowCards: Pair | null;
    redCards: Pair | null;
    referee: string | null;
}

const HOME_ADVANTAGE = 0.13;
const FIRST_HALF_SHARE = 0.45;
const RED_CARDS_PER_TEAM = 0.1;
const GAP_RATE = 0.02;

function fateOf(roll: number): Story['fate'] {
    if (roll < 0.01) return 'postponed';
    if (roll < 0.012) return 'cancelled';
    return roll < 0.03 ? 'lateResult' : 'played';
}

export function play({ season: { league }, home, away, kickoff }: Fixture): Story {
    const traits = traitsOf(league);
    const random = new SeededRandom(home.team.ident, away.team.ident, kickoff);
    const edge = HOME_ADVANTAGE + home.strength - away.strength;
    const both = (mean: number, tilt: number): Pair => [
        random.events(mean * Math.exp(tilt)),
        random.events(mean * Math.exp(-tilt)),
    ];
    const minutes = (goals: number): number[] =>
        Array.from({ length: goals }, () => (random.chance(FIRST_HALF_SHARE) ? 1 : 46) + random.below(45));

    const [homeGoals, awayGoals] = both(traits.goalsPerTeam * home.openness * away.openness, edge);
    const recorded = !random.chance(GAP_RATE);
    const hasCards = recorded && traits.hasCards;
    const referee = random.below(traits.referees.length);
    const strictness = 0.8 + (0.4 * referee) / traits.referees.length;
    return {
        fate: league.kind === 'cup' ? 'played' : fateOf(random.fraction()),
        homeGoals: minutes(homeGoals),
        awayGoals: minutes(awayGoals),
        corners: recorded && traits.hasCorners ? both(traits.cornersPerTeam, edge / 2) : null,
        yellowCards: hasCards ? both(traits.yellowCardsPerTeam * strictness, -edge / 3) : null,
        redCards: hasCards ? both(RED_CARDS_PER_TEAM * strictness, -edge / 3) : null,
        referee: traits.referees[referee] ?? null,
    };
}
