import { buildPage, buildVoter } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl, typeText } from "@kinvass/dev/testing/interactions";
import { createManagerDevice } from "@kinvass/dev/testing/members";
import { buildTask, setTasks } from "@kinvass/dev/testing/tasks";
import { screen } from "@testing-library/react-native";

const VOTER_FILTER = { precinct: ["4-A"] };
const PREVIEW = { voterCount: 40, reservedCount: 6, uncontactableCount: 0, maxVoterCount: 5000 };

const openForm = async (params, preview = PREVIEW) => {
    const device = createManagerDevice();
    setTasks(device.fakeApi, [buildTask({ voterCount: 1 })]);
    device.fakeApi.setResponse("previewTaskVoters", preview);
    device.fakeApi.setResponse("createTask", buildTask());
    device.fakeApi.setResponse("updateTask", buildTask());
    await device.launchApp("TaskForm", params);
    return device;
};

const getLastBody = (device, operationName) =>
    device.fakeApi.getRequests(operationName).at(-1)?.body;

test("a task needs a title", async () => {
    const device = await openForm();

    await pressButton("Create task");

    expect(screen.getByText("This is required.")).toBeOnTheScreen();
    expect(getLastBody(device, "createTask")).toBeUndefined();
});

test("a task for several assignees is split and omits reserved voters by default", async () => {
    const device = await openForm({ voterFilter: VOTER_FILTER });
    await typeText("Title", "Knock Alder Street");
    await pressButton(/Add volunteers/);
    await pressControl("checkbox", /Priya Nair/);
    await pressControl("checkbox", /Tom Okafor/);
    await pressButton("Done");
    expect(screen.getByRole("switch", { name: /Split voters evenly/ })).toBeChecked();

    await pressButton("Assign task");

    expect(getLastBody(device, "createTask")).toMatchObject({
        electionId: "election-1",
        assigneeIds: ["user-1", "user-2"],
        voterFilter: VOTER_FILTER,
        isSplit: true,
        includesReservedVoters: false,
    });
});

test("the count follows the choice to include reserved voters", async () => {
    const device = await openForm({ voterFilter: VOTER_FILTER });
    await pressButton(/40 voters/);
    await pressButton(/By precinct or filter/);
    device.fakeApi.setResponse("previewTaskVoters", { ...PREVIEW, voterCount: 46 });

    await pressControl("switch", /Leave out 6 already taken/);

    expect(getLastBody(device, "previewTaskVoters").includesReservedVoters).toBe(true);
    expect(screen.getByText("46 voters in this task")).toBeOnTheScreen();
});

test("a filter above the limit names the limit", async () => {
    await openForm({ voterFilter: {} }, { ...PREVIEW, voterCount: 5001 });

    expect(screen.getByText(/up to 5,000 voters/)).toBeOnTheScreen();
});

test("the server's error about the voters appears beside them", async () => {
    const device = await openForm({ voterFilter: VOTER_FILTER });
    device.fakeApi.setError("createTask", {
        status: 422,
        fieldErrors: { voterFilter: "No match." },
    });
    await typeText("Title", "Knock Alder Street");

    await pressButton("Create task");

    expect(screen.getByRole("button", { name: /Precinct 4-A/ })).toHaveTextContent(/No match/);
});

test("a chip inserts its placeholder into the script", async () => {
    await openForm();
    await pressButton(/Add a script/);
    await typeText("Script", "Hi ");

    await pressButton("Voter's name");

    expect(screen.getByLabelText("Script")).toHaveDisplayValue("Hi {firstName}");
});

test("an edit of the title leaves the voters unchanged", async () => {
    const device = await openForm({ taskId: "task-1" });
    await typeText("Title", "Knock again");

    await pressButton("Save");

    expect(getLastBody(device, "updateTask")).toMatchObject({
        title: "Knock again",
        assigneeIds: ["user-1"],
        voterIds: null,
        voterFilter: null,
    });
});

test("picking by hand in an edit adds to the current voters", async () => {
    const device = await openForm({ taskId: "task-1" });
    device.fakeApi.setResponse("listTaskVoterIds", { voterIds: ["voter-9"] });
    device.fakeApi.setResponse("listVoters", buildPage([buildVoter()]));
    await pressButton(/The current list/);
    await pressButton(/By hand/);
    await pressControl("checkbox", /Elena Ruiz/);
    await pressButton("Use 2 voters");

    await pressButton("Save");

    expect(getLastBody(device, "updateTask").voterIds).toEqual(["voter-9", "voter-1"]);
});

test("closing with changes asks before discarding them", async () => {
    await openForm();
    await typeText("Title", "Knock Alder Street");

    await pressButton("Close");

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("Retry after a timeout repeats the clientId", async () => {
    const device = await openForm();
    device.fakeApi.setTimeoutError("createTask");
    await typeText("Title", "Knock Alder Street");
    await pressButton("Create task");

    await pressButton("Retry");

    const clientIds = device.fakeApi.getRequests("createTask").map(({ body }) => body.clientId);
    expect(clientIds).toEqual([expect.any(String), clientIds[0]]);
});
