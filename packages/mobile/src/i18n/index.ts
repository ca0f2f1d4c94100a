// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';
import { tr } from './locales/tr';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export const translations = { en, tr, es, fr, pt, de };

/** Plain `pt` has Brazil's plural rules, by which 0 and 1.5 are singular. */
const pluralLocale = (language: string): string => (language === 'pt' ? 'pt-PT' : language);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: { pt: ['pt-PT', 'en'], default: ['en'] },
    initAsync: false,
    resources: Object.fromEntries(
        Object.entries(translations).map(([language, translation]) => [pluralLocale(language), { translation }])
    ),
    // React Native shows strings as plain text, so there is no markup to escape.
    interpolation: { escapeValue: false },
});
