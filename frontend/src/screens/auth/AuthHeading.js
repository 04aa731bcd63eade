import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "../../components";
import { spacing } from "../../theme";

/** The centered graphic, title and message above an account form. */
const AuthHeading = ({ graphic, title, message }) => (
    <View style={styles.heading}>
        {graphic}
        <Text role="heading" variant="headlineMedium" style={styles.text}>
            {title}
        </Text>
        <SecondaryText variant="bodyLarge" style={styles.text}>
            {message}
        </SecondaryText>
    </View>
);

const styles = StyleSheet.create({
    heading: { alignItems: "center", gap: spacing.sm, paddingBottom: spacing.lg },
    text: { maxWidth: "100%", textAlign: "center" },
});

export default AuthHeading;
