import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/state/hooks';
import { selectListedLeagues } from '@/state/sync';

/** "All leagues", "3 leagues", or the name of the only one. */
export function useLeagueChoiceLabel(leagueIds: string[]): string {
    const { t } = useTranslation();
    const listed = useAppSelector(selectListedLeagues);
    if (leagueIds.length === 0) return t('filters.allLeagues');
    const only = leagueIds.length === 1 ? listed.find(({ id }) => id === leagueIds[0]) : undefined;
    return only?.name ?? t('filters.leagues', { count: leagueIds.length });
}
