import { INTERNATIONAL } from '@football-filter/shared';
import type { CatalogueLeague, TieBreak } from './types';

type SeasonKind = CatalogueLeague['seasonKind'];

export const GD: TieBreak = 'goalDifference';
export const H2H: TieBreak = 'headToHead';
export const GD_H2H: TieBreak = 'goalDifferenceThenHeadToHead';

/** An id starts with its country's ISO code, but for these. */
const ID_PREFIXES: Record<string, string> = {
    eng: 'GB-ENG',
    nir: 'GB-NIR',
    sco: 'GB-SCT',
    wal: 'GB-WLS',
    kos: 'XK',
    caf: INTERNATIONAL,
    concacaf: INTERNATIONAL,
    copa: INTERNATIONAL,
    uefa: INTERNATIONAL,
};

/** `knownAs` needs no country in front: `English Premier League` is found without it. */
export function league(
    id: string,
    name: string,
    timeZone: string,
    seasonKind: SeasonKind,
    tieBreak: TieBreak,
    ...knownAs: string[]
): CatalogueLeague {
    const [prefix] = id.split('.');
    return {
        id,
        name,
        countryCode: ID_PREFIXES[prefix] ?? prefix.toUpperCase(),
        timeZone,
        kind: 'league',
        seasonKind,
        tieBreak,
        knownAs,
    };
}

export function cup(id: string, name: string, timeZone: string, seasonKind: SeasonKind, ...knownAs: string[]): CatalogueLeague {
    return { ...league(id, name, timeZone, seasonKind, GD, ...knownAs), kind: 'cup' };
}
