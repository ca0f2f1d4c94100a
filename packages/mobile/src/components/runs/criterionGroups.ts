import { modeOf, type Criterion } from '@football-filter/shared';

const QUANTITY_FIELDS = ['measureKey', 'perMatchComparator', 'perMatchValue'] as const;

function mirrors(home: Criterion, away: Criterion): boolean {
    const sameQuantity = modeOf(home) === modeOf(away) && QUANTITY_FIELDS.every((field) => home[field] === away[field]);
    return home.subject === 'home' && away.subject === 'away' && sameQuantity;
}

/**
 * The positions of the criteria, in their order, with each two that ask the same quantity of either team put together,
 * the home team's first. Such a pair shares a column in a list, and stands side by side in a proof.
 */
export function groupCriteria(criteria: readonly Criterion[]): number[][] {
    const groups: number[][] = [];
    criteria.forEach((criterion, position) => {
        const isAlone = (group: number[]): boolean => group.length === 1;
        const ofHome = groups.find((group) => isAlone(group) && mirrors(criteria[group[0]], criterion));
        const ofAway = groups.find((group) => isAlone(group) && mirrors(criterion, criteria[group[0]]));
        if (ofHome) ofHome.push(position);
        else if (ofAway) ofAway.unshift(position);
        else groups.push([position]);
    });
    return groups;
}
