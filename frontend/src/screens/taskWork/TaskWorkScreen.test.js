import { buildPage } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl } from "@kinvass/dev/testing/interactions";
import { emitLiveEvent } from "@kinvass/dev/testing/liveUpdates";
import {
    acceptOutreach,
    buildSavedVoter,
    buildTaskSlot,
    setWorkingSet,
} from "@kinvass/dev/testing/outreach";
import { buildTask, setTasks } from "@kinvass/dev/testing/tasks";
import { advanceTime, createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { DOUBLE_TAP_WINDOW_MS } from "./useDoubleTapGuard";
import { UNDO_WINDOW_MS } from "./useResultRecorder";

const SCRIPT = "Hi {firstName}, I'm {volunteerName} with {campaignName}.";
const [RUTH, PETER, IDA] = [
    { firstName: "Ruth", addressLine: "23 Alder St", doorIndex: 0 },
    { firstName: "Peter", addressLine: "23 Alder St", doorIndex: 0 },
    { firstName: "Ida", addressLine: "25 Alder St", doorIndex: 1 },
].map(({ doorIndex, ...fields }, sortIndex) =>
    buildSavedVoter({
        ...fields,
        id: fields.firstName,
        lastName: "Barlow",
        taskSlots: [buildTaskSlot({ sortIndex, doorIndex, streetSide: "odd" })],
    }),
);

const openWorkScreen = async ({ type = "canvass", voters = [RUTH, PETER, IDA] } = {}) => {
    const device = createTestDevice();
    setTasks(device.fakeApi, [buildTask({ type, script: SCRIPT, voterCount: voters.length })]);
    setWorkingSet(device.fakeApi, voters);
    acceptOutreach(device.fakeApi);
    await device.launchApp("TaskWork", { taskId: "task-1" });
    return device;
};

const pressResult = async (name, role = "button") => {
    await pressControl(role, name);
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
};

const getSentEntries = async (device) => {
    await advanceTime(UNDO_WINDOW_MS);
    return device.fakeApi.getRequests("createOutreach").map(({ body }) => body);
};

const expectCurrentVoter = ({ firstName }) =>
    expect(screen.getByText(`Hi ${firstName}, I'm Priya with Ward 4.`)).toBeOnTheScreen();

test("a support level records one person and advances to their housemate", async () => {
    const device = await openWorkScreen();

    await pressResult("4 Lean support", "radio");

    expectCurrentVoter(PETER);
    expect(await getSentEntries(device)).toMatchObject([
        { voterId: "Ruth", taskId: "task-1", method: "door", result: "reached", supportLevel: 4 },
    ]);
});

test("No answer covers everyone at the door", async () => {
    const device = await openWorkScreen();

    await pressResult("No answer");

    expectCurrentVoter(IDA);
    expect(await getSentEntries(device)).toMatchObject([{ voterId: "Ruth" }, { voterId: "Peter" }]);
});

test("the result goes to the housemate who opened the door", async () => {
    const device = await openWorkScreen();

    await pressButton("Peter Barlow");
    await pressResult("Refused");

    expectCurrentVoter(RUTH);
    expect(await getSentEntries(device)).toMatchObject([{ voterId: "Peter", result: "refused" }]);
});

test("a double tap does not record the next voter", async () => {
    const device = await openWorkScreen();

    await pressButton("Refused");
    await pressButton("Refused");

    expect(await getSentEntries(device)).toMatchObject([{ voterId: "Ruth" }]);
});

test("Undo returns to the door and sends nothing", async () => {
    const device = await openWorkScreen();
    await pressResult("No answer");

    await pressButton("Undo");

    expectCurrentVoter(RUTH);
    expect(await getSentEntries(device)).toEqual([]);
});

test("after Undo of No answer, the housemate is offered again", async () => {
    await openWorkScreen();
    await pressResult("No answer");
    await pressButton("Undo");

    await pressResult("Refused");

    expectCurrentVoter(PETER);
});

test("a failed storage write returns to the voter and is not shown as saved", async () => {
    const device = await openWorkScreen();
    device.services.storage.setWriteError(new Error("database or disk is full"));

    await pressResult("Refused");

    expectCurrentVoter(RUTH);
    expect(screen.getByText(/^This wasn't saved/)).toBeOnTheScreen();
});

test("work resumes where it stopped after an offline cold start", async () => {
    const device = await openWorkScreen();
    await device.setOnline(false);
    await pressResult("No answer");
    await advanceTime(UNDO_WINDOW_MS);
    screen.unmount();

    await device.launchApp("TaskWork", { taskId: "task-1" });

    expectCurrentVoter(IDA);
    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
});

test("a live update that reorders the list keeps the current voter on screen", async () => {
    const device = await openWorkScreen({ type: "calls" });

    setWorkingSet(device.fakeApi, [RUTH, PETER, { ...IDA, isPriority: true }]);
    await emitLiveEvent(device, { topic: "voters" });
    await advanceTime(30_000);

    expectCurrentVoter(RUTH);
    await pressButton("Show all voters");
    expect(screen.getByRole("img", { name: "Priority" })).toBeOnTheScreen();
});

test("saving in Add details advances to the next voter", async () => {
    await openWorkScreen();

    await pressButton("Add details");
    await pressControl("radio", "Refused");
    await pressButton(/^Save/);

    expectCurrentVoter(PETER);
});

test("the list jumps to any voter", async () => {
    await openWorkScreen();

    await pressButton("Show all voters");
    await pressButton(/Ida Barlow/);

    expectCurrentVoter(IDA);
});

test("the summary leads back to skipped voters", async () => {
    await openWorkScreen();
    await pressResult("Skip");
    await pressResult("Refused");
    expect(screen.getByText("You skipped 2 voters.")).toBeOnTheScreen();

    await pressButton("Go back to skipped voters");

    expectCurrentVoter(RUTH);
});

test("the summary counts the results", async () => {
    await openWorkScreen();

    await pressResult("No answer");
    await pressResult("5 Strong support", "radio");

    expect(screen.getByLabelText("1 Supporters")).toBeOnTheScreen();
    expect(screen.getByLabelText("2 Not reached")).toBeOnTheScreen();
});

test("Mark done needs a connection", async () => {
    const device = await openWorkScreen({ voters: [IDA] });
    await device.setOnline(false);
    await pressResult("No answer");

    await pressButton("Mark done");

    expect(screen.getByText("Connect to mark this task done")).toBeOnTheScreen();
});

test("a cancellation ends the work", async () => {
    const device = await openWorkScreen();

    setTasks(device.fakeApi, [buildTask({ status: "cancelled" })]);
    await emitLiveEvent(device, { topic: "tasks" });
    await advanceTime(30_000);

    expect(screen.getByText("This task was cancelled")).toBeOnTheScreen();
});

test("a call task dials the voter", async () => {
    const device = await openWorkScreen({ type: "calls" });

    await pressButton("Call (202) 555-0143");

    expect(device.services.phone.calls).toEqual(["+12025550143"]);
});

test.each([
    ["No answer", "no_answer"],
    ["Left message", "left_message"],
    ["Wrong number", "wrong_number"],
])("a call task records %s for one person", async (name, result) => {
    const device = await openWorkScreen({ type: "calls" });

    await pressResult(name);

    expect(await getSentEntries(device)).toMatchObject([{ method: "call", result }]);
});

test("a restricted number cannot be called", async () => {
    await openWorkScreen({ type: "calls", voters: [{ ...IDA, phoneRestriction: "opted_out" }] });

    expect(screen.getByText(/asked not to be called/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Call/ })).toBeNull();
});

test("a text task opens the composer with the filled script", async () => {
    const device = await openWorkScreen({ type: "texts" });

    await pressButton("Text (202) 555-0143");

    expect(device.services.phone.texts).toEqual([
        { phoneE164: "+12025550143", body: "Hi Ruth, I'm Priya with Ward 4." },
    ]);
});

test.each([
    ["sent", [{ voterId: "Ruth", method: "text", result: "left_message" }]],
    ["cancelled", []],
    ["unknown", []],
])("a composer result of %s records %j", async (composerResult, expectedEntries) => {
    const device = await openWorkScreen({ type: "texts" });
    device.services.phone.setTextResult(composerResult);

    await pressButton("Text (202) 555-0143");

    expect(await getSentEntries(device)).toMatchObject(expectedEntries);
});

test("a voter's details above the work screen follow a live event at once", async () => {
    const device = await openWorkScreen({ type: "calls", voters: [RUTH] });
    device.fakeApi.setResponse("getVoter", RUTH);
    device.fakeApi.setResponse("listOutreach", buildPage([]));
    await pressButton(/^Ruth Barlow/);
    device.fakeApi.setResponse("getVoter", { ...RUTH, doNotContactReason: "deceased" });

    await emitLiveEvent(device, { topic: "voters", ids: [RUTH.id] });

    expect(screen.getByText(/deceased/i)).toBeOnTheScreen();
});
