import type { StoredLeague } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MutedText, Panel, SectionHeading, StandingsTable } from '@/components/common';
import { space } from '@/styles';

export function LeagueStandings({ league, mostRows }: { league: StoredLeague; mostRows: number }): ReactElement {
    const { t } = useTranslation();
    const title = [t('leagueProfile.standings'), league.league.stage].filter(Boolean).join(' · ');
    const rows = league.standings
        .slice(0, mostRows)
        .map((standing, place) => ({ ...standing, team: league.teamNames[league.ranking[place]] }));
    return (
        <>
            <SectionHeading title={title} />
            <MutedText>{t(league.hasTable ? 'leagueProfile.computed' : 'common.noData')}</MutedText>
            {league.hasTable && (
                <Panel style={styles.table}>
                    <StandingsTable label={title} rows={rows} />
                </Panel>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    table: { paddingVertical: space.xs, paddingHorizontal: space.m },
});
