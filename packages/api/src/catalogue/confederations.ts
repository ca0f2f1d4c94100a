import { AFRICA } from './africa';
import { ASIA } from './asia';
import { EUROPE } from './europe';
import { NORTH_AMERICA } from './northAmerica';
import { OCEANIA } from './oceania';
import { SOUTH_AMERICA } from './southAmerica';
import type { CatalogueLeague } from './types';

/** Australia's clubs play in Asia, so Oceania goes with it. */
const LEAGUES = { UEFA: EUROPE, CONMEBOL: SOUTH_AMERICA, CONCACAF: NORTH_AMERICA, CAF: AFRICA, AFC: [...ASIA, ...OCEANIA] };

const CONFEDERATIONS = new Map(
    Object.entries(LEAGUES).flatMap(([confederation, leagues]) =>
        leagues.map(({ id, countryCode, kind }) => [kind === 'cup' ? id : countryCode, confederation] as const)
    )
);

export function confederationOfCountry(countryCode: string): string | undefined {
    return CONFEDERATIONS.get(countryCode);
}

/** The one confederation whose countries play in a competition between countries, where the catalogue or its name says so. */
export function confederationOfCup({ id, name }: CatalogueLeague): string | undefined {
    const named = Object.keys(LEAGUES).filter((confederation) => name.toUpperCase().split(/\W/).includes(confederation));
    return CONFEDERATIONS.get(id) ?? (named.length === 1 ? named[0] : undefined);
}
