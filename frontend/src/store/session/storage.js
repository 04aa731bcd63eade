const SESSION_KEY = "session";

/** @returns {Promise<{ token: string, user: object } | null>} */
export const readStoredSession = async ({ secureStorage }) =>
    JSON.parse(await secureStorage.getItem(SESSION_KEY));

export const writeStoredSession = ({ secureStorage }, { token, user }) =>
    secureStorage.setItem(SESSION_KEY, JSON.stringify({ token, user }));

export const deleteStoredSession = ({ secureStorage }) => secureStorage.removeItem(SESSION_KEY);
