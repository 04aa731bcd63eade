import * as SecureStore from "expo-secure-store";

// With the default, WHEN_UNLOCKED, the background task could not read on a locked iPhone.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * Short secret strings in the Keychain or Keystore. A key may contain only letters, digits, ".",
 * "-" and "_". On iOS, values can survive a reinstall.
 */
export const secureStorage = {
    /** @returns {Promise<string | null>} */
    getItem: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
};
