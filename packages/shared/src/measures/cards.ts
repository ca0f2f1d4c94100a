import { measuresOf } from './define';

const { amount, signed } = measuresOf('cards');
const CARDS = ['yellowCardsFor', 'redCardsFor', 'yellowCardsAgainst', 'redCardsAgainst'] as const;

export const CARD_MEASURES = {
    yellowCardsFor: amount(['yellowCardsFor'], 2.5, (yellows) => yellows),
    yellowCardsAgainst: amount(['yellowCardsAgainst'], 2.5, (yellows) => yellows),
    totalYellowCards: amount(['yellowCardsFor', 'yellowCardsAgainst'], 4.5, (ours, theirs) => ours + theirs),
    redCardsFor: amount(['redCardsFor'], 0.2, (reds) => reds),
    redCardsAgainst: amount(['redCardsAgainst'], 0.2, (reds) => reds),
    totalRedCards: amount(['redCardsFor', 'redCardsAgainst'], 0.4, (ours, theirs) => ours + theirs),
    cardsFor: amount(['yellowCardsFor', 'redCardsFor'], 2.5, (yellows, reds) => yellows + reds),
    cardsAgainst: amount(['yellowCardsAgainst', 'redCardsAgainst'], 2.5, (yellows, reds) => yellows + reds),
    totalCards: amount(CARDS, 4.5, (yellows, reds, theirYellows, theirReds) => yellows + reds + theirYellows + theirReds),
    cardDifference: signed(CARDS, 1, (yellows, reds, theirYellows, theirReds) => yellows + reds - theirYellows - theirReds),
    cardsEachTeam: amount(CARDS, 2, (yellows, reds, theirYellows, theirReds) => Math.min(yellows + reds, theirYellows + theirReds)),
};
