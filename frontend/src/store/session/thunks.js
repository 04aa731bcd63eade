import { selectIsLockEnabled } from "../lock/slice";
import { enqueueRevocation, flushRevocations } from "./revocations";
import {
    selectIsSessionRestored,
    selectToken,
    selectUser,
    sessionEnded,
    sessionStarted,
} from "./slice";
import { deleteStoredSession, readStoredSession, writeStoredSession } from "./storage";

export const restoreSession = () => async (dispatch, getState, services) => {
    // Android can recreate the activity, which mounts the app again on the same store.
    if (selectIsSessionRestored(getState())) {
        return;
    }
    // An unreadable keychain entry is equivalent to no session: signing in replaces it.
    const session = await readStoredSession(services).catch(() => null);
    dispatch(session ? sessionStarted(session) : sessionEnded());
};

/** @param {{ token: string, user: object }} session The response of a sign-in, sign-up or reset. */
export const startSession = (session) => async (dispatch, getState, services) => {
    await writeStoredSession(services, session);
    dispatch(sessionStarted(session));
};

/** Writes the current session, with `changes` applied, to secure storage. */
export const saveSession = (changes) => (dispatch, getState, services) =>
    writeStoredSession(services, {
        token: selectToken(getState()),
        user: selectUser(getState()),
        isLockEnabled: selectIsLockEnabled(getState()),
        ...changes,
    });

/** Ends the session on this device only. */
export const endSession = () => async (dispatch, getState, services) => {
    dispatch(sessionEnded());
    await deleteStoredSession(services);
};

/** Ends the session at once, also offline. The server revokes its token when it is reachable. */
export const signOut = () => async (dispatch, getState, services) => {
    const token = selectToken(getState());
    await dispatch(endSession());
    await enqueueRevocation(services, token);
    await flushRevocations(services);
};
