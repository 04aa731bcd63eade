import { buildDashboard } from "@kinvass/dev/testing/dashboard";
import { acceptOutreach } from "@kinvass/dev/testing/outreach";
import { createStoreDevice } from "@kinvass/dev/testing/testStore";
import { api } from "../../api";
import { campaignSelected } from "../campaigns/slice";
import { liveEventReceived } from "../liveUpdates/actions";
import { MAX_REFETCH_DEFERRAL_MS } from "./refetch";
import { refetchDeferralChanged } from "./slice";

let device;

const countDashboardRequests = () => device.fakeApi.getRequests("getDashboard").length;

const receiveEvent = (topic) =>
    device.dispatchAction(liveEventReceived({ topic, campaignId: "campaign-1", ids: [] }));

beforeEach(async () => {
    device = createStoreDevice();
    acceptOutreach(device.fakeApi);
    device.fakeApi.setResponse("getDashboard", buildDashboard());
    await device.launchStore();
    await device.dispatchAction(api.endpoints.listCampaigns.initiate());
    await device.dispatchAction(campaignSelected("campaign-1"));
    await device.dispatchAction(api.endpoints.getDashboard.initiate({ campaignId: "campaign-1" }));
    device.fakeApi.requests.length = 0;
});

test("refetches at once after a synced entry", async () => {
    await device.logOutreach();

    expect(countDashboardRequests()).toBe(1);
});

describe("while the refetch is deferred", () => {
    beforeEach(() => device.dispatchAction(refetchDeferralChanged(true)));

    test("refetches once per period during a series of entries", async () => {
        const entryCount = 10;

        for (let index = 0; index < entryCount; index += 1) {
            await device.logOutreach();
            await jest.advanceTimersByTimeAsync(MAX_REFETCH_DEFERRAL_MS / entryCount);
        }

        expect(countDashboardRequests()).toBe(1);
    });

    test.each(["outreach", "voters", "imports"])(
        "refetches for a live %s event when the period ends",
        async (topic) => {
            await receiveEvent(topic);
            expect(countDashboardRequests()).toBe(0);

            await jest.advanceTimersByTimeAsync(MAX_REFETCH_DEFERRAL_MS);

            expect(countDashboardRequests()).toBe(1);
        },
    );

    test("refetches once for an entry and a live event of the same period", async () => {
        await device.logOutreach();
        await receiveEvent("imports");

        await jest.advanceTimersByTimeAsync(2 * MAX_REFETCH_DEFERRAL_MS);

        expect(countDashboardRequests()).toBe(1);
    });

    test("checks the working set without delay after an import", async () => {
        await receiveEvent("imports");

        await jest.advanceTimersByTimeAsync(1000);

        expect(device.fakeApi.getRequests("getWorkingSet")).toHaveLength(1);
    });

    test("refetches at once for a live task event", async () => {
        await receiveEvent("tasks");

        expect(countDashboardRequests()).toBe(1);
    });

    test("refetches when the deferral ends", async () => {
        await device.logOutreach();
        expect(countDashboardRequests()).toBe(0);

        await device.dispatchAction(refetchDeferralChanged(false));

        expect(countDashboardRequests()).toBe(1);
    });
});
