import { StatusBar } from "expo-status-bar";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { Provider as StoreProvider } from "react-redux";
import AppContent from "./src/AppContent";
import { AppIcon } from "./src/components";
import { ServicesContext } from "./src/hooks/useServices";
import { darkTheme, lightTheme } from "./src/theme";

const PAPER_SETTINGS = { icon: (iconProps) => <AppIcon {...iconProps} /> };

/**
 * @param {object} props
 * @param {object} props.services See `createDeviceServices`.
 * @param {object} props.store Create one per process. Android mounts App again when it recreates the
 *     activity, and a discarded store would keep its socket and listeners.
 */
const App = ({ services, store }) => {
    const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;

    return (
        <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
            <ServicesContext value={services}>
                <StoreProvider store={store}>
                    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                        <StatusBar style="auto" />
                        <AppContent />
                    </PaperProvider>
                </StoreProvider>
            </ServicesContext>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    root: { flex: 1 },
});

export default App;
