import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE, radius } from "../theme";
import AppIcon from "./AppIcon";
import Touchable from "./Touchable";

/** An icon-only button for headers, rows and cards. `label` is its accessible name. */
const HeaderAction = ({ icon, label, onPress, hasBadge = false, disabled, color, size }) => {
    const { colors } = useTheme();

    return (
        <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
            <AppIcon name={icon} color={color} size={size} />
            {hasBadge ? <View style={[styles.badge, { backgroundColor: colors.badge }]} /> : null}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        alignItems: "center",
        borderRadius: radius.pill,
        height: MIN_TOUCH_SIZE,
        justifyContent: "center",
        width: MIN_TOUCH_SIZE,
    },
    badge: {
        borderRadius: radius.pill,
        height: 10,
        position: "absolute",
        right: 9,
        top: 9,
        width: 10,
    },
});

export default HeaderAction;
