import { StyleSheet, View } from "react-native";
import { spacing } from "../theme";
import FieldError from "./FieldError";
import SecondaryText from "./SecondaryText";

/** The line under an outlined field. `errorMessage` replaces `helperText`. */
const FieldFooter = ({ errorMessage, helperText, counterText }) => {
    if (!errorMessage && !helperText && !counterText) {
        return null;
    }

    return (
        <View style={styles.footer}>
            <View style={styles.message}>
                <FieldError message={errorMessage} />
                {helperText && !errorMessage ? (
                    <SecondaryText variant="bodySmall">{helperText}</SecondaryText>
                ) : null}
            </View>
            {counterText ? <SecondaryText variant="bodySmall">{counterText}</SecondaryText> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    footer: {
        flexDirection: "row",
        gap: spacing.md,
        paddingLeft: spacing.lg,
        paddingTop: spacing.xs,
    },
    message: { flex: 1 },
});

export default FieldFooter;
