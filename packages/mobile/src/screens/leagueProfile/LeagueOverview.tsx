import { firstBoardWithData, type StoredLeague } from '@football-filter/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineNote, lineColor, Text } from '@/components/common';
import { downloadProblem } from '@/components/leagues/downloadProblem';
import { LeagueFreshness } from '@/components/leagues/LeagueFreshness';
import { LinkRow, RowsPanel } from '@/components/matches/LinkRow';
import { useFootballIndex } from '@/hooks/useFootball';
import { useFormats } from '@/hooks/useFormats';
import { flagOf } from '@/i18n/countries';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { resyncLeague, selectLeagueDownload } from '@/state/sync';
import { space, useAppTheme } from '@/styles';
import { LeagueAverages } from './LeagueAverages';

/** The league's country and season, how fresh it is, its averages and the way to its leaders. */
export function LeagueOverview({ league }: { league: StoredLeague }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const formats = useFormats();
    const dispatch = useAppDispatch();
    const index = useFootballIndex();
    const { id, countryCode, season } = league.league;
    const problem = downloadProblem(
        t,
        formats,
        useAppSelector((state) => selectLeagueDownload(state, id))
    );

    const hasLeaders = index.leagueAverage(league, 'totalGoals') !== null || league.players.name.length > 0;
    const openLeaders = (): void => {
        const { board = 'teams', measure } = firstBoardWithData(index, id) ?? {};
        router.dismissTo({ pathname: '/leaders', params: { league: id, board, measure } });
    };

    return (
        <RowsPanel>
            <View style={[styles.facts, lineColor(colors.outlineVariant)]}>
                <View style={styles.origin}>
                    <Text variant="titleSmall">{`${flagOf(countryCode)} ${formats.country(countryCode)} · ${season}`}</Text>
                    <LeagueFreshness leagueId={id} />
                </View>
                <LeagueAverages league={league} />
                {problem && <InlineNote tone="warning" icon="cloud-alert-outline" message={problem} />}
            </View>
            {problem && <LinkRow title={t('common.retry')} onPress={() => void dispatch(resyncLeague(id))} />}
            {hasLeaders && <LinkRow title={t('leagueProfile.leaders')} onPress={openLeaders} />}
        </RowsPanel>
    );
}

const styles = StyleSheet.create({
    facts: { gap: space.m, padding: space.page, paddingVertical: space.m, borderBottomWidth: StyleSheet.hairlineWidth },
    origin: { gap: 2 },
});
