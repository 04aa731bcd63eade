import { createAction } from "@reduxjs/toolkit";
import { createApi } from "@reduxjs/toolkit/query/react";
import { sendRequest } from "./httpClient";

export const SESSION_CHANGED_ERROR = {
    errorCode: "session_changed",
    message: "You were signed out.",
};

/** Dispatched after every completed request of the current session. The payload is `{ error }`. */
export const requestSettled = createAction("http/requestSettled");

/**
 * Sends `request` with the current session's token. A response that arrives after the session has
 * changed is discarded, so that it cannot reach the next user's state.
 * @param {{ dispatch: Function, getState: Function, extra: object }} thunkApi
 */
export const sendSessionRequest = async (request, { dispatch, getState, extra: services }) => {
    const { token } = getState().session;
    const result = await sendRequest(services, { ...request, token });
    if (getState().session.token !== token) {
        return { error: SESSION_CHANGED_ERROR };
    }
    // An aborted request says nothing about the connection.
    if (!request.signal?.aborted) {
        dispatch(requestSettled({ error: result.error }));
    }
    return result;
};

export const baseApi = createApi({
    baseQuery: sendSessionRequest,
    refetchOnFocus: true,
    refetchOnReconnect: true,
    refetchOnMountOrArgChange: 5,
    endpoints: () => ({}),
});
