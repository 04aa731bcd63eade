import "@expo/metro-runtime";
import App from "@kinvass/frontend/App";
import { createDeviceServices } from "@kinvass/frontend/src/services";
import { defineBackgroundTask } from "@kinvass/frontend/src/services/backgroundTask";
import { runBackgroundSync } from "@kinvass/frontend/src/store/notifications/backgroundSync";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { createBrowserServices } from "./browserServices";

const SERVER_PORT = 8000;

/** On a phone: the real device services, and the server on the machine that serves the bundle. */
const startOnPhone = () => {
    const [hostName] = Constants.expoConfig.hostUri.split(":");
    const services = createDeviceServices({ serverUrl: `http://${hostName}:${SERVER_PORT}` });
    defineBackgroundTask(() => runBackgroundSync(services));
    registerRootComponent(() => <App services={services} />);
};

/** In a browser: the fakes. Playwright sets and reads the three globals. */
const startInBrowser = () => {
    const serverUrl = window.devServerUrl ?? `http://${window.location.hostname}:${SERVER_PORT}`;
    const services = createBrowserServices({ serverUrl });
    window.devServices = services;
    window.configureDevServices?.(services);
    registerRootComponent(() => <App services={services} />);
};

if (Platform.OS === "web") {
    startInBrowser();
} else {
    startOnPhone();
}
