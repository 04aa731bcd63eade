import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

/** One line of text that shrinks to fit its width. It takes the props of Paper's Text. */
const FittedText = ({ style, ...textProps }) => (
    <Text adjustsFontSizeToFit numberOfLines={1} style={[style, styles.text]} {...textProps} />
);

const styles = StyleSheet.create({
    // iOS does not scale `lineHeight`. If rounding makes the frame lower, the font shrinks to 4 points.
    text: { lineHeight: undefined },
});

export default FittedText;
