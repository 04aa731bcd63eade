export const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
export const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

const countBytes = (text) => new TextEncoder().encode(text).length;

/**
 * Fake of services/storage.js, with the limits of AsyncStorage on Android: a value above
 * MAX_READABLE_VALUE_BYTES is written and cannot be read, and a write that exceeds MAX_TOTAL_BYTES
 * rejects and changes nothing.
 *
 * @param {Map<string, string>} [values] The backing store.
 */
export const createFakeStorage = (values = new Map()) => {
    const writes = [];
    let writeError = null;
    // The sizes are cached so that a write does not measure every stored value again.
    let sizesByKey = new Map([...values.keys()].map((key) => [key, countBytes(values.get(key))]));

    const readValue = (key) => {
        const value = values.get(key) ?? null;
        if (value !== null && countBytes(value) > MAX_READABLE_VALUE_BYTES) {
            throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
        }
        return value;
    };

    const deleteValue = (key) => {
        values.delete(key);
        sizesByKey.delete(key);
    };

    const writeEntries = (entries) => {
        for (const [key, value] of entries) {
            if (typeof value !== "string") {
                throw new TypeError(
                    `Value of key=${key} must be a string, received ${typeof value}`,
                );
            }
        }
        if (writeError) {
            throw writeError;
        }
        const newSizes = entries.map(([key, value]) => [key, countBytes(value)]);
        const mergedSizes = new Map([...sizesByKey, ...newSizes]);
        if ([...mergedSizes.values()].reduce((total, size) => total + size, 0) > MAX_TOTAL_BYTES) {
            throw new Error("database or disk is full (code 13 SQLITE_FULL)");
        }
        sizesByKey = mergedSizes;
        for (const [key, value] of entries) {
            values.set(key, value);
            writes.push({ key, size: sizesByKey.get(key) });
        }
    };

    return {
        getItem: async (key) => readValue(key),
        setItem: async (key, value) => writeEntries([[key, value]]),
        removeItem: async (key) => deleteValue(key),
        multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
        multiSet: async (entries) => writeEntries(entries),
        multiRemove: async (keys) => keys.forEach(deleteValue),
        getAllKeys: async () => [...values.keys()],

        /** One `{ key, size }` per written value; `size` is in UTF-8 bytes. */
        writes,
        /** Makes `setItem` and `multiSet` reject with `error`; null restores them. */
        setWriteError: (error) => {
            writeError = error;
        },
    };
};
