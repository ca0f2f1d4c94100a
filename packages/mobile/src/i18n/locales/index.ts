import type { Language } from '../languages';
import { builtInFiles, laterFiles, type LocaleFiles } from './files';

/** The English files give the keys their types. A test holds the other languages to the same keys. */
export interface Translation {
    account: typeof import('./en/account.json');
    builder: typeof import('./en/builder.json');
    common: typeof import('./en/common.json');
    criteria: typeof import('./en/criteria.json');
    favourites: typeof import('./en/favourites.json');
    filters: typeof import('./en/filters.json');
    leaders: typeof import('./en/leaders.json');
    leagueProfile: typeof import('./en/leagueProfile.json');
    leagues: typeof import('./en/leagues.json');
    lookBack: typeof import('./en/lookBack.json');
    match: typeof import('./en/match.json');
    measures: typeof import('./en/measures.json');
    proof: typeof import('./en/proof.json');
    results: typeof import('./en/results.json');
    settings: typeof import('./en/settings.json');
    sharing: typeof import('./en/sharing.json');
    sync: typeof import('./en/sync.json');
    team: typeof import('./en/team.json');
}

/** The languages that are loaded. `de/builder.json` is `translations.de.builder`. */
export const translations = {} as Record<Language, Translation>;

function addFiles(files: LocaleFiles): void {
    for (const file of files.keys()) {
        const [language, topic] = file.match(/\w+/g) as [Language, keyof Translation];
        translations[language] = { ...translations[language], [topic]: files(file) };
    }
}

addFiles(builtInFiles);

export async function loadTranslation(language: Language): Promise<Translation> {
    const later = await laterFiles[language]?.();
    if (later) addFiles(later.default);
    return translations[language];
}
