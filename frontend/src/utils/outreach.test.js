import { buildPage, buildVoter } from "@kinvass/dev/testing/builders";
import { buildEntry } from "@kinvass/dev/testing/outreach";
import { applyQueuedEntries, mergeActivityPage } from "./outreach";

const MONDAY = "2027-10-11T16:00:00Z";
const TUESDAY = "2027-10-12T16:00:00Z";

const buildQueuedEntry = (overrides) =>
    buildEntry({
        syncState: "pending",
        contactNumber: 1,
        supportLevel: 2,
        occurredAt: MONDAY,
        ...overrides,
    });

describe("applyQueuedEntries", () => {
    test.each(["pending", "synced"])("applies a %s entry to an older copy", (syncState) => {
        const voter = applyQueuedEntries(buildVoter(), [buildQueuedEntry({ syncState })]);

        expect(voter).toMatchObject({ contactCount: 1, supportLevel: 2, lastContactAt: MONDAY });
    });

    test.each(["pending", "synced"])("does not count an included %s entry twice", (syncState) => {
        const voter = buildVoter({ contactCount: 1, lastContactAt: MONDAY });

        expect(applyQueuedEntries(voter, [buildQueuedEntry({ syncState })]).contactCount).toBe(1);
    });

    test("ignores a failed entry", () => {
        const voter = buildVoter();

        expect(applyQueuedEntries(voter, [buildQueuedEntry({ syncState: "failed" })])).toBe(voter);
    });

    test("keeps the support level of a teammate's later entry", () => {
        const voter = buildVoter({ contactCount: 1, supportLevel: 5, lastContactAt: TUESDAY });

        expect(applyQueuedEntries(voter, [buildQueuedEntry()]).supportLevel).toBe(5);
    });

    test("applies a new entry although the device's clock is behind the last contact", () => {
        const voter = buildVoter({ contactCount: 1, supportLevel: 5, lastContactAt: TUESDAY });
        const entry = buildQueuedEntry({ contactNumber: 2 });

        expect(applyQueuedEntries(voter, [entry]).supportLevel).toBe(2);
    });
});

describe("mergeActivityPage", () => {
    test("lists a pending entry that the server already has once, as synced", () => {
        const page = mergeActivityPage(buildPage([buildEntry()]), [buildQueuedEntry()]);

        expect(page).toMatchObject({ totalCount: 1, items: [{ syncState: "synced" }] });
    });

    test("lists a failed entry before newer ones", () => {
        const serverPage = buildPage([buildEntry({ clientId: "newer", occurredAt: TUESDAY })]);
        const failedEntry = buildQueuedEntry({ clientId: "failed", syncState: "failed" });

        const { items } = mergeActivityPage(serverPage, [failedEntry]);

        expect(items.map((entry) => entry.clientId)).toEqual(["failed", "newer"]);
    });

    test("does not count a synced entry of a later page twice", () => {
        const newerEntry = buildEntry({ clientId: "newer", occurredAt: TUESDAY });
        const serverPage = buildPage([newerEntry], { totalCount: 2 });

        const page = mergeActivityPage(serverPage, [buildQueuedEntry({ syncState: "synced" })]);

        expect(page.totalCount).toBe(2);
    });
});
