import type { MeasureCategory } from '@football-filter/shared';

export const CATEGORY_ICONS: Record<MeasureCategory, string> = {
    goals: 'soccer',
    corners: 'flag-triangle',
    cards: 'cards',
    shots: 'target',
    firstHalf: 'circle-half-full',
    streak: 'trending-up',
    table: 'format-list-numbered',
};
