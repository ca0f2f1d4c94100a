import type { Language } from '../languages';

export type LocaleFiles = ReturnType<typeof require.context>;

/** A phone has every language in the app. */
export const builtInFiles = require.context('.', true, /\.json$/);

export const laterFiles: Partial<Record<Language, () => Promise<{ default: LocaleFiles }>>> = {};
