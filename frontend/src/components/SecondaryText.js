import { Text, useTheme } from "react-native-paper";

/** Muted text. It takes the props of Paper's Text. */
const SecondaryText = ({ variant = "bodyMedium", style, ...textProps }) => {
    const { colors } = useTheme();

    return (
        <Text
            variant={variant}
            style={[{ color: colors.onSurfaceVariant }, style]}
            {...textProps}
        />
    );
};

export default SecondaryText;
