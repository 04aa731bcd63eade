import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE, NARROW_WINDOW_WIDTH, spacing } from "../theme";
import AppIcon from "./AppIcon";
import SecondaryText from "./SecondaryText";
import Touchable from "./Touchable";

/**
 * A row for RowGroup and VirtualList. `children` are further lines under the subtitle.
 * @param {object} props
 * @param {React.ReactNode} [props.trailing] Part of the row; must not be a control if `onPress` is set.
 * @param {React.ReactNode} [props.trailingAction] A control beside the row's own touch target.
 * @param {boolean} [props.isPadded] Pass false inside a padded parent, such as SurfaceCard.
 */
const ListRow = ({
    title,
    titleLineCount,
    titleAccessory,
    subtitle,
    subtitleLineCount,
    children,
    leading,
    trailing,
    trailingAction,
    onPress,
    hasChevron = Boolean(onPress) && !trailing && !trailingAction,
    isDestructive = false,
    isPadded = true,
    disabled,
    style,
    ...rowProps
}) => {
    const { colors } = useTheme();
    const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
    const rowStyle = [styles.row, isNarrow && styles.narrowRow, isPadded && styles.padded, style];

    const content = (
        <>
            {leading}
            <View style={styles.lines}>
                <View style={styles.titleLine}>
                    <Text
                        variant="titleMedium"
                        numberOfLines={titleLineCount}
                        style={[styles.title, isDestructive && { color: colors.error }]}
                    >
                        {title}
                    </Text>
                    {titleAccessory}
                </View>
                {subtitle ? (
                    <SecondaryText numberOfLines={subtitleLineCount}>{subtitle}</SecondaryText>
                ) : null}
                {children}
            </View>
            {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
            {hasChevron ? (
                <AppIcon name="chevron-right" size={20} color={colors.onSurfaceVariant} />
            ) : null}
        </>
    );

    return (
        <View style={styles.container}>
            {onPress ? (
                <Touchable
                    onPress={onPress}
                    disabled={disabled}
                    pressedColor={isPadded ? colors.surfaceVariant : undefined}
                    style={rowStyle}
                    {...rowProps}
                >
                    {content}
                </Touchable>
            ) : (
                <View style={rowStyle} {...rowProps}>
                    {content}
                </View>
            )}
            {trailingAction ? (
                <View style={isPadded && styles.trailingAction}>{trailingAction}</View>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    container: { alignItems: "center", flexDirection: "row" },
    row: {
        alignItems: "center",
        flex: 1,
        flexDirection: "row",
        gap: spacing.md,
        minHeight: MIN_TOUCH_SIZE,
    },
    narrowRow: { gap: spacing.sm },
    padded: { minHeight: 54, paddingHorizontal: spacing.lg, paddingVertical: 10 },
    lines: { flex: 1 },
    titleLine: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
    title: { flexShrink: 1, minWidth: 0 },
    trailing: { alignItems: "flex-end", gap: 2, maxWidth: "45%" },
    trailingAction: { paddingRight: spacing.sm },
});

export default ListRow;
