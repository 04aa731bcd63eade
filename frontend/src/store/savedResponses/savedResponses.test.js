import { buildCampaign } from "@kinvass/dev/testing/builders";
import { createStoreDevice } from "@kinvass/dev/testing/testStore";
import { SAVED_RESPONSES_BUDGET_BYTES } from "../../utils/storageBudget";
import { campaignAccessEnded } from "../campaigns/actions";
import { sessionEnded } from "../session/slice";
import { endpointResponsesRemoved, responseSaved, selectSavedResponse } from "./slice";

const KEY_PREFIX = "savedResponses/v1/user-1/";

let device;

const saveResponse = (key, { data = "body", campaignId = "campaign-1" } = {}) =>
    device.dispatchAction(responseSaved({ key, campaignId, data }));

const listStoredResponseKeys = async () =>
    (await device.listStorageKeys(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));

beforeEach(async () => {
    device = createStoreDevice();
    await device.launchStore();
});

test("restores a response after a restart", async () => {
    await saveResponse("dashboard");

    await device.launchStore();

    expect(device.selectState(selectSavedResponse, "dashboard")).toBe("body");
});

test("writes only the response that changed", async () => {
    await saveResponse("tasks");
    device.services.storage.writes.length = 0;

    await saveResponse("dashboard");

    expect(device.services.storage.writes).toMatchObject([{ key: `${KEY_PREFIX}dashboard` }]);
});

test("evicts the oldest response when the budget is exceeded", async () => {
    for (const key of ["first", "second", "third"]) {
        await saveResponse(key, { data: "a".repeat(SAVED_RESPONSES_BUDGET_BYTES * 0.4) });
    }

    expect(await listStoredResponseKeys()).toEqual(["second", "third"]);
});

test("skips a response above the budget without evicting the others", async () => {
    await saveResponse("tasks");

    await saveResponse("oversized", { data: "a".repeat(SAVED_RESPONSES_BUDGET_BYTES) });

    expect(await listStoredResponseKeys()).toEqual(["tasks"]);
});

test("erases the responses of a campaign to which access has ended", async () => {
    await saveResponse("ended");
    await saveResponse("retained", { campaignId: "campaign-2" });

    await device.dispatchAction(campaignAccessEnded(buildCampaign()));

    expect(await listStoredResponseKeys()).toEqual(["retained"]);
});

test("erases the responses of the given endpoints", async () => {
    await saveResponse("matchPages:{}");
    await saveResponse("getDashboard:{}");

    await device.dispatchAction(endpointResponsesRemoved(["matchPages"]));

    expect(await listStoredResponseKeys()).toEqual(["getDashboard:{}"]);
});

test("erases every response at the end of the session", async () => {
    await saveResponse("dashboard");

    await device.dispatchAction(sessionEnded());

    expect(await listStoredResponseKeys()).toEqual([]);
});
