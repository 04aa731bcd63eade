import { buildVoter } from "@kinvass/dev/testing/builders";
import { findNextVoter } from "./nextVoter";

const CONTEXT = { userId: "user-1", today: "2027-10-15" };

const buildOwnVoter = (overrides) =>
    buildVoter({ claimedBy: "user-1", taskSlots: [], ...overrides });

const VOTERS_BY_ASCENDING_RANK = [
    buildOwnVoter({}),
    buildOwnVoter({ isPriority: true }),
    buildOwnVoter({ matchStatus: "confirmed" }),
    buildOwnVoter({ followUpDate: "2027-10-15", contactCount: 1 }),
    buildOwnVoter({ followUpDate: "2027-10-14", contactCount: 1 }),
];

test.each([
    ["Not yet contacted", 1],
    ["Priority voter", 2],
    ["In your contacts", 3],
    ["Follow-up due today", 4],
    ["Follow-up due yesterday", 5],
])("ranks %p above every weaker reason", (expectedReason, voterCount) => {
    const voters = VOTERS_BY_ASCENDING_RANK.slice(0, voterCount);

    expect(findNextVoter(voters, CONTEXT).reason).toBe(expectedReason);
});

test.each([
    ["was contacted", { contactCount: 1, isPriority: true }],
    ["has a later follow-up", { contactCount: 1, followUpDate: "2027-10-16" }],
    ["has voted", { hasVoted: true, followUpDate: "2027-10-15" }],
    ["is marked do not contact", { doNotContactReason: "asked" }],
    ["is claimed by another user", { claimedBy: "user-2" }],
    [
        "has a due follow-up and another user's claim",
        { claimedBy: "user-2", followUpDate: "2027-10-15" },
    ],
])("omits a voter who %s", (description, overrides) => {
    expect(findNextVoter([buildOwnVoter(overrides)], CONTEXT)).toBeUndefined();
});

test("returns the task of an unclaimed task voter", () => {
    const voter = buildVoter({ taskSlots: [{ taskId: "task-1" }] });

    expect(findNextVoter([voter], CONTEXT).taskId).toBe("task-1");
});

test("returns the first of a task's voters in walking order", () => {
    const voters = [3, 1, 2].map((storageRank) =>
        buildVoter({ storageRank, taskSlots: [{ taskId: "task-1" }] }),
    );

    expect(findNextVoter(voters, CONTEXT).voter.storageRank).toBe(1);
});
