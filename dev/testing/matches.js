/** Contact matching fixtures for Jest. */
import { act } from "@testing-library/react-native";
import { createHash } from "node:crypto";
import { buildPage, buildVoter } from "./builders";
import { pressButton } from "./interactions";
import { advanceTime, createTestDevice } from "./testDevice";

export const hashPhone = (phoneE164) => createHash("sha256").update(phoneE164).digest("hex");

/** By default, it has the last name and the number of `buildVoter()`. */
export const buildContact = (overrides) => ({
    id: "device-contact-1",
    displayName: "Lena Ruiz",
    lastName: "Ruiz",
    phoneNumbers: ["(202) 555-0143"],
    ...overrides,
});

export const buildMatch = ({ voter = buildVoter(), ...overrides } = {}) => ({
    id: `match-${voter.id}`,
    voterId: voter.id,
    status: "suggested",
    createdAt: "2027-10-15T16:00:00Z",
    voter,
    ...overrides,
});

/** Sets the responses of the list and summary routes. */
export const setMatches = ({ fakeApi }, matches, summaryOverrides) => {
    const filterMatches = (status) => matches.filter((match) => match.status === status);
    fakeApi.setResponse("listMatches", ({ params }) => buildPage(filterMatches(params.status)));
    fakeApi.setResponse("getMatchSummary", {
        suggestedCount: filterMatches("suggested").length,
        confirmedCount: filterMatches("confirmed").length,
        dismissedCount: filterMatches("dismissed").length,
        hasVoters: true,
        hasPhoneNumbers: true,
        ...summaryOverrides,
    });
};

/** Creates a phone with `contacts` and no matches. Its first lookup finds `foundMatches`. */
export const createMatchingDevice = ({
    contacts = [buildContact()],
    foundMatches = [buildMatch()],
    summaryOverrides,
    ...deviceOptions
} = {}) => {
    const device = createTestDevice(deviceOptions);
    const findVoterIds = (hash) =>
        foundMatches
            .filter(({ voter }) => hashPhone(voter.phoneE164) === hash)
            .map(({ voterId }) => voterId);

    device.services.contacts.setContacts(contacts);
    setMatches(device, [], summaryOverrides);
    device.fakeApi.setResponse("lookUpMatches", ({ body }) => {
        setMatches(device, foundMatches, summaryOverrides);
        return { voterIds: body.phoneHashes.map(findVoterIds) };
    });
    return device;
};

export const launchAndSync = async (device) => {
    await device.launchApp("MatchList");
    await pressButton("Sync contacts");
};

export const removeSyncedData = async (device) => {
    device.fakeApi.setResponse("deleteMatches", null);
    setMatches(device, []);
    await pressButton("More options");
    await pressButton("Remove synced data");
    await pressButton("Remove");
};

export const returnFromBackground = async ({ services }) => {
    act(() => services.appState.setState("background"));
    await advanceTime();
    act(() => services.appState.setState("active"));
    await advanceTime();
};
