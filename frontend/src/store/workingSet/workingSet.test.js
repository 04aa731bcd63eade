import { buildCampaign, buildPage, buildUser, delayResponse } from "@kinvass/dev/testing/builders";
import {
    acceptOutreach,
    buildEntry,
    buildLargeTaskVoters,
    buildSavedVoter,
    buildTaskSlot,
    setWorkingSet,
} from "@kinvass/dev/testing/outreach";
import { createStoreDevice } from "@kinvass/dev/testing/testStore";
import { api } from "../../api";
import { campaignAccessEnded } from "../campaigns/actions";
import { appForegrounded } from "../device/slice";
import { liveEventReceived } from "../liveUpdates/actions";
import { enqueueOutreach } from "../outreachQueue/thunks";
import { sessionEnded } from "../session/slice";
import {
    selectHasWorkingSetWriteFailed,
    selectSavedVoter,
    selectSavedVoters,
    selectTaskVoters,
    selectWorkingSetStatus,
} from "./selectors";
import { refreshWorkingSet } from "./thunks";

let device;

const listSavedIds = () => device.selectState(selectSavedVoters, "election-1").map(({ id }) => id);

const downloadVoters = (voters) => {
    setWorkingSet(device.fakeApi, voters);
    return device.dispatchAction(refreshWorkingSet());
};

const restartOffline = () => {
    device.fakeApi.setReachable(false);
    return device.launchStore();
};

const receiveEvent = (topic, ids, { isOwn = false } = {}) =>
    device.dispatchAction(liveEventReceived({ topic, campaignId: "campaign-1", ids, isOwn }));

beforeEach(async () => {
    device = createStoreDevice();
    await device.launchStore();
    device.fakeApi.requests.length = 0;
});

describe("download", () => {
    const setFirstPage = (handleSecondPage) =>
        device.fakeApi.setHandler("getWorkingSet", ({ params }) =>
            params.cursor
                ? handleSecondPage()
                : {
                      status: 200,
                      data: buildPage([buildSavedVoter({ id: "voter-2" })], { nextCursor: "2" }),
                  },
        );

    test("saves the voters of every page", async () => {
        const secondPage = buildPage([buildSavedVoter({ id: "voter-3" })]);
        setFirstPage(() => ({ status: 200, data: secondPage }));

        await device.dispatchAction(refreshWorkingSet());

        await restartOffline();
        expect(listSavedIds()).toEqual(["voter-2", "voter-3"]);
    });

    test("retains the previous copy when a later page fails", async () => {
        setFirstPage(() => ({ status: 502, data: "Bad gateway" }));

        await device.dispatchAction(refreshWorkingSet());

        expect(listSavedIds()).toEqual(["voter-1"]);
    });

    test("retains the voters when the server reports the known version", async () => {
        device.fakeApi.setResponse("getWorkingSet", ({ params }) =>
            params.knownVersion === "v1"
                ? buildPage([], { version: "v1", isUnchanged: true })
                : buildPage([buildSavedVoter()], { version: "v1" }),
        );
        await device.dispatchAction(refreshWorkingSet());

        await device.dispatchAction(appForegrounded());

        expect(device.fakeApi.getRequests("getWorkingSet")[1].params.knownVersion).toBe("v1");
        expect(listSavedIds()).toEqual(["voter-1"]);
    });
});

describe("updates", () => {
    test("adds a voter after a claim", async () => {
        const voter = buildSavedVoter({ id: "voter-2" });
        device.fakeApi.setResponse("claimVoter", voter);
        setWorkingSet(device.fakeApi, [voter]);

        await device.dispatchAction(api.endpoints.claimVoter.initiate({ voterId: voter.id }));

        expect(listSavedIds()).toEqual(["voter-1", "voter-2"]);
    });

    test("lowers the voter's count after a void of a recently synced entry", async () => {
        acceptOutreach(device.fakeApi);
        device.fakeApi.setResponse("voidOutreach", buildEntry());
        await device.logOutreach();

        await device.dispatchAction(api.endpoints.voidOutreach.initiate({ outreachId: "entry-1" }));

        expect(device.selectState(selectSavedVoter, "voter-1").contactCount).toBe(0);
    });

    test("removes a voter that a live event reports and the server no longer lists", async () => {
        setWorkingSet(device.fakeApi, []);

        await receiveEvent("voters", ["voter-1"]);
        await jest.advanceTimersByTimeAsync(1000);

        expect(listSavedIds()).toEqual([]);
    });

    test("updates a housemate after this phone's own opt-out of an unsaved voter", async () => {
        setWorkingSet(device.fakeApi, [buildSavedVoter({ phoneRestriction: "opted_out" })]);

        await receiveEvent("voters", ["voter-1"], { isOwn: true });
        await jest.advanceTimersByTimeAsync(1000);

        expect(device.selectState(selectSavedVoter, "voter-1").phoneRestriction).toBe("opted_out");
    });

    test("sends one request for a burst of live events", async () => {
        for (const taskId of ["task-1", "task-2", "task-3"]) {
            await receiveEvent("tasks", [taskId]);
        }
        await jest.advanceTimersByTimeAsync(1000);

        expect(device.fakeApi.getRequests("getWorkingSet")).toHaveLength(1);
    });

    test("retains a synced entry's effect when the signal is lost before the update", async () => {
        acceptOutreach(device.fakeApi);
        await device.logOutreach({ supportLevel: 4 });

        await restartOffline();

        expect(device.selectState(selectSavedVoter, "voter-1")).toMatchObject({
            contactCount: 1,
            supportLevel: 4,
        });
    });

    test("retains a housemate's restriction when the signal is lost after the sync", async () => {
        await downloadVoters([buildSavedVoter(), buildSavedVoter({ id: "voter-2" })]);
        acceptOutreach(device.fakeApi);
        await device.logOutreach({ doNotContactReason: "asked" });

        await restartOffline();

        expect(device.selectState(selectSavedVoter, "voter-2").phoneRestriction).toBe("opted_out");
    });

    test("does not apply a request to stop to the same number in another campaign", async () => {
        await downloadVoters([
            buildSavedVoter(),
            buildSavedVoter({ id: "voter-2", campaignId: "campaign-2" }),
        ]);

        await device.logOutreach({ doNotContactReason: "asked" });

        expect(device.selectState(selectSavedVoter, "voter-2").phoneRestriction).toBeNull();
    });

    test("restricts a housemate's shared number after a queued request to stop", async () => {
        await downloadVoters([buildSavedVoter(), buildSavedVoter({ id: "voter-2" })]);

        await device.logOutreach({ doNotContactReason: "asked" });

        expect(device.selectState(selectSavedVoter, "voter-2").phoneRestriction).toBe("opted_out");
    });
});

describe("after a synced entry", () => {
    const syncEntry = async (fields) => {
        acceptOutreach(device.fakeApi);
        await device.logOutreach(fields);
        await receiveEvent("outreach", ["voter-1"], { isOwn: true });
        await jest.advanceTimersByTimeAsync(1000);
    };

    const countVoterRequests = () =>
        device.fakeApi.getRequests("getWorkingSet").filter(({ params }) => params.voterId).length;

    test("does not request the voter if the entry's effect is known", async () => {
        await syncEntry({ supportLevel: 4 });

        expect(countVoterRequests()).toBe(0);
    });

    test.each([{ result: "wrong_number" }, { doNotContactReason: "moved" }])(
        "requests the voter if the entry has %j",
        async (fields) => {
            await syncEntry(fields);

            expect(countVoterRequests()).toBe(1);
        },
    );

    test("requests the voter if another entry was counted first", async () => {
        await downloadVoters([buildSavedVoter({ contactCount: 1 })]);

        await syncEntry({ voter: buildSavedVoter({ contactCount: 0 }) });

        expect(countVoterRequests()).toBe(1);
    });

    test("requests the voter if an earlier response arrives after the confirmation", async () => {
        device.fakeApi.setResponse("getWorkingSet", () =>
            delayResponse(buildPage([buildSavedVoter()]), 500),
        );
        await device.dispatchAction(appForegrounded());

        await syncEntry();

        expect(countVoterRequests()).toBe(1);
    });
});

describe("storage", () => {
    test("erases the voters of a campaign to which access has ended", async () => {
        await downloadVoters([
            buildSavedVoter(),
            buildSavedVoter({ id: "voter-2", campaignId: "campaign-2" }),
        ]);
        device.fakeApi.setReachable(false);

        await device.dispatchAction(campaignAccessEnded(buildCampaign()));

        await restartOffline();
        expect(listSavedIds()).toEqual(["voter-2"]);
    });

    test("leaves a second user none of the first user's voters", async () => {
        device.fakeApi.setReachable(false);
        await device.dispatchAction(sessionEnded());
        expect(await device.listStorageKeys("workingSet/")).toEqual([]);

        await device.signIn(buildUser({ id: "user-2" }));

        expect(listSavedIds()).toEqual([]);
    });

    test("replaces a corrupt copy at the next download", async () => {
        await device.services.storage.setItem("workingSet/v1/user-1/7", "{not json");
        await restartOffline();
        device.fakeApi.setReachable(true);

        await device.dispatchAction(refreshWorkingSet());

        await restartOffline();
        expect(listSavedIds()).toEqual(["voter-1"]);
    });

    test("reports a failed write, and repeats it at the next download", async () => {
        device.services.storage.setWriteError(new Error("disk full"));
        await downloadVoters([buildSavedVoter({ id: "voter-2" })]);
        expect(device.selectState(selectHasWorkingSetWriteFailed)).toBe(true);

        device.services.storage.setWriteError(null);
        await device.dispatchAction(refreshWorkingSet());

        await restartOffline();
        expect(listSavedIds()).toEqual(["voter-2"]);
    });
});

describe("with a 5,000-voter task", () => {
    const voters = buildLargeTaskVoters(5000);

    const listWrittenKeys = async (changeState) => {
        const writeCount = device.services.storage.writes.length;
        await changeState();
        return device.services.storage.writes.slice(writeCount).map(({ key }) => key);
    };

    test("retains the task and 2,000 entries offline within Android's limits", async () => {
        await downloadVoters(voters);
        await restartOffline();
        const drafts = voters
            .slice(0, 2000)
            .map((voter) => ({ voter, taskId: "task-1", method: "door", result: "no_answer" }));

        await device.dispatchAction(enqueueOutreach(drafts));

        await restartOffline();
        const taskVoters = device.selectState(selectTaskVoters, "task-1");
        expect(taskVoters).toHaveLength(5000);
        expect(taskVoters.findIndex((taskVoter) => !taskVoter.isCompleted)).toBe(2000);
    });

    test("writes one entry and one chunk for a synced entry", async () => {
        await downloadVoters(voters);
        acceptOutreach(device.fakeApi);

        const keys = await listWrittenKeys(() => device.logOutreach({ voter: voters[0] }));

        expect(keys.map((key) => key.split("/")[0])).toEqual(["outreachQueue", "workingSet"]);
    });

    test("rewrites no chunk after an identical download", async () => {
        await downloadVoters(voters);

        const keys = await listWrittenKeys(() => downloadVoters(voters));

        expect(keys).toEqual(["workingSet/v1/user-1/metadata"]);
    });

    test("retains the last voter when the others' entries exceed the budget", async () => {
        const completedVoters = buildLargeTaskVoters(4999, {
            latestEntry: buildEntry({ note: "é".repeat(500) }),
            taskSlots: [buildTaskSlot({ isCompleted: true })],
        });

        await downloadVoters([...completedVoters, voters.at(-1)]);

        await restartOffline();
        expect(device.selectState(selectTaskVoters, "task-1")).toHaveLength(5000);
    });

    test("retains every voter when all have an earlier entry", async () => {
        await downloadVoters(buildLargeTaskVoters(5000, { latestEntry: buildEntry() }));

        await restartOffline();

        expect(device.selectState(selectTaskVoters, "task-1")).toHaveLength(5000);
    });

    test("retains an entry with a note in preference to those without one", async () => {
        const lastVoter = { ...voters.at(-1), latestEntry: buildEntry({ note: "Side door" }) };
        const otherVoters = buildLargeTaskVoters(4999, { latestEntry: buildEntry() });

        await downloadVoters([...otherVoters, lastVoter]);

        expect(device.selectState(selectSavedVoter, lastVoter.id)).toEqual(lastVoter);
    });

    test("omits and counts the last voters when long addresses exceed the budget", async () => {
        const addressLine = "界".repeat(200);
        await downloadVoters(buildLargeTaskVoters(5000, { addressLine }).reverse());

        await restartOffline();

        const taskVoters = device.selectState(selectTaskVoters, "task-1");
        const { omittedVoterCount } = device.selectState(selectWorkingSetStatus);
        expect(omittedVoterCount).toBeGreaterThan(0);
        expect(taskVoters).toHaveLength(5000 - omittedVoterCount);
        expect(taskVoters.at(-1).sortIndex).toBe(taskVoters.length - 1);
    });
});
