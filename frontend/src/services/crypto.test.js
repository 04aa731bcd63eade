import { digestStringAsync } from "expo-crypto";
import { crypto } from "./crypto";

jest.mock("expo-crypto", () => ({
    ...jest.requireActual("expo-crypto"),
    digestStringAsync: jest.fn(),
}));

test("requests a SHA-256 digest in the default hex encoding", async () => {
    await crypto.hashSha256("+12025550143");

    expect(digestStringAsync).toHaveBeenCalledWith("SHA-256", "+12025550143");
});
