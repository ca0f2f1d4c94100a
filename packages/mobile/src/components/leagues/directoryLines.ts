import type { ListedLeague } from '@football-filter/shared';
import { flagOf } from '@/i18n/countries';
import type { CountryGroup } from '@/i18n/groupByCountry';
import type { CardPlace } from './cardRow';
import type { FoundTeam } from './TeamListRow';

export type DirectoryLine = { id: string } & (
    | { type: 'heading'; title: string; flag?: string; own?: boolean }
    | ({ type: 'league'; league: ListedLeague; withCountry: boolean } & CardPlace)
    | ({ type: 'team'; team: FoundTeam } & CardPlace)
);

const placeIn = (rows: readonly unknown[], at: number): CardPlace => ({ first: at === 0, last: at === rows.length - 1 });

const leagueLines = (leagues: readonly ListedLeague[], section: string, withCountry: boolean): DirectoryLine[] =>
    leagues.map((league, at) => ({ type: 'league', id: `${section} ${league.id}`, league, withCountry, ...placeIn(leagues, at) }));

export const countryLines = (countries: readonly CountryGroup<ListedLeague>[]): DirectoryLine[] =>
    countries.flatMap(({ countryCode, name, own, leagues }): DirectoryLine[] => [
        { type: 'heading', id: countryCode, title: name, flag: flagOf(countryCode), own },
        ...leagueLines(leagues, countryCode, false),
    ]);

export const pinnedLines = (title: string, leagues: readonly ListedLeague[]): DirectoryLine[] =>
    leagues.length === 0 ? [] : [{ type: 'heading', id: 'pinned', title }, ...leagueLines(leagues, 'pinned', true)];

export function teamLines(title: string, teams: readonly FoundTeam[]): DirectoryLine[] {
    const rows = teams.map((team, at): DirectoryLine => ({ type: 'team', id: `team ${team.id}`, team, ...placeIn(teams, at) }));
    return teams.length === 0 ? [] : [{ type: 'heading', id: 'teams', title }, ...rows];
}
