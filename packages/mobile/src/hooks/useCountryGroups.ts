import type { ListedLeague } from '@football-filter/shared';
import type { CountryGroup } from '@/i18n/groupByCountry';
import { useAppSelector } from '@/state/hooks';
import { selectCountryGroups } from '@/state/leagues';

/** The listed leagues by country: all with the user's own first, or those that a search finds with the best match first. */
export function useCountryGroups(query = ''): CountryGroup<ListedLeague>[] {
    return useAppSelector((state) => selectCountryGroups(state, query));
}
