import "@expo/metro-runtime";
// The icon library loads its font through expo-font, which a browser registers only on import.
import "expo-font";
import App from "@kinvass/frontend/App";
import { createDeviceServices } from "@kinvass/frontend/src/services";
import { defineBackgroundTask } from "@kinvass/frontend/src/services/backgroundTask";
import { runBackgroundSync } from "@kinvass/frontend/src/store/notifications/backgroundSync";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform, StyleSheet, View } from "react-native";
import { createBrowserServices } from "./browserServices";
import { restoreSettings } from "./panel/deviceSettings";
import DevPanel from "./panel/DevPanel";

const SERVER_PORT = 8000;

/** On a phone: the real device services, and the server on the machine that serves the bundle. */
const startOnPhone = () => {
    const [hostName] = Constants.expoConfig.hostUri.split(":");
    const services = createDeviceServices({ serverUrl: `http://${hostName}:${SERVER_PORT}` });
    defineBackgroundTask(() => runBackgroundSync(services));
    registerRootComponent(() => <App services={services} />);
};

/** In the browser preview: the fakes, and the panel that controls them. */
const startPreview = () => {
    const serverUrl = `http://${window.location.hostname}:${SERVER_PORT}`;
    const services = createBrowserServices({ serverUrl });
    restoreSettings(services);
    window.devServices = services;
    registerRootComponent(() => (
        <View style={StyleSheet.absoluteFill}>
            <DevPanel services={services} />
            <App services={services} />
        </View>
    ));
};

/** Under Playwright: the fakes, which the test controls through the three globals. */
const startUnderTest = () => {
    const services = createBrowserServices({ serverUrl: window.devServerUrl });
    window.devServices = services;
    window.configureDevServices?.(services);
    registerRootComponent(() => <App services={services} />);
};

if (Platform.OS !== "web") {
    startOnPhone();
} else if (window.devServerUrl) {
    startUnderTest();
} else {
    startPreview();
}
