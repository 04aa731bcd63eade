import { advanceTime } from "@kinvass/dev/testing/testDevice";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

// These mocks replace only native code that jest-expo lacks, or for which it returns undefined.
jest.mock("@react-native-async-storage/async-storage", () =>
    jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
    jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-contacts", () => ({ ContactField: {} }));
jest.mock("expo-notifications", () => ({
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [],
    getPermissionsAsync: async () => ({ status: "undetermined", canAskAgain: true }),
    setNotificationHandler: jest.fn(),
    unregisterForNotificationsAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
    ...jest.requireActual("expo-secure-store"),
    getItemAsync: async () => null,
}));

// A production build does not run in Expo Go, and embeds the result of app.config.js.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-constants", () => {
    const actualModule = jest.requireActual("expo-constants");
    const expoConfig = { extra: { serverUrl: "https://localhost" } };
    return { ...actualModule, __esModule: true, default: { ...actualModule.default, expoConfig } };
});

test("the production entry boots to the sign-in screen without an error", async () => {
    const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
    const logError = jest.spyOn(console, "error");

    jest.requireActual("./index");
    const [, getRootComponent] = registerComponent.mock.lastCall;
    const RootComponent = getRootComponent();
    render(<RootComponent />);
    await advanceTime();

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    expect(logError).not.toHaveBeenCalled();
});
