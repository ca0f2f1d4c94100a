import { measuresOf, wholeMatch } from './define';
import { roundedQuotient } from './rounding';

const { amount, signed } = measuresOf('corners');
const CORNERS = ['cornersFor', 'cornersAgainst'] as const;

export const CORNER_MEASURES = {
    cornersFor: amount('corner', ['cornersFor'], 6, (taken) => taken),
    cornersAgainst: amount('corner', ['cornersAgainst'], 6, (conceded) => conceded),
    totalCorners: wholeMatch(amount('corner', CORNERS, 10, (taken, conceded) => taken + conceded)),
    cornerDifference: signed(CORNERS, 2, (taken, conceded) => taken - conceded),
    cornerShare: amount(
        'percent',
        CORNERS,
        60,
        (taken, conceded) => (taken + conceded === 0 ? null : roundedQuotient(100 * taken, taken + conceded, 0)),
        { most: 100 }
    ),
    cornersEachTeam: wholeMatch(amount('corner', CORNERS, 4, (taken, conceded) => Math.min(taken, conceded))),
    cornersEitherTeam: wholeMatch(amount('corner', CORNERS, 7, (taken, conceded) => Math.max(taken, conceded))),
};
