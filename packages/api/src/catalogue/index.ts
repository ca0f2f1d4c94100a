export { formatOf, type SeasonFormat } from './formats';
export { CATALOGUE, CONTINENTS, findLeague } from './leagues';
export { countryNamed, leaguesNamed, nameKey } from './names';
export type { CatalogueLeague, TieBreak } from './types';
