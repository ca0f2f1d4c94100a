import { searchFixtures, type MatchSummary, type Search } from '@football-filter/shared';
import type { Formats } from '@/i18n/formats';
import { leagueSearchNames } from '@/i18n/leagueNames';

/** Gives a search by team, league, country or "A vs B". What it finds keeps its order. */
export function searchMatches<Item>(items: readonly Item[], matchOf: (item: Item) => MatchSummary, formats: Formats): Search<Item> {
    const leagueNames = new Map<string, string[]>();
    return searchFixtures(items, (item) => {
        const { home, away, leagueId: id, leagueName: name, countryCode } = matchOf(item);
        const others = leagueNames.get(id) ?? leagueSearchNames({ id, name, countryCode }, formats.country(countryCode));
        leagueNames.set(id, others);
        return { home, away, others };
    });
}
