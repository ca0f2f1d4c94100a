import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice, LongList, ScreenTitle } from '@/components/common';
import { ResultsRefresher } from '@/components/runs/ResultsRefresher';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { useFormats } from '@/hooks/useFormats';
import { useAppSelector } from '@/state/hooks';
import { selectRegion } from '@/state/preferences/preferencesSlice';
import { FixtureRow } from './FixtureRow';
import { LeagueHeading, RowCaption } from './ListHeadings';
import { resultItems, type ResultItem } from './resultItems';
import { RunSummary } from './RunSummary';
import { useEditAction } from './useEditAction';
import { useListPadding } from './useListPadding';
import { useRowReader } from './useRowReader';
import { useValueColumn } from './useValueColumn';

export const ResultsList = memo(function ResultsList({ run }: { run: FrozenRun }): ReactElement {
    const { t } = useTranslation();
    const { country: countryName, day } = useFormats();
    const region = useAppSelector(selectRegion);
    const { filter, index, at } = run;
    const padding = useListPadding();
    const reader = useRowReader(run);
    const column = useValueColumn(filter.criteria);
    const edit = useEditAction(filter);

    const outcome = useMemo(() => index.run(filter, at), [index, filter, at]);
    const items = useMemo(() => {
        const leagues = index.leagues.map(({ league }) => league);
        return resultItems(outcome.matches, leagues, { region, countryName });
    }, [index, outcome, region, countryName]);

    const renderItem = useCallback(
        ({ item }: { item: ResultItem }) => {
            if (item.type === 'league') return <LeagueHeading name={item.name} country={item.country} count={item.count} />;
            const { match, previous } = item;
            const beginsDay = !previous || day(previous) !== day(match);
            return (
                <>
                    {beginsDay && <RowCaption text={day(match)} column={column} />}
                    <FixtureRow match={match} reader={reader} inColumn={column !== null} />
                </>
            );
        },
        [column, day, reader]
    );

    return (
        <>
            <ScreenTitle title={filter.name || t('results.title')} action={edit} />
            <LongList
                testID="results"
                data={items}
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                renderItem={renderItem}
                contentContainerStyle={padding}
                ListHeaderComponent={<RunSummary run={run} outcome={outcome} />}
                ListEmptyComponent={
                    <EmptyNotice
                        icon={outcome.candidateCount > 0 ? 'filter-remove-outline' : 'calendar-blank-outline'}
                        title={t('results.empty.title')}
                        message={t(outcome.candidateCount > 0 ? 'results.empty.tooStrict' : 'results.empty.noFixtures')}
                        action={edit}
                    />
                }
            />
            <ResultsRefresher run={run} matches={outcome.matches} />
        </>
    );
});
