import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, spacing } from "../theme";
import ActionButton from "./ActionButton";

const BUTTON_HEIGHT = 56;

/** Bottom padding that lets scrolled content clear the button. */
export const FLOATING_ACTION_INSET = BUTTON_HEIGHT + spacing.lg;

/** The extended floating button. Pass it as the `floatingAction` of Screen, which positions it. */
const FloatingAction = ({ icon = "plus", label, onPress, disabled }) => {
    const { shadows } = useTheme();

    return (
        <ActionButton
            icon={icon}
            onPress={onPress}
            disabled={disabled}
            style={[styles.button, { boxShadow: shadows.floating }]}
        >
            {label}
        </ActionButton>
    );
};

const styles = StyleSheet.create({
    button: { borderRadius: radius.lg, minHeight: BUTTON_HEIGHT },
});

export default FloatingAction;
