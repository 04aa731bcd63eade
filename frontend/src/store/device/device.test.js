import { delayResponse } from "@kinvass/dev/testing/builders";
import { buildDashboard } from "@kinvass/dev/testing/dashboard";
import { createStoreDevice } from "@kinvass/dev/testing/testStore";
import { api } from "../../api";
import { sendSessionRequest } from "../../api/baseApi";
import { networkChanged, selectIsOnline } from "./slice";

const LATENCY_MS_BY_CAMPAIGN_ID = { "campaign-1": 300, "campaign-2": 450 };

let device;

beforeEach(async () => {
    device = createStoreDevice();
    await device.launchStore();
});

test("does not refetch in a loop while a proxy fails one route and passes another", async () => {
    const { fakeApi } = device;
    for (const campaignId of Object.keys(LATENCY_MS_BY_CAMPAIGN_ID)) {
        await device.dispatchAction(api.endpoints.getDashboard.initiate({ campaignId }));
    }
    fakeApi.setHandler("getWorkingSet", () =>
        delayResponse({ status: 502, data: "Bad gateway" }, 50),
    );
    fakeApi.setResponse("getDashboard", ({ params }) =>
        delayResponse(buildDashboard(), LATENCY_MS_BY_CAMPAIGN_ID[params.campaignId]),
    );
    await device.dispatchAction(networkChanged(false));

    await device.dispatchAction(networkChanged(true));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(fakeApi.getRequests("getWorkingSet").length).toBeLessThan(15);
});

test("stays online when the user cancels a request", async () => {
    const controller = new AbortController();
    controller.abort();

    await device.dispatchAction((dispatch, getState, extra) =>
        sendSessionRequest(
            { url: "/health", signal: controller.signal },
            { dispatch, getState, extra },
        ),
    );

    expect(device.selectState(selectIsOnline)).toBe(true);
});
