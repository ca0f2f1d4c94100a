import type { League, MatchSummary } from '@football-filter/shared';
import { groupByCountry } from '@/i18n/groupByCountry';

export type ResultItem =
    | { type: 'league'; key: string; name: string; country: string; count: number }
    /** `previous` is the row above in the same league, so that a row can tell on screen whether it begins a day. */
    | { type: 'match'; key: string; match: MatchSummary; previous?: MatchSummary };

/** One flat list of headings and matches: own country first, then by country, league and kick-off. */
export function resultItems(
    matches: readonly MatchSummary[],
    leagues: readonly League[],
    grouping: Parameters<typeof groupByCountry>[1]
): ResultItem[] {
    const byLeague = new Map(leagues.map(({ id }) => [id, [] as MatchSummary[]]));
    matches.forEach((match) => byLeague.get(match.leagueId)?.push(match));
    const listed = leagues.filter(({ id }) => byLeague.get(id)?.length);

    return groupByCountry(listed, grouping).flatMap((country) =>
        country.leagues.flatMap(({ id, name }): ResultItem[] => {
            const own = byLeague.get(id) ?? [];
            return [
                { type: 'league', key: `league:${id}`, name, country: country.name, count: own.length },
                ...own.map((match, row): ResultItem => ({ type: 'match', key: match.id, match, previous: own[row - 1] })),
            ];
        })
    );
}
