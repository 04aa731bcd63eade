import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { radius, spacing } from "../theme";
import AppIcon from "./AppIcon";
import TextLink from "./TextLink";

/** An inline message with an optional action. Its role is alert for the error tone, else status. */
const NoticeBanner = ({ tone = "warning", icon, message, actionLabel, onPressAction, style }) => {
    const { foreground, background } = useTheme().tones[tone];

    return (
        <View style={[styles.banner, { backgroundColor: background }, style]}>
            {icon ? <AppIcon name={icon} size={20} color={foreground} /> : null}
            <Text
                role={tone === "error" ? "alert" : "status"}
                aria-live="polite"
                variant="bodyMedium"
                style={[styles.message, { color: foreground }]}
            >
                {message}
            </Text>
            {actionLabel ? (
                <TextLink color={foreground} onPress={onPressAction} style={styles.action}>
                    {actionLabel}
                </TextLink>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    banner: {
        alignItems: "center",
        borderRadius: radius.md,
        flexDirection: "row",
        gap: spacing.md,
        minHeight: 48,
        paddingHorizontal: 14,
    },
    message: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
    action: { maxWidth: "40%" },
});

export default NoticeBanner;
