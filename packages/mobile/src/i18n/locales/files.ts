export const localeFiles = require.context('.', true, /\.json$/);
