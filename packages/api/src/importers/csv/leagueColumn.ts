import { INTERNATIONAL } from '@football-filter/shared';
import { type CatalogueLeague, countryNamed } from '../../catalogue';
import { memoize } from '../../utils/memoize';
import type { BatchBuilder } from '../BatchBuilder';
import { quoted, UnreadableLine } from '../errors';
import { ambiguousLeague, chosenLeague, competitionTitled, leagueOfFile, leaguesTitled, unknownLeague } from '../fields/leagues';
import { readName } from '../fields/names';
import type { Row } from './table';

/** `Brazil Serie A`, from two columns. The country is left off where the league's name is enough and does not contradict it. */
function fullTitle(country: string, league: string): string {
    const [only, ...others] = leaguesTitled(league);
    const isEnough = only && others.length === 0 && [INTERNATIONAL, countryNamed(country)].includes(only.countryCode);
    return league === '' || isEnough ? league : `${country} ${league}`.trim();
}

/** Tells each row's league. In a file of several leagues, one that cannot be placed costs only its own rows. */
export function leagueFinder(
    rows: Row[],
    builder: BatchBuilder,
    countryOf = (row: Row) => row.get('country')
): (row: Row) => CatalogueLeague {
    const titlesIn = memoize((country) => memoize((league) => fullTitle(country, league)));
    const titles = new Set(rows.map((row) => titlesIn(countryOf(row))(row.get('league'))).filter(Boolean));

    function outsideCatalogue(country: string, name: string, title: string): CatalogueLeague {
        const countryCode = countryNamed(country);
        const competition = countryCode ? { name: readName(name, 'league'), countryCode } : competitionTitled(title);
        const chosen = titles.size === 1 ? chosenLeague(builder) : undefined;
        const league = chosen ?? builder.leagueWithId(name) ?? (competition && builder.leagueNamed(competition));
        if (league) return league;
        if (titles.size === 1) throw unknownLeague(title, builder.context.path);
        throw new UnreadableLine(`the league ${quoted(title)} is unknown; a column "country" would let it be added`);
    }

    function find(country: string, name: string): CatalogueLeague {
        const title = titlesIn(country)(name);
        if (title === '' && titles.size > 0) throw new UnreadableLine('the league is missing');
        const candidates = leaguesTitled(title);
        if (title !== '' && candidates.length === 0) return outsideCatalogue(country, name, title);
        if (titles.size <= 1) return leagueOfFile(title, builder);

        const league = candidates.length === 1 ? candidates[0] : candidates.find(({ id }) => id === chosenLeague(builder)?.id);
        if (!league) throw ambiguousLeague(title, candidates);
        return league;
    }

    const leaguesIn = memoize((country) => memoize((name) => find(country, name)));
    return (row) => leaguesIn(countryOf(row))(row.get('league'));
}
