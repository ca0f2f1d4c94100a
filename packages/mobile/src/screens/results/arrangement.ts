import type { Criterion, MatchSummary } from '@football-filter/shared';
import { compareKickoffs, splitByKey, withDayHeadings, type DayItem, type MatchItem } from '@/components/runs/listItems';

export interface ValueSort {
    by: 'value';
    /** The criterion's. */
    position: number;
    descending: boolean;
}

export type Sort = { by: 'league' | 'time' } | ValueSort;

export interface LeagueItem {
    type: 'league';
    key: string;
    /** Its first match, which names it. */
    match: MatchSummary;
    count: number;
    folded: boolean;
}

export type ResultItem = MatchItem | DayItem | LeagueItem;

/** A criterion sorts those first that pass it most clearly. */
export function sortByValue(criteria: readonly Criterion[], position: number): ValueSort {
    return { by: 'value', position, descending: criteria[position].comparator !== 'lte' };
}

/** What a tap on a column's name leads to: each of its criteria in turn, and then the same in reverse. */
export function nextColumnSort(criteria: readonly Criterion[], positions: number[], sort: Sort): ValueSort {
    const usual = positions.map((position) => sortByValue(criteria, position));
    const turns = [...usual, ...usual.map((each) => ({ ...each, descending: !each.descending }))];
    const current = turns.findIndex(
        ({ position, descending }) => sort.by === 'value' && sort.position === position && sort.descending === descending
    );
    return turns[(current + 1) % turns.length];
}

/** A run's matches with their leagues in the user's order. Within a league they stay by kick-off. */
export function inLeagueOrder(items: readonly MatchItem[], places: ReadonlyMap<string, number>): MatchItem[] {
    const placeOf = ([{ match }]: MatchItem[]): number => places.get(match.leagueId) ?? places.size;
    return splitByKey(items, ({ match }) => match.leagueId)
        .sort((a, b) => placeOf(a) - placeOf(b))
        .flat();
}

function withLeagueHeadings(items: readonly MatchItem[], folded: ReadonlySet<string>): ResultItem[] {
    return splitByKey(items, ({ match }) => match.leagueId).flatMap((section): ResultItem[] => {
        const [{ match }] = section;
        const isFolded = folded.has(match.leagueId);
        const heading: LeagueItem = {
            type: 'league',
            key: `league:${match.leagueId}`,
            match,
            count: section.length,
            folded: isFolded,
        };
        return isFolded ? [heading] : [heading, ...section];
    });
}

/** Takes matches in league order, and gives the rows of the list. Equal values go by kick-off. */
export function arrange(
    items: readonly MatchItem[],
    sort: Sort,
    folded: ReadonlySet<string>,
    valuesOf: (position: number) => Float64Array
): ResultItem[] {
    if (sort.by !== 'value') {
        return sort.by === 'league' ? withLeagueHeadings(items, folded) : withDayHeadings([...items].sort(compareKickoffs));
    }
    const values = valuesOf(sort.position);
    const direction = sort.descending ? -1 : 1;
    return [...items].sort((a, b) => direction * (values[a.row] - values[b.row]) || compareKickoffs(a, b));
}
