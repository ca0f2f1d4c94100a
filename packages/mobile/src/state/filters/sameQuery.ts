import type { FilterQuery } from '@football-filter/shared';
import { shallowEqual } from 'react-redux';

export function sameQuery(a: FilterQuery, b: FilterQuery): boolean {
    return (
        a.daysAhead === b.daysAhead &&
        shallowEqual([...a.leagueIds].sort(), [...b.leagueIds].sort()) &&
        a.criteria.length === b.criteria.length &&
        a.criteria.every((criterion, position) => shallowEqual(criterion, b.criteria[position]))
    );
}
