import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../theme";
import { FLOATING_ACTION_INSET } from "./FloatingAction";
import FormScrollView from "./FormScrollView";
import ScreenBannerContext from "./ScreenBannerContext";
import ThemedRefreshControl from "./ThemedRefreshControl";
import { usePublishToastOffset } from "./toastOffset";

/**
 * The frame of every screen: safe areas, header, banner, padded content and keyboard avoidance.
 * @param {object} props
 * @param {React.ReactNode} [props.footer] Content of the bottom action bar.
 * @param {boolean} [props.isScrollable] If false, children fill a flex column; use it for lists.
 * @param {React.Ref} [props.scrollRef] Ref of the ScrollView.
 */
const Screen = ({
    header,
    footer,
    children,
    isScrollable = true,
    isRefreshing = false,
    onRefresh,
    floatingAction,
    contentStyle,
    scrollRef,
}) => {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const banner = useContext(ScreenBannerContext);
    const tabBarHeight = useContext(BottomTabBarHeightContext);
    const [footerHeight, setFooterHeight] = useState(0);

    const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
    const contentInset = footer ? 0 : bottomInset;
    const floatingActionInset = floatingAction ? FLOATING_ACTION_INSET : 0;

    usePublishToastOffset(
        (tabBarHeight ?? 0) + (footer ? footerHeight : bottomInset) + floatingActionInset,
    );

    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottomInset}
            style={[
                styles.fill,
                {
                    backgroundColor: colors.background,
                    paddingTop: insets.top,
                    paddingLeft: insets.left,
                    paddingRight: insets.right,
                },
            ]}
        >
            {header}
            {/* The empty View adds a gap only while `banner` renders an element. */}
            <View style={styles.banner}>
                {banner}
                <View />
            </View>
            <View style={styles.fill}>
                {isScrollable ? (
                    <FormScrollView
                        ref={scrollRef}
                        refreshControl={
                            onRefresh ? (
                                <ThemedRefreshControl
                                    refreshing={isRefreshing}
                                    onRefresh={onRefresh}
                                />
                            ) : undefined
                        }
                        contentContainerStyle={[
                            styles.content,
                            { paddingBottom: spacing.lg + contentInset + floatingActionInset },
                            contentStyle,
                        ]}
                    >
                        {children}
                    </FormScrollView>
                ) : (
                    <View
                        style={[
                            styles.fill,
                            styles.content,
                            { paddingBottom: contentInset },
                            contentStyle,
                        ]}
                    >
                        {children}
                    </View>
                )}
                {floatingAction ? (
                    <View style={[styles.floatingAction, { bottom: spacing.lg + contentInset }]}>
                        {floatingAction}
                    </View>
                ) : null}
            </View>
            {footer ? (
                <View
                    onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                    style={[
                        styles.footer,
                        {
                            backgroundColor: colors.surface,
                            borderTopColor: colors.outlineVariant,
                            paddingBottom: spacing.md + bottomInset,
                        },
                    ]}
                >
                    {footer}
                </View>
            ) : null}
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    banner: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    content: {
        flexGrow: 1,
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
    },
    floatingAction: { position: "absolute", right: spacing.lg },
    footer: {
        borderTopWidth: 1,
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
    },
});

export default Screen;
