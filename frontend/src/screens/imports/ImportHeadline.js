import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { IconCircle, SecondaryText } from "../../components";
import { spacing } from "../../theme";

const ImportHeadline = ({ icon, tone, title, message }) => (
    <View style={styles.headline}>
        <IconCircle icon={icon} tone={tone} size={96} />
        <Text role="heading" aria-level={2} variant="headlineSmall" style={styles.text}>
            {title}
        </Text>
        {message ? (
            <SecondaryText variant="bodyLarge" style={styles.text}>
                {message}
            </SecondaryText>
        ) : null}
    </View>
);

const styles = StyleSheet.create({
    headline: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.md },
    text: { textAlign: "center" },
});

export default ImportHeadline;
