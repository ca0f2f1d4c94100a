import { characterOf } from './character';
import { Dice } from './dice';
import type { Fixture } from './seasons';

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
    const character = characterOf(league);
    const dice = new Dice(home.team.ident, away.team.ident, kickoff);
    const edge = HOME_ADVANTAGE + home.strength - away.strength;
    const both = (mean: number, tilt: number): Pair => [dice.events(mean * Math.exp(tilt)), dice.events(mean * Math.exp(-tilt))];
    const minutes = (goals: number): number[] =>
        Array.from({ length: goals }, () => (dice.chance(FIRST_HALF_SHARE) ? 1 : 46) + dice.below(45));

    const [homeGoals, awayGoals] = both(character.goalsPerTeam * home.openness * away.openness, edge);
    const recorded = !dice.chance(GAP_RATE);
    const hasCards = recorded && character.hasCards;
    const referee = dice.below(character.referees.length);
    const strictness = 0.8 + (0.4 * referee) / character.referees.length;
    return {
        fate: league.kind === 'cup' ? 'played' : fateOf(dice.fraction()),
        homeGoals: minutes(homeGoals),
        awayGoals: minutes(awayGoals),
        corners: recorded && character.hasCorners ? both(character.cornersPerTeam, edge / 2) : null,
        yellowCards: hasCards ? both(character.yellowCardsPerTeam * strictness, -edge / 3) : null,
        redCards: hasCards ? both(RED_CARDS_PER_TEAM * strictness, -edge / 3) : null,
        referee: character.referees[referee] ?? null,
    };
}
