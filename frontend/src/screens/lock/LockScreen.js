import { useEffect } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSelector } from "react-redux";
import { Logo, Screen, SecondaryText } from "../../components";
import { ConfirmationProvider } from "../../hooks/useConfirmation";
import { selectIsFallbackOffered } from "../../store/lock/slice";
import { spacing } from "../../theme";
import UnlockActions from "./UnlockActions";

const exitApp = () => {
    BackHandler.exitApp();
    return true;
};

const LockScreen = () => {
    const isFallbackOffered = useSelector(selectIsFallbackOffered);

    // Neither the keyboard nor Android's back button may act on the hidden screens.
    useEffect(() => {
        Keyboard.dismiss();
        const subscription = BackHandler.addEventListener("hardwareBackPress", exitApp);
        return () => subscription.remove();
    }, []);

    return (
        <Screen>
            <View style={styles.message}>
                <Logo />
                <Text role="heading" variant="titleLarge" style={styles.text}>
                    Kinvass is locked
                </Text>
                <SecondaryText aria-live="polite" style={styles.text}>
                    {isFallbackOffered
                        ? "That didn't work. Use your device passcode, or sign in again."
                        : "Unlock to see your campaign."}
                </SecondaryText>
            </View>
            <ConfirmationProvider>
                <UnlockActions />
            </ConfirmationProvider>
        </Screen>
    );
};

const styles = StyleSheet.create({
    message: {
        alignItems: "center",
        flexGrow: 1,
        gap: spacing.md,
        justifyContent: "center",
        padding: spacing.xl,
    },
    text: { textAlign: "center" },
});

export default LockScreen;
