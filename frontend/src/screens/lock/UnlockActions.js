import { useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { ActionButton } from "../../components";
import { useBiometricCapability } from "../../hooks/useBiometricCapability";
import { useConfirmation } from "../../hooks/useConfirmation";
import { selectIsInBackground } from "../../store/device/slice";
import { selectIsFallbackOffered } from "../../store/lock/slice";
import { requestUnlock } from "../../store/lock/thunks";
import { signOut } from "../../store/session/thunks";
import { spacing } from "../../theme";

const SIGN_OUT_DIALOG = {
    title: "Sign in again?",
    message:
        "This signs you out and turns the lock off. You'll need your password and a connection. Outreach that hasn't been sent stays on this phone.",
    confirmLabel: "Sign out",
};

/** The buttons of the lock screen. The first prompt opens without a press. */
const UnlockActions = () => {
    const dispatch = useDispatch();
    const requestConfirmation = useConfirmation();
    const capability = useBiometricCapability();
    const isInBackground = useSelector(selectIsInBackground);
    const isFallbackOffered = useSelector(selectIsFallbackOffered);
    const isPromptOpenRef = useRef(false);
    const hasPromptedRef = useRef(false);

    const openPrompt = async ({ allowsPasscode }) => {
        if (!isPromptOpenRef.current) {
            isPromptOpenRef.current = true;
            hasPromptedRef.current = true;
            await dispatch(requestUnlock({ allowsPasscode }));
            isPromptOpenRef.current = false;
        }
    };

    const openFirstPrompt = useEffectEvent(() => openPrompt({ allowsPasscode: false }));

    // Only once: on Android, closing the prompt can itself be a return to the foreground.
    useEffect(() => {
        if (!isInBackground && !hasPromptedRef.current) {
            openFirstPrompt();
        }
    }, [isInBackground]);

    const confirmSignOut = async () => {
        if (await requestConfirmation(SIGN_OUT_DIALOG)) {
            dispatch(signOut());
        }
    };

    return (
        <View style={styles.actions}>
            <ActionButton
                icon={capability?.icon}
                onPress={() => openPrompt({ allowsPasscode: false })}
            >
                {capability ? `Unlock with ${capability.methodName}` : "Unlock"}
            </ActionButton>
            {isFallbackOffered ? (
                <>
                    <ActionButton
                        variant="outlined"
                        icon="dialpad"
                        onPress={() => openPrompt({ allowsPasscode: true })}
                    >
                        Use device passcode
                    </ActionButton>
                    <ActionButton variant="text" onPress={confirmSignOut}>
                        Sign in again
                    </ActionButton>
                </>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    actions: { gap: spacing.md },
});

export default UnlockActions;
