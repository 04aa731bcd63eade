import { buildCampaign } from "@kinvass/dev/testing/builders";
import { emitLiveEvent, emitSocketMessage } from "@kinvass/dev/testing/liveUpdates";
import { advanceTime, createTestDevice } from "@kinvass/dev/testing/testDevice";
import { act, screen } from "@testing-library/react-native";
import { BURST_SIZE } from "../../utils/throttle";
import { signOut } from "../session/thunks";
import { DEFAULT_REFETCH_INTERVAL_MS, VOTER_EVENT_REFETCH_INTERVAL_MS } from "./invalidation";

const STREAM_DURATION_MS = 32_000;

const launchDevice = async (role = "volunteer") => {
    const device = createTestDevice({ campaign: buildCampaign({ role }) });
    await device.launchApp();
    device.fakeApi.requests.length = 0;
    return device;
};

const emitOutreachStream = async (device) => {
    const endTime = Date.now() + STREAM_DURATION_MS;
    while (Date.now() < endTime) {
        await emitLiveEvent(device, { topic: "outreach", ids: ["voter-1"] });
        await emitLiveEvent(device, { topic: "voters", ids: ["voter-1"] });
        await advanceTime(300);
    }
};

const countDashboardRequests = (device) => device.fakeApi.getRequests("getDashboard").length;

test("refetches the dashboard at once after a single event", async () => {
    const device = await launchDevice("manager");

    await emitLiveEvent(device, { topic: "outreach" });

    expect(countDashboardRequests(device)).toBe(1);
});

test.each([
    ["manager", DEFAULT_REFETCH_INTERVAL_MS],
    ["volunteer", VOTER_EVENT_REFETCH_INTERVAL_MS],
])("throttles the refetches of a %s during a stream of events", async (role, intervalMs) => {
    const device = await launchDevice(role);

    await emitOutreachStream(device);

    expect(countDashboardRequests(device)).toBe(
        BURST_SIZE + Math.floor(STREAM_DURATION_MS / intervalMs),
    );
});

test("refetches at once for a task event during a stream of outreach", async () => {
    const device = await launchDevice();
    await emitOutreachStream(device);
    const previousCount = countDashboardRequests(device);

    await emitLiveEvent(device, { topic: "tasks" });

    expect(countDashboardRequests(device)).toBe(previousCount + 1);
});

test.each([{ isOwn: true }, { campaignId: "campaign-2" }])(
    "does not refetch for an outreach event with %j",
    async (event) => {
        const device = await launchDevice();

        await emitLiveEvent(device, { topic: "outreach", ...event });

        expect(countDashboardRequests(device)).toBe(0);
    },
);

test("refetches every subscribed query after a ready message", async () => {
    const device = await launchDevice();

    await emitSocketMessage(device, { type: "ready" });

    expect(device.fakeApi.requests.map(({ operationName }) => operationName)).toEqual(
        expect.arrayContaining(["getDashboard", "listCampaigns", "listNotifications"]),
    );
});

test("reconnects at once when the network returns", async () => {
    const device = await launchDevice();
    await device.setOnline(false);
    device.openedSockets[0].close(1006);

    await device.setOnline(true);

    expect(device.openedSockets).toHaveLength(2);
});

test("closes the socket on sign-out", async () => {
    const device = await launchDevice();

    await device.dispatchAction(signOut());

    expect(device.openedSockets.map(({ isClosed }) => isClosed)).toEqual([true]);
});

test("signs out when the server closes the socket of a revoked session", async () => {
    const device = await launchDevice();
    device.fakeApi.setError("listCampaigns", { status: 401, errorCode: "invalid_session" });

    act(() => device.openedSockets[0].close(4401));
    await advanceTime();

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
