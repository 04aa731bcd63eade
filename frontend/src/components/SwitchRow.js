import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { radius, TRANSITION_DURATION_MS } from "../theme";
import ListRow from "./ListRow";

const THUMB_OFFSET = 18;

/** A row that is one switch: a press anywhere on it calls `onValueChange(!value)`. */
const SwitchRow = ({ value, onValueChange, ...rowProps }) => {
    const { colors } = useTheme();
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            {
                translateX: withTiming(value ? THUMB_OFFSET : 0, {
                    duration: TRANSITION_DURATION_MS,
                }),
            },
        ],
    }));

    return (
        <ListRow
            role="switch"
            aria-checked={Boolean(value)}
            onPress={() => onValueChange(!value)}
            trailing={
                <View
                    style={[
                        styles.track,
                        { backgroundColor: value ? colors.primary : colors.outline },
                    ]}
                >
                    <Animated.View
                        style={[
                            styles.thumb,
                            { backgroundColor: value ? colors.onPrimary : colors.surface },
                            thumbStyle,
                        ]}
                    />
                </View>
            }
            {...rowProps}
        />
    );
};

const styles = StyleSheet.create({
    track: { borderRadius: radius.pill, padding: 3, width: 46 },
    thumb: { borderRadius: radius.pill, height: 22, width: 22 },
});

export default SwitchRow;
