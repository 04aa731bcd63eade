import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { radius } from "../theme";

const AVATAR_TONES = ["primary", "secondary", "tertiary", "success", "warning"];

const getInitials = (name) => {
    const words = name.split(/\s+/).filter(Boolean);
    const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
    // Array.from splits by code point, so a surrogate pair stays whole.
    return outerWords.map((word) => Array.from(word)[0].toUpperCase()).join("");
};

const deriveTone = (name) => {
    const checksum = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
    return AVATAR_TONES[checksum % AVATAR_TONES.length];
};

/** A decorative circle with the initials of `name`. `tone` defaults to one derived from the name. */
const InitialsAvatar = ({ name, size = 40, tone }) => {
    const { foreground, background } = useTheme().tones[tone ?? deriveTone(name ?? "")];

    return (
        <View
            aria-hidden
            style={[styles.circle, { backgroundColor: background, height: size, width: size }]}
        >
            <Text
                variant="titleMedium"
                allowFontScaling={false}
                style={{ color: foreground, fontSize: size * 0.36, lineHeight: size / 2 }}
            >
                {getInitials(name ?? "")}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    circle: { alignItems: "center", borderRadius: radius.pill, justifyContent: "center" },
});

export default InitialsAvatar;
