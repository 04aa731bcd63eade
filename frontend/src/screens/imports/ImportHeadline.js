import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { IconCircle, SecondaryText } from "../../components";
import { NARROW_WINDOW_WIDTH, spacing } from "../../theme";

const ImportHeadline = ({ icon, tone, title, message }) => {
    const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;

    return (
        <View style={styles.headline}>
            <IconCircle icon={icon} tone={tone} size={96} />
            <Text
                role="heading"
                aria-level={2}
                variant={isNarrow ? "titleLarge" : "headlineSmall"}
                style={styles.text}
            >
                {title}
            </Text>
            {message ? (
                <SecondaryText variant="bodyLarge" style={styles.text}>
                    {message}
                </SecondaryText>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    headline: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.md },
    text: { textAlign: "center" },
});

export default ImportHeadline;
