import { Pressable, StyleSheet } from "react-native";

/**
 * The base of every control: a Pressable with the button role and pressed and disabled feedback.
 * It dims while pressed, unless `pressedColor` gives a background color for that state.
 */
const Touchable = ({ role = "button", pressedColor, disabled, style, ...pressableProps }) => {
    const pressedStyle = pressedColor ? { backgroundColor: pressedColor } : styles.pressed;

    return (
        <Pressable
            role={role}
            disabled={Boolean(disabled)}
            style={({ pressed }) => [disabled && styles.disabled, style, pressed && pressedStyle]}
            {...pressableProps}
        />
    );
};

const styles = StyleSheet.create({
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
});

export default Touchable;
