import { INTERNATIONAL } from '@football-filter/shared';
import { type CatalogueLeague, countryNamed } from '../../catalogue';
import { memoize } from '../../utils/memoize';
import type { BatchBuilder } from '../BatchBuilder';
import { quoted, UnreadableLine } from '../errors';
import { ambiguousLeague, leagueOfFile, leaguesTitled, unknownLeague } from '../fields/leagues';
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
    builder: BatchBuilder,
    countryOf = (row: Row) => row.get('country')
): (row: Row) => CatalogueLeague {
    const titlesIn = memoize((country) => memoize((league) => fullTitle(country, league)));
    const titleOf = (row: Row): string => titlesIn(countryOf(row))(row.get('league'));
    const named = new Set(rows.map(titleOf).filter(Boolean));

    const leagueTitled = memoize((title) => {
        if (title === '' && named.size > 0) throw new UnreadableLine('the league is missing');
        const candidates = leaguesTitled(title);
        if (named.size === 1 && candidates.length === 0 && !builder.options.league) throw unknownLeague(title);
        if (named.size <= 1) return leagueOfFile(title, builder);
        if (candidates.length === 0) throw new UnreadableLine(`the league ${quoted(title)} is not in the catalogue`);
        const league = candidates.find(({ id }) => candidates.length === 1 || id === builder.options.league);
        if (!league) throw ambiguousLeague(title, candidates);
        return league;
    });
    return (row) => leagueTitled(titleOf(row));
}
