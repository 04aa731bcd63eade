import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useServices } from "../../hooks/useServices";
import {
    selectIsContentHidden,
    selectIsLocked,
    selectIsLockedSinceLaunch,
    selectIsLockEnabled,
} from "../../store/lock/slice";
import LockScreen from "./LockScreen";

/**
 * Applies the biometric lock to `children`. After a cold start they mount only at the first unlock.
 * From then on they stay mounted and are only hidden, so that unsaved input survives the lock.
 */
const LockGate = ({ children }) => {
    const { screenPrivacy } = useServices();
    const isLockEnabled = useSelector(selectIsLockEnabled);
    const isLocked = useSelector(selectIsLocked);
    const isLockedSinceLaunch = useSelector(selectIsLockedSinceLaunch);
    const isContentHidden = useSelector(selectIsContentHidden);

    useEffect(() => {
        screenPrivacy.setProtectionEnabled(isLockEnabled);
    }, [screenPrivacy, isLockEnabled]);

    return (
        <>
            <View
                aria-hidden={isContentHidden}
                collapsable={false}
                style={[styles.content, isContentHidden && styles.hidden]}
            >
                {isLockedSinceLaunch ? null : children}
            </View>
            {isLocked ? (
                <View style={StyleSheet.absoluteFill}>
                    <LockScreen />
                </View>
            ) : null}
        </>
    );
};

const styles = StyleSheet.create({
    content: { flex: 1 },
    // `display: "none"` would discard the native views, and with them every scroll position.
    hidden: { opacity: 0, pointerEvents: "none" },
});

export default LockGate;
