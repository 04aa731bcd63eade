import { sendRequest } from "../../api/httpClient";
import { selectToken, sessionEnded, sessionStarted } from "./slice";
import { deleteStoredSession, readStoredSession, writeStoredSession } from "./storage";

export const restoreSession = () => async (dispatch, getState, services) => {
    // An unreadable keychain entry is equivalent to no session: signing in replaces it.
    const session = await readStoredSession(services).catch(() => null);
    dispatch(session ? sessionStarted(session) : sessionEnded());
};

/** @param {{ token: string, user: object }} session The response of a sign-in or sign-up. */
export const startSession = (session) => async (dispatch, getState, services) => {
    await writeStoredSession(services, session);
    dispatch(sessionStarted(session));
};

/** Ends the session on this device only. */
export const endSession = () => async (dispatch, getState, services) => {
    dispatch(sessionEnded());
    await deleteStoredSession(services);
};

/** Ends the session at once, also offline, and then asks the server to revoke its token. */
export const signOut = () => async (dispatch, getState, services) => {
    const token = selectToken(getState());
    await dispatch(endSession());
    await sendRequest(services, { method: "POST", url: "/auth/logout", token });
};
