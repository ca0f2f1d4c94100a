export { regionOf } from './countries';
export { formatOf, type SeasonFormat } from './formats';
export { leagueFor } from './leagueFor';
export { CATALOGUE, CONTINENTS, findLeague } from './leagues';
export { countrySearchNamesOf, likelyLeagues, rankOf, searchNamesOf } from './listing';
export { countryNamed, leaguesNamed, nameKey } from './names';
export { providerOf } from './providerIds';
export { ageGroupOf, readTitle } from './titles';
export type { CatalogueLeague, Category, LeagueMention, TieBreak } from './types';
