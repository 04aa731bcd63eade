import * as Linking from "expo-linking";
import * as SMS from "expo-sms";
import { phone } from "./phone";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-sms", () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const MESSAGE = { phoneE164: "+12025550143", body: "Hi Ana" };

test("opens the dialer with a tel: URL", async () => {
    await phone.startCall("+12025550143");

    expect(Linking.openURL).toHaveBeenCalledWith("tel:+12025550143");
});

test("resolves with the composer's result", async () => {
    SMS.isAvailableAsync.mockResolvedValue(true);
    SMS.sendSMSAsync.mockResolvedValue({ result: "cancelled" });

    expect(await phone.composeText(MESSAGE)).toBe("cancelled");
});

test("rejects when the device cannot send SMS", async () => {
    SMS.isAvailableAsync.mockResolvedValue(false);

    await expect(phone.composeText(MESSAGE)).rejects.toThrow("SMS is unavailable");
});
