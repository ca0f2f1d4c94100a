import { foldText } from '@football-filter/shared';
import { leaguesOf } from './leagues';
import { countryNamed, leaguesNamed, nameKey, spellingsOf } from './names';
import { readTitle } from './titles';
import type { CatalogueLeague, Category } from './types';

const CATEGORY_RANKS: Record<Category, number> = { men: 0, women: 100, reserve: 200, youth: 300 };
const [UNKNOWN_TIER_RANK, LISTED_CUP_RANK, OTHER_CUP_RANK] = [20, 50, 70];
const MOST_SUGGESTIONS = 3;

/** Orders a country's competitions: divisions by tier, then cups; the men's first. A men's division's rank is its tier. */
export function rankOf(league: CatalogueLeague): number {
    const amongCups = leaguesOf(league.countryCode)
        .filter(({ kind }) => kind === 'cup')
        .findIndex(({ id }) => id === league.id);
    const cupRank = amongCups < 0 ? OTHER_CUP_RANK : LISTED_CUP_RANK + amongCups;
    return CATEGORY_RANKS[league.category] + (league.kind === 'cup' ? cupRank : (league.tier ?? UNKNOWN_TIER_RANK));
}

/** What people type for a league, beside its name: `EPL`, `Brasileirão`. Codes of divisions, such as `E0`, are for files only. */
export function searchNamesOf({ knownAs }: CatalogueLeague): string[] {
    return knownAs.filter((name) => !/^(?:[A-Z]{1,2}\d|EC|[a-z]+\.\d)$/.test(name));
}

/** What people type for a country, beside its usual name: `USA`, `Holland`, `Scottish`. */
export function countrySearchNamesOf(countryCode: string): string[] {
    return spellingsOf(countryCode).slice(1);
}

/** The catalogue's leagues that a title or a file's path most likely means, best first. None where nothing points to one. */
export function likelyLeagues(text: string): CatalogueLeague[] {
    const words = foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
    const phrases = [4, 3, 2, 1].flatMap((length) =>
        words.slice(0, Math.max(0, words.length - length + 1)).map((_word, start) => words.slice(start, start + length).join(' '))
    );
    // Three letters may be a country's code by chance, so names come first.
    const countries = [3, 2].flatMap((length) => phrases.filter((phrase) => nameKey(phrase).length > length).map(countryNamed));
    const countryCode = countries.find(Boolean);
    if (readTitle(text, countryCode ?? '').category !== 'men') return [];

    const named = phrases
        .filter((phrase) => !countryNamed(phrase))
        .flatMap((phrase) => leaguesNamed(phrase).toSorted(bestKnownFirst));
    const ofCountry = (code: string): CatalogueLeague[] => [
        ...named.filter((league) => league.countryCode === code),
        ...leaguesOf(code),
    ];
    const likely = countryCode ? ofCountry(countryCode) : named;
    return [...new Set(likely)].slice(0, MOST_SUGGESTIONS);
}

/** Of the many Premier Leagues, the likeliest is that of the country whose football the catalogue knows most of. */
function bestKnownFirst(one: CatalogueLeague, other: CatalogueLeague): number {
    return leaguesOf(other.countryCode).length - leaguesOf(one.countryCode).length;
}
