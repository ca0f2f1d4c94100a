import AsyncStorage from '@react-native-async-storage/async-storage';
import 'react-native-gesture-handler/jestSetup';
import { keychain } from './fakeKeychain';
import { phone } from './fakeNotifications';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
// The preset would claim to be Expo Go.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => require('./fakeNotifications').phone.inExpoGo }));
jest.mock('expo-crypto', () => {
    const { createHash, randomUUID } = require('node:crypto');
    return {
        randomUUID,
        CryptoDigestAlgorithm: { SHA256: 'sha256' },
        digest: async (algorithm: string, bytes: Uint8Array) =>
            Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
    };
});
jest.mock('expo-notifications', () => require('./fakeNotifications').fakeNotificationsModule);
jest.mock('expo-secure-store', () => require('./fakeKeychain').fakeSecureStoreModule);
// Only Metro has `require.context`.
jest.mock('@/i18n/locales/files', () => ({
    laterFiles: {},
    builtInFiles: require('expo-router/build/testing-library/require-context-ponyfill').default(
        `${__dirname}/../../i18n/locales`,
        true,
        /\.json$/
    ),
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// Jest lays nothing out, so FlashList is told that it has a phone's screen to fill.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 40 }),
}));

beforeEach(() => AsyncStorage.clear());
beforeEach(() => keychain.clear());
beforeEach(() => phone.reset());
