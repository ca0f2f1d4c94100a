import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNotice, IconAction, SearchField } from '@/components/common';
import { LeagueDirectory } from '@/components/leagues/LeagueDirectory';
import { NoLeaguesYet } from '@/components/leagues/NoLeaguesYet';
import { OverallProgress } from '@/components/sync';
import { useCountryGroups } from '@/hooks/useCountryGroups';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { refreshLeagues, selectIsOffline, selectListedLeagues } from '@/state/sync';
import { centredColumn, space, useAppTheme } from '@/styles';

const openLeague = (id: string): void => router.push(`/competition/${encodeURIComponent(id)}`);

function RefreshAction(): ReactElement | null {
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

function Progress(): ReactElement {
    return (
        <View style={styles.progress}>
            <OverallProgress />
        </View>
    );
}

const OPTIONS = { headerRight: () => <RefreshAction /> };

export function LeagueBrowser(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const hasLeagues = useAppSelector(selectListedLeagues).length > 0;
    const [search, setSearch] = useState('');
    const countries = useCountryGroups(search);

    const nothingFound = (
        <EmptyNotice icon="magnify-close" title={t('leagues.notFound.title')} message={t('leagues.notFound.message')} />
    );

    return (
        <>
            <Tabs.Screen options={OPTIONS} />
            {hasLeagues && (
                <View style={styles.search}>
                    <SearchField label={t('leagues.search')} value={search} onChange={setSearch} />
                </View>
            )}
            <LeagueDirectory
                search={search}
                countries={countries}
                onOpen={openLeague}
                onRefresh={() => void dispatch(refreshLeagues())}
                ListHeaderComponent={hasLeagues ? Progress : null}
                ListEmptyComponent={hasLeagues ? nothingFound : <NoLeaguesYet />}
            />
        </>
    );
}

const styles = StyleSheet.create({
    search: { ...centredColumn, paddingHorizontal: space.page, paddingTop: space.m, paddingBottom: space.xs },
    progress: { ...centredColumn, paddingHorizontal: space.page },
});
