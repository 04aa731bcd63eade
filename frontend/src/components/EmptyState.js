import { useContext } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { spacing } from "../theme";
import ActionButton from "./ActionButton";
import IconCircle from "./IconCircle";
import RefreshContext from "./RefreshContext";
import SecondaryText from "./SecondaryText";
import ThemedRefreshControl from "./ThemedRefreshControl";

/** A centered message with the next step. It fills the free space, and scrolls if that is too small. */
const EmptyState = ({
    icon,
    tone = "primary",
    title,
    message,
    actionLabel,
    actionIcon,
    actionVariant = "tonal",
    onPressAction,
    children,
}) => {
    const { isRefreshing, onRefresh } = useContext(RefreshContext) ?? {};

    return (
        <ScrollView
            alwaysBounceVertical={Boolean(onRefresh)}
            refreshControl={
                onRefresh && (
                    <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
                )
            }
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        >
            {icon ? <IconCircle icon={icon} tone={tone} size={96} /> : null}
            <Text role="heading" aria-level={2} variant="titleLarge" style={styles.text}>
                {title}
            </Text>
            {message ? <SecondaryText style={styles.text}>{message}</SecondaryText> : null}
            {actionLabel && onPressAction ? (
                <ActionButton
                    variant={actionVariant}
                    icon={actionIcon}
                    onPress={() => onPressAction()}
                    style={styles.action}
                >
                    {actionLabel}
                </ActionButton>
            ) : null}
            {children}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    content: {
        alignItems: "center",
        flexGrow: 1,
        gap: spacing.md,
        justifyContent: "center",
        padding: spacing.xl,
    },
    text: { maxWidth: "100%", textAlign: "center" },
    action: { marginTop: spacing.sm },
});

export default EmptyState;
