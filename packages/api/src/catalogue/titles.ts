import { foldText, INTERNATIONAL } from '@football-filter/shared';
import { countryNamed } from './names';
import type { Category } from './types';

/** What the name of a competition says about it. */
export interface Title {
    /** As people should read it: without the season or a sponsor. */
    name: string;
    /** Without case, accents, the country, or the words that only say "group" or "women". */
    words: string[];
    /** The `a` of `Serie C, Group A`. Empty where there is none. */
    group: string;
    category: Category;
    isCup: boolean;
}

const SEASON = /(?<!\d)(?:18|19|20)\d\d(?:(?:[-–/_]| to )\d\d(?:\d\d)?)?(?!\d)/g;
const SPONSOR = new RegExp(
    '\\b(?:admiral|assaí|axa|barclays|bbva|betano|betclic|betplay|betsson|betway|bkt|cinch|credit suisse|dstv|ea sports|emirates(?= fa)|enilive|' +
        "hypermotion|mcdonald'?s|meiji yasuda|mozzart ?bet|pko bp|roshn|sky ?bet|spor toto|superbet|trendyol|uber eats|vanarama|" +
        'william hill|wwin|ziraat)\\b',
    'giu'
);
const GROUP = /\b(?:group|girone|groupe|grupo|gruppe|lohko) (\w+)$/;
const GROUP_WORD = /^(?:group|girone|groupe|grupo|gruppe|lohko)$/;
const WOMEN_WORD = /^(?:w|womens?|woman|ladies|frauen|dames|vrouwen|femenin[ao]|femenil|feminin[aeo]?|femminile|kvenna|kadinlar)$/;

/** Women's competitions whose names say so only to those who know them. */
const WOMENS_NAME = new RegExp(
    '\\b(?:damallsvenskan|elitettan|toppserien|frauen\\w+|kvinde\\w+|kansallinen|n?wsl|swpl|swf|wpsl|we league|wk league|liga f|' +
        'shebelieves|algarve cup|usl super league|northern super league)\\b'
);
const YOUTH_NAME = /\b(?:u ?[12]\d|(?:under|sub) ?[12]\d|youth|junior(?:s|en|es)?|juvenil|primavera)\b/;
const RESERVE_NAME = /\b(?:reserves?|reservas?|aspirantes|development|next pro|premier league 2|diski)\b/;
const CUP_NAME = new RegExp(
    '(?:cup|cupen|copa|coppa|coupe|cupa|pokal(?:en)?|beker|\\bkup|kupa(?:si)?|\\btaca|trophy|trophee|trofeo|shield|piala|friendlies|' +
        'play ?offs?)\\b'
);
/** Initials that a file's name or a title in capitals has lost the case of. */
const INITIALS = /^(?:[^aeiouy]{2,}|afc|caf|concacaf|conmebol|efl|fa|fifa|ii|iii|nifl|nisa|rfef|uefa|usl)$/;
const LINKING_WORD = /^(?:d[aeo]|del|of)$/;

export function readTitle(written: string, countryCode: string): Title {
    const name = tidyName(written);
    const text = foldText(name)
        .replaceAll("'", '')
        .replace(/[^\p{L}\p{N}]+/gu, ' ')
        .trim();
    const words = text.split(' ').filter((word) => !GROUP_WORD.test(word) && !WOMEN_WORD.test(word));
    return {
        name,
        words: withoutCountry(words, countryCode),
        group: GROUP.exec(text)?.[1] ?? '',
        category: categoryOf(text),
        isCup: CUP_NAME.test(text),
    };
}

/** The `u21` of `UEFA U21 Championship`. */
export function ageGroupOf(name: string): string | undefined {
    const age = /\b(?:u|under|sub)[ -]?([12]\d)\b/i.exec(name)?.[1];
    return age && `u${age}`;
}

function categoryOf(text: string): Category {
    if (WOMENS_NAME.test(text) || text.split(' ').some((word) => WOMEN_WORD.test(word))) return 'women';
    if (YOUTH_NAME.test(text)) return 'youth';
    return RESERVE_NAME.test(text) ? 'reserve' : 'men';
}

function tidyName(written: string): string {
    const bare = written.replaceAll('_', ' ').replace(SEASON, '').replace(SPONSOR, '');
    const name = bare.replace(/\(\s*\)|^[\s,|-]+|[\s,|-]+$/g, '').replace(/\s+/g, ' ') || written;
    const hasLostCase = name === name.toUpperCase() || name === name.toLowerCase();
    return name.replace(/(?<![\p{L}\p{N}'’])\p{L}+/gu, (word, position: number) => {
        const plain = word[0].toUpperCase() + word.slice(1).toLowerCase();
        if (!hasLostCase && word !== plain) return word;
        if (position > 0 && LINKING_WORD.test(word.toLowerCase())) return word.toLowerCase();
        return INITIALS.test(foldText(word)) ? word.toUpperCase() : plain;
    });
}

/** `Kenyan Premier League` is Kenya's `Premier League`. A code is left alone, since the `La` of `La Liga` is also Laos. */
function withoutCountry(words: string[], countryCode: string): string[] {
    for (let length = Math.min(4, words.length - 1); length > 0; length--) {
        const opening = words.slice(0, length).join('');
        const isCountry = opening.length > 2 && countryCode !== INTERNATIONAL && countryNamed(opening) === countryCode;
        if (isCountry) return withoutCountry(words.slice(length), countryCode);
    }
    return words;
}
