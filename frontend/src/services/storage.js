import AsyncStorage from "@react-native-async-storage/async-storage";

/**
 * Persistent, unencrypted strings, with AsyncStorage's interface. Android rejects a write above
 * 6 MB in total. It writes a value above about 2 MB and then cannot read it.
 */
export const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
    multiGet: (keys) => AsyncStorage.multiGet(keys),
    multiSet: async (entries) => {
        // AsyncStorage.multiSet throws on an empty array.
        if (entries.length > 0) {
            await AsyncStorage.multiSet(entries);
        }
    },
    multiRemove: (keys) => AsyncStorage.multiRemove(keys),
    getAllKeys: () => AsyncStorage.getAllKeys(),
};
