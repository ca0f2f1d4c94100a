import { Stack } from 'expo-router';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { useLivePolling } from '@/hooks/useLivePolling';
import { useAppSelector } from '@/state/hooks';
import { selectRegion } from '@/state/preferences/preferencesSlice';
import { EmptyNotice, IconAction } from '../common';
import { FixtureRow } from './FixtureRow';
import { DayHeading, LeagueHeading } from './ListHeadings';
import { resultItems, type ResultItem } from './resultItems';
import { RunList } from './RunList';
import { RunSummary } from './RunSummary';
import { useEditFilter } from './useEditFilter';
import { useNewerData, type HeldRun } from './useHeldRun';

export function ResultsList({ run }: { run: HeldRun }): ReactElement {
    const { t } = useTranslation();
    const { country: countryName } = useFormats();
    const region = useAppSelector(selectRegion);
    const { filter, index, at } = run;

    const outcome = useMemo(() => index.run(filter, at), [index, filter, at]);
    const items = useMemo(() => {
        const leagues = index.leagues.map(({ league }) => league);
        return resultItems(outcome.matches, leagues, { region, countryName });
    }, [index, outcome, region, countryName]);
    const update = useNewerData(run, items.length === 0);
    const editFilter = useEditFilter(filter);
    useLivePolling(outcome.matches);

    const renderItem = useCallback(
        ({ item }: { item: ResultItem }) =>
            item.type === 'league' ? (
                <LeagueHeading name={item.name} country={item.country} count={item.count} />
            ) : (
                <>
                    <DayHeading match={item.match} previous={item.previous} />
                    <FixtureRow run={run} match={item.match} />
                </>
            ),
        [run]
    );

    return (
        <>
            <Stack.Screen
                options={{
                    title: filter.name || t('results.title'),
                    headerRight: ({ tintColor }) => (
                        <IconAction
                            icon="pencil-outline"
                            label={t('results.edit')}
                            color={tintColor as string}
                            onPress={editFilter}
                        />
                    ),
                }}
            />
            <RunList
                testID="results"
                data={items}
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                renderItem={renderItem}
                onUpdate={update}
                ListHeaderComponent={<RunSummary run={run} outcome={outcome} />}
                ListEmptyComponent={
                    <EmptyNotice
                        icon={outcome.candidateCount > 0 ? 'filter-remove-outline' : 'calendar-blank-outline'}
                        title={t('results.empty.title')}
                        message={t(outcome.candidateCount > 0 ? 'results.empty.tooStrict' : 'results.empty.noFixtures')}
                        action={{ label: t('results.edit'), onPress: editFilter }}
                    />
                }
            />
        </>
    );
}
