import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { Text, useTheme } from "react-native-paper";

/** The validation message under a field. It renders nothing without `message`. */
const FieldError = ({ message, style }) => {
    const { colors } = useTheme();

    // iOS has no live regions.
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);

    if (!message) {
        return null;
    }

    return (
        <Text
            role="alert"
            variant="bodyMedium"
            style={[styles.message, { color: colors.error }, style]}
        >
            {message}
        </Text>
    );
};

const styles = StyleSheet.create({
    message: { fontSize: 13, lineHeight: 18 },
});

export default FieldError;
