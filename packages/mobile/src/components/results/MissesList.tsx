import { searchFor, type Miss } from '@football-filter/shared';
import { Stack } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { useLivePolling } from '@/hooks/useLivePolling';
import { centredColumn, space } from '@/styles';
import { EmptyNotice, MutedText, SearchField } from '../common';
import { CriteriaKey } from './CriteriaKey';
import { FixtureRow } from './FixtureRow';
import { MissingLeaguesNote } from './MissingLeaguesNote';
import { RunList } from './RunList';
import { useNewerData, type HeldRun } from './useHeldRun';

export function MissesList({ run }: { run: HeldRun }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const [typed, setTyped] = useState('');
    const query = useDeferredValue(typed);

    const misses = useMemo(() => run.index.misses(run.filter, run.at), [run]);
    const found = useMemo(() => {
        const isFound = searchFor(query);
        return misses.filter(({ match }) => isFound(match.home, match.away));
    }, [misses, query]);
    const update = useNewerData(run, misses.length === 0);
    useLivePolling(useMemo(() => misses.map(({ match }) => match), [misses]));

    const renderItem = useCallback(({ item }: { item: Miss }) => <FixtureRow run={run} match={item.match} />, [run]);

    return (
        <>
            <Stack.Screen options={{ title: t('results.misses.title', { total: formats.number(misses.length) }) }} />
            <View style={styles.search}>
                <SearchField label={t('results.misses.search')} value={typed} onChange={setTyped} />
            </View>
            <RunList
                // Each search starts at the top, with its nearest miss.
                key={query}
                data={found}
                keyExtractor={({ match }) => match.id}
                renderItem={renderItem}
                onUpdate={update}
                ListHeaderComponent={
                    <View style={styles.intro}>
                        <MissingLeaguesNote count={run.missingLeagues} />
                        {query === '' && <CriteriaKey criteria={run.filter.criteria} />}
                        {found.length > 0 && <MutedText>{t('results.misses.order')}</MutedText>}
                    </View>
                }
                ListEmptyComponent={
                    misses.length === 0 ? (
                        <EmptyNotice icon="check-all" title={t('results.misses.none')} />
                    ) : (
                        <EmptyNotice
                            icon="magnify"
                            title={t('results.misses.notFound')}
                            message={t('results.misses.notFoundHint')}
                        />
                    )
                }
            />
        </>
    );
}

const styles = StyleSheet.create({
    search: { ...centredColumn, paddingHorizontal: space.page, paddingVertical: space.m },
    intro: { gap: space.m, paddingHorizontal: space.page, paddingBottom: space.s },
});
