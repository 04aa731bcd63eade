import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import BottomTab from "./BottomTab";

// VoiceOver announces tabs only under "tabbar", a role that Android rejects.
const TAB_BAR_ROLE = Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" };

/**
 * The tab bar, passed as `tabBar={(props) => <BottomTabs {...props} />}`. It reads the screen
 * options `title` and `tabBarIcon`.
 */
const BottomTabs = ({ state, descriptors, navigation, insets }) => {
    const { colors } = useTheme();
    const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);

    const selectTab = (route, isSelected) => {
        const event = navigation.emit({
            type: "tabPress",
            target: route.key,
            canPreventDefault: true,
        });
        if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
        }
    };

    return (
        <View
            {...TAB_BAR_ROLE}
            onLayout={(event) => setTabBarHeight?.(event.nativeEvent.layout.height)}
            style={[
                styles.bar,
                {
                    backgroundColor: colors.surface,
                    borderTopColor: colors.outlineVariant,
                    paddingBottom: insets.bottom,
                    paddingLeft: insets.left,
                    paddingRight: insets.right,
                },
            ]}
        >
            {state.routes.map((route, index) => {
                const { title = route.name, tabBarIcon } = descriptors[route.key].options;
                const isSelected = index === state.index;

                return (
                    <BottomTab
                        key={route.key}
                        label={title}
                        renderIcon={tabBarIcon}
                        isSelected={isSelected}
                        onPress={() => selectTab(route, isSelected)}
                    />
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { borderTopWidth: 1, flexDirection: "row" },
});

export default BottomTabs;
