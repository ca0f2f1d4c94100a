import type { StoredLeague } from '@football-filter/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { latestResults, nextFixtures } from '@/components/leagues/leagueMatches';
import { MatchList } from '@/components/matches/MatchList';
import { useNow } from '@/hooks/useNow';

const STEP = 20;
const MOST_LISTED = 5 * STEP;

export function LeagueFixtures({ league }: { league: StoredLeague }): ReactElement {
    const { t } = useTranslation();
    const now = useNow();
    const matches = useMemo(() => nextFixtures(league, now, MOST_LISTED), [league, now]);
    return <MatchList matches={matches} step={STEP} leagueId={league.id} empty={t('team.noFixtures')} />;
}

export function LeagueResults({ league }: { league: StoredLeague }): ReactElement {
    const { t } = useTranslation();
    const matches = useMemo(() => latestResults(league, MOST_LISTED), [league]);
    return <MatchList matches={matches} step={STEP} leagueId={league.id} empty={t('leagues.freshness.noResults')} />;
}
