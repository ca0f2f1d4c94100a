import { measuresOf, wholeMatch } from './define';

const { amount, signed } = measuresOf('shots');
const SHOTS = ['shotsFor', 'shotsAgainst'] as const;
const ON_TARGET = ['shotsOnTargetFor', 'shotsOnTargetAgainst'] as const;
const XG = ['xgFor', 'xgAgainst'] as const;
const IN_HUNDREDTHS = { scale: 100, whole: false };

export const SHOT_MEASURES = {
    shotsFor: amount(['shotsFor'], 14, (taken) => taken),
    shotsAgainst: amount(['shotsAgainst'], 14, (faced) => faced),
    totalShots: wholeMatch(amount(SHOTS, 26, (taken, faced) => taken + faced)),
    shotDifference: signed(SHOTS, 4, (taken, faced) => taken - faced),
    shotsOnTargetFor: amount(['shotsOnTargetFor'], 5, (taken) => taken),
    shotsOnTargetAgainst: amount(['shotsOnTargetAgainst'], 5, (faced) => faced),
    totalShotsOnTarget: wholeMatch(amount(ON_TARGET, 9, (taken, faced) => taken + faced)),
    shotsOnTargetDifference: signed(ON_TARGET, 2, (taken, faced) => taken - faced),
    xgFor: amount(['xgFor'], 1.6, (ours) => ours, IN_HUNDREDTHS),
    xgAgainst: amount(['xgAgainst'], 1.6, (theirs) => theirs, IN_HUNDREDTHS),
    totalXg: wholeMatch(amount(XG, 3, (ours, theirs) => ours + theirs, IN_HUNDREDTHS)),
    xgDifference: signed(XG, 0.5, (ours, theirs) => ours - theirs, IN_HUNDREDTHS),
    goalsAboveXg: signed(['goalsFor', 'xgFor'], 0.3, (scored, expected) => 100 * scored - expected, IN_HUNDREDTHS),
    goalsBelowXg: signed(['goalsFor', 'xgFor'], 0.3, (scored, expected) => expected - 100 * scored, IN_HUNDREDTHS),
};
