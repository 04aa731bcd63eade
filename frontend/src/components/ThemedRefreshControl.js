import { RefreshControl } from "react-native";
import { useTheme } from "react-native-paper";

/** RefreshControl in the theme's colors. */
const ThemedRefreshControl = (props) => {
    const { colors } = useTheme();

    return (
        <RefreshControl
            colors={[colors.primary]}
            tintColor={colors.primary}
            progressBackgroundColor={colors.surface}
            {...props}
        />
    );
};

export default ThemedRefreshControl;
