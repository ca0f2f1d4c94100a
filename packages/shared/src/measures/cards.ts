import { measuresOf, wholeMatch } from './define';

const { amount, signed } = measuresOf('cards');
const CARDS = ['yellowCardsFor', 'redCardsFor', 'yellowCardsAgainst', 'redCardsAgainst'] as const;

const bookingPoints = (yellows: number, reds: number): number => 10 * yellows + 25 * reds;

export const CARD_MEASURES = {
    yellowCardsFor: amount('yellowCard', ['yellowCardsFor'], 2.5, (yellows) => yellows),
    yellowCardsAgainst: amount('yellowCard', ['yellowCardsAgainst'], 2.5, (yellows) => yellows),
    totalYellowCards: wholeMatch(
        amount('yellowCard', ['yellowCardsFor', 'yellowCardsAgainst'], 4.5, (ours, theirs) => ours + theirs)
    ),
    redCardsFor: amount('redCard', ['redCardsFor'], 0.2, (reds) => reds),
    redCardsAgainst: amount('redCard', ['redCardsAgainst'], 0.2, (reds) => reds),
    totalRedCards: wholeMatch(amount('redCard', ['redCardsFor', 'redCardsAgainst'], 0.4, (ours, theirs) => ours + theirs)),
    cardsFor: amount('card', ['yellowCardsFor', 'redCardsFor'], 2.5, (yellows, reds) => yellows + reds),
    cardsAgainst: amount('card', ['yellowCardsAgainst', 'redCardsAgainst'], 2.5, (yellows, reds) => yellows + reds),
    totalCards: wholeMatch(
        amount('card', CARDS, 4.5, (yellows, reds, theirYellows, theirReds) => yellows + reds + theirYellows + theirReds)
    ),
    cardDifference: signed(CARDS, 1, (yellows, reds, theirYellows, theirReds) => yellows + reds - theirYellows - theirReds),
    cardsEachTeam: wholeMatch(
        amount('card', CARDS, 2, (yellows, reds, theirYellows, theirReds) => Math.min(yellows + reds, theirYellows + theirReds))
    ),
    bookingPointsFor: amount('bookingPoint', ['yellowCardsFor', 'redCardsFor'], 25, bookingPoints),
    totalBookingPoints: wholeMatch(
        amount('bookingPoint', CARDS, 50, (yellows, reds, theirYellows, theirReds) =>
            bookingPoints(yellows + theirYellows, reds + theirReds)
        )
    ),
    foulsFor: amount('foul', ['foulsFor'], 13, (fouls) => fouls),
    foulsAgainst: amount('foul', ['foulsAgainst'], 13, (fouls) => fouls),
    totalFouls: wholeMatch(amount('foul', ['foulsFor', 'foulsAgainst'], 26, (ours, theirs) => ours + theirs)),
};
