import { buildCampaign, buildElection, buildUser } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl } from "@kinvass/dev/testing/interactions";
import {
    buildContact,
    createMatchingDevice,
    hashPhone,
    launchAndSync,
    removeSyncedData,
    returnFromBackground,
} from "@kinvass/dev/testing/matches";
import { advanceTime } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { endSession, startSession } from "../session/thunks";
import { CONTACT_PAGE_SIZE } from "./addressBook";
import { MAX_HASHES_PER_REQUEST } from "./thunks";

const PERSIST_DELAY_MS = 2000;

const getLookupBodies = ({ fakeApi }) =>
    fakeApi.getRequests("lookUpMatches").map(({ body }) => body);

const readStoredText = async ({ services: { storage } }) => {
    await advanceTime(PERSIST_DELAY_MS);
    return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
};

const buildContacts = (contactCount) =>
    Array.from({ length: contactCount }, (_, index) =>
        buildContact({ id: `device-contact-${index}`, phoneNumbers: [String(2025550000 + index)] }),
    );

const setCampaigns = ({ fakeApi }, items) =>
    fakeApi.setResponse("listCampaigns", { items, removedCampaigns: [] });

const simulateImport = (device, electionOverrides) => {
    const election = buildElection({ votersAddedAt: "2027-10-15T17:00:00Z", ...electionOverrides });
    setCampaigns(device, [buildCampaign({ elections: [election] })]);
};

describe("lookup", () => {
    test("no request of a sync contains a contact's name, ID or number", async () => {
        const device = createMatchingDevice({
            contacts: [
                buildContact(),
                buildContact({
                    id: "device-contact-2",
                    displayName: "Felix Brandt",
                    lastName: "Brandt",
                    phoneNumbers: ["+1 202 555 0116"],
                }),
            ],
        });

        await launchAndSync(device);
        await pressButton("Confirm and claim");

        const sentText = JSON.stringify([device.fakeApi.requests, device.openedSockets]);
        expect(sentText).toContain(hashPhone("+12025550116"));
        expect(sentText).not.toMatch(/Lena|Ruiz|Felix|Brandt|device-contact|555\D?01(43|16)/i);
    });

    test("sends one sorted hash per distinct usable number", async () => {
        const device = createMatchingDevice({
            contacts: [
                buildContact({ phoneNumbers: ["202-555-0143", "202.555.0144", "911"] }),
                buildContact({ id: "device-contact-2", phoneNumbers: ["+12025550143"] }),
                buildContact({ id: "device-contact-3", phoneNumbers: [] }),
            ],
        });

        await launchAndSync(device);

        const expectedHashes = ["+12025550143", "+12025550144"].map(hashPhone).sort();
        expect(getLookupBodies(device)).toEqual([
            { electionId: "election-1", phoneHashes: expectedHashes, shouldNotify: false },
        ]);
    });

    test("interprets national numbers in the campaign's region", async () => {
        const device = createMatchingDevice({
            campaign: buildCampaign({ regionCode: "GB" }),
            contacts: [buildContact({ phoneNumbers: ["07700 900123"] })],
        });

        await launchAndSync(device);

        expect(getLookupBodies(device)[0].phoneHashes).toEqual([hashPhone("+447700900123")]);
    });

    test("reads every page when the last page is full", async () => {
        const device = createMatchingDevice({ contacts: buildContacts(2 * CONTACT_PAGE_SIZE) });

        await launchAndSync(device);

        expect(getLookupBodies(device)[0].phoneHashes).toHaveLength(2 * CONTACT_PAGE_SIZE);
    });

    test("splits the hashes at MAX_HASHES_PER_REQUEST", async () => {
        const device = createMatchingDevice({
            contacts: buildContacts(MAX_HASHES_PER_REQUEST + 1),
        });

        await launchAndSync(device);

        const batchSizes = getLookupBodies(device).map(({ phoneHashes }) => phoneHashes.length);
        expect(batchSizes).toEqual([MAX_HASHES_PER_REQUEST, 1]);
    });

    test("sends nothing when another user signs in while the contacts are read", async () => {
        const readDelayMs = 5000;
        const device = createMatchingDevice();
        device.services.contacts.readContactPage = () =>
            new Promise((resolve) => setTimeout(resolve, readDelayMs, [buildContact()]));
        await launchAndSync(device);

        await device.dispatchAction(endSession());
        await device.dispatchAction(
            startSession({ token: "token-2", user: buildUser({ id: "user-2" }) }),
        );
        await advanceTime(readDelayMs);

        expect(getLookupBodies(device)).toEqual([]);
    });
});

describe("automatic sync", () => {
    test("runs with shouldNotify on the first foreground after an import", async () => {
        const device = createMatchingDevice();
        await launchAndSync(device);
        simulateImport(device);

        await returnFromBackground(device);
        await returnFromBackground(device);

        expect(getLookupBodies(device).map(({ shouldNotify }) => shouldNotify)).toEqual([
            false,
            true,
        ]);
    });

    test("runs at a cold start after an import", async () => {
        const device = createMatchingDevice();
        await launchAndSync(device);
        await advanceTime(PERSIST_DELAY_MS);
        screen.unmount();
        simulateImport(device);

        await device.launchApp();

        expect(getLookupBodies(device)).toHaveLength(2);
    });

    test("is repeated on the next foreground after a failure", async () => {
        const device = createMatchingDevice();
        await launchAndSync(device);
        simulateImport(device);
        device.fakeApi.setError("lookUpMatches", { status: 503, message: "The server is busy." });

        await returnFromBackground(device);
        await returnFromBackground(device);

        expect(getLookupBodies(device)).toHaveLength(3);
    });

    test("reads no contact before the user opts in", async () => {
        const device = createMatchingDevice();
        device.services.contacts.setPermission("granted");
        await device.launchApp("MatchList");
        simulateImport(device);

        await returnFromBackground(device);

        expect(device.services.contacts.pageRequests).toEqual([]);
    });

    test("does not run after the user turns sync off", async () => {
        const device = createMatchingDevice();
        await launchAndSync(device);
        await pressButton("More options");
        await pressButton("Turn off contact sync");
        simulateImport(device);

        await returnFromBackground(device);

        expect(getLookupBodies(device)).toHaveLength(1);
    });

    test("does not run in a closed election", async () => {
        const device = createMatchingDevice();
        await launchAndSync(device);
        simulateImport(device, { status: "closed" });

        await returnFromBackground(device);

        expect(getLookupBodies(device)).toHaveLength(1);
    });

    test("does not prompt after the permission was reset", async () => {
        const device = createMatchingDevice();
        await launchAndSync(device);
        device.services.contacts.setPermission("undetermined");
        simulateImport(device);

        await returnFromBackground(device);

        expect(device.services.contacts.permissionRequestCount).toBe(1);
    });
});

describe("device storage", () => {
    test("holds matched contacts only", async () => {
        const unmatchedContact = buildContact({
            displayName: "Felix",
            phoneNumbers: ["2025550116"],
        });
        const device = createMatchingDevice({ contacts: [buildContact(), unmatchedContact] });

        await launchAndSync(device);

        const storedText = await readStoredText(device);
        expect(storedText).toContain("Lena Ruiz");
        expect(storedText).not.toContain("Felix");
    });

    test("holds no contact or match after Remove synced data", async () => {
        const device = createMatchingDevice();
        await launchAndSync(device);
        // The list of suggestions stays saved, and no refetch replaces it.
        await pressControl("radio", "Confirmed");

        await removeSyncedData(device);

        expect(await readStoredText(device)).not.toMatch(/Lena Ruiz|match-voter-1/);
    });

    test("holds no contact after the session ends", async () => {
        const device = createMatchingDevice();
        await launchAndSync(device);

        await device.dispatchAction(endSession());

        expect(await readStoredText(device)).not.toContain("Lena Ruiz");
    });

    test("holds no contact after the user loses access to the campaign", async () => {
        const device = createMatchingDevice();
        await launchAndSync(device);
        setCampaigns(device, []);

        await returnFromBackground(device);

        expect(await readStoredText(device)).not.toContain("Lena Ruiz");
    });
});
