import { foldText, INTERNATIONAL } from '@football-filter/shared';
import { addTo, distinct } from '../utils/collections';
import { COUNTRY_SPELLINGS, WORLD_REGIONS } from './countries';
import { CATALOGUE, findLeague } from './leagues';
import type { CatalogueLeague } from './types';

/** A name without case, accents, spaces or punctuation, so that `Süper Lig` and `super-lig` are one. */
export function nameKey(name: string): string {
    return foldText(name)
        .replaceAll('&', 'and')
        .replace(/[^\p{L}\p{N}]/gu, '');
}

const ENGLISH_NAMES = new Intl.DisplayNames('en', { type: 'region' });

/** A country's code, its usual English name, FIFA's code, and then its other names and adjectives. */
export function spellingsOf(countryCode: string): string[] {
    const usualName = countryCode.length === 2 ? ENGLISH_NAMES.of(countryCode) : undefined;
    return [countryCode, usualName ?? [], COUNTRY_SPELLINGS[countryCode]?.split('|') ?? []].flat();
}

const COUNTRIES = new Map([
    ...WORLD_REGIONS.map((name) => [nameKey(name), INTERNATIONAL] as const),
    ...Object.keys(COUNTRY_SPELLINGS).flatMap((code) => spellingsOf(code).map((name) => [nameKey(name), code] as const)),
]);

/** The code of `Spain`, `España`, `ESP` or `es`. `World` and the continents give `INT`. */
export function countryNamed(name: string): string | undefined {
    return COUNTRIES.get(nameKey(name));
}

function namesOf(league: CatalogueLeague): string[] {
    const written = [league.name, ...league.knownAs, ...(league.id.endsWith('.cup') ? ['Cup'] : [])];
    // Some downloads drop each accented letter from a file's name: `PRIMERA_DIVISIN`.
    const ownNames = distinct(written.flatMap((name) => [name, name.replace(/[^ -~]/g, '')]));
    const countries = spellingsOf(league.countryCode);
    const withCountry = countries.flatMap((country) => ownNames.map((name) => `${country} ${name}`));
    // A country's name alone stands for its top division. Its codes do not: `EC` is an English division.
    const countryAlone = league.id.endsWith('.1') ? countries.filter((country) => country.length > 3) : [];
    return [...ownNames, ...withCountry, ...countryAlone];
}

const LEAGUES = new Map<string, CatalogueLeague[]>();
for (const league of CATALOGUE) {
    for (const key of new Set(namesOf(league).map(nameKey))) addTo(LEAGUES, key, league);
}
// File names write an id without its point. Where that is a name already, as Scotland's `SC1` is, the name wins.
for (const league of CATALOGUE) {
    if (!LEAGUES.has(nameKey(league.id))) LEAGUES.set(nameKey(league.id), [league]);
}

/** The catalogue's leagues that go by a name: one for `E0`, `eng.1` or `English Premier League`, and dozens for `Premier League`. */
export function leaguesNamed(name: string): readonly CatalogueLeague[] {
    const byId = findLeague(name);
    return byId ? [byId] : (LEAGUES.get(nameKey(name)) ?? []);
}
