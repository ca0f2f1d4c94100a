// `import()` stays as it is, since it is how a package that is only an ES module gets loaded.
const NODE_SYNTAX = { targets: { node: 'current' }, exclude: ['transform-dynamic-import'] };

const nodeProject = (name) => ({
    displayName: name,
    rootDir: `<rootDir>/packages/${name}`,
    testMatch: ['**/__tests__/**/*.test.ts'],
    transform: {
        '\\.ts$': ['babel-jest', { presets: [['@babel/preset-env', NODE_SYNTAX], '@babel/preset-typescript'] }],
    },
});

const ES_MODULE_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    'immer',
    'react-redux',
    '@reduxjs/toolkit',
    '@shopify/flash-list',
];

const phoneProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: '<rootDir>/packages/mobile',
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
});

module.exports = {
    testTimeout: 60_000,
    projects: [nodeProject('shared'), nodeProject('api'), phoneProject('ios'), phoneProject('android')],
};
