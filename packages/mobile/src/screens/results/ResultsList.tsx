import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, FoundList, SearchField, useIsCramped } from '@/components/common';
import { DayHeading } from '@/components/runs/DayHeading';
import { FixtureRow } from '@/components/runs/FixtureRow';
import { HEADS_ITEM, keyOfItem, STICKY_HEADS, typeOfItem } from '@/components/runs/listItems';
import { useFirstRows, useListPadding } from '@/components/runs/listMetrics';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { useRowContext } from '@/components/runs/useRowContext';
import { space } from '@/styles';
import type { ResultItem } from './arrangement';
import { DayChips } from './DayChips';
import { LeagueHeading } from './LeagueHeading';
import { NoResults } from './NoResults';
import { ResultsHeader } from './ResultsHeader';
import { ResultsRefresher } from './ResultsRefresher';
import { RunSummary } from './RunSummary';
import { SortBar } from './SortBar';
import { useEditAction } from './useEditAction';
import { useNewFixtures } from './useNewFixtures';
import { useRefresh } from './useRefresh';
import { useResultsView } from './useResultsView';

/** At their lowest, and a heading and a fixture on average. */
const CONTROLS_HEIGHT = 190;
const ROW_HEIGHT = 50;

export const ResultsList = memo(function ResultsList({ run }: { run: FrozenRun }): ReactElement {
    const { t } = useTranslation();
    const { filter, index, at } = run;
    const padding = useListPadding();
    const firstRows = useFirstRows(CONTROLS_HEIGHT, ROW_HEIGHT);
    const cramped = useIsCramped();
    const edit = useEditAction(filter);
    const refresh = useRefresh();

    const outcome = useMemo(() => index.run(filter, at), [index, filter, at]);
    const newIds = useNewFixtures(run, outcome);
    const newCount = useMemo(() => newIds.size && outcome.matches.filter(({ id }) => newIds.has(id)).length, [newIds, outcome]);
    const view = useResultsView(run, outcome);
    const { day, days, search, sort, folded, items, shown, change } = view;
    const data = useMemo(() => (items.length > 0 ? [HEADS_ITEM, ...items] : []), [items]);
    const context = useRowContext(run, {
        kind: 'results',
        shown,
        withDay: day === null && sort.by !== 'time',
        withLeague: sort.by !== 'league',
        sortedBy: sort.by === 'value' ? sort.position : undefined,
    });

    function toggleLeague(leagueId: string): void {
        change({ folded: new Set(folded.has(leagueId) ? [...folded].filter((id) => id !== leagueId) : [...folded, leagueId]) });
    }

    function renderItem({ item }: { item: ResultItem | typeof HEADS_ITEM }): ReactElement {
        if (item.type === 'match') return <FixtureRow match={item.match} context={context} isNew={newIds.has(item.key)} />;
        if (item.type === 'league') return <LeagueHeading item={item} context={context} onToggle={toggleLeague} />;
        if (item.type === 'day') return <DayHeading day={item.day} count={item.count} />;
        return <SortBar criteria={filter.criteria} layout={context.layout} view={view} />;
    }

    const hasMatches = outcome.matches.length > 0;
    const controls = (
        <View style={styles.controls}>
            <RunSummary run={run} outcome={outcome} newCount={newCount} />
            <View style={styles.tools}>
                {hasMatches && (
                    <View onFocus={view.prepareSearch} style={styles.search}>
                        <SearchField label={t('results.search')} value={search} onChange={(text) => change({ search: text })} />
                    </View>
                )}
                <ActionButton
                    mode="tonal"
                    icon={cramped ? undefined : 'history'}
                    label={t('lookBack.title')}
                    onPress={() => router.navigate('/look-back')}
                />
            </View>
            {hasMatches && <DayChips days={days} day={day} at={at} change={change} />}
        </View>
    );

    return (
        <>
            <ResultsHeader run={run} shown={shown} edit={edit} onRefresh={refresh.onRefresh} />
            <FoundList
                testID="results"
                search={JSON.stringify([day, search, sort])}
                data={data}
                firstRows={firstRows}
                keyExtractor={keyOfItem}
                getItemType={typeOfItem}
                renderItem={renderItem}
                stickyHeaderIndices={STICKY_HEADS}
                contentContainerStyle={padding}
                ListHeaderComponent={controls}
                ListEmptyComponent={<NoResults run={run} outcome={outcome} view={view} edit={edit} />}
                {...refresh}
            />
            <ResultsRefresher run={run} matches={outcome.matches} />
        </>
    );
});

const styles = StyleSheet.create({
    controls: { gap: space.xs, paddingHorizontal: space.page, paddingVertical: space.xs },
    tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
    search: { flexGrow: 1, flexBasis: 150 },
});
