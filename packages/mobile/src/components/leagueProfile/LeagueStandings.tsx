import type { StoredLeague } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutedText, Panel, SectionHeading, StandingsTable } from '../common';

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
                <Panel>
                    <StandingsTable label={title} rows={rows} />
                </Panel>
            )}
        </>
    );
}
