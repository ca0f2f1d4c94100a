import { measuresOf, wholeMatch } from './define';

const { amount, signed } = measuresOf('shots');
const SHOTS = ['shotsFor', 'shotsAgainst'] as const;
const ON_TARGET = ['shotsOnTargetFor', 'shotsOnTargetAgainst'] as const;
const XG = ['xgFor', 'xgAgainst'] as const;
const IN_HUNDREDTHS = { scale: 100, whole: false };
const GOALS_IN_HUNDREDTHS = { ...IN_HUNDREDTHS, unit: 'goal' } as const;

export const SHOT_MEASURES = {
    shotsFor: amount('shot', ['shotsFor'], 14, (taken) => taken),
    shotsAgainst: amount('shot', ['shotsAgainst'], 14, (faced) => faced),
    totalShots: wholeMatch(amount('shot', SHOTS, 26, (taken, faced) => taken + faced)),
    shotDifference: signed(SHOTS, 4, (taken, faced) => taken - faced),
    shotsOnTargetFor: amount('shotOnTarget', ['shotsOnTargetFor'], 5, (taken) => taken),
    shotsOnTargetAgainst: amount('shotOnTarget', ['shotsOnTargetAgainst'], 5, (faced) => faced),
    totalShotsOnTarget: wholeMatch(amount('shotOnTarget', ON_TARGET, 9, (taken, faced) => taken + faced)),
    shotsOnTargetDifference: signed(ON_TARGET, 2, (taken, faced) => taken - faced),
    xgFor: amount('xg', ['xgFor'], 1.6, (ours) => ours, IN_HUNDREDTHS),
    xgAgainst: amount('xg', ['xgAgainst'], 1.6, (theirs) => theirs, IN_HUNDREDTHS),
    totalXg: wholeMatch(amount('xg', XG, 3, (ours, theirs) => ours + theirs, IN_HUNDREDTHS)),
    xgDifference: signed(XG, 0.5, (ours, theirs) => ours - theirs, IN_HUNDREDTHS),
    goalsAboveXg: signed(['goalsFor', 'xgFor'], 0.3, (scored, expected) => 100 * scored - expected, GOALS_IN_HUNDREDTHS),
    goalsBelowXg: signed(['goalsFor', 'xgFor'], 0.3, (scored, expected) => expected - 100 * scored, GOALS_IN_HUNDREDTHS),
};
