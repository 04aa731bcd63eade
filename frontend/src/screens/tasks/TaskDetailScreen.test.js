import { buildElection, buildPage, buildVoter } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl } from "@kinvass/dev/testing/interactions";
import { emitLiveEvent } from "@kinvass/dev/testing/liveUpdates";
import { createManagerDevice } from "@kinvass/dev/testing/members";
import { buildSavedVoter, buildTaskSlot, setWorkingSet } from "@kinvass/dev/testing/outreach";
import { buildAssignment, buildTask, setTasks } from "@kinvass/dev/testing/tasks";
import { advanceTime, createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

const TOM = { userId: "user-2", displayName: "Tom Okafor" };

const openDetail = async (device, task) => {
    setTasks(device.fakeApi, [task]);
    device.fakeApi.setResponse("startTask", task);
    device.fakeApi.setResponse("completeTask", task);
    await device.launchApp("TaskDetail", { taskId: task.id });
};

test.each([
    ["Start", "startTask"],
    ["Mark done", "completeTask"],
])("%s calls %s for a task without voters", async (name, operationName) => {
    const device = createTestDevice();
    await openDetail(device, buildTask());

    await pressButton(name);

    expect(device.fakeApi.getRequests(operationName)).toMatchObject([
        { pathParams: { taskId: "task-1" } },
    ]);
});

test("Mark done asks first while voters remain", async () => {
    const device = createTestDevice();
    await openDetail(device, buildTask({ voterCount: 5, completedCount: 2 }));

    await pressButton("Mark done");

    expect(screen.getByText(/You have 3 voters left/)).toBeOnTheScreen();
    expect(device.fakeApi.getRequests("completeTask")).toEqual([]);
});

test("an entry queued offline counts in the progress and starts the task", async () => {
    const device = createTestDevice();
    setWorkingSet(device.fakeApi, [buildSavedVoter({ taskSlots: [buildTaskSlot()] })]);
    await openDetail(device, buildTask({ voterCount: 1 }));
    await device.setOnline(false);

    await pressButton("Start");
    await pressButton("No answer");
    await pressButton("Close");

    expect(screen.getByText("1 of 1")).toBeOnTheScreen();
    expect(screen.getByText("In progress")).toBeOnTheScreen();
});

test("shows the progress of each assignee", async () => {
    const assignments = [
        buildAssignment({ voterCount: 20, completedCount: 3 }),
        buildAssignment({ ...TOM, voterCount: 20, completedCount: 11 }),
    ];

    await openDetail(
        createManagerDevice(),
        buildTask({ voterCount: 40, completedCount: 14, assignments }),
    );

    const labels = screen.getAllByText(/^\d+ of \d+$/).map(({ props }) => props.children);
    expect(labels).toEqual(["14 of 40", "3 of 20", "11 of 20"]);
});

test("shows the result of each recorded voter", async () => {
    const device = createManagerDevice();
    await openDetail(device, buildTask({ voterCount: 1, completedCount: 1 }));
    device.fakeApi.setResponse(
        "listTaskVoters",
        buildPage([{ voter: buildVoter(), assigneeId: "user-1", result: "refused" }]),
    );

    await pressControl("radio", "Logged");

    expect(screen.getByRole("button", { name: /Elena Ruiz/ })).toHaveTextContent(/Refused/);
});

test("a manager hands the remaining voters to another member", async () => {
    const device = createManagerDevice();
    device.fakeApi.setResponse("handOverTask", buildTask({ assignments: [buildAssignment(TOM)] }));
    await openDetail(device, buildTask({ voterCount: 5, completedCount: 2 }));

    await pressButton("Options for Priya Nair");
    await pressButton("Hand over 3 remaining voters");
    await pressControl("radio", /Tom Okafor/);

    expect(device.fakeApi.getRequests("handOverTask")).toMatchObject([
        { body: { fromUserId: "user-1", toUserId: "user-2" } },
    ]);
});

test.each([
    ["Cancel task", 1],
    ["Keep task", 0],
])("answering %s in the confirmation sends %i cancellations", async (answer, expectedCount) => {
    const device = createManagerDevice();
    await openDetail(device, buildTask());
    await pressButton("More options");
    await pressButton("Cancel task");

    await pressButton(answer);

    expect(device.fakeApi.getRequests("cancelTask")).toHaveLength(expectedCount);
});

test("a task of a closed election is read-only", async () => {
    const device = createManagerDevice({ elections: [buildElection({ status: "closed" })] });

    await openDetail(device, buildTask());

    expect(screen.getByText(/read-only/)).toBeOnTheScreen();
    expect(
        screen.queryAllByRole("button", { name: /Start|Mark done|Edit task|options/i }),
    ).toHaveLength(0);
});

test("a task that was given to someone else is no longer shown", async () => {
    const device = createTestDevice();
    await openDetail(device, buildTask());
    setTasks(device.fakeApi, []);
    device.fakeApi.setError("getTask", { status: 404, errorCode: "not_found" });

    await emitLiveEvent(device, { topic: "tasks" });
    await advanceTime(30_000);

    expect(screen.getByText("This task isn't available")).toBeOnTheScreen();
});
