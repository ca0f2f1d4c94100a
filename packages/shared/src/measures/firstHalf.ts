import { BOTH_HALVES, HALF_TIME, measuresOf, pointsFor, wholeMatch } from './define';

const { yesNo, amount, signed } = measuresOf('firstHalf');

export const FIRST_HALF_MEASURES = {
    firstHalfGoalsFor: amount(['goalsForHT'], 1, (scored) => scored),
    firstHalfGoalsAgainst: amount(['goalsAgainstHT'], 1, (conceded) => conceded),
    firstHalfTotalGoals: wholeMatch(amount(HALF_TIME, 1.5, (scored, conceded) => scored + conceded)),
    firstHalfGoalDifference: signed(HALF_TIME, 0.5, (scored, conceded) => scored - conceded),
    firstHalfBothScored: wholeMatch(yesNo(HALF_TIME, 0.4, (scored, conceded) => scored > 0 && conceded > 0)),
    ledAtHalfTime: yesNo(HALF_TIME, 0.6, (scored, conceded) => scored > conceded),
    levelAtHalfTime: wholeMatch(yesNo(HALF_TIME, 0.6, (scored, conceded) => scored === conceded)),
    trailedAtHalfTime: yesNo(HALF_TIME, 0.6, (scored, conceded) => scored < conceded),
    ledAndWon: yesNo(
        BOTH_HALVES,
        0.4,
        (scored, conceded, scoredEarly, concededEarly) => scoredEarly > concededEarly && scored > conceded
    ),
    comebackWin: yesNo(
        BOTH_HALVES,
        0.2,
        (scored, conceded, scoredEarly, concededEarly) => scoredEarly < concededEarly && scored > conceded
    ),
    pointsRecovered: amount(
        BOTH_HALVES,
        0.4,
        (scored, conceded, scoredEarly, concededEarly) => (scoredEarly < concededEarly ? pointsFor(scored, conceded) : 0),
        { most: 3 }
    ),
    pointsDropped: amount(
        BOTH_HALVES,
        0.4,
        (scored, conceded, scoredEarly, concededEarly) => (scoredEarly > concededEarly ? 3 - pointsFor(scored, conceded) : 0),
        { most: 3 }
    ),
    scoredBothHalves: yesNo(['goalsFor', 'goalsForHT'], 0.6, (scored, early) => early > 0 && scored > early),
    concededBothHalves: yesNo(['goalsAgainst', 'goalsAgainstHT'], 0.6, (conceded, early) => early > 0 && conceded > early),
    goalInBothHalves: wholeMatch(
        yesNo(BOTH_HALVES, 0.8, (scored, conceded, scoredEarly, concededEarly) => {
            const early = scoredEarly + concededEarly;
            return early > 0 && scored + conceded > early;
        })
    ),
    halvesWon: amount(
        BOTH_HALVES,
        1,
        (scored, conceded, scoredEarly, concededEarly) =>
            (scoredEarly > concededEarly ? 1 : 0) + (scored - scoredEarly > conceded - concededEarly ? 1 : 0),
        { most: 2 }
    ),
    halfGoalSwing: wholeMatch(
        signed(
            BOTH_HALVES,
            1,
            (scored, conceded, scoredEarly, concededEarly) => scored + conceded - 2 * (scoredEarly + concededEarly)
        )
    ),
    firstHalfCornersFor: amount(['cornersForHT'], 3, (taken) => taken),
    firstHalfCornersAgainst: amount(['cornersAgainstHT'], 3, (conceded) => conceded),
    firstHalfTotalCorners: wholeMatch(amount(['cornersForHT', 'cornersAgainstHT'], 5, (taken, conceded) => taken + conceded)),
};
