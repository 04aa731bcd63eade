import createConfig from "./app.config";
import appJson from "./app.json";

const { expo: staticConfig } = appJson;

const createConfigWithServerUrl = (serverUrl) => {
    jest.replaceProperty(process, "env", { KINVASS_SERVER_URL: serverUrl });
    return createConfig({ config: staticConfig });
};

afterEach(() => jest.restoreAllMocks());

test("embeds KINVASS_SERVER_URL without its trailing slash", () => {
    const { extra } = createConfigWithServerUrl("https://api.example.org/");

    expect(extra.serverUrl).toBe("https://api.example.org");
});

test.each([undefined, "http://api.example.org", "https://"])(
    "rejects KINVASS_SERVER_URL=%s",
    (serverUrl) => {
        expect(() => createConfigWithServerUrl(serverUrl)).toThrow("is not an https:// URL");
    },
);

test("disables Android backups", () => {
    expect(staticConfig.android.allowBackup).toBe(false);
});

test.each(["WRITE_CONTACTS", "READ_MEDIA_IMAGES", "READ_EXTERNAL_STORAGE"])(
    "blocks the Android permission %s",
    (name) => {
        expect(staticConfig.android.blockedPermissions).toContain(`android.permission.${name}`);
    },
);

test.each([
    ["expo-contacts", "contactsPermission"],
    ["expo-local-authentication", "faceIDPermission"],
])("gives %s its own purpose string", (pluginName, optionName) => {
    expect(staticConfig.plugins).toContainEqual([
        pluginName,
        { [optionName]: expect.stringContaining("Kinvass") },
    ]);
});
