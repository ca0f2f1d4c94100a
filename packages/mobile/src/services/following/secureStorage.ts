import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

// The background task needs the token while the phone is locked. A backup must not carry it to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The phone's keychain. */
export const secureStorage = {
    read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
    write: (text: string): Promise<void> => SecureStore.setItemAsync(KEY, text, OPTIONS),
};
