import { INTERNATIONAL } from '@football-filter/shared';
import { type CatalogueLeague, countryNamed } from '../../catalogue';
import { quoted, UnreadableLine } from '../errors';
import { ambiguousLeague, leagueOfFile, leaguesTitled } from '../fields/leagues';
import type { Reading } from '../Reading';
import type { Row } from './table';

/** `Brazil Serie A`, from two columns. The country is left off where the league's name is enough and does not contradict it. */
function fullTitle(country: string, league: string): string {
    const [only, ...others] = leaguesTitled(league);
    const isEnough = only && others.length === 0 && [INTERNATIONAL, countryNamed(country)].includes(only.countryCode);
    return league === '' || isEnough ? league : `${country} ${league}`.trim();
}

/** Tells each row's league. In a file of several leagues, one that the catalogue lacks costs only its own rows. */
export function leagueFinder(
    rows: Row[],
    reading: Reading,
    countryOf = (row: Row) => row.get('country')
): (row: Row) => CatalogueLeague {
    const titles = new Map<string, string>();
    function titleOf(row: Row): string {
        const key = `${countryOf(row)}\n${row.get('league')}`;
        const title = titles.get(key) ?? fullTitle(countryOf(row), row.get('league'));
        titles.set(key, title);
        return title;
    }

    const named = new Set(rows.map(titleOf).filter(Boolean));
    function find(title: string): CatalogueLeague | undefined {
        if (title === '' && named.size > 0) return undefined;
        if (named.size <= 1) return leagueOfFile(title, reading);
        const candidates = leaguesTitled(title);
        if (candidates.length <= 1) return candidates[0];
        const chosen = candidates.find((league) => league.id === reading.options.league);
        if (!chosen) throw ambiguousLeague(title, candidates);
        return chosen;
    }

    const found = new Map<string, CatalogueLeague | undefined>();
    return (row) => {
        const title = titleOf(row);
        if (!found.has(title)) found.set(title, find(title));
        const league = found.get(title);
        if (league) return league;
        throw new UnreadableLine(title === '' ? 'the league is missing' : `the league ${quoted(title)} is not in the catalogue`);
    };
}
