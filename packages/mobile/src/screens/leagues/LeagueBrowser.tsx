import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNotice, IconAction, SearchField } from '@/components/common';
import { LeagueDirectory } from '@/components/leagues/LeagueDirectory';
import { NoLeaguesYet } from '@/components/leagues/NoLeaguesYet';
import { useCountryGroups } from '@/hooks/useCountryGroups';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectPinnedLeagues } from '@/state/leagues';
import { refreshLeagues, selectIsOffline, selectListedLeagues } from '@/state/sync';
import { centredColumn, space, useAppTheme } from '@/styles';
import { SyncSummary } from './SyncSummary';
import { teamsCalled } from './teamsCalled';

export function RefreshAction(): ReactElement | null {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const dispatch = useAppDispatch();
    if (useAppSelector(selectIsOffline)) return null;
    return (
        <IconAction
            icon="refresh"
            label={t('leagues.refresh')}
            color={colors.onHeader}
            onPress={() => void dispatch(refreshLeagues())}
        />
    );
}

export function LeagueBrowser(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const hasLeagues = useAppSelector(selectListedLeagues).length > 0;
    const { football } = useServices();
    const [typed, setTyped] = useState('');
    const search = typed.trim();
    // There are twenty times as many teams as leagues, so they follow a moment later.
    const teamSearch = useDeferredValue(search);
    const countries = useCountryGroups(search);
    const pinned = useAppSelector(selectPinnedLeagues);
    const teams = useMemo(() => teamsCalled(football.announced(), teamSearch), [football, teamSearch]);
    const browsing = useMemo(() => ({ search, pinned, teams }), [search, pinned, teams]);

    const nothingFound =
        teamSearch !== search ? null : (
            <EmptyNotice icon="magnify-close" title={t('leagues.notFound.nothing')} message={t('leagues.notFound.message')} />
        );

    return (
        <>
            {hasLeagues && (
                <View style={styles.search}>
                    <SearchField label={t('leagues.searchAll')} value={typed} onChange={setTyped} />
                </View>
            )}
            <LeagueDirectory
                countries={countries}
                browsing={browsing}
                onRefresh={() => void dispatch(refreshLeagues())}
                ListHeaderComponent={hasLeagues && !search ? SyncSummary : null}
                ListEmptyComponent={hasLeagues ? nothingFound : <NoLeaguesYet />}
            />
        </>
    );
}

const styles = StyleSheet.create({
    search: { ...centredColumn, paddingHorizontal: space.page, paddingTop: space.m, paddingBottom: space.xs },
});
