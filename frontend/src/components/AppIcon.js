import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import { useTheme } from "react-native-paper";

/** A decorative Material Design icon, hidden from assistive technology. */
const AppIcon = ({ name, size = 24, color, style }) => {
    const { colors } = useTheme();

    return (
        <MaterialDesignIcons
            aria-hidden
            name={name}
            size={size}
            color={color ?? colors.onSurface}
            style={[{ width: size, height: size, lineHeight: size }, style]}
        />
    );
};

export default AppIcon;
