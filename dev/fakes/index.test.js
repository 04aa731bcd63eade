import { createDeviceServices } from "../../frontend/src/services";
import { createFakeServices } from ".";

// These modules throw or warn on import without their native code.
jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));
jest.mock("expo-contacts", () => ({ ContactField: {} }));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));

const listMemberPaths = (services) =>
    Object.entries(services).flatMap(([name, service]) =>
        typeof service === "object"
            ? Object.keys(service).map((member) => `${name}.${member}`)
            : [name],
    );

test("the fakes implement every member of the device services", () => {
    const deviceServices = createDeviceServices({ serverUrl: "https://api.example.org" });

    expect(listMemberPaths(createFakeServices())).toEqual(
        expect.arrayContaining(listMemberPaths(deviceServices)),
    );
});

test("FormData accepts the upload part of a picked file", async () => {
    const { files } = createFakeServices();
    files.setNextFile({ name: "ward4.csv", bytes: new TextEncoder().encode("last\nRuiz\n") });
    const formData = new FormData();

    formData.append("file", (await files.pickFile()).uploadPart);

    expect(formData.get("file").name).toBe("ward4.csv");
});
