import { searchFixtures, type FootballIndex, type MatchSummary, type Search } from '@football-filter/shared';
import type { Formats } from '@/i18n/formats';
import { leagueSearchNames } from '@/i18n/leagueNames';

interface LeagueNames {
    own: string[];
    /** By a team's name. */
    teams: Map<string, string[]>;
}

/** Gives a search by team, league, country or "A vs B", in any known spelling. What it finds keeps its order. */
export function searchMatches<Item>(
    items: readonly Item[],
    matchOf: (item: Item) => MatchSummary,
    index: FootballIndex,
    formats: Formats
): Search<Item> {
    const leagues = new Map<string, LeagueNames>();
    function namesOfLeague({ leagueId: id, leagueName: name, countryCode }: MatchSummary): LeagueNames {
        const stored = index.findLeague(id);
        return {
            own: leagueSearchNames({ id, name, countryCode }, formats.country(countryCode)),
            teams: new Map(stored?.teamNames.map((team, at) => [team, [team, ...(stored.teamSpellings[at] ?? [])]])),
        };
    }

    return searchFixtures(items, (item) => {
        const match = matchOf(item);
        const names = leagues.get(match.leagueId) ?? namesOfLeague(match);
        leagues.set(match.leagueId, names);
        const spellingsOf = (team: string): string[] => names.teams.get(team) ?? [team];
        return { home: spellingsOf(match.home), away: spellingsOf(match.away), others: names.own };
    });
}
