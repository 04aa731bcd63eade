import { selectToken } from "../session/slice";
import { saveSession } from "../session/thunks";
import { lockSettingChanged, unlockFailed, unlockSucceeded } from "./slice";

export const requestUnlock =
    ({ allowsPasscode }) =>
    async (dispatch, getState, { biometrics }) => {
        const promptMessage = "Unlock Kinvass";
        const result = await biometrics.authenticate({ promptMessage, allowsPasscode });
        dispatch(result === "success" ? unlockSucceeded() : unlockFailed(result));
    };

const saveLockSetting = (isLockEnabled) => async (dispatch, getState) => {
    // The session can be revoked while the prompt is open.
    if (selectToken(getState())) {
        await dispatch(saveSession({ isLockEnabled }));
        dispatch(lockSettingChanged(isLockEnabled));
    }
};

/** Enables the lock after a scan proves that the user can open it. Returns the prompt's result. */
export const enableLock =
    () =>
    async (dispatch, getState, { biometrics }) => {
        const result = await biometrics.authenticate({ promptMessage: "Turn on the lock" });
        if (result === "success") {
            await dispatch(saveLockSetting(true));
        }
        return result;
    };

/** Disables the lock after a scan or the passcode. Returns the prompt's result. */
export const disableLock =
    () =>
    async (dispatch, getState, { biometrics }) => {
        const promptMessage = "Turn off the lock";
        const result = await biometrics.authenticate({ promptMessage, allowsPasscode: true });
        // "unavailable": the device has no passcode any more, so no prompt can succeed.
        if (result !== "success" && result !== "unavailable") {
            return result;
        }
        await dispatch(saveLockSetting(false));
        return "success";
    };
