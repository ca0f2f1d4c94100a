import { INTERNATIONAL, type TieBreak } from '@football-filter/shared';
import type { CatalogueLeague } from './types';

type SeasonKind = CatalogueLeague['seasonKind'];

export const GD: TieBreak = 'goalDifference';
export const H2H: TieBreak = 'headToHead';
export const GD_H2H: TieBreak = 'goalDifferenceThenHeadToHead';
export const WINS: TieBreak = 'wins';

/** An id starts with its country's ISO code, but for these. */
const COUNTRY_OF_PREFIX: Record<string, string> = {
    eng: 'GB-ENG',
    nir: 'GB-NIR',
    sco: 'GB-SCT',
    wal: 'GB-WLS',
    kos: 'XK',
    int: INTERNATIONAL,
    caf: INTERNATIONAL,
    concacaf: INTERNATIONAL,
    copa: INTERNATIONAL,
    uefa: INTERNATIONAL,
};

export function idPrefixOf(countryCode: string): string {
    const prefix = Object.keys(COUNTRY_OF_PREFIX).find((each) => COUNTRY_OF_PREFIX[each] === countryCode);
    return prefix ?? countryCode.toLowerCase();
}

/** `knownAs` needs no country in front: `English Premier League` is found without it. */
export function league(
    id: string,
    name: string,
    timeZone: string,
    seasonKind: SeasonKind,
    tieBreak: TieBreak,
    ...knownAs: string[]
): CatalogueLeague {
    const [prefix, suffix] = id.split('.');
    return {
        id,
        name,
        countryCode: COUNTRY_OF_PREFIX[prefix] ?? prefix.toUpperCase(),
        timeZone,
        kind: 'league',
        category: 'men',
        tier: parseInt(suffix) || null,
        seasonKind,
        tieBreak,
        knownAs,
    };
}

export function cup(id: string, name: string, timeZone: string, seasonKind: SeasonKind, ...knownAs: string[]): CatalogueLeague {
    return { ...league(id, name, timeZone, seasonKind, GD, ...knownAs), kind: 'cup' };
}
