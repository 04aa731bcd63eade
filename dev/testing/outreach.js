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

/** Returns the response that confirms the OutreachRequest `body`. */
export const buildConfirmation = (body) => buildEntry({ id: `entry-${body.clientId}`, ...body });

export const acceptOutreach = (fakeApi) =>
    fakeApi.setResponse("createOutreach", ({ body }) => buildConfirmation(body));
