import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/state/hooks';
import { selectListedLeagues } from '@/state/sync';

/** "All leagues", "3 leagues", or the name of the only one that is chosen, or left out. */
export function useLeagueChoiceLabel(leagueIds: string[]): string {
    const { t } = useTranslation();
    const listed = useAppSelector(selectListedLeagues);
    if (leagueIds.length === 0) return t('filters.allLeagues');

    const only = leagueIds.length === 1 ? listed.find(({ id }) => id === leagueIds[0]) : undefined;
    if (only) return only.name;
    const chosen = new Set(leagueIds);
    const leftOut = listed.filter(({ id }) => !chosen.has(id));
    const isAllButOne = leftOut.length === 1 && chosen.size === listed.length - 1;
    return isAllButOne ? t('filters.allBut', { league: leftOut[0].name }) : t('filters.leagues', { count: chosen.size });
}
