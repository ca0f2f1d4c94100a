import type { CriterionValues, FilterRun, MatchSummary } from '@football-filter/shared';
import { useMemo, useState } from 'react';
import { searchMatches } from '@/components/matches/searchMatches';
import { toMatchItems } from '@/components/runs/listItems';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { useFormats } from '@/hooks/useFormats';
import { useAppSelector } from '@/state/hooks';
import { selectLeaguePlaces } from '@/state/leagues';
import { arrange, inLeagueOrder, type ResultItem, type Sort } from './arrangement';

/** How the user is looking at a run. None of it runs the filter again. */
export interface ViewChoices {
    /** A calendar day, or `null` for all. */
    day: number | null;
    search: string;
    sort: Sort;
    /** League ids. */
    folded: ReadonlySet<string>;
}

export interface DayCount {
    day: number;
    count: number;
}

export interface ResultsView extends ViewChoices {
    change(changes: Partial<ViewChoices>): void;
    /** Reads the names, which the first letter typed would otherwise wait for. */
    prepareSearch(): void;
    /** Every day that the run has a match on, with how many of them the search finds. */
    days: DayCount[];
    items: ResultItem[];
    shown: MatchSummary[];
}

const AT_FIRST: ViewChoices = { day: null, search: '', sort: { by: 'league' }, folded: new Set() };

function lazyValues({ index, filter, at }: FrozenRun): (position: number) => Float64Array {
    let values: CriterionValues[] | undefined;
    return (position) => (values ??= index.values(filter, at))[position].values;
}

export function useResultsView(run: FrozenRun, { matches }: FilterRun): ResultsView {
    const formats = useFormats();
    const places = useAppSelector(selectLeaguePlaces);
    const [choices, setChoices] = useState(AT_FIRST);
    const { search, sort, folded } = choices;

    const all = useMemo(() => inLeagueOrder(toMatchItems(matches, formats), places), [formats, matches, places]);
    const find = useMemo(() => searchMatches(all, ({ match }) => match, run.index, formats), [all, formats, run.index]);
    const found = useMemo(() => find(search), [find, search]);
    const valuesOf = useMemo(() => lazyValues(run), [run]);

    const days = useMemo(() => {
        const counts = new Map<number, number>();
        for (const item of all) counts.set(item.day, 0);
        for (const item of found) counts.set(item.day, (counts.get(item.day) ?? 0) + 1);
        return Array.from(counts, ([day, count]) => ({ day, count })).sort((a, b) => a.day - b.day);
    }, [all, found]);
    // A newer answer may have no match left on the chosen day.
    const day = days.some((each) => each.day === choices.day) ? choices.day : null;

    const items = useMemo(
        () => arrange(day === null ? found : found.filter((item) => item.day === day), sort, folded, valuesOf),
        [day, folded, found, sort, valuesOf]
    );
    const shown = useMemo(() => items.filter((item) => item.type === 'match').map(({ match }) => match), [items]);
    const [change] = useState(() => (changes: Partial<ViewChoices>) => setChoices((before) => ({ ...before, ...changes })));

    return { ...choices, day, change, prepareSearch: () => void find('a'), days, items, shown };
}
