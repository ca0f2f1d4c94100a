import type { MeasureKey } from '@football-filter/shared';
import type { Translation } from './locales';

export type Unit = keyof Translation['criteria']['units'] extends `${infer Name}_${string}` ? Name : never;

/** What each measure counts. Those left out, such as differences, are plain numbers. */
const MEASURES_BY_UNIT: Partial<Record<Unit, MeasureKey[]>> = {
    goal: [
        'goalsFor',
        'goalsAgainst',
        'totalGoals',
        'scoreMargin',
        'secondHalfGoalsFor',
        'secondHalfGoalsAgainst',
        'secondHalfTotalGoals',
        'firstHalfGoalsFor',
        'firstHalfGoalsAgainst',
        'firstHalfTotalGoals',
        'tableGoalDeficit',
    ],
    point: [
        'points',
        'pointsRecovered',
        'pointsDropped',
        'tablePoints',
        'tablePointsPerMatch',
        'tablePointsBehindLeader',
        'tablePointsAboveLast',
        'tablePointsGapToOpponent',
    ],
    corner: ['cornersFor', 'cornersAgainst', 'totalCorners', 'cornersEachTeam', 'cornersEitherTeam'],
    percent: ['cornerShare'],
    yellowCard: ['yellowCardsFor', 'yellowCardsAgainst', 'totalYellowCards'],
    redCard: ['redCardsFor', 'redCardsAgainst', 'totalRedCards'],
    card: ['cardsFor', 'cardsAgainst', 'totalCards', 'cardsEachTeam'],
    half: ['halvesWon'],
    match: ['tablePlayed'],
    place: ['tablePlacesAboveOpponent'],
};

export function unitOf(measureKey: MeasureKey): Unit | undefined {
    return (Object.keys(MEASURES_BY_UNIT) as Unit[]).find((unit) => MEASURES_BY_UNIT[unit]?.includes(measureKey));
}
