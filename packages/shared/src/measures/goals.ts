import { BOTH_HALVES, measuresOf, pointsFor, SCORE, wholeMatch } from './define';

const { yesNo, amount, signed } = measuresOf('goals');

export const GOAL_MEASURES = {
    win: yesNo(SCORE, 0.6, (scored, conceded) => scored > conceded),
    draw: wholeMatch(yesNo(SCORE, 0.4, (scored, conceded) => scored === conceded)),
    loss: yesNo(SCORE, 0.6, (scored, conceded) => scored < conceded),
    points: amount('point', SCORE, 2, pointsFor, { most: 3 }),
    goalsFor: amount('goal', ['goalsFor'], 2, (scored) => scored),
    goalsAgainst: amount('goal', ['goalsAgainst'], 2, (conceded) => conceded),
    totalGoals: wholeMatch(amount('goal', SCORE, 3, (scored, conceded) => scored + conceded)),
    goalDifference: signed(SCORE, 1, (scored, conceded) => scored - conceded),
    scoreMargin: wholeMatch(amount('goal', SCORE, 2, (scored, conceded) => Math.abs(scored - conceded))),
    bothScored: wholeMatch(yesNo(SCORE, 0.8, (scored, conceded) => scored > 0 && conceded > 0)),
    cleanSheet: yesNo(['goalsAgainst'], 0.6, (conceded) => conceded === 0),
    failedToScore: yesNo(['goalsFor'], 0.6, (scored) => scored === 0),
    winToNil: yesNo(SCORE, 0.4, (scored, conceded) => scored > 0 && conceded === 0),
    lossToNil: yesNo(SCORE, 0.4, (scored, conceded) => conceded > 0 && scored === 0),
    winConceding: yesNo(SCORE, 0.4, (scored, conceded) => scored > conceded && conceded > 0),
    scoreDraw: wholeMatch(yesNo(SCORE, 0.4, (scored, conceded) => scored === conceded && scored > 0)),
    secondHalfGoalsFor: amount('goal', ['goalsFor', 'goalsForHT'], 1, (scored, scoredHT) => scored - scoredHT),
    secondHalfGoalsAgainst: amount('goal', ['goalsAgainst', 'goalsAgainstHT'], 1, (conceded, concededHT) => conceded - concededHT),
    secondHalfTotalGoals: wholeMatch(
        amount('goal', BOTH_HALVES, 2, (scored, conceded, scoredHT, concededHT) => scored + conceded - scoredHT - concededHT)
    ),
    secondHalfGoalDifference: signed(
        BOTH_HALVES,
        0.5,
        (scored, conceded, scoredHT, concededHT) => scored - scoredHT - (conceded - concededHT)
    ),
    scoredFirst: yesNo(['scoredFirst'], 0.8, (first) => first > 0),
    concededFirst: yesNo(['concededFirst'], 0.6, (first) => first > 0),
    earlyGoalsFor: amount('goal', ['earlyGoalsFor'], 0.4, (scored) => scored),
    earlyGoalsAgainst: amount('goal', ['earlyGoalsAgainst'], 0.4, (conceded) => conceded),
    earlyTotalGoals: wholeMatch(
        amount('goal', ['earlyGoalsFor', 'earlyGoalsAgainst'], 0.6, (scored, conceded) => scored + conceded)
    ),
    lateGoalsFor: amount('goal', ['lateGoalsFor'], 0.6, (scored) => scored),
    lateGoalsAgainst: amount('goal', ['lateGoalsAgainst'], 0.6, (conceded) => conceded),
    lateTotalGoals: wholeMatch(amount('goal', ['lateGoalsFor', 'lateGoalsAgainst'], 1, (scored, conceded) => scored + conceded)),
};
