/**
 * Each entry has a storage key of its own. A write therefore costs the same at any queue length,
 * and can never overwrite another entry, readable or not.
 */
import { listStorageKeys } from "../storageKeys";

const FORMAT_VERSION = 1;

const getKeyPrefix = (userId) => `outreachQueue/${userId}/`;

const getStorageKey = ({ userId, clientId }) => getKeyPrefix(userId) + clientId;

const listEntryKeys = (storage, userId) => listStorageKeys(storage, getKeyPrefix(userId));

/** Returns null if `text` is corrupt or has another format version. */
const parseEntry = (text) => {
    try {
        const { formatVersion, entry } = JSON.parse(text);
        return formatVersion === FORMAT_VERSION ? entry : null;
    } catch {
        return null;
    }
};

export const readStoredQueue = async ({ storage }, userId) => {
    const pairs = await storage.multiGet(await listEntryKeys(storage, userId));
    const entries = pairs.map(([, text]) => parseEntry(text)).filter(Boolean);
    entries.sort((first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt));
    return { entries, unreadableCount: pairs.length - entries.length };
};

export const writeStoredEntries = ({ storage }, entries) =>
    storage.multiSet(
        entries.map((entry) => [
            getStorageKey(entry),
            JSON.stringify({ formatVersion: FORMAT_VERSION, entry }),
        ]),
    );

export const deleteStoredEntries = ({ storage }, entries) =>
    storage.multiRemove(entries.map(getStorageKey));

export const deleteStoredQueue = async ({ storage }, userId) =>
    storage.multiRemove(await listEntryKeys(storage, userId));
