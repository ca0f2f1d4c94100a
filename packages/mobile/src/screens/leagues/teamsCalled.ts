import { rankAmong, type FootballIndex, type Search, type StoredLeague } from '@football-filter/shared';
import type { FoundTeam } from '@/components/leagues/TeamListRow';
import { fameOf } from '@/i18n/leagueNames';

type SpeltTeam = FoundTeam & { spellings: readonly string[] };

/** One letter is in most names. */
const LEAST_LETTERS = 2;
const MOST_FOUND = 20;
const NO_TEAMS: readonly FoundTeam[] = [];

/** Each team once, those of the best-known leagues first. Its league is the one where it hosts matches this season, if there is one. */
function everyTeam({ leagues }: FootballIndex): SpeltTeam[] {
    const byFame = leagues.map((stored) => ({ stored, fame: fameOf(stored.id) })).sort((a, b) => a.fame - b.fame);
    const teams = new Map<string, SpeltTeam>();
    const add = ({ league, teamIds, teamNames, teamSpellings }: StoredLeague, team: number): void => {
        const id = teamIds[team];
        if (!teams.has(id)) teams.set(id, { id, name: teamNames[team], league, spellings: teamSpellings[team] });
    };
    for (const { stored } of byFame) {
        if (stored.kind !== 'league') continue;
        for (let match = stored.matchCount - 1; match >= 0 && stored.inSeason(match); match--) add(stored, stored.home[match]);
    }
    for (const { stored } of byFame) stored.teamIds.forEach((_id, team) => add(stored, team));
    return [...teams.values()];
}

const searches = new WeakMap<FootballIndex, Search<SpeltTeam>>();

/** The best matches among all downloaded teams. */
export function teamsCalled(index: FootballIndex, query: string): readonly FoundTeam[] {
    if (query.length < LEAST_LETTERS) return NO_TEAMS;
    const search = searches.get(index) ?? rankAmong(everyTeam(index), ({ name, spellings }) => [name, ...spellings]);
    searches.set(index, search);
    return search(query).slice(0, MOST_FOUND);
}
