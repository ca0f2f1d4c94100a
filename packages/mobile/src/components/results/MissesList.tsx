import { searchFor, type MatchSummary } from '@football-filter/shared';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { centredColumn, space } from '@/styles';
import { EmptyNotice, FoundList, MutedText, ScreenTitle, SearchField } from '../common';
import { CriteriaKey } from './CriteriaKey';
import { FixtureRow } from './FixtureRow';
import { RowCaption } from './ListHeadings';
import { MissingLeaguesNote } from './MissingLeaguesNote';
import { RunUpkeep } from './RunUpkeep';
import type { HeldRun } from './useHeldRun';
import { useListPadding } from './useListPadding';
import { useRowReader } from './useRowReader';

interface FoundMissesProps {
    run: HeldRun;
    misses: MatchSummary[];
    search: string;
}

/** Memoised, so that a key press reaches the search field before the list follows. */
const FoundMisses = memo(function FoundMisses({ run, misses, search }: FoundMissesProps): ReactElement {
    const { t } = useTranslation();
    const { country, day } = useFormats();
    const padding = useListPadding();
    const reader = useRowReader(run);
    const isFound = searchFor(search);
    const found = misses.filter(({ home, away }) => isFound(home, away));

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
                    <EmptyNotice icon="magnify" title={t('results.misses.notFound')} message={t('results.misses.notFoundHint')} />
                )
            }
        />
    );
});

export function MissesList({ run }: { run: HeldRun }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const [typed, setTyped] = useState('');
    const search = useDeferredValue(typed);
    const misses = useMemo(() => run.index.misses(run.filter, run.at).map(({ match }) => match), [run]);

    return (
        <>
            <ScreenTitle title={t('results.misses.title', { total: formats.number(misses.length) })} />
            <View style={styles.search}>
                <SearchField label={t('results.misses.search')} value={typed} onChange={setTyped} />
            </View>
            <FoundMisses run={run} misses={misses} search={search} />
            <RunUpkeep run={run} matches={misses} />
        </>
    );
}

const styles = StyleSheet.create({
    search: { ...centredColumn, paddingHorizontal: space.page, paddingVertical: space.m },
    intro: { gap: space.m, paddingHorizontal: space.page, paddingBottom: space.s },
});
