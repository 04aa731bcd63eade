/** Outreach and working set responses for Jest. */
import { buildPage, buildVoter } from "./builders";

export const buildEntry = (overrides) => ({
    id: "entry-1",
    clientId: "client-1",
    electionId: "election-1",
    voterId: "voter-1",
    voter: { firstName: "Elena", lastName: "Ruiz" },
    userId: "user-1",
    userName: "Priya Nair",
    taskId: null,
    method: "call",
    result: "reached",
    supportLevel: null,
    note: "",
    followUpDate: null,
    doNotContactReason: null,
    occurredAt: "2027-10-09T16:00:00Z",
    createdAt: "2027-10-09T16:00:00Z",
    voidedAt: null,
    ...overrides,
});

export const buildTaskSlot = (overrides) => ({
    taskId: "task-1",
    sortIndex: 0,
    doorIndex: overrides?.sortIndex ?? 0,
    isCompleted: false,
    ...overrides,
});

export const buildSavedVoter = (overrides) =>
    buildVoter({ taskSlots: [], storageRank: 0, ...overrides });

export const setWorkingSet = (fakeApi, voters) =>
    fakeApi.setResponse("getWorkingSet", ({ params: { voterId: voterIds } }) =>
        buildPage(voterIds ? voters.filter(({ id }) => voterIds.includes(id)) : voters),
    );

/** Returns voters of task-1 with every field at a realistic length, for tests of storage size. */
export const buildLargeTaskVoters = (voterCount, overrides) =>
    Array.from({ length: voterCount }, (_, index) =>
        buildSavedVoter({
            id: `5f0c2a9e-7b1d-4c3a-8e6f-${index.toString(16).padStart(12, "0")}`,
            externalId: `NC${1_000_000 + index}`,
            lastName: `Ruiz ${index}`,
            addressLine: `${index + 1} Alder St, Apt 2`,
            city: "Winston-Salem",
            postalCode: "27101",
            taskSlots: [buildTaskSlot({ sortIndex: index })],
            storageRank: index + 1,
            ...overrides,
        }),
    );

/** Returns the response that confirms the OutreachRequest `body`. */
export const buildConfirmation = (body) => buildEntry({ id: `entry-${body.clientId}`, ...body });

export const acceptOutreach = (fakeApi) =>
    fakeApi.setResponse("createOutreach", ({ body }) => buildConfirmation(body));
