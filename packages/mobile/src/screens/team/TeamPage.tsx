import type { FootballIndex, StoredLeague } from '@football-filter/shared';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, SectionHeading } from '@/components/common';
import { LeagueLink } from '@/components/leagues/LeagueLink';
import { NotOnPhone } from '@/components/leagues/NotOnPhone';
import { RowsPanel } from '@/components/matches/LinkRow';
import { MatchList } from '@/components/matches/MatchList';
import { AppHeader } from '@/components/shell/AppHeader';
import { useFootballIndex } from '@/hooks/useFootball';
import { useNow } from '@/hooks/useNow';
import { TeamAverages } from './TeamAverages';

const FIXTURES_STEP = 3;
const RESULTS_STEP = 5;

function TeamRecord({ index, teamId, league }: { index: FootballIndex; teamId: string; league: StoredLeague }): ReactElement {
    const { t } = useTranslation();
    const now = useNow();
    const { fixtures, results } = useMemo(() => index.teamMatches(teamId, now), [index, teamId, now]);
    const painted = useDeferredValue(true, false);
    const context = { teamId, leagueId: league.id };
    return (
        <>
            <RowsPanel>
                <LeagueLink {...league.league} />
            </RowsPanel>
            <SectionHeading title={t('team.fixtures')} />
            <MatchList matches={fixtures} step={FIXTURES_STEP} empty={t('team.noFixtures')} {...context} />
            <SectionHeading title={t('team.results')} />
            <MatchList matches={results} step={RESULTS_STEP} empty={t('leagues.freshness.noResults')} {...context} />
            {painted && <TeamAverages index={index} league={league} teamId={teamId} />}
        </>
    );
}

export function TeamPage({ id }: { id: string }): ReactElement {
    const { t } = useTranslation();
    const index = useFootballIndex();
    const team = useMemo(() => index.findTeam(id), [index, id]);
    const league = team && index.findLeague(team.leagueId);
    return (
        <>
            <AppHeader title={team?.name ?? t('leagueProfile.columns.team')} />
            <Page>
                {league ? <TeamRecord index={index} teamId={id} league={league} /> : <NotOnPhone title={t('team.notFound')} />}
            </Page>
        </>
    );
}
