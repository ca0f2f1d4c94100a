import type { ListedLeague } from '@football-filter/shared';
import { countryName } from './countries';

/** What fans type for the best-known competitions, the most followed first. */
const NICKNAMES: Partial<Record<string, readonly string[]>> = {
    'eng.1': ['EPL', 'PL', 'Prem', 'Premier League'],
    'es.1': ['La Liga', 'Primera División'],
    'it.1': ['Serie A', 'Calcio'],
    'de.1': ['Bundesliga', '1. Bundesliga', 'Buli'],
    'fr.1': ['Ligue 1', 'L1'],
    'uefa.cl': [
        'UCL',
        'CL',
        'Champions League',
        'Ligue des champions',
        'Liga de Campeones',
        'Liga dos Campeões',
        'Şampiyonlar Ligi',
    ],
    'uefa.el': ['UEL', 'Europa League', 'Ligue Europa', 'Liga Europa', 'Avrupa Ligi'],
    'uefa.conf': ['UECL', 'Conference League', 'Konferans Ligi'],
    'eng.2': ['EFL Championship'],
    'eng.3': ['League 1'],
    'eng.4': ['League 2'],
    'eng.efl': ['Carabao Cup', 'League Cup'],
    'pt.1': ['Liga Portugal', 'Primeira Liga'],
    'tr.1': ['Süper Lig'],
    'br.1': ['Brasileirão'],
    'us.1': ['MLS', 'Major League Soccer'],
    'sco.1': ['SPL', 'SPFL'],
    'be.1': ['Jupiler Pro League'],
    'es.2': ['La Liga 2', 'Hypermotion'],
    'de.2': ['Bundesliga 2', 'Zweite Liga'],
    'ar.1': ['Primera División'],
    'sa.1': ['Roshn League'],
    'jp.1': ['J League'],
    'in.1': ['ISL'],
};
const FAME = new Map(Object.keys(NICKNAMES).map((leagueId, place) => [leagueId, place]));

/** A country's other names, and the English adjective that goes before its leagues. */
// prettier-ignore
const COUNTRY_WORDS: Partial<Record<string, string>> = {
    'GB-ENG': 'English,UK', 'GB-SCT': 'Scottish,UK', 'GB-WLS': 'Welsh,UK', 'GB-NIR': 'Northern Irish,UK', INT: 'World',
    AE: 'UAE,Emirates', AR: 'Argentine,Argentinian', AT: 'Austrian,Österreich', AU: 'Australian', BE: 'Belgian', BG: 'Bulgarian',
    BR: 'Brazilian,Brasil', CA: 'Canadian', CH: 'Swiss', CI: 'Ivory Coast', CL: 'Chilean', CN: 'Chinese', CO: 'Colombian',
    CY: 'Cypriot', CZ: 'Czech Republic', DE: 'German,Deutschland', DK: 'Danish', EG: 'Egyptian', ES: 'Spanish,España', FI: 'Finnish',
    FR: 'French', GR: 'Greek', HR: 'Croatian', HU: 'Hungarian', IE: 'Irish', IL: 'Israeli', IN: 'Indian', IS: 'Icelandic',
    IT: 'Italian', JP: 'Japanese', KR: 'Korean', MA: 'Moroccan', MX: 'Mexican', NG: 'Nigerian', NL: 'Holland,Dutch',
    NO: 'Norwegian', PE: 'Peruvian', PL: 'Polish', PT: 'Portuguese', RO: 'Romanian', RS: 'Serbian', RU: 'Russian', SA: 'KSA',
    SE: 'Swedish', SI: 'Slovenian', SK: 'Slovakian', TR: 'Turkish,Türkiye', UA: 'Ukrainian', US: 'USA,US,America,American',
    UY: 'Uruguayan', ZA: 'South African',
};

/** Lower is better known. It settles which of many a "Premier League" a search puts first. */
export function fameOf(leagueId: string): number {
    return FAME.get(leagueId) ?? FAME.size;
}

type NamedLeague = Pick<ListedLeague, 'id' | 'name' | 'countryCode' | 'searchNames'>;

/** All that people may type for a league. English names find it in any language. */
export function leagueSearchNames({ id, name, countryCode, searchNames = [] }: NamedLeague, country: string): string[] {
    const countryWords = COUNTRY_WORDS[countryCode]?.split(',') ?? [];
    return [name, ...(NICKNAMES[id] ?? []), ...searchNames, country, countryName(countryCode, 'en'), ...countryWords];
}
