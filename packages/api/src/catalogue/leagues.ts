import { groupBy } from '../utils/collections';
import { AFRICA } from './africa';
import { ASIA } from './asia';
import { EUROPE } from './europe';
import { NORTH_AMERICA } from './northAmerica';
import { OCEANIA } from './oceania';
import { SOUTH_AMERICA } from './southAmerica';
import type { CatalogueLeague } from './types';

export const CONTINENTS = [EUROPE, SOUTH_AMERICA, NORTH_AMERICA, AFRICA, ASIA, OCEANIA];

/** The competitions that the backend knows beforehand. A country's leagues come in order of rank, and then its cups. */
export const CATALOGUE: readonly CatalogueLeague[] = CONTINENTS.flat();

const BY_ID = new Map(CATALOGUE.map((league) => [league.id, league]));

export function findLeague(id: string): CatalogueLeague | undefined {
    return BY_ID.get(id);
}

const BY_COUNTRY = groupBy(CATALOGUE, ({ countryCode }) => countryCode);

export function leaguesOf(countryCode: string): readonly CatalogueLeague[] {
    return BY_COUNTRY.get(countryCode) ?? [];
}
