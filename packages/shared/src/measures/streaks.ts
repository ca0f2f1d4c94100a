import { HALF_TIME, SCORE } from './define';
import type { Formula, MatchMeasure, TeamFigure } from './types';

function streak(needs: readonly TeamFigure[], defaultThreshold: number, continues: Formula<boolean>): MatchMeasure {
    return { category: 'streak', kind: 'streak', yesNo: false, signed: false, needs, defaultThreshold, formula: continues };
}

export const STREAK_MEASURES = {
    winStreak: streak(SCORE, 3, (scored, conceded) => scored > conceded),
    unbeatenStreak: streak(SCORE, 5, (scored, conceded) => scored >= conceded),
    drawStreak: streak(SCORE, 2, (scored, conceded) => scored === conceded),
    noDrawStreak: streak(SCORE, 5, (scored, conceded) => scored !== conceded),
    lossStreak: streak(SCORE, 3, (scored, conceded) => scored < conceded),
    winlessStreak: streak(SCORE, 5, (scored, conceded) => scored <= conceded),
    scoringStreak: streak(['goalsFor'], 5, (scored) => scored > 0),
    scorelessStreak: streak(['goalsFor'], 2, (scored) => scored === 0),
    cleanSheetStreak: streak(['goalsAgainst'], 2, (conceded) => conceded === 0),
    concedingStreak: streak(['goalsAgainst'], 5, (conceded) => conceded > 0),
    bothScoredStreak: streak(SCORE, 3, (scored, conceded) => scored > 0 && conceded > 0),
    highScoringStreak: streak(SCORE, 3, (scored, conceded) => scored + conceded >= 3),
    lowScoringStreak: streak(SCORE, 3, (scored, conceded) => scored + conceded <= 2),
    firstHalfGoalStreak: streak(HALF_TIME, 5, (scored, conceded) => scored + conceded > 0),
};
