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
