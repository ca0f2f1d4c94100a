export const keychain = new Map<string, string>();

/** Stands in for expo-secure-store. */
export const fakeSecureStoreModule = {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
};
