import type { MatchSummary } from '@football-filter/shared';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNotice, FoundList, SearchField } from '@/components/common';
import { searchMatches } from '@/components/matches/searchMatches';
import { FixtureRow } from '@/components/runs/FixtureRow';
import { useFirstRows, useListPadding } from '@/components/runs/listMetrics';
import { AwaitingLeagues, lacksFixtures, LeagueGapsNote } from '@/components/runs/MissingLeaguesNote';
import { RunHeadline } from '@/components/runs/RunHeadline';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { useRowContext } from '@/components/runs/useRowContext';
import { AppHeader } from '@/components/shell/AppHeader';
import { useFormats } from '@/hooks/useFormats';
import { centredColumn, space } from '@/styles';
import { ResultsRefresher } from './ResultsRefresher';
import { useRefresh } from './useRefresh';

/** At their lowest. */
const CONTROLS_HEIGHT = 116;
const ROW_HEIGHT = 88;

const idOf = ({ id }: MatchSummary): string => id;

export const MissesList = memo(function MissesList({ run }: { run: FrozenRun }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const [search, setSearch] = useState('');
    const padding = useListPadding();
    const firstRows = useFirstRows(CONTROLS_HEIGHT, ROW_HEIGHT);
    const refresh = useRefresh();

    const misses = useMemo(() => run.index.misses(run.filter, run.at).map(({ match }) => match), [run]);
    const find = useMemo(() => searchMatches(misses, (match) => match, run.index, formats), [formats, misses, run.index]);
    const found = useMemo(() => find(search), [find, search]);
    const context = useRowContext(run, { kind: 'misses', shown: found, withDay: true, withLeague: true });
    const renderItem = useCallback(({ item }: { item: MatchSummary }) => <FixtureRow match={item} context={context} />, [context]);

    const intro = useMemo(
        () => (
            <View style={styles.intro}>
                <RunHeadline title={t('results.misses.order')} criteria={run.filter.criteria} />
                <LeagueGapsNote gaps={run.gaps} />
            </View>
        ),
        [run, t]
    );

    function nothing(): ReactElement {
        if (misses.length > 0) {
            return <EmptyNotice icon="magnify" title={t('results.notFound.title')} message={t('results.notFound.inResults')} />;
        }
        return lacksFixtures(run.gaps) ? <AwaitingLeagues /> : <EmptyNotice icon="check-all" title={t('results.misses.none')} />;
    }

    return (
        <>
            <AppHeader title={t('results.misses.title', { total: formats.number(misses.length) })} />
            <View onFocus={() => void find('a')} style={styles.search}>
                <SearchField label={t('results.search')} value={search} onChange={setSearch} />
            </View>
            <FoundList
                firstRows={firstRows}
                search={search}
                data={found}
                keyExtractor={idOf}
                renderItem={renderItem}
                contentContainerStyle={padding}
                ListHeaderComponent={found.length > 0 ? intro : null}
                ListEmptyComponent={nothing()}
                {...refresh}
            />
            <ResultsRefresher run={run} matches={misses} />
        </>
    );
});

const styles = StyleSheet.create({
    search: { ...centredColumn, paddingHorizontal: space.page, paddingTop: space.m, paddingBottom: space.xs },
    intro: { gap: space.xs, paddingHorizontal: space.page, paddingBottom: space.xs },
});
