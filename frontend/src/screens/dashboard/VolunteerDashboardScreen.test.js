import { buildDashboard } from "@kinvass/dev/testing/dashboard";
import { pressButton } from "@kinvass/dev/testing/interactions";
import { buildSavedVoter, buildTaskSlot, setWorkingSet } from "@kinvass/dev/testing/outreach";
import { buildTask, setTasks } from "@kinvass/dev/testing/tasks";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { enqueueOutreach } from "../../store/outreachQueue/thunks";

const FOLLOW_UP_VOTER = buildSavedVoter({
    claimedBy: "user-1",
    contactCount: 1,
    followUpDate: "2027-10-15",
});

const launchDashboard = async (voters = [FOLLOW_UP_VOTER], tasks = []) => {
    const device = createTestDevice();
    device.fakeApi.setResponse("getDashboard", buildDashboard());
    setWorkingSet(device.fakeApi, voters);
    setTasks(device.fakeApi, tasks);
    await device.launchApp();
    return device;
};

const logEntryOffline = async (device) => {
    await device.setOnline(false);
    await device.dispatchAction(
        enqueueOutreach([{ voter: FOLLOW_UP_VOTER, method: "call", result: "reached" }]),
    );
};

test("Up next gives the reason for its voter", async () => {
    await launchDashboard();

    expect(screen.getByRole("button", { name: "Elena Ruiz" })).toHaveTextContent(
        /Follow-up due today/,
    );
});

test("Call dials the voter of Up next", async () => {
    const { services } = await launchDashboard();

    await pressButton("Call");

    expect(services.phone.calls).toEqual(["+12025550143"]);
});

test("Call asks for a claim when the follow-up's voter is unclaimed", async () => {
    await launchDashboard([{ ...FOLLOW_UP_VOTER, claimedBy: null }]);

    await pressButton("Call");

    expect(screen.getByRole("button", { name: "Claim and call" })).toBeOnTheScreen();
});

test("Up next leads to the task of a canvass voter", async () => {
    const voter = buildSavedVoter({ assignedTaskId: "task-1", taskSlots: [buildTaskSlot()] });
    await launchDashboard([voter], [buildTask({ voterCount: 1 })]);

    await pressButton(/^Open task$/);

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
});

test("offers contact matching when there is no voter to contact", async () => {
    await launchDashboard([]);

    expect(screen.getByRole("button", { name: "Find my friends" })).toBeOnTheScreen();
});

test("the follow-up list shows each due date", async () => {
    await launchDashboard();

    await pressButton("1 follow-up");

    expect(screen.getByText("Due today")).toBeOnTheScreen();
});

test("a queued entry clears the voter's follow-up", async () => {
    const device = await launchDashboard();
    await device.openScreen("FollowUps");

    await logEntryOffline(device);

    expect(screen.getByText("No follow-ups")).toBeOnTheScreen();
});

test("a queued entry counts in this week's outreach", async () => {
    await logEntryOffline(await launchDashboard());

    expect(screen.getByLabelText("48 Outreach this week")).toBeOnTheScreen();
});

test("shows the saved figures after a cold start without a connection", async () => {
    const device = await launchDashboard();
    await device.setOnline(false);
    screen.unmount();

    await device.launchApp();

    expect(screen.getByLabelText("34 Claimed voters")).toBeOnTheScreen();
});

test("Retry loads the dashboard after a timeout", async () => {
    const device = createTestDevice();
    device.fakeApi.setTimeoutError("getDashboard");
    await device.launchApp();
    device.fakeApi.setResponse("getDashboard", buildDashboard());

    await pressButton("Retry");

    expect(screen.getByLabelText("2 Open tasks")).toBeOnTheScreen();
});
