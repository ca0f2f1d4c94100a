import { BOTH_HALVES, measuresOf, pointsFor, SCORE } from './define';

const { yesNo, amount, signed } = measuresOf('goals');

export const GOAL_MEASURES = {
    win: yesNo(SCORE, 0.6, (scored, conceded) => scored > conceded),
    draw: yesNo(SCORE, 0.4, (scored, conceded) => scored === conceded),
    loss: yesNo(SCORE, 0.6, (scored, conceded) => scored < conceded),
    points: amount(SCORE, 2, pointsFor),
    goalsFor: amount(['goalsFor'], 2, (scored) => scored),
    goalsAgainst: amount(['goalsAgainst'], 2, (conceded) => conceded),
    totalGoals: amount(SCORE, 3, (scored, conceded) => scored + conceded),
    goalDifference: signed(SCORE, 1, (scored, conceded) => scored - conceded),
    scoreMargin: amount(SCORE, 2, (scored, conceded) => Math.abs(scored - conceded)),
    bothScored: yesNo(SCORE, 0.8, (scored, conceded) => scored > 0 && conceded > 0),
    cleanSheet: yesNo(['goalsAgainst'], 0.6, (conceded) => conceded === 0),
    failedToScore: yesNo(['goalsFor'], 0.6, (scored) => scored === 0),
    winToNil: yesNo(SCORE, 0.4, (scored, conceded) => scored > 0 && conceded === 0),
    lossToNil: yesNo(SCORE, 0.4, (scored, conceded) => conceded > 0 && scored === 0),
    winConceding: yesNo(SCORE, 0.4, (scored, conceded) => scored > conceded && conceded > 0),
    scoreDraw: yesNo(SCORE, 0.4, (scored, conceded) => scored === conceded && scored > 0),
    secondHalfGoalsFor: amount(['goalsFor', 'goalsForHT'], 1, (scored, scoredEarly) => scored - scoredEarly),
    secondHalfGoalsAgainst: amount(['goalsAgainst', 'goalsAgainstHT'], 1, (conceded, concededEarly) => conceded - concededEarly),
    secondHalfTotalGoals: amount(
        BOTH_HALVES,
        2,
        (scored, conceded, scoredEarly, concededEarly) => scored + conceded - scoredEarly - concededEarly
    ),
    secondHalfGoalDifference: signed(
        BOTH_HALVES,
        0.5,
        (scored, conceded, scoredEarly, concededEarly) => scored - scoredEarly - (conceded - concededEarly)
    ),
};
