import { buildCampaign, buildPage } from "@kinvass/dev/testing/builders";
import { pressButton } from "@kinvass/dev/testing/interactions";
import { acceptOutreach, buildEntry, buildSavedVoter } from "@kinvass/dev/testing/outreach";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { enqueueOutreach } from "../../store/outreachQueue/thunks";

const DRAFT = { voter: buildSavedVoter(), method: "door", result: "no_answer" };
const REFUSAL = { status: 403, errorCode: "claim_required", message: "Not your voter." };

let device;

const launchDevice = async (campaign) => {
    device = createTestDevice({ campaign });
    device.fakeApi.setResponse("listOutreach", buildPage([]));
    await device.launchApp();
};

const logEntries = (entryCount) =>
    device.dispatchAction(enqueueOutreach(Array(entryCount).fill(DRAFT)));

const listQueueKeys = async () =>
    (await device.services.storage.getAllKeys()).filter((key) => key.startsWith("outreachQueue/"));

describe("the sync banner", () => {
    beforeEach(() => launchDevice());

    test("gives the number of entries that wait offline", async () => {
        await device.setOnline(false);

        await logEntries(3);

        expect(
            screen.getByText("Offline. 3 entries will send when you reconnect."),
        ).toBeOnTheScreen();
    });

    test("reports a timeout on a connected network as offline", async () => {
        device.fakeApi.setTimeoutError("createOutreach");

        await logEntries(1);

        expect(screen.getByText(/^Offline\. 1 entry/)).toBeOnTheScreen();
    });

    test("sends at once when Send now is pressed after a server error", async () => {
        device.fakeApi.setError("createOutreach", { status: 500 });
        await logEntries(1);
        acceptOutreach(device.fakeApi);

        await pressButton("Send now");

        expect(await listQueueKeys()).toEqual([]);
    });

    test("reports and retains the entries that were refused after a removal", async () => {
        const removedCampaigns = [{ id: "campaign-1", name: "Ward 4" }];
        device.fakeApi.setResponse("listCampaigns", { items: [], removedCampaigns });
        device.fakeApi.setError("createOutreach", { ...REFUSAL, errorCode: "member_removed" });

        await logEntries(2);

        expect(screen.getByText(/^2 entries for a former campaign/)).toBeOnTheScreen();
        expect(await listQueueKeys()).toHaveLength(2);
    });
});

describe("My activity", () => {
    beforeEach(() => launchDevice());

    const openRefusedEntries = async (entryCount) => {
        device.fakeApi.setError("createOutreach", REFUSAL);
        await logEntries(entryCount);
        await pressButton("Review");
        acceptOutreach(device.fakeApi);
    };

    test("adds pending entries to the server's total", async () => {
        device.fakeApi.setResponse("listOutreach", buildPage([buildEntry()]));
        await logEntries(1);

        await device.openScreen("MyActivity", { since: "2027-10-04" });

        expect(screen.getByText("2 entries since Oct 4")).toBeOnTheScreen();
    });

    test("lists pending entries when it is first opened offline", async () => {
        await device.setOnline(false);
        await logEntries(1);

        await device.openScreen("MyActivity");

        expect(screen.getByText("Pending")).toBeOnTheScreen();
    });

    test("shows a refused entry with the server's reason", async () => {
        await openRefusedEntries(1);

        expect(screen.getByText("Failed")).toBeOnTheScreen();
        expect(screen.getByText(REFUSAL.message)).toBeOnTheScreen();
    });

    test.each([
        ["Retry", 1],
        ["Retry all", 2],
    ])("sends refused entries again when %s is pressed", async (buttonName, entryCount) => {
        await openRefusedEntries(entryCount);

        await pressButton(buttonName);

        expect(screen.getAllByText("Synced")).toHaveLength(entryCount);
    });

    test("deletes a refused entry when Discard is confirmed", async () => {
        await openRefusedEntries(1);

        await pressButton("Discard");
        await pressButton("Discard entry");

        expect(screen.getByText("No outreach yet")).toBeOnTheScreen();
        expect(await listQueueKeys()).toEqual([]);
    });
});

describe("Team activity", () => {
    beforeEach(() => launchDevice(buildCampaign({ role: "manager" })));

    test("names the author of each entry", async () => {
        const entry = buildEntry({ userId: "user-2", userName: "Tom Okafor" });
        device.fakeApi.setResponse("listOutreach", buildPage([entry]));

        await device.openScreen("TeamActivity");

        expect(screen.getByText("Call · Tom Okafor · Oct 9")).toBeOnTheScreen();
    });

    test("shows the error state when the request fails", async () => {
        device.fakeApi.setError("listOutreach", { status: 500 });

        await device.openScreen("TeamActivity");

        expect(screen.getByText("Couldn't load the activity")).toBeOnTheScreen();
    });
});
