const KEY_PATTERN = /^[\w.-]+$/;

const assertValidKey = (key) => {
    if (!KEY_PATTERN.test(key)) {
        throw new Error(`SecureStore key=${key} does not match ${KEY_PATTERN}`);
    }
};

/**
 * Fake of services/secureStorage.js, with the argument checks of expo-secure-store.
 *
 * @param {Map<string, string>} [values] The backing store.
 */
export const createFakeSecureStorage = (values = new Map()) => ({
    getItem: async (key) => {
        assertValidKey(key);
        return values.get(key) ?? null;
    },
    setItem: async (key, value) => {
        assertValidKey(key);
        if (typeof value !== "string") {
            throw new TypeError(`Value of key=${key} must be a string, received ${typeof value}`);
        }
        values.set(key, value);
    },
    removeItem: async (key) => {
        assertValidKey(key);
        values.delete(key);
    },
});
