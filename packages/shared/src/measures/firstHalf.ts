import { BOTH_HALVES, HALF_TIME, measuresOf, pointsFor, wholeMatch } from './define';

const { yesNo, amount, signed } = measuresOf('firstHalf');

export const FIRST_HALF_MEASURES = {
    firstHalfGoalsFor: amount('goal', ['goalsForHT'], 1, (scored) => scored),
    firstHalfGoalsAgainst: amount('goal', ['goalsAgainstHT'], 1, (conceded) => conceded),
    firstHalfTotalGoals: wholeMatch(amount('goal', HALF_TIME, 1.5, (scored, conceded) => scored + conceded)),
    firstHalfGoalDifference: signed(HALF_TIME, 0.5, (scored, conceded) => scored - conceded),
    firstHalfBothScored: wholeMatch(yesNo(HALF_TIME, 0.4, (scored, conceded) => scored > 0 && conceded > 0)),
    ledAtHalfTime: yesNo(HALF_TIME, 0.6, (scored, conceded) => scored > conceded),
    levelAtHalfTime: wholeMatch(yesNo(HALF_TIME, 0.6, (scored, conceded) => scored === conceded)),
    trailedAtHalfTime: yesNo(HALF_TIME, 0.6, (scored, conceded) => scored < conceded),
    ledAndWon: yesNo(BOTH_HALVES, 0.4, (scored, conceded, scoredHT, concededHT) => scoredHT > concededHT && scored > conceded),
    comebackWin: yesNo(BOTH_HALVES, 0.2, (scored, conceded, scoredHT, concededHT) => scoredHT < concededHT && scored > conceded),
    pointsRecovered: amount(
        'point',
        BOTH_HALVES,
        0.4,
        (scored, conceded, scoredHT, concededHT) => (scoredHT < concededHT ? pointsFor(scored, conceded) : 0),
        { most: 3 }
    ),
    pointsDropped: amount(
        'point',
        BOTH_HALVES,
        0.4,
        (scored, conceded, scoredHT, concededHT) => (scoredHT > concededHT ? 3 - pointsFor(scored, conceded) : 0),
        { most: 3 }
    ),
    scoredBothHalves: yesNo(['goalsFor', 'goalsForHT'], 0.6, (scored, scoredHT) => scoredHT > 0 && scored > scoredHT),
    concededBothHalves: yesNo(
        ['goalsAgainst', 'goalsAgainstHT'],
        0.6,
        (conceded, concededHT) => concededHT > 0 && conceded > concededHT
    ),
    goalInBothHalves: wholeMatch(
        yesNo(BOTH_HALVES, 0.8, (scored, conceded, scoredHT, concededHT) => {
            const goalsHT = scoredHT + concededHT;
            return goalsHT > 0 && scored + conceded > goalsHT;
        })
    ),
    halvesWon: amount(
        'half',
        BOTH_HALVES,
        1,
        (scored, conceded, scoredHT, concededHT) =>
            (scoredHT > concededHT ? 1 : 0) + (scored - scoredHT > conceded - concededHT ? 1 : 0),
        { most: 2 }
    ),
    halfGoalSwing: wholeMatch(
        signed(BOTH_HALVES, 1, (scored, conceded, scoredHT, concededHT) => scored + conceded - 2 * (scoredHT + concededHT))
    ),
    firstHalfCornersFor: amount('corner', ['cornersForHT'], 3, (taken) => taken),
    firstHalfCornersAgainst: amount('corner', ['cornersAgainstHT'], 3, (conceded) => conceded),
    firstHalfTotalCorners: wholeMatch(
        amount('corner', ['cornersForHT', 'cornersAgainstHT'], 5, (taken, conceded) => taken + conceded)
    ),
};
