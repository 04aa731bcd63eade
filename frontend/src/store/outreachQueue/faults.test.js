import { buildPage } from "@kinvass/dev/testing/builders";
import { buildConfirmation, buildSavedVoter } from "@kinvass/dev/testing/outreach";
import { createStoreDevice } from "@kinvass/dev/testing/testStore";
import { AxiosError } from "axios";
import * as fc from "fast-check";
import { selectUserId } from "../session/slice";
import { selectSavedVoter } from "../workingSet/selectors";
import { refreshWorkingSet } from "../workingSet/thunks";
import { selectQueuedEntries } from "./selectors";

const MAX_BACKOFF_MS = 60_000;

const buildApiError = (status, errorCode) => ({ status, data: { errorCode, message: errorCode } });

const throwTimeout = () => {
    throw new AxiosError("timeout exceeded", AxiosError.ETIMEDOUT);
};

/** Each fault handles one request. `commitEntry` stores the entry and returns the response. */
const FAULTS = {
    "a lost request": throwTimeout,
    "a response lost after the commit": (commitEntry) => {
        commitEntry();
        throwTimeout();
    },
    "a response delayed after the commit": (commitEntry) => {
        const response = commitEntry();
        return new Promise((resolve) => setTimeout(resolve, 9000, response));
    },
    "a Wi-Fi sign-in page that answers 200": () => ({ status: 200, data: "<html>Sign in</html>" }),
    "a captive portal that answers JSON": () => ({ status: 200, data: { captive: true } }),
    "a proxy that answers 403": () => ({ status: 403, data: "<html>Blocked</html>" }),
    "a 500": () => buildApiError(500, "server_error"),
    "a 429": () => buildApiError(429, "rate_limited"),
    "an expired session": () => buildApiError(401, "invalid_session"),
};

/** Launches a device whose first requests meet `faultNames`. The API stores a clientId once. */
const launchWithFaults = async (faultNames) => {
    const device = createStoreDevice();
    const remainingFaults = faultNames.map((name) => FAULTS[name]);
    const entriesByClientId = new Map();
    const listEntries = () => [...entriesByClientId.values()];

    device.fakeApi.setHandler("createOutreach", ({ body }) => {
        const commitEntry = () => {
            entriesByClientId.set(body.clientId, body);
            return { status: 201, data: buildConfirmation(body) };
        };
        return remainingFaults.length > 0 ? remainingFaults.shift()(commitEntry) : commitEntry();
    });
    device.fakeApi.setResponse("getWorkingSet", () =>
        buildPage([
            buildSavedVoter({
                contactCount: entriesByClientId.size,
                lastContactAt: listEntries().at(-1)?.occurredAt,
            }),
        ]),
    );
    await device.launchStore();
    return { ...device, listServerNotes: () => listEntries().map((entry) => entry.note) };
};

const renewExpiredSession = async (device) => {
    while (!device.selectState(selectUserId)) {
        await device.signIn();
    }
};

const waitForRetries = async (device, retryCount) => {
    for (let retryIndex = 0; retryIndex <= retryCount; retryIndex += 1) {
        await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
        await renewExpiredSession(device);
    }
};

test.each(Object.keys(FAULTS))("loses and duplicates nothing after %s", async (faultName) => {
    const device = await launchWithFaults([faultName]);

    await device.logOutreach({ note: "first" });
    expect(await device.listStorageKeys("outreachQueue/")).toHaveLength(1);
    await waitForRetries(device, 1);

    expect(device.listServerNotes()).toEqual(["first"]);
    expect(await device.listStorageKeys("outreachQueue/")).toEqual([]);
});

test.each(Object.keys(FAULTS))("never shows a count other than 1 after %s", async (faultName) => {
    const device = await launchWithFaults([faultName]);
    await device.logOutreach();
    const contactCounts = new Set();
    device.subscribeToStore(() =>
        contactCounts.add(device.selectState(selectSavedVoter, "voter-1")?.contactCount),
    );

    await device.dispatchAction(refreshWorkingSet());
    await waitForRetries(device, 1);

    // The voter is undefined while the user is signed out.
    expect([...contactCounts].filter((count) => count !== undefined)).toEqual([1]);
});

test("delivers and counts each entry once under any mix of faults and restarts", async () => {
    const faultLists = fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 8 });
    const stepLists = fc.array(fc.constantFrom("log", "restart", "refresh", "wait"), {
        minLength: 4,
        maxLength: 14,
    });

    const checkScenario = async (faultNames, stepNames) => {
        const device = await launchWithFaults(faultNames);
        const notes = [];
        const steps = {
            log: () => {
                notes.push(`note ${notes.length}`);
                return device.logOutreach({
                    voter: device.selectState(selectSavedVoter, "voter-1"),
                    note: notes.at(-1),
                });
            },
            restart: device.launchStore,
            refresh: () => device.dispatchAction(refreshWorkingSet()),
            wait: () => jest.advanceTimersByTimeAsync(3000),
        };

        for (const stepName of stepNames) {
            await steps[stepName]();
            await renewExpiredSession(device);
            expect(device.selectState(selectSavedVoter, "voter-1").contactCount).toBe(notes.length);
        }
        await waitForRetries(device, faultNames.length);

        expect(device.listServerNotes()).toEqual(notes);
        expect(device.selectState(selectQueuedEntries)).toEqual([]);
    };

    await fc.assert(fc.asyncProperty(faultLists, stepLists, checkScenario), { seed: 4 });
}, 120_000);
