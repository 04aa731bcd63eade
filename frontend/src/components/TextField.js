import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TextInput, useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE } from "../theme";
import FieldFooter from "./FieldFooter";

/**
 * An outlined text input. Other props, and `ref`, go to Paper's TextInput.
 * @param {object} props
 * @param {boolean} [props.isPassword] Masks the text and adds a show/hide button.
 * @param {boolean} [props.hasCounter] Shows the length of `value` against `maxLength`.
 */
const TextField = ({
    label,
    value,
    errorMessage,
    helperText,
    isPassword = false,
    hasCounter = false,
    maxLength,
    containerStyle,
    ...inputProps
}) => {
    const { colors } = useTheme();
    const [isPasswordVisible, setIsPasswordVisible] = useState(false);

    const passwordProps = isPassword && {
        secureTextEntry: !isPasswordVisible,
        autoCapitalize: "none",
        autoCorrect: false,
        right: (
            <TextInput.Icon
                icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
                color={errorMessage ? colors.error : colors.onSurfaceVariant}
                accessibilityLabel={isPasswordVisible ? "Hide password" : "Show password"}
                forceTextInputFocus={false}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                style={styles.visibilityButton}
            />
        ),
    };

    return (
        <View style={containerStyle}>
            <TextInput
                mode="outlined"
                label={label}
                aria-label={label}
                value={value}
                maxLength={maxLength}
                error={Boolean(errorMessage)}
                {...passwordProps}
                {...inputProps}
            />
            <FieldFooter
                errorMessage={errorMessage}
                helperText={helperText}
                counterText={hasCounter ? `${value?.length ?? 0} / ${maxLength}` : null}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    visibilityButton: { height: MIN_TOUCH_SIZE, width: MIN_TOUCH_SIZE },
});

export default TextField;
