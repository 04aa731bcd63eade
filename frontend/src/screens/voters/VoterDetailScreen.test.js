import { buildCampaign, buildElection, buildPage, buildVoter } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl } from "@kinvass/dev/testing/interactions";
import { buildSavedVoter, buildTaskSlot, setWorkingSet } from "@kinvass/dev/testing/outreach";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

const OWN_CLAIM = { claimedBy: "user-1", claimedByName: "Priya Nair" };
const OTHER_CLAIM = { claimedBy: "user-2", claimedByName: "Tom Okafor" };

const openVoter = async (voterOverrides, campaignOverrides) => {
    const device = createTestDevice({ campaign: buildCampaign(campaignOverrides) });
    device.fakeApi.setResponse("getVoter", buildVoter(voterOverrides));
    device.fakeApi.setResponse("listOutreach", buildPage([]));
    await device.launchApp("VoterDetail", { voterId: "voter-1" });
    return device;
};

/** The refetch hangs, so the screen can only show the mutation's own response. */
const setMutationResponse = ({ fakeApi }, operationName, voterOverrides) => {
    fakeApi.setResponse(operationName, buildVoter(voterOverrides));
    fakeApi.setResponse("getVoter", () => new Promise(() => {}));
};

const queryButton = (name) => screen.queryByRole("button", { name });

describe("claims", () => {
    test("replaces Claim with Log outreach after a claim", async () => {
        const device = await openVoter();
        setMutationResponse(device, "claimVoter", OWN_CLAIM);

        await pressButton("Claim");

        expect(queryButton("Log outreach")).toBeOnTheScreen();
        expect(device.services.haptics.signals).toEqual(["success"]);
    });

    test("shows the reason when the server refuses a claim", async () => {
        const device = await openVoter();
        const message = "Already claimed by another volunteer";
        device.fakeApi.setError("claimVoter", { status: 409, message });

        await pressButton("Claim");

        expect(screen.getByText(message)).toBeOnTheScreen();
    });

    test("asks for a connection to claim", async () => {
        const device = await openVoter();
        await device.setOnline(false);

        await pressButton("Claim");

        expect(screen.getByText("Connect to claim")).toBeOnTheScreen();
    });

    test("offers both Claim and Log outreach for a voter in the user's task", async () => {
        await openVoter({ assignedTaskId: "task-1" });

        expect(queryButton("Claim")).toBeOnTheScreen();
        expect(queryButton("Log outreach")).toBeOnTheScreen();
    });

    test("offers a volunteer no action on another user's claim", async () => {
        await openVoter(OTHER_CLAIM);

        expect(queryButton("Call")).toBeDisabled();
        expect(queryButton(/^(Claim|Release|Log outreach)$/)).toBeNull();
    });

    test("lets a manager release another user's claim", async () => {
        const device = await openVoter(OTHER_CLAIM, { role: "manager" });
        setMutationResponse(device, "releaseVoter");

        await pressButton("Release");
        await pressButton("Release claim");

        expect(screen.getByText("Unclaimed")).toBeOnTheScreen();
    });

    test("is read-only in a closed election", async () => {
        await openVoter(OWN_CLAIM, { elections: [buildElection({ status: "closed" })] });

        expect(screen.getByText(/read-only/)).toBeOnTheScreen();
        expect(queryButton(/^(Call|Release|Log outreach)$/)).toBeNull();
    });
});

describe("calls and texts", () => {
    test.each(["Call", "Text"])("%s leads to Log outreach with its method", async (name) => {
        await openVoter(OWN_CLAIM);

        await pressButton(name);

        expect(screen.getByRole("radio", { name })).toBeChecked();
    });

    test("stays on the voter after a cancelled text", async () => {
        const device = await openVoter(OWN_CLAIM);
        device.services.phone.setTextResult("cancelled");

        await pressButton("Text");

        expect(screen.getByText("Outreach history")).toBeOnTheScreen();
    });

    test("reports a call that did not start", async () => {
        const device = await openVoter(OWN_CLAIM);
        device.services.phone.setAvailable(false);

        await pressButton("Call");

        expect(screen.getByText("The call wasn't started.")).toBeOnTheScreen();
    });

    test("does not call an unclaimed voter when the claim fails", async () => {
        const device = await openVoter();
        device.fakeApi.setError("claimVoter", { status: 409, message: "Already claimed" });

        await pressButton("Call");
        await pressButton("Claim and call");

        expect(device.services.phone.calls).toEqual([]);
    });

    test.each([
        { doNotContactReason: "moved" },
        { phoneRestriction: "opted_out" },
        { phoneRestriction: "wrong_number" },
        { phoneE164: null },
    ])("are disabled for %j", async (voterOverrides) => {
        await openVoter({ ...OWN_CLAIM, ...voterOverrides });

        expect(queryButton("Call")).toBeDisabled();
        expect(queryButton("Text")).toBeDisabled();
    });
});

test("shows the saved copy of a task's voter while the request hangs", async () => {
    const device = createTestDevice();
    setWorkingSet(device.fakeApi, [buildSavedVoter({ taskSlots: [buildTaskSlot()] })]);
    device.fakeApi.setResponse("getVoter", () => new Promise(() => {}));

    await device.launchApp("VoterDetail", { voterId: "voter-1" });

    expect(screen.getByText("(202) 555-0143")).toBeOnTheScreen();
    expect(queryButton("Log outreach")).toBeOnTheScreen();
});

test("sends the reason for do not contact", async () => {
    const device = await openVoter();

    await pressButton("More options");
    await pressButton("Do not contact");
    await pressControl("radio", "Moved");
    await pressButton("Stop contacting");

    expect(device.fakeApi.getRequests("markDoNotContact")[0].body).toEqual({ reason: "moved" });
});

test.each([
    ["Mark as priority", { isPriority: true }],
    ["Mark as voted", { hasVoted: true }],
])("%s sends %j", async (title, expectedBody) => {
    const device = await openVoter({}, { role: "manager" });

    await pressButton("More options");
    await pressButton(title);

    expect(device.fakeApi.getRequests("updateVoterFlags")[0].body).toEqual(expectedBody);
});

test("leaves the screen after a deletion", async () => {
    const device = await openVoter({}, { role: "manager" });
    device.fakeApi.setResponse("deleteVoter", null);

    await pressButton("More options");
    await pressButton("Delete voter");
    await pressButton("Delete");

    expect(screen.getByText("Voter deleted")).toBeOnTheScreen();
    expect(screen.queryByText("Elena Ruiz")).toBeNull();
});
