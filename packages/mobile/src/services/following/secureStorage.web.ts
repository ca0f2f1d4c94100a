import type { secureStorage as keychain } from './secureStorage';

/** A browser has no keychain, so a session lasts as long as its page. */
export const secureStorage: typeof keychain = {
    read: async () => null,
    write: async () => undefined,
};
