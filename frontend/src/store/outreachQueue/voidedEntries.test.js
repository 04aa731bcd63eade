import { buildPage, delayResponse } from "@kinvass/dev/testing/builders";
import {
    acceptOutreach,
    buildConfirmation,
    buildSavedVoter,
    buildTaskSlot,
    setWorkingSet,
} from "@kinvass/dev/testing/outreach";
import { createStoreDevice } from "@kinvass/dev/testing/testStore";
import { liveEventReceived, liveUpdatesConnected } from "../liveUpdates/actions";
import { selectTaskVoters } from "../workingSet/selectors";
import { selectFailedAttemptCount, selectSyncedEntries } from "./selectors";

const UPDATE_DELAY_MS = 1000;
const RESPONSE_DELAY_MS = 2000;

let device;

const buildTaskVoter = (overrides) =>
    buildSavedVoter({ taskSlots: [buildTaskSlot()], ...overrides });

const getSlot = () => device.selectState(selectTaskVoters, "task-1")[0];

const logTaskEntry = () => device.logOutreach({ taskId: "task-1" });

/** Replaces the server's copy of the voter, and announces that as another phone's change. */
const receiveVoterChange = async (overrides) => {
    setWorkingSet(device.fakeApi, [buildTaskVoter(overrides)]);
    const event = { topic: "outreach", campaignId: "campaign-1", ids: ["voter-1"], isOwn: false };
    await device.dispatchAction(liveEventReceived(event));
    await jest.advanceTimersByTimeAsync(UPDATE_DELAY_MS);
};

beforeEach(async () => {
    device = createStoreDevice();
    setWorkingSet(device.fakeApi, [buildTaskVoter()]);
    acceptOutreach(device.fakeApi);
    await device.launchStore();
});

test("reopens the slot after a void on another phone", async () => {
    await logTaskEntry();

    await receiveVoterChange({ contactCount: 0 });

    expect(getSlot().isCompleted).toBe(false);
});

test("reopens the slot after a void whose live event was missed", async () => {
    await logTaskEntry();

    await device.dispatchAction(liveUpdatesConnected());
    await jest.advanceTimersByTimeAsync(UPDATE_DELAY_MS);

    expect(getSlot().isCompleted).toBe(false);
});

test("resets the backoff when a replayed entry has been voided", async () => {
    device.fakeApi.setTimeoutError("createOutreach");
    await logTaskEntry();
    device.fakeApi.setResponse("createOutreach", ({ body }) =>
        buildConfirmation({ ...body, voidedAt: new Date().toISOString() }),
    );

    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.selectState(selectFailedAttemptCount)).toBe(0);
});

test("reopens the slot when a replayed entry has been voided", async () => {
    device.fakeApi.setResponse("createOutreach", ({ body }) =>
        buildConfirmation({ ...body, voidedAt: new Date().toISOString() }),
    );

    await logTaskEntry();
    await jest.advanceTimersByTimeAsync(UPDATE_DELAY_MS);

    expect(getSlot().isCompleted).toBe(false);
});

test("removes a voided entry that precedes another one", async () => {
    await logTaskEntry();
    await logTaskEntry();
    const [voidedEntry, laterEntry] = device.selectState(selectSyncedEntries);

    await receiveVoterChange({ contactCount: 1, lastContactAt: laterEntry.occurredAt });

    expect(device.selectState(selectSyncedEntries)).not.toContain(voidedEntry);
});

test("retains a synced entry that the server's voter includes", async () => {
    await logTaskEntry();
    const [entry] = device.selectState(selectSyncedEntries);

    await receiveVoterChange({ contactCount: 1, lastContactAt: entry.occurredAt });

    expect(device.selectState(selectSyncedEntries)).toEqual([entry]);
});

test("retains the completion when a response predates the entry", async () => {
    device.fakeApi.setResponse("getWorkingSet", () =>
        delayResponse(buildPage([buildTaskVoter()]), RESPONSE_DELAY_MS),
    );
    await device.dispatchAction(liveUpdatesConnected());

    await logTaskEntry();
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

    expect(getSlot().isCompleted).toBe(true);
});
