import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { spacing } from "../theme";
import HeaderDropdown from "./HeaderDropdown";
import HeaderNavigationAction from "./HeaderNavigationAction";
import SecondaryText from "./SecondaryText";

/**
 * The title bar of a Screen. `onPressTitle` and `onPressSubtitle` add a caret to their line.
 * @param {object} props
 * @param {"back" | "close"} [props.navigationIcon] Adds a button that calls `onNavigate` or goes back.
 * @param {React.ReactNode} [props.actions] HeaderAction and OverflowMenu elements.
 */
const ScreenHeader = ({
    title,
    subtitle,
    onPressTitle,
    onPressSubtitle,
    navigationIcon,
    onNavigate,
    actions,
}) => (
    <View style={[styles.header, navigationIcon && styles.headerWithNavigation]}>
        {navigationIcon ? (
            <HeaderNavigationAction type={navigationIcon} onPress={onNavigate} />
        ) : null}
        <View style={styles.titles}>
            {title ? (
                <HeaderDropdown onPress={onPressTitle} caretSize={24}>
                    <Text
                        role="heading"
                        variant={navigationIcon ? "titleMedium" : "headlineSmall"}
                        numberOfLines={2}
                        maxFontSizeMultiplier={1.5}
                        style={[styles.text, navigationIcon && styles.compactTitle]}
                    >
                        {title}
                    </Text>
                </HeaderDropdown>
            ) : null}
            {subtitle ? (
                <HeaderDropdown onPress={onPressSubtitle} caretSize={20}>
                    <SecondaryText
                        numberOfLines={2}
                        maxFontSizeMultiplier={1.5}
                        style={styles.text}
                    >
                        {subtitle}
                    </SecondaryText>
                </HeaderDropdown>
            ) : null}
        </View>
        <View style={styles.actions}>{actions}</View>
    </View>
);

const styles = StyleSheet.create({
    header: {
        alignItems: "center",
        flexDirection: "row",
        gap: spacing.xs,
        minHeight: 60,
        paddingLeft: spacing.lg,
        paddingRight: 6,
        paddingVertical: spacing.xs,
    },
    headerWithNavigation: { paddingLeft: 6 },
    titles: { flex: 1 },
    text: { flexShrink: 1 },
    compactTitle: { fontSize: 20, lineHeight: 26 },
    actions: { alignItems: "center", flexDirection: "row" },
});

export default ScreenHeader;
