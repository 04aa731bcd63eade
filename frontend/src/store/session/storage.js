const SESSION_KEY = "session";

/**
 * The lock setting is stored with the token: iOS keeps the token across a reinstall, and a setting
 * in AsyncStorage would then be lost.
 * @typedef {{ token: string, user: object, isLockEnabled?: boolean }} StoredSession
 */

/** @returns {Promise<StoredSession | null>} */
export const readStoredSession = async ({ secureStorage }) =>
    JSON.parse(await secureStorage.getItem(SESSION_KEY));

export const writeStoredSession = ({ secureStorage }, { token, user, isLockEnabled }) =>
    secureStorage.setItem(SESSION_KEY, JSON.stringify({ token, user, isLockEnabled }));

export const deleteStoredSession = ({ secureStorage }) => secureStorage.removeItem(SESSION_KEY);
