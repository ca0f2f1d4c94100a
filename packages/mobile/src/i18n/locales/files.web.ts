/** A browser starts with English, and fetches another language only if it is chosen. */
export const builtInFiles = require.context('.', true, /^\.\/en\/.*\.json$/);

export const laterFiles = {
    de: () => import('./de/files'),
    es: () => import('./es/files'),
    fr: () => import('./fr/files'),
    pt: () => import('./pt/files'),
    tr: () => import('./tr/files'),
};
