import { useRef } from "react";
import { useDispatch, useSelector } from "react-redux";
import { NoticeBanner, RowGroup, SwitchRow } from "../../components";
import { useBiometricCapability } from "../../hooks/useBiometricCapability";
import { useServices } from "../../hooks/useServices";
import { selectIsLockEnabled } from "../../store/lock/slice";
import { disableLock, enableLock } from "../../store/lock/thunks";
import { LOCK_TIMEOUT_MINUTES } from "../../store/lock/timeout";
import { showErrorToast } from "../../utils/toasts";

const FAILURE_MESSAGES = {
    failure: "Your phone didn't recognize you, so the lock hasn't changed.",
    lockout: "Too many tries. Unlock your phone with its passcode first.",
    unavailable: "Kinvass can't use biometrics. Check your phone's settings.",
};

const UnavailableNotice = ({ capability: { methodName, unavailableReason } }) => {
    const { links } = useServices();
    const noticeProps =
        unavailableReason === "not_enrolled"
            ? {
                  message: `To use the lock, set up ${methodName} and allow it for Kinvass.`,
                  actionLabel: "Open settings",
                  onPressAction: () => links.openSettings(),
              }
            : { message: "This phone has no face or fingerprint sensor." };

    return <NoticeBanner tone="neutral" icon="information-outline" {...noticeProps} />;
};

/** The switch of the biometric lock, with the reason when biometrics are unavailable. */
const LockSetting = () => {
    const dispatch = useDispatch();
    const capability = useBiometricCapability();
    const isLockEnabled = useSelector(selectIsLockEnabled);
    const isPromptOpenRef = useRef(false);

    const changeSetting = async (isEnabled) => {
        if (isPromptOpenRef.current) {
            return;
        }
        isPromptOpenRef.current = true;
        const retryChange = () => changeSetting(isEnabled);
        try {
            const result = await dispatch(isEnabled ? enableLock() : disableLock());
            if (result in FAILURE_MESSAGES) {
                showErrorToast(
                    { errorCode: result, message: FAILURE_MESSAGES[result] },
                    retryChange,
                );
            }
        } catch (error) {
            showErrorToast(error, retryChange);
        } finally {
            isPromptOpenRef.current = false;
        }
    };

    return (
        <>
            <RowGroup>
                <SwitchRow
                    title={capability ? `Lock with ${capability.methodName}` : "Lock"}
                    subtitle={`At start and after ${LOCK_TIMEOUT_MINUTES} minutes away`}
                    value={isLockEnabled}
                    disabled={!isLockEnabled && !capability?.isAvailable}
                    onValueChange={changeSetting}
                />
            </RowGroup>
            {capability?.unavailableReason ? <UnavailableNotice capability={capability} /> : null}
        </>
    );
};

export default LockSetting;
