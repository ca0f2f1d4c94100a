import { valueUnitOf, type Criterion, type MeasureKey } from '@football-filter/shared';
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
        'earlyGoalsFor',
        'earlyGoalsAgainst',
        'earlyTotalGoals',
        'lateGoalsFor',
        'lateGoalsAgainst',
        'lateTotalGoals',
        'goalsAboveXg',
        'goalsBelowXg',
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
    corner: [
        'cornersFor',
        'cornersAgainst',
        'totalCorners',
        'cornersEachTeam',
        'cornersEitherTeam',
        'firstHalfCornersFor',
        'firstHalfCornersAgainst',
        'firstHalfTotalCorners',
    ],
    percent: ['cornerShare'],
    yellowCard: ['yellowCardsFor', 'yellowCardsAgainst', 'totalYellowCards'],
    redCard: ['redCardsFor', 'redCardsAgainst', 'totalRedCards'],
    card: ['cardsFor', 'cardsAgainst', 'totalCards', 'cardsEachTeam'],
    foul: ['foulsFor', 'foulsAgainst', 'totalFouls'],
    bookingPoint: ['bookingPointsFor', 'totalBookingPoints'],
    shot: ['shotsFor', 'shotsAgainst', 'totalShots'],
    shotOnTarget: ['shotsOnTargetFor', 'shotsOnTargetAgainst', 'totalShotsOnTarget'],
    xg: ['xgFor', 'xgAgainst', 'totalXg'],
    half: ['halvesWon'],
    match: ['tablePlayed'],
    place: ['tablePlacesAboveOpponent'],
};

type CountedUnit = keyof Translation['criteria']['no'];

const COUNTED_UNITS: (Unit | undefined)[] = [
    'goal',
    'point',
    'corner',
    'yellowCard',
    'redCard',
    'card',
    'half',
    'shot',
    'shotOnTarget',
    'foul',
] satisfies CountedUnit[];

/** Things that are counted one by one, of which there can be "none", "2 more" or "over 2.5". */
export const isCounted = (unit?: Unit): unit is CountedUnit => COUNTED_UNITS.includes(unit);

/** Whether a criterion's value and threshold are shown with a percent sign. */
export const isPercentage = (criterion: Criterion): boolean => ['percent', 'fraction'].includes(valueUnitOf(criterion));

export function unitOf(measureKey: MeasureKey): Unit | undefined {
    return (Object.keys(MEASURES_BY_UNIT) as Unit[]).find((unit) => MEASURES_BY_UNIT[unit]?.includes(measureKey));
}
