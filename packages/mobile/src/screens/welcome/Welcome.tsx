import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, Disclaimer } from '@/components/common';
import { LeagueDirectory } from '@/components/leagues/LeagueDirectory';
import { NoLeaguesYet } from '@/components/leagues/NoLeaguesYet';
import { ServerChoice } from '@/components/server/ServerChoice';
import { OverallProgress, SyncNotices } from '@/components/sync';
import { useCountryGroups } from '@/hooks/useCountryGroups';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectOutage, selectSyncStatus } from '@/state/sync';
import { finishWelcome } from '@/state/welcome/welcomeSlice';
import { centredColumn, space, useAppTheme } from '@/styles';
import { WelcomeHero } from './WelcomeHero';

function Introduction(): ReactElement {
    return (
        <>
            <WelcomeHero />
            <SyncNotices />
            <View style={styles.disclaimer}>
                <Disclaimer />
            </View>
        </>
    );
}

function ContinueButton(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const downloading = useAppSelector(selectSyncStatus) === 'downloading';
    const label = downloading ? t('sync.welcome.skip') : t('sync.welcome.continue');
    return <ActionButton label={label} onPress={() => void dispatch(finishWelcome())} />;
}

/** The first run. Nobody has to wait here: the downloads go on behind every other screen. */
export function Welcome(): ReactElement {
    const { colors } = useAppTheme();
    const { top, bottom } = useSafeAreaInsets();
    const countries = useCountryGroups();
    const serverFails = useAppSelector(selectOutage) !== null;
    return (
        <>
            <View style={{ height: top, backgroundColor: colors.header }} />
            <LeagueDirectory countries={countries} ListHeaderComponent={Introduction} ListEmptyComponent={NoLeaguesYet} />
            <View
                style={[
                    styles.footer,
                    { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: bottom },
                ]}
            >
                <View style={styles.actions}>
                    {serverFails ? <ServerChoice /> : <OverallProgress />}
                    <ContinueButton />
                </View>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    disclaimer: { ...centredColumn, paddingHorizontal: space.page, paddingTop: space.s, marginBottom: -space.s },
    footer: { borderTopWidth: 1 },
    actions: { ...centredColumn, gap: space.m, paddingHorizontal: space.page, paddingTop: space.s, paddingBottom: space.m },
});
