import { rankAmong, type ListedLeague, type Search } from '@football-filter/shared';
import { createSelector } from '@reduxjs/toolkit';
import { groupByCountry, groupInOrder, isOwnCountry, type CountryGroup } from '@/i18n/groupByCountry';
import { fameOf, leagueSearchNames } from '@/i18n/leagueNames';
import { selectFormats, selectRegion } from '../preferences/preferencesSlice';
import type { RootState } from '../store';
import { selectListedLeagues } from '../sync/selectors';

const selectGrouping = createSelector([selectRegion, selectFormats], (region, { country }) => ({ region, countryName: country }));

const selectCountries = createSelector([selectListedLeagues, selectGrouping], (leagues, grouping) =>
    groupByCountry(leagues, grouping)
);

const selectByCountry = createSelector([selectCountries], (countries) => countries.flatMap(({ leagues }) => leagues));

/** "My leagues": those pinned that the backend lists, by country and rank. */
export const selectPinnedLeagues = createSelector([selectByCountry, (state: RootState) => state.pins], (leagues, pins) => {
    const pinned = new Set(pins);
    return leagues.filter(({ id }) => pinned.has(id));
});

/** Each league's place in any list: the user's own country, then "My leagues", then the rest by country and rank. */
export const selectLeaguePlaces = createSelector(
    [selectByCountry, selectPinnedLeagues, selectRegion],
    (leagues, pinned, region): ReadonlyMap<string, number> => {
        const own = leagues.filter(({ countryCode }) => isOwnCountry(countryCode, region));
        return new Map([...new Set([...own, ...pinned, ...leagues])].map(({ id }, place) => [id, place]));
    }
);

/** Among equal matches, the user's own country comes first and then the best-known leagues. */
const selectLeagueSearch = createSelector([selectByCountry, selectGrouping], (leagues, grouping): Search<ListedLeague> => {
    let search: Search<ListedLeague> | undefined;
    const priorityOf = ({ id, countryCode }: ListedLeague): number =>
        isOwnCountry(countryCode, grouping.region) ? -1 : fameOf(id);
    const byPriority = (): ListedLeague[] =>
        leagues
            .map((league, place) => ({ league, place, priority: priorityOf(league) }))
            .sort((a, b) => a.priority - b.priority || a.place - b.place)
            .map(({ league }) => league);
    return (query) =>
        (search ??= rankAmong(byPriority(), (league) => leagueSearchNames(league, grouping.countryName(league.countryCode))))(
            query
        );
});

/** The listed leagues by country: all of them with the user's own first, or those that a query finds with the best first. */
export const selectCountryGroups = createSelector(
    [selectCountries, selectLeagueSearch, selectGrouping, (_state: RootState, query: string) => query.trim()],
    (countries, search, grouping, query): CountryGroup<ListedLeague>[] =>
        query ? groupInOrder(search(query), grouping) : countries
);

export const selectListedLeague = (state: RootState, leagueId: string): ListedLeague | undefined =>
    selectListedLeagues(state).find(({ id }) => id === leagueId);

/** The kick-off of the newest result in any listed league. */
export const selectNewestResult = createSelector(
    [selectListedLeagues],
    (leagues) => leagues.reduce((newest, { latestResult }) => Math.max(newest, latestResult ?? 0), 0) || null
);
