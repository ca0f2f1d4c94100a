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

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(Object.entries(translations).map(([language, translation]) => [language, { translation }])),
    // React Native shows strings as plain text, so there is no markup to escape.
    interpolation: { escapeValue: false },
});
