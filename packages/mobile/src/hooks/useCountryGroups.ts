import type { ListedLeague } from '@football-filter/shared';
import { useMemo } from 'react';
import { groupByCountry, type CountryGroup } from '@/i18n/groupByCountry';
import { useAppSelector } from '@/state/hooks';
import { selectRegion } from '@/state/preferences/preferencesSlice';
import { selectListedLeagues } from '@/state/sync';
import { useFormats } from './useFormats';

/** The listed leagues that a search finds, by country, with the user's own first. */
export function useCountryGroups(query = ''): CountryGroup<ListedLeague>[] {
    const leagues = useAppSelector(selectListedLeagues);
    const region = useAppSelector(selectRegion);
    const { country: countryName } = useFormats();
    return useMemo(() => groupByCountry(leagues, { region, countryName, query }), [leagues, region, countryName, query]);
}
