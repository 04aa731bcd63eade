import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

/** The invite code in large, spaced letters. A long press copies it. */
const InviteCodeText = ({ inviteCode, isCompact = false }) => (
    <Text
        selectable
        variant={isCompact ? "headlineSmall" : "headlineMedium"}
        maxFontSizeMultiplier={1.5}
        style={isCompact ? styles.compact : styles.regular}
    >
        {inviteCode}
    </Text>
);

const styles = StyleSheet.create({
    compact: { letterSpacing: 2 },
    regular: { letterSpacing: 6 },
});

export default InviteCodeText;
