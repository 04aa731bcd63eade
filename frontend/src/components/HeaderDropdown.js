import { StyleSheet } from "react-native";
import { spacing } from "../theme";
import AppIcon from "./AppIcon";
import Touchable from "./Touchable";

/** Makes a line of ScreenHeader a button with a caret. Without `onPress` it renders the line as is. */
const HeaderDropdown = ({ onPress, caretSize, children }) => {
    if (!onPress) {
        return children;
    }

    return (
        <Touchable onPress={onPress} style={styles.dropdown}>
            {children}
            <AppIcon name="menu-down" size={caretSize} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    dropdown: {
        alignItems: "center",
        alignSelf: "flex-start",
        flexDirection: "row",
        gap: spacing.xs,
        maxWidth: "100%",
        // The padding enlarges the touch target; the negative margin keeps the line's height.
        marginVertical: -spacing.md,
        paddingVertical: spacing.md,
    },
});

export default HeaderDropdown;
