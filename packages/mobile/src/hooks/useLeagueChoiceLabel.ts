import type { ListedLeague } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CountryGroup } from '@/i18n/groupByCountry';
import { useAppSelector } from '@/state/hooks';
import { selectCountryGroups } from '@/state/leagues';

const MOST_NAMES = 3;
const NO_COUNTRIES: CountryGroup<ListedLeague>[] = [];

interface Named {
    name: string;
    leagues: number;
}

/** A country whose leagues are all among them, and else each league with its country, since many share a name. */
function namesOf(countries: CountryGroup<ListedLeague>[], isAmong: (id: string) => boolean): Named[] {
    return countries.flatMap(({ name: country, leagues }) => {
        const among = leagues.filter(({ id }) => isAmong(id));
        if (among.length > 1 && among.length === leagues.length) return [{ name: country, leagues: among.length }];
        return among.map(({ name }) => ({ name: `${name} (${country})`, leagues: 1 }));
    });
}

const leaguesIn = (names: Named[]): number => names.reduce((sum, { leagues }) => sum + leagues, 0);

function listOf(t: TFunction, names: Named[], total: number): string {
    const shown = names.slice(0, names.length > MOST_NAMES ? MOST_NAMES - 1 : MOST_NAMES);
    const leagues = shown.map(({ name }) => name).join(', ');
    const count = total - leaguesIn(shown);
    return count > 0 ? t('filters.andMoreLeagues', { leagues, count }) : leagues;
}

function describeChoice(t: TFunction, countries: CountryGroup<ListedLeague>[], leagueIds: string[]): string {
    if (leagueIds.length === 0) return t('filters.allLeagues');
    const ids = new Set(leagueIds);
    const chosen = namesOf(countries, (id) => ids.has(id));
    const leftOut = namesOf(countries, (id) => !ids.has(id));
    if (chosen.length === 0 || (leftOut.length === 0 && chosen.length > MOST_NAMES))
        return t('filters.leagues', { count: ids.size });
    if (leftOut.length === 0 || chosen.length <= MOST_NAMES || leaguesIn(leftOut) >= ids.size) return listOf(t, chosen, ids.size);
    return t('filters.allBut', { league: listOf(t, leftOut, leaguesIn(leftOut)) });
}

/** "All leagues", "Spain, Premier League (Armenia)", "England, Italy and 9 more leagues" or "All but Scotland". */
export function useLeagueChoiceLabel(leagueIds: string[]): string {
    const { t } = useTranslation();
    const countries = useAppSelector((state) => (leagueIds.length > 0 ? selectCountryGroups(state, '') : NO_COUNTRIES));
    return useMemo(() => describeChoice(t, countries, leagueIds), [t, countries, leagueIds]);
}
