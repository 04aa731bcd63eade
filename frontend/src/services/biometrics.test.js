import * as LocalAuthentication from "expo-local-authentication";
import { Platform } from "react-native";
import { biometrics } from "./biometrics";

jest.mock("expo-local-authentication", () => ({
    AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 },
    authenticateAsync: jest.fn(),
    hasHardwareAsync: jest.fn(),
    isEnrolledAsync: jest.fn(),
    supportedAuthenticationTypesAsync: jest.fn(),
}));

const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;
const PROMPT = { promptMessage: "Unlock Kinvass" };

const mockDevice = ({ hasHardware = true, isEnrolled = true, types }) => {
    LocalAuthentication.hasHardwareAsync.mockResolvedValue(hasHardware);
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
    LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);
};

describe("getCapability", () => {
    test.each([
        [FACIAL_RECOGNITION, Platform.select({ ios: "Face ID", android: "face unlock" })],
        [FINGERPRINT, Platform.select({ ios: "Touch ID", android: "fingerprint" })],
    ])("names authentication type %i %s", async (type, methodName) => {
        mockDevice({ types: [type] });

        expect(await biometrics.getCapability()).toMatchObject({
            isAvailable: true,
            methodName,
            unavailableReason: null,
        });
    });

    test.each([
        ["no sensor", "no_hardware", { hasHardware: false, types: [] }],
        ["no enrolled fingerprint", "not_enrolled", { hasHardware: true, types: [FINGERPRINT] }],
        [
            "a refused Face ID permission",
            "not_enrolled",
            { hasHardware: false, types: [FACIAL_RECOGNITION] },
        ],
    ])("reports %s as %s", async (_description, unavailableReason, device) => {
        mockDevice({ ...device, isEnrolled: false });

        expect(await biometrics.getCapability()).toMatchObject({
            isAvailable: false,
            unavailableReason,
        });
    });
});

describe("authenticate", () => {
    test("returns success for an accepted scan", async () => {
        LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

        expect(await biometrics.authenticate(PROMPT)).toBe("success");
    });

    test.each([
        ["authentication_failed", "failure"],
        ["unknown: -1004, User interaction required.", "failure"],
        ["user_cancel", "cancel"],
        ["system_cancel", "cancel"],
        ["lockout", "lockout"],
        ["not_enrolled", "unavailable"],
        ["passcode_not_set", "unavailable"],
    ])("maps error %s to %s", async (error, expectedResult) => {
        LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error });

        expect(await biometrics.authenticate(PROMPT)).toBe(expectedResult);
    });

    test("returns cancel when the prompt cannot be shown", async () => {
        LocalAuthentication.authenticateAsync.mockRejectedValue(new Error("Missing activity"));

        expect(await biometrics.authenticate(PROMPT)).toBe("cancel");
    });

    test.each([true, false])("applies allowsPasscode=%s", async (allowsPasscode) => {
        LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

        await biometrics.authenticate({ ...PROMPT, allowsPasscode });

        expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(
            expect.objectContaining({ disableDeviceFallback: !allowsPasscode }),
        );
    });
});
