import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius } from "../theme";
import AppIcon from "./AppIcon";

/** A decorative icon on a circle in the colors of `tone`. */
const IconCircle = ({ icon, tone = "primary", size = 40 }) => {
    const { foreground, background } = useTheme().tones[tone];

    return (
        <View style={[styles.circle, { backgroundColor: background, height: size, width: size }]}>
            <AppIcon name={icon} size={Math.round(size / 2)} color={foreground} />
        </View>
    );
};

const styles = StyleSheet.create({
    circle: { alignItems: "center", borderRadius: radius.pill, justifyContent: "center" },
});

export default IconCircle;
