import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { FieldLabel, SurfaceCard } from "../../components";
import { spacing } from "../../theme";

/** Shows the result of `fillScript`, or nothing if it is empty. */
const ScriptCard = ({ title = "Script", segments }) =>
    segments.length > 0 ? (
        <SurfaceCard style={styles.card}>
            <FieldLabel>{title}</FieldLabel>
            <Text variant="bodyLarge">
                {segments.map(({ text, isFilled }, index) =>
                    isFilled ? (
                        <Text key={index} style={styles.filled}>
                            {text}
                        </Text>
                    ) : (
                        text
                    ),
                )}
            </Text>
        </SurfaceCard>
    ) : null;

const styles = StyleSheet.create({
    card: { gap: spacing.xs },
    filled: { fontWeight: "700" },
});

export default ScriptCard;
