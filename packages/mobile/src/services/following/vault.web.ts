import type { vault as keychain } from './vault';

/** A browser has no keychain, so a session lasts as long as its page. */
export const vault: typeof keychain = {
    read: async () => null,
    write: async () => undefined,
};
