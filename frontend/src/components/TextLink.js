import { StyleSheet } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE } from "../theme";
import Touchable from "./Touchable";

/** A text-only button without side padding, such as "See all". `isMuted` draws it as secondary text. */
const TextLink = ({ isMuted = false, color, style, children, ...touchableProps }) => {
    const { colors } = useTheme();
    const defaultColor = isMuted ? colors.onSurfaceVariant : colors.primary;

    return (
        <Touchable style={[styles.link, style]} {...touchableProps}>
            <Text
                variant={isMuted ? "bodyMedium" : "labelLarge"}
                style={{ color: color ?? defaultColor }}
            >
                {children}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    link: {
        alignItems: "center",
        justifyContent: "center",
        minHeight: MIN_TOUCH_SIZE,
        minWidth: MIN_TOUCH_SIZE,
    },
});

export default TextLink;
