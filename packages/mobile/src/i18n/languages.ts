export const LANGUAGES = ['en', 'tr', 'es', 'fr', 'pt', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own words, so that people find theirs whatever the interface speaks. */
export const LANGUAGE_NAMES: Record<Language, string> = {
    en: 'English',
    tr: 'Türkçe',
    es: 'Español',
    fr: 'Français',
    pt: 'Português',
    de: 'Deutsch',
};

export function supportedLanguage(languageTag: string): Language {
    return LANGUAGES.find((language) => language === languageTag.split('-')[0]) ?? 'en';
}
