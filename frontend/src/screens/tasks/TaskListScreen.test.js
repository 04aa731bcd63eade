import { buildElection, buildPage } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl } from "@kinvass/dev/testing/interactions";
import { createManagerDevice } from "@kinvass/dev/testing/members";
import { buildAssignment, buildTask, setTasks } from "@kinvass/dev/testing/tasks";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

const openTaskList = async (device, tasks) => {
    setTasks(device.fakeApi, tasks);
    await device.launchApp();
    await pressControl("tab", "Tasks");
};

test("a volunteer without tasks is pointed to their contacts", async () => {
    await openTaskList(createTestDevice(), []);

    expect(screen.getByRole("button", { name: "Find my friends" })).toBeOnTheScreen();
});

test("a volunteer is told about open tasks of another election", async () => {
    await openTaskList(createTestDevice(), [buildTask({ electionId: "election-2" })]);

    expect(screen.getByText("You have 1 open task outside this election.")).toBeOnTheScreen();
});

test("a volunteer sees the progress of their own share", async () => {
    const assignments = [buildAssignment({ voterCount: 20, completedCount: 3 })];

    await openTaskList(createTestDevice(), [
        buildTask({ voterCount: 40, completedCount: 14, assignments }),
    ]);

    expect(screen.getByText("3 of 20")).toBeOnTheScreen();
});

test("a volunteer filters by the status of their own assignment", async () => {
    const finishedShare = buildTask({
        id: "task-2",
        title: "Call unsure voters",
        status: "in_progress",
        assignments: [buildAssignment({ status: "done" })],
    });
    await openTaskList(createTestDevice(), [buildTask(), finishedShare]);

    await pressControl("radio", "Done");

    expect(screen.getByText("Call unsure voters")).toBeOnTheScreen();
    expect(screen.queryByText("Knock Alder Street")).toBeNull();
});

test("a task that was never opened is listed and opens offline", async () => {
    const device = createTestDevice();
    setTasks(device.fakeApi, [buildTask({ description: "Meet at the library." })]);
    await device.launchApp();
    await device.setOnline(false);

    await pressControl("tab", "Tasks");
    await pressButton(/Knock Alder Street/);

    expect(screen.getByText("Meet at the library.")).toBeOnTheScreen();
});

test("a manager filters by status, type and assignee", async () => {
    const device = createManagerDevice();
    await openTaskList(device, [buildTask()]);

    await pressControl("radio", "Overdue");
    await pressButton("Filter tasks");
    await pressControl("radio", "Calls");
    await pressControl("radio", "Tom Okafor");

    expect(device.fakeApi.getRequests("listTasks").at(-1).params).toMatchObject({
        statusFilter: "overdue",
        type: "calls",
        assigneeId: "user-2",
    });
});

test("a closed election offers no new task", async () => {
    const device = createManagerDevice({ elections: [buildElection({ status: "closed" })] });

    await openTaskList(device, [buildTask()]);

    expect(screen.getByText(/read-only/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "New task" })).toBeNull();
});

test("a dashboard tile's list shows the total of all pages", async () => {
    const device = createManagerDevice();
    device.fakeApi.setResponse("listTasks", buildPage([buildTask()], { totalCount: 61 }));

    await device.launchApp("TaskResults", { title: "Open tasks", statusFilter: "unfinished" });

    expect(screen.getByText("61 tasks")).toBeOnTheScreen();
});

test("Retry reloads my open tasks after a server error", async () => {
    const device = createTestDevice();
    device.fakeApi.setError("listMyTasks", { status: 500, message: "Something went wrong." });
    await device.launchApp("MyOpenTasks");
    setTasks(device.fakeApi, [buildTask()]);

    await pressButton("Retry");

    expect(screen.getByText("Knock Alder Street")).toBeOnTheScreen();
});
