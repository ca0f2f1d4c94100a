import { getName, registerLocale } from 'i18n-iso-countries/index';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import { translations } from '.';
import type { Language } from './languages';

[de, en, es, fr, pt, tr].forEach(registerLocale);

/** The app's own names come first: football's regions, and countries that the ISO list words stiffly or mixes up. */
export function countryName(countryCode: string, language: Language): string {
    const regions: Partial<Record<string, string>> = translations[language].common.regions;
    return regions[countryCode] ?? getName(countryCode, language, { select: 'alias' }) ?? countryCode;
}

const GLOBE = '🌍';
const BLACK_FLAG = 0x1f3f4;
const CANCEL_TAG = 0xe007f;
/** What turns a plain letter into a regional indicator, and into a tag. */
const INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);
const TAG_OFFSET = 0xe0000;
/** Unicode has a flag for no other part of a country. */
const FLAGGED_REGIONS = ['GB-ENG', 'GB-SCT', 'GB-WLS'];

const shifted = (letters: string, offset: number): number[] => [...letters].map((letter) => letter.charCodeAt(0) + offset);

/** An emoji. A region without a flag has its country's, and a competition between countries has a globe. */
export function flagOf(countryCode: string): string {
    if (FLAGGED_REGIONS.includes(countryCode))
        return String.fromCodePoint(BLACK_FLAG, ...shifted(countryCode.replace('-', '').toLowerCase(), TAG_OFFSET), CANCEL_TAG);
    const [country] = countryCode.split('-');
    return /^[A-Z]{2}$/.test(country) ? String.fromCodePoint(...shifted(country, INDICATOR_OFFSET)) : GLOBE;
}
