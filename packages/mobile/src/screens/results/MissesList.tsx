import { searchAmong, type MatchSummary } from '@football-filter/shared';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNotice, FoundList, MutedText, ScreenTitle, SearchField } from '@/components/common';
import { MissingLeaguesNote } from '@/components/runs/MissingLeaguesNote';
import { ResultsRefresher } from '@/components/runs/ResultsRefresher';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { useFormats } from '@/hooks/useFormats';
import { centredColumn, space } from '@/styles';
import { CriteriaKey } from './CriteriaKey';
import { FixtureRow } from './FixtureRow';
import { RowCaption } from './ListHeadings';
import { useListPadding } from './useListPadding';
import { useRowReader } from './useRowReader';

export function MissesList({ run }: { run: FrozenRun }): ReactElement {
    const { t } = useTranslation();
    const { country, day, number } = useFormats();
    const [search, setSearch] = useState('');
    const padding = useListPadding();
    const reader = useRowReader(run);

    const misses = useMemo(() => run.index.misses(run.filter, run.at).map(({ match }) => match), [run]);
    const find = useMemo(() => searchAmong(misses, ({ home, away }) => `${home} ${away}`), [misses]);
    const found = find(search);

    const renderItem = useCallback(
        ({ item }: { item: MatchSummary }) => (
            <>
                <RowCaption text={`${day(item)} · ${item.leagueName} · ${country(item.countryCode)}`} />
                <FixtureRow match={item} reader={reader} />
            </>
        ),
        [country, day, reader]
    );

    return (
        <>
            <ScreenTitle title={t('results.misses.title', { total: number(misses.length) })} />
            <View style={styles.search}>
                <SearchField label={t('results.misses.search')} value={search} onChange={setSearch} />
            </View>
            <FoundList
                search={search}
                data={found}
                keyExtractor={({ id }) => id}
                renderItem={renderItem}
                contentContainerStyle={padding}
                ListHeaderComponent={
                    <View style={styles.intro}>
                        <MissingLeaguesNote count={run.missingLeagues} />
                        {search === '' && <CriteriaKey criteria={run.filter.criteria} />}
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
            <ResultsRefresher run={run} matches={misses} />
        </>
    );
}

const styles = StyleSheet.create({
    search: { ...centredColumn, paddingHorizontal: space.page, paddingVertical: space.m },
    intro: { gap: space.m, paddingHorizontal: space.page, paddingBottom: space.s },
});
