import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { useDispatch } from "react-redux";
import { ActionButton, ButtonRow } from "../../components";
import { useConfirmation } from "../../hooks/useConfirmation";
import { discardEntries, retryEntries } from "../../store/outreachQueue/thunks";
import { spacing } from "../../theme";
import { showErrorToast } from "../../utils/toasts";

const DISCARD_DIALOG = {
    title: "Discard this entry?",
    message: "It was never sent, so your campaign won't have a record of it.",
    confirmLabel: "Discard entry",
    isDestructive: true,
};

/** The server's reason for refusing `entry`, with Retry and Discard. */
const FailedEntryActions = ({ entry }) => {
    const { colors } = useTheme();
    const dispatch = useDispatch();
    const requestConfirmation = useConfirmation();

    const retryEntry = () => dispatch(retryEntries([entry])).catch(showErrorToast);

    const confirmDiscard = async () => {
        if (await requestConfirmation(DISCARD_DIALOG)) {
            await dispatch(discardEntries([entry])).catch(showErrorToast);
        }
    };

    return (
        <View style={styles.container}>
            <Text variant="bodyMedium" style={{ color: colors.error }}>
                {entry.failureMessage}
            </Text>
            <ButtonRow>
                <ActionButton variant="outlined" isCompact onPress={confirmDiscard}>
                    Discard
                </ActionButton>
                <ActionButton variant="tonal" icon="refresh" isCompact onPress={retryEntry}>
                    Retry
                </ActionButton>
            </ButtonRow>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: spacing.sm, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
});

export default FailedEntryActions;
