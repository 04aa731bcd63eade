// On a phone, this import defines `window.location` as the address of the bundler.
import "@expo/metro-runtime";
// The icon library loads its font through expo-font, which a browser registers only on import.
import "expo-font";
import App from "@kinvass/frontend/App";
import { createDeviceServices } from "@kinvass/frontend/src/services";
import { defineBackgroundTask } from "@kinvass/frontend/src/services/backgroundTask";
import { createStore } from "@kinvass/frontend/src/store/createStore";
import { runBackgroundSync } from "@kinvass/frontend/src/store/notifications/backgroundSync";
import { registerRootComponent } from "expo";
import { Platform, StyleSheet, View } from "react-native";
import { createBrowserServices } from "./browserServices";
import { restoreSettings } from "./panel/deviceSettings";
import DevPanel from "./panel/DevPanel";

const SERVER_PORT = 8000;

/** The server runs on the machine that serves the bundle. */
const getDevServerUrl = () => `http://${window.location.hostname}:${SERVER_PORT}`;

const createAppElement = (services) => <App services={services} store={createStore(services)} />;

/** On a phone: the real device services. */
const startOnPhone = () => {
    const services = createDeviceServices({ serverUrl: getDevServerUrl() });
    defineBackgroundTask(() => runBackgroundSync(services));
    const app = createAppElement(services);
    registerRootComponent(() => app);
};

/** In the browser preview: the fakes, and the panel that controls them. */
const startPreview = () => {
    const services = createBrowserServices({ serverUrl: getDevServerUrl() });
    restoreSettings(services);
    window.devServices = services;
    const app = createAppElement(services);
    registerRootComponent(() => (
        <View style={StyleSheet.absoluteFill}>
            <DevPanel services={services} />
            {app}
        </View>
    ));
};

/** Under Playwright: the fakes, which the test controls through the three globals. */
const startUnderTest = () => {
    const services = createBrowserServices({ serverUrl: window.devServerUrl });
    window.devServices = services;
    window.configureDevServices?.(services);
    const app = createAppElement(services);
    registerRootComponent(() => app);
};

if (Platform.OS !== "web") {
    startOnPhone();
} else if (window.devServerUrl) {
    startUnderTest();
} else {
    startPreview();
}
