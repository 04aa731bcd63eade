import { buildUser } from "@kinvass/dev/testing/builders";
import { acceptOutreach, buildConfirmation, buildSavedVoter } from "@kinvass/dev/testing/outreach";
import { createStoreDevice } from "@kinvass/dev/testing/testStore";
import { appForegrounded, connectionRestored, selectIsOnline } from "../device/slice";
import { sessionEnded } from "../session/slice";
import { refreshWorkingSet } from "../workingSet/thunks";
import { selectLocalEntries, selectQueuedEntries } from "./selectors";
import { selectSyncStatus } from "./syncStatus";
import { eraseOutreachQueue, flushOutreachQueue, undoEntries } from "./thunks";

const HOLD_MS = 4000;
const SERVER_ERROR = { status: 500, message: "Something went wrong on our side." };
const REFUSAL = { status: 403, errorCode: "claim_required", message: "Not your voter." };

let device;

const listSentNotes = () =>
    device.fakeApi.getRequests("createOutreach").map((request) => request.body.note);

beforeEach(async () => {
    device = createStoreDevice();
    acceptOutreach(device.fakeApi);
    await device.launchStore();
});

describe("storage", () => {
    test("rejects and shows nothing when the write fails", async () => {
        device.services.storage.setWriteError(new Error("disk full"));

        await expect(device.logOutreach()).rejects.toMatchObject({ errorCode: "storage_error" });

        expect(device.selectState(selectLocalEntries)).toEqual([]);
    });

    test("rejects an entry that is logged after the session has ended", async () => {
        await device.dispatchAction(sessionEnded());

        await expect(device.logOutreach()).rejects.toMatchObject({ errorCode: "session_changed" });
    });

    test("writes only the new entry", async () => {
        device.fakeApi.setReachable(false);
        await device.logOutreach();
        const writeCount = device.services.storage.writes.length;

        const [clientId] = await device.logOutreach();

        const writtenKeys = device.services.storage.writes.slice(writeCount).map(({ key }) => key);
        expect(writtenKeys).toEqual([`outreachQueue/user-1/${clientId}`]);
    });

    test.each([
        ["a corrupt entry", "{not json"],
        ["an entry of a later format version", '{"formatVersion":2,"entry":{}}'],
    ])("retains and reports %s while it sends the others", async (description, text) => {
        await device.services.storage.setItem("outreachQueue/user-1/client-0", text);
        await device.launchStore();

        await device.logOutreach({ note: "readable" });

        expect(listSentNotes()).toEqual(["readable"]);
        expect(await device.services.storage.getItem("outreachQueue/user-1/client-0")).toBe(text);
        expect(device.selectState(selectSyncStatus).hasUnreadableEntries).toBe(true);
    });

    test("sends the stored entries once a failed read succeeds", async () => {
        await device.logOutreach({ note: "stored" }, { holdMs: HOLD_MS });
        const readSpy = jest.spyOn(device.services.storage, "multiGet");
        readSpy.mockRejectedValue(new Error("database is locked"));
        await device.launchStore();
        await device.logOutreach({ note: "new" });

        readSpy.mockRestore();
        await jest.advanceTimersByTimeAsync(60_000);

        expect(listSentNotes()).toEqual(["new", "stored"]);
    });
});

describe("sender", () => {
    test.each([
        ["a return to the foreground", appForegrounded()],
        ["a reconnection", connectionRestored()],
    ])("retries at once after %s", async (description, action) => {
        device.fakeApi.setError("createOutreach", SERVER_ERROR);
        await device.logOutreach({ note: "first" });

        await device.dispatchAction(action);

        expect(listSentNotes()).toEqual(["first", "first"]);
    });

    test("backs off to one or two attempts a minute", async () => {
        device.fakeApi.setError("createOutreach", SERVER_ERROR);
        await device.logOutreach();
        await jest.advanceTimersByTimeAsync(120_000);
        const attemptCount = listSentNotes().length;

        await jest.advanceTimersByTimeAsync(60_000);

        expect([1, 2]).toContain(listSentNotes().length - attemptCount);
    });

    test("has one request in flight at a time", async () => {
        device.fakeApi.setResponse("createOutreach", () => new Promise(() => {}));
        await device.logOutreach({ note: "first" });

        await device.logOutreach({ note: "second" });

        expect(listSentNotes()).toEqual(["first"]);
    });

    test("sets sentAt at each attempt and keeps occurredAt", async () => {
        device.fakeApi.setError("createOutreach", SERVER_ERROR);
        await device.logOutreach();

        await device.dispatchAction(flushOutreachQueue());

        const [first, second] = device.fakeApi.getRequests("createOutreach");
        expect(second.body.occurredAt).toBe(first.body.occurredAt);
        expect(Date.parse(second.body.sentAt)).toBeGreaterThan(Date.parse(first.body.sentAt));
    });

    test("sends the occurredAt of a draft that has one", async () => {
        const occurredAt = "2027-10-15T15:58:00.000Z";

        await device.logOutreach({ occurredAt });

        expect(device.fakeApi.getRequests("createOutreach")[0].body.occurredAt).toBe(occurredAt);
    });

    test("sends the entries that follow a refused one", async () => {
        device.fakeApi.setHandler("createOutreach", ({ body }) =>
            body.note === "refused"
                ? { status: REFUSAL.status, data: REFUSAL }
                : { status: 201, data: buildConfirmation(body) },
        );

        await device.logOutreach({ note: "refused" });
        await device.logOutreach({ note: "accepted" });

        const syncStates = device.selectState(selectLocalEntries).map((entry) => entry.syncState);
        expect(syncStates).toEqual(["failed", "synced"]);
    });

    test("sends other voters' entries while one always causes a server error", async () => {
        device.fakeApi.setHandler("createOutreach", ({ body }) =>
            body.note === "unprocessable"
                ? { status: SERVER_ERROR.status, data: { errorCode: "internal_error" } }
                : { status: 201, data: buildConfirmation(body) },
        );
        await device.logOutreach({ note: "unprocessable" });
        await device.logOutreach({ note: "accepted", voter: buildSavedVoter({ id: "voter-2" }) });

        await jest.advanceTimersByTimeAsync(10_000);

        expect(device.selectState(selectQueuedEntries)).toMatchObject([
            { note: "unprocessable", syncState: "pending" },
        ]);
    });

    test("retains a refused entry and its reason across a restart", async () => {
        device.fakeApi.setError("createOutreach", REFUSAL);
        await device.logOutreach();

        await device.launchStore();

        expect(device.selectState(selectQueuedEntries)).toMatchObject([
            { syncState: "failed", failureMessage: REFUSAL.message },
        ]);
        expect(listSentNotes()).toHaveLength(1);
    });

    test("removes a synced entry from memory after the refetch", async () => {
        await device.logOutreach();

        await jest.advanceTimersByTimeAsync(60_000);

        expect(device.selectState(selectLocalEntries)).toEqual([]);
    });

    test("detects through /health that a weak signal has recovered", async () => {
        device.fakeApi.setResponse("getHealth", { status: "ok" });
        device.fakeApi.setReachable(false);
        await device.dispatchAction(refreshWorkingSet());
        device.fakeApi.setReachable(true);

        await jest.advanceTimersByTimeAsync(15_000);

        expect(device.fakeApi.getRequests("getHealth")).toHaveLength(1);
        expect(device.selectState(selectIsOnline)).toBe(true);
    });
});

describe("undo", () => {
    test("sends a held entry when its hold ends", async () => {
        await device.logOutreach({ note: "held" }, { holdMs: HOLD_MS });
        expect(listSentNotes()).toEqual([]);

        await jest.advanceTimersByTimeAsync(HOLD_MS);

        expect(listSentNotes()).toEqual(["held"]);
    });

    test("never sends an undone entry, even after a restart", async () => {
        const clientIds = await device.logOutreach({}, { holdMs: HOLD_MS });

        expect(await device.dispatchAction(undoEntries(clientIds))).toBe(true);

        await device.launchStore();
        expect(listSentNotes()).toEqual([]);
    });

    test("refuses to undo an entry whose hold has ended", async () => {
        device.fakeApi.setReachable(false);
        const clientIds = await device.logOutreach({}, { holdMs: HOLD_MS });
        await jest.advanceTimersByTimeAsync(HOLD_MS);

        expect(await device.dispatchAction(undoEntries(clientIds))).toBe(false);
    });
});

describe("after a sign-out with an unsent entry", () => {
    beforeEach(async () => {
        await device.logOutreach({ note: "first user" }, { holdMs: HOLD_MS });
        await device.dispatchAction(sessionEnded());
    });

    test("a second user neither sees nor sends it", async () => {
        await device.signIn(buildUser({ id: "user-2" }));
        await jest.advanceTimersByTimeAsync(60_000);

        expect(JSON.stringify(device.selectState((state) => state))).not.toContain("first user");
        expect(listSentNotes()).toEqual([]);
    });

    test("the same user's next sign-in sends it", async () => {
        await device.signIn();

        expect(listSentNotes()).toEqual(["first user"]);
    });

    test("eraseOutreachQueue deletes it", async () => {
        await device.dispatchAction(eraseOutreachQueue("user-1"));

        expect(await device.listStorageKeys("outreachQueue/")).toEqual([]);
    });
});
