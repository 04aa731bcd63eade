import { buildCampaign, buildElection, buildPage } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl, typeText } from "@kinvass/dev/testing/interactions";
import { acceptOutreach, buildSavedVoter } from "@kinvass/dev/testing/outreach";
import { buildTask, setTasks } from "@kinvass/dev/testing/tasks";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

const openForm = async ({ params, campaign, task } = {}) => {
    const device = createTestDevice({ campaign });
    device.fakeApi.setResponse(
        "getVoter",
        buildSavedVoter({ claimedBy: "user-1", assignedTaskId: task?.id }),
    );
    setTasks(device.fakeApi, task ? [task] : []);
    device.fakeApi.setResponse("listOutreach", buildPage([]));
    acceptOutreach(device.fakeApi);
    await device.launchApp("VoterDetail", { voterId: "voter-1" });
    await device.openScreen("LogOutreach", { voterId: "voter-1", ...params });
    return device;
};

const selectOptions = async (...names) => {
    for (const name of names) {
        await pressControl("radio", name);
    }
};

test("sends every field", async () => {
    const device = await openForm({ params: { taskId: "task-1" } });
    await selectOptions("Door", "Reached", "4 Lean support", "In a week", "Moved");
    await typeText("Note", "Asked about the bus route.");

    await pressButton("Save");

    expect(device.fakeApi.getRequests("createOutreach")[0].body).toMatchObject({
        voterId: "voter-1",
        taskId: "task-1",
        method: "door",
        result: "reached",
        supportLevel: 4,
        note: "Asked about the bus route.",
        followUpDate: "2027-10-22",
        doNotContactReason: "moved",
    });
});

test("shows a synced entry and its support level on the voter before the refetch", async () => {
    const device = await openForm();
    await selectOptions("Call", "Reached", "4 Lean support");
    device.fakeApi.setResponse("getVoter", () => new Promise(() => {}));
    device.fakeApi.setResponse("listOutreach", () => new Promise(() => {}));

    await pressButton("Save");

    expect(screen.getByText("Synced")).toBeOnTheScreen();
    expect(screen.getByText("4 · Lean support")).toBeOnTheScreen();
});

test("selects the method of the route", async () => {
    await openForm({ params: { method: "text" } });

    expect(screen.getByRole("radio", { name: "Text" })).toBeChecked();
});

test("shows an error beside each missing choice", async () => {
    await openForm();

    await pressButton("Save");

    expect(screen.getByText("Choose how you reached out.")).toBeOnTheScreen();
    expect(screen.getByText("Choose what happened.")).toBeOnTheScreen();
});

test("retains the input and reports the failure when storage is full", async () => {
    const device = await openForm();
    await selectOptions("Call", "Refused");
    device.services.storage.setWriteError(new Error("disk full"));

    await pressButton("Save");

    expect(screen.getByText(/This wasn't saved/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Refused" })).toBeChecked();
});

test("asks before discarding a note", async () => {
    await openForm();
    await typeText("Note", "Half a thought");

    await pressButton("Close");

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("is read-only in a closed election", async () => {
    const elections = [buildElection({ status: "closed" })];

    await openForm({ campaign: buildCampaign({ elections }) });

    expect(screen.getByText("This election is closed, so it's read-only.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test.each([
    ["Door", "canvass", "task-1"],
    ["Call", "canvass", undefined],
    ["Call", "calls", "task-1"],
    ["Door", "calls", undefined],
])(
    "a %s entry for a voter of a %s task has taskId=%p",
    async (methodLabel, type, expectedTaskId) => {
        const device = await openForm({ task: buildTask({ type }) });
        await selectOptions(methodLabel, "No answer");

        await pressButton("Save");

        expect(device.fakeApi.getRequests("createOutreach")[0].body.taskId).toBe(expectedTaskId);
    },
);
