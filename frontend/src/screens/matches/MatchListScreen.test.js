import { buildCampaign, buildElection } from "@kinvass/dev/testing/builders";
import { pressButton } from "@kinvass/dev/testing/interactions";
import {
    buildContact,
    buildMatch,
    createMatchingDevice,
    launchAndSync,
    removeSyncedData,
    returnFromBackground,
    setMatches,
} from "@kinvass/dev/testing/matches";
import { advanceTime } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

const INTRO_TITLE = "See which friends are voters here";

const syncWithPermission = async (permission) => {
    const device = createMatchingDevice();
    device.services.contacts.setRequestResult(permission);
    await launchAndSync(device);
    return device;
};

test("explains the feature before it requests the permission", async () => {
    const device = createMatchingDevice();

    await device.launchApp("MatchList");

    expect(screen.getByText(INTRO_TITLE)).toBeOnTheScreen();
    expect(device.services.contacts.permissionRequestCount).toBe(0);
});

test.each([
    { lastName: "Ruiz", expectedLabel: "Name and phone" },
    { lastName: "Ortega", expectedLabel: "Phone" },
])(
    "labels a contact with lastName=$lastName as $expectedLabel",
    async ({ lastName, expectedLabel }) => {
        await launchAndSync(createMatchingDevice({ contacts: [buildContact({ lastName })] }));

        expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    },
);

test("shows the contact count and the date of the last sync", async () => {
    await launchAndSync(createMatchingDevice());

    expect(screen.getByText("1 contact checked today")).toBeOnTheScreen();
});

test("shows progress while the lookup is pending", async () => {
    const device = createMatchingDevice();
    device.fakeApi.setHandler("lookUpMatches", () => new Promise(() => {}));

    await launchAndSync(device);

    expect(screen.getByRole("progressbar", { name: "Contacts read" })).toBeOnTheScreen();
});

test("sends no lookup when the permission is denied", async () => {
    const device = await syncWithPermission("denied");

    expect(screen.getByText("Contacts access is off")).toBeOnTheScreen();
    expect(device.fakeApi.getRequests("lookUpMatches")).toEqual([]);
});

test("links to the system settings when the permission is denied", async () => {
    const device = await syncWithPermission("denied");

    await pressButton("Open settings");

    expect(device.services.links.settingsOpenCount).toBe(1);
});

test("offers the sync again after the permission is granted in the settings", async () => {
    const device = await syncWithPermission("denied");
    device.services.contacts.setPermission("granted");

    await returnFromBackground(device);

    expect(screen.getByRole("button", { name: "Sync contacts" })).toBeOnTheScreen();
});

test("opens the access picker and syncs again when access is limited", async () => {
    const device = await syncWithPermission("limited");

    await pressButton("Add contacts");

    expect(device.services.contacts.accessPickerOpenCount).toBe(1);
    expect(device.fakeApi.getRequests("lookUpMatches")).toHaveLength(2);
});

test("asks for a connection when sync is pressed offline", async () => {
    const device = createMatchingDevice();
    await device.launchApp("MatchList");
    await device.setOnline(false);

    await pressButton("Sync contacts");

    expect(screen.getByText("Connect to sync contacts")).toBeOnTheScreen();
});

test("repeats a refused lookup when Retry is pressed", async () => {
    const device = createMatchingDevice();
    device.fakeApi.setError("lookUpMatches", { status: 503, message: "The server is busy." });
    await launchAndSync(device);

    await pressButton("Retry");

    expect(device.fakeApi.getRequests("lookUpMatches")).toHaveLength(2);
});

test.each([
    [{ hasVoters: false, hasPhoneNumbers: false }, "No voters yet"],
    [{ hasPhoneNumbers: false }, "The voter list has no phone numbers"],
    [{}, "No matches found"],
])("explains an empty result with summary=%j as %s", async (summaryOverrides, expectedTitle) => {
    await launchAndSync(createMatchingDevice({ foundMatches: [], summaryOverrides }));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("shows the voter alone and offers a sync after a new sign-in", async () => {
    const device = createMatchingDevice();
    setMatches(device, [buildMatch()]);

    await device.launchApp("MatchList");

    expect(screen.getByText("Elena Ruiz")).toBeOnTheScreen();
    expect(screen.queryByText("Lena Ruiz")).toBeNull();
    expect(screen.getByRole("button", { name: "Sync" })).toBeOnTheScreen();
});

test("shows the contact names after an offline cold start", async () => {
    const device = createMatchingDevice();
    await launchAndSync(device);
    await advanceTime(2000);
    await device.setOnline(false);
    screen.unmount();

    await device.launchApp("MatchList");

    expect(screen.getByText("Lena Ruiz")).toBeOnTheScreen();
});

test("says that claims are kept before it removes the synced data", async () => {
    const device = createMatchingDevice();
    await launchAndSync(device);

    await pressButton("More options");
    await pressButton("Remove synced data");

    expect(screen.getByText(/Voters you claimed stay yours/)).toBeOnTheScreen();
    expect(device.fakeApi.getRequests("deleteMatches")).toEqual([]);
});

test("returns to the introduction after the synced data is removed", async () => {
    const device = createMatchingDevice();
    await launchAndSync(device);

    await removeSyncedData(device);

    expect(screen.getByText(INTRO_TITLE)).toBeOnTheScreen();
});

test("offers no sync or review action in a closed election", async () => {
    const campaign = buildCampaign({ elections: [buildElection({ status: "closed" })] });
    const device = createMatchingDevice({ campaign });
    setMatches(device, [buildMatch()]);

    await device.launchApp("MatchList");

    expect(screen.getByText("Elena Ruiz")).toBeOnTheScreen();
    expect(screen.queryAllByRole("button", { name: /Sync|Confirm|Dismiss/ })).toEqual([]);
});

test("loads the screen when Retry is pressed after a failure", async () => {
    const device = createMatchingDevice();
    device.fakeApi.setError("getMatchSummary", { status: 500, message: "Try again." });
    await device.launchApp("MatchList");
    setMatches(device, []);

    await pressButton("Retry");

    expect(screen.getByText(INTRO_TITLE)).toBeOnTheScreen();
});

test("says that the campaign has no election", async () => {
    const device = createMatchingDevice({ campaign: buildCampaign({ elections: [] }) });

    await device.launchApp("MatchList");

    expect(screen.getByText("No election yet")).toBeOnTheScreen();
});
