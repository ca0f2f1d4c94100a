// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { withBareVerb } from './bareVerb';
import type { Language } from './languages';
import { loadTranslation, translations, type Translation } from './locales';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: Translation };
    }
}

export { translations };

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

i18n.services.formatter?.add('bare', withBareVerb);

/** For a language that `translations` lacks, before anything is shown in it. */
export async function loadLanguage(language: Language): Promise<void> {
    i18n.addResourceBundle(pluralLocale(language), 'translation', await loadTranslation(language));
}
