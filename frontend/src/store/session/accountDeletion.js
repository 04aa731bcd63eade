import { sendRequest } from "../../api/httpClient";
import { eraseOutreachQueue } from "../outreachQueue/thunks";
import { selectToken, selectUserId } from "./slice";
import { endSession } from "./thunks";

/** Deletes the account, and then all its data on this device. Resolves to `{ error }`. */
export const deleteAccount = () => async (dispatch, getState, services) => {
    const token = selectToken(getState());
    const userId = selectUserId(getState());
    // Another request's 401 can end the session first. The generated mutation would then discard
    // this response, and the queue would stay on the device.
    const { error } = await sendRequest(services, { method: "DELETE", url: "/account", token });
    if (!error) {
        await Promise.all([dispatch(eraseOutreachQueue(userId)), dispatch(endSession())]);
    }
    return { error };
};
