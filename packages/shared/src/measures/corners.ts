import { measuresOf, wholeMatch } from './define';
import { roundedQuotient } from './rounding';

const { amount, signed } = measuresOf('corners');
const CORNERS = ['cornersFor', 'cornersAgainst'] as const;

export const CORNER_MEASURES = {
    cornersFor: amount(['cornersFor'], 6, (taken) => taken),
    cornersAgainst: amount(['cornersAgainst'], 6, (conceded) => conceded),
    totalCorners: wholeMatch(amount(CORNERS, 10, (taken, conceded) => taken + conceded)),
    cornerDifference: signed(CORNERS, 2, (taken, conceded) => taken - conceded),
    cornerShare: amount(
        CORNERS,
        60,
        (taken, conceded) => (taken + conceded === 0 ? null : roundedQuotient(100 * taken, taken + conceded, 0)),
        { most: 100, percent: true }
    ),
    cornersEachTeam: wholeMatch(amount(CORNERS, 4, (taken, conceded) => Math.min(taken, conceded))),
    cornersEitherTeam: wholeMatch(amount(CORNERS, 7, (taken, conceded) => Math.max(taken, conceded))),
};
