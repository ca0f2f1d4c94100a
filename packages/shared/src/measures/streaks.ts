import { HALF_TIME, SCORE, streak, wholeMatch } from './define';

export const STREAK_MEASURES = {
    winStreak: streak(SCORE, 3, (scored, conceded) => scored > conceded),
    unbeatenStreak: streak(SCORE, 5, (scored, conceded) => scored >= conceded),
    drawStreak: wholeMatch(streak(SCORE, 2, (scored, conceded) => scored === conceded)),
    noDrawStreak: wholeMatch(streak(SCORE, 5, (scored, conceded) => scored !== conceded)),
    lossStreak: streak(SCORE, 3, (scored, conceded) => scored < conceded),
    winlessStreak: streak(SCORE, 5, (scored, conceded) => scored <= conceded),
    scoringStreak: streak(['goalsFor'], 5, (scored) => scored > 0),
    scorelessStreak: streak(['goalsFor'], 2, (scored) => scored === 0),
    cleanSheetStreak: streak(['goalsAgainst'], 2, (conceded) => conceded === 0),
    concedingStreak: streak(['goalsAgainst'], 5, (conceded) => conceded > 0),
    bothScoredStreak: wholeMatch(streak(SCORE, 3, (scored, conceded) => scored > 0 && conceded > 0)),
    highScoringStreak: wholeMatch(streak(SCORE, 3, (scored, conceded) => scored + conceded >= 3)),
    lowScoringStreak: wholeMatch(streak(SCORE, 3, (scored, conceded) => scored + conceded <= 2)),
    firstHalfGoalStreak: wholeMatch(streak(HALF_TIME, 5, (scored, conceded) => scored + conceded > 0)),
};
