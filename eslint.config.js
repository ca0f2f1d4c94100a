const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescript = require('typescript-eslint');
const zones = require('./eslint.layers');

const TESTS = ['**/__tests__/**', 'e2e/**'];
const SPOKEN_PROPS = '(.*([lL]abel|[tT]itle|accessibilityHint|[dD]escription)|placeholder|message)';

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'packages/mobile/{android,ios}/', 'test-results/']),
    expo,
    {
        settings: { 'import/ignore': ['node_modules'] },
        rules: {
            // The compiler checks imports, and knows the path aliases.
            'import/no-unresolved': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
                    pathGroups: [{ pattern: '@/**', group: 'internal' }],
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TESTS,
        rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
    },
    {
        files: ['packages/*/{app,src}/**/*.{ts,tsx}'],
        ignores: TESTS,
        settings: { 'import/resolver': { typescript: { project: 'packages/mobile/tsconfig.json' } } },
        rules: {
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': ['error', { zones }],
        },
    },
    {
        files: TESTS,
        rules: {
            '@typescript-eslint/no-explicit-any': 'off',
            '@typescript-eslint/no-require-imports': 'off',
            // Playwright reads a fixture's needs from its first parameter, which must be a pattern even when empty.
            'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
        },
    },
    {
        files: ['packages/mobile/{app,src}/**/*.tsx'],
        ignores: TESTS,
        plugins: { i18next },
        rules: {
            'i18next/no-literal-string': [
                'error',
                {
                    mode: 'jsx-only',
                    'jsx-attributes': { include: [SPOKEN_PROPS] },
                    'object-properties': { include: [SPOKEN_PROPS] },
                },
            ],
        },
    },
    {
        files: ['packages/mobile/{app,src}/**/*.{ts,tsx}'],
        ignores: [...TESTS, 'packages/mobile/src/styles/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours come from the theme.' },
                {
                    selector: ':matches(JSXAttribute[name.name=/^(icon|source)$/], Property[key.name="icon"]) TemplateLiteral',
                    message: 'Write an icon’s name whole, so that the web’s font gets its glyph.',
                },
            ],
        },
    },
]);
