import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { Provider as StoreProvider } from "react-redux";
import AppContent from "./src/AppContent";
import { ServicesContext } from "./src/hooks/useServices";
import { createStore } from "./src/store/createStore";
import { darkTheme, lightTheme } from "./src/theme";

/** @param {{ services: object }} props See `createDeviceServices` for the shape of `services`. */
const App = ({ services }) => {
    const [store] = useState(() => createStore(services));
    const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;

    return (
        <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
            <ServicesContext value={services}>
                <StoreProvider store={store}>
                    <PaperProvider theme={theme}>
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
