import { freeze } from "@reduxjs/toolkit";
import { selectUserId, sessionEnded, sessionStarted } from "./session/slice";
import { listStorageKeys } from "./storageKeys";

// Change the version when the shape of a record changes. Records of other versions are erased.
const FORMAT_VERSION = 1;

/** Immer skips a frozen value. Otherwise it would visit every saved voter before the first render. */
const parseRecord = (text) => freeze(JSON.parse(text));

/** Reads the records under `prefix`, and erases every other key of the cache called `name`. */
const readRecords = async (storage, name, prefix) => {
    const keys = await listStorageKeys(storage, `${name}/`);
    const pairs = await storage.multiGet(keys.filter((key) => key.startsWith(prefix)));
    await storage.multiRemove(keys.filter((key) => !key.startsWith(prefix)));
    try {
        return Object.fromEntries(
            pairs.map(([key, text]) => [key.slice(prefix.length), parseRecord(text)]),
        );
    } catch {
        // A corrupt record that no later write replaces would fail every launch.
        await storage.multiRemove(keys);
        return {};
    }
};

const writeChangedRecords = (storage, prefix, records, storedRecords) => {
    const removedKeys = Object.keys(storedRecords).filter((key) => !(key in records));
    const changedKeys = Object.keys(records).filter((key) => records[key] !== storedRecords[key]);
    return Promise.all([
        storage.multiRemove(removedKeys.map((key) => prefix + key)),
        storage.multiSet(changedKeys.map((key) => [prefix + key, JSON.stringify(records[key])])),
    ]);
};

/**
 * Mirrors a cache in AsyncStorage with one key per record, so that a change rewrites only the
 * records that changed. The records belong to one user, and are erased at the end of the session.
 * @param {object} cache
 * @param {string} cache.name The prefix of the storage keys.
 * @param {(state: object) => Record<string, object>} cache.selectRecords It must be memoized.
 * @param {Function} cache.recordsLoaded Creates the action that delivers the stored records.
 * @param {Function} [cache.writeSettled] Creates an action from `{ hasFailed }`.
 */
export const registerRecordPersistence = (
    startListening,
    { name, selectRecords, recordsLoaded, writeSettled },
) => {
    const getPrefix = (state) => `${name}/v${FORMAT_VERSION}/${selectUserId(state)}/`;
    let storedRecords = {};

    startListening({
        actionCreator: sessionStarted,
        effect: async (action, { dispatch, getState, extra: { storage } }) => {
            const prefix = getPrefix(getState());
            // An unreadable cache is equivalent to an empty one: the server's data replaces it.
            const records = await readRecords(storage, name, prefix).catch(() => ({}));
            if (getPrefix(getState()) === prefix) {
                storedRecords = { ...records, ...storedRecords };
                dispatch(recordsLoaded(records));
            }
        },
    });
    startListening({
        predicate: (action, state, previousState) =>
            Boolean(selectUserId(state)) && selectRecords(state) !== selectRecords(previousState),
        effect: async (action, { dispatch, getState, extra: { storage } }) => {
            const previousRecords = storedRecords;
            storedRecords = selectRecords(getState());
            let hasFailed = false;
            try {
                const prefix = getPrefix(getState());
                await writeChangedRecords(storage, prefix, storedRecords, previousRecords);
            } catch {
                // The stored values are now unknown, so the next change rewrites every record.
                const keys = Object.keys({ ...previousRecords, ...storedRecords });
                storedRecords = Object.fromEntries(keys.map((key) => [key, null]));
                hasFailed = true;
            }
            if (writeSettled) {
                dispatch(writeSettled({ hasFailed }));
            }
        },
    });
    startListening({
        actionCreator: sessionEnded,
        effect: async (action, { extra: { storage } }) => {
            storedRecords = {};
            await storage.multiRemove(await listStorageKeys(storage, `${name}/`));
        },
    });
};
