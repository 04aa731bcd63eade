import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import { screenPrivacy } from "./screenPrivacy";

jest.mock("expo-screen-capture", () => ({
    allowScreenCaptureAsync: jest.fn(),
    disableAppSwitcherProtectionAsync: jest.fn(),
    enableAppSwitcherProtectionAsync: jest.fn(),
    preventScreenCaptureAsync: jest.fn(),
}));

const [enableProtection, disableProtection] = Platform.select({
    ios: [
        ScreenCapture.enableAppSwitcherProtectionAsync,
        ScreenCapture.disableAppSwitcherProtectionAsync,
    ],
    android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
});

beforeEach(() => jest.clearAllMocks());

test("enables the platform's protection", async () => {
    await screenPrivacy.setProtectionEnabled(true);

    expect(enableProtection).toHaveBeenCalledTimes(1);
});

test("disables the platform's protection", async () => {
    await screenPrivacy.setProtectionEnabled(false);

    expect(disableProtection).toHaveBeenCalledTimes(1);
    expect(enableProtection).not.toHaveBeenCalled();
});
