import { LANGUAGES, supportedLanguage } from '../languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

// Loaded as on Hermes, which has no plural rules of its own.
const builtInRules = Intl.PluralRules;
delete (Intl as any).PluralRules;
let loaded: typeof import('..');
jest.isolateModules(() => {
    loaded = require('..');
});
const { i18n, translations } = loaded!;

function flatten(tree: object, prefix = ''): [string, string][] {
    return Object.entries(tree).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value] as [string, string]] : flatten(value, `${prefix}${key}.`)
    );
}

/** A singular may spell its number out ("its last match"), so `count` is asked only of the other forms. */
function placeholders(key: string, text: string) {
    const names = [...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]);
    return [...new Set(names)].filter((name) => !(name === 'count' && /_(zero|one)$/.test(key))).sort();
}

const english = new Map(flatten(translations.en));

describe.each(LANGUAGES)('%s', (language) => {
    const texts = new Map(flatten(translations[language]));
    // "many" starts at a million in these languages, which no count in the app reaches.
    const forms = new builtInRules(language).resolvedOptions().pluralCategories.filter((form) => form !== 'many');

    it('has every key in every plural form, and no other', () => {
        const expected = [...english.keys()].flatMap((key) =>
            /_(one|other)$/.test(key) ? forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : [key]
        );
        expect([...texts.keys()].sort()).toEqual([...new Set(expected)].sort());
    });

    it('has no empty text, and the placeholders of the English', () => {
        const differing = [...texts].filter(
            ([key, text]) => !text.trim() || placeholders(key, text).join() !== placeholders(key, english.get(key) ?? '').join()
        );
        expect(differing).toEqual([]);
    });
});

it('picks plural forms without the runtime’s own rules', () => {
    expect(Intl.PluralRules).not.toBe(builtInRules);
    i18n.addResources('fr', 'translation', { goal_one: 'but', goal_other: 'buts' });
    const t = i18n.getFixedT('fr') as any;
    expect([0, 1, 2].map((count) => t('goal', { count }))).toEqual(['but', 'but', 'buts']);
});

it.each([
    ['pt-BR', 'pt'],
    ['tr', 'tr'],
    ['ja-JP', 'en'],
])('gives a device set to %s the language %s', (tag, language) => {
    expect(supportedLanguage(tag)).toBe(language);
});
