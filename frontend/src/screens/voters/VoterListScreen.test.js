import { buildCampaign, buildElection, buildPage, buildVoter } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl, typeText } from "@kinvass/dev/testing/interactions";
import { buildSavedVoter, setWorkingSet } from "@kinvass/dev/testing/outreach";
import { advanceTime, createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { MAX_RESPONSE_AGE_MS, SLOW_RESPONSE_MS } from "../../hooks/useVoterList";
import { SEARCH_DEBOUNCE_MS } from "./VoterSearchField";

const SAVED_VOTERS = [
    buildSavedVoter({ id: "voter-2", firstName: "José", lastName: "Álvarez" }),
    buildSavedVoter({ id: "voter-3", firstName: "Ida", lastName: "Becker", precinct: "4-B" }),
];

const createDevice = (campaignOverrides) => {
    const device = createTestDevice({ campaign: buildCampaign(campaignOverrides) });
    device.fakeApi.setResponse("listVoters", buildPage([buildVoter()], { totalCount: 12480 }));
    setWorkingSet(device.fakeApi, SAVED_VOTERS);
    return device;
};

const openVoterList = async (device = createDevice()) => {
    await device.launchApp();
    await pressControl("tab", "Voters");
    return device;
};

const searchVoters = async (text) => {
    await typeText("Name, address or phone", text);
    await advanceTime(SEARCH_DEBOUNCE_MS);
};

const getLastParams = (device) => device.fakeApi.getRequests("listVoters").pop().params;

test("shows the voters with their total", async () => {
    await openVoterList();

    expect(screen.getByText("Elena Ruiz")).toBeOnTheScreen();
    expect(screen.getByText("12,480 in General election")).toBeOnTheScreen();
});

test("sends the search together with the filters", async () => {
    const device = await openVoterList();

    await pressButton("Claim");
    await pressControl("radio", "Claimed by you");
    await pressButton("More filters");
    await pressControl("radio", "Not voted");
    await pressButton("Done");
    await searchVoters("ruiz");

    expect(getLastParams(device)).toEqual({
        electionId: "election-1",
        claimStatus: "mine",
        hasVoted: false,
        search: "ruiz",
    });
});

test("clears a search without results", async () => {
    const device = await openVoterList();
    device.fakeApi.setResponse("listVoters", ({ params }) =>
        buildPage(params.search ? [] : [buildVoter()]),
    );
    await searchVoters("zielinski");

    await pressButton("Show all voters");

    expect(screen.getByLabelText("Name, address or phone")).toHaveDisplayValue("");
    expect(screen.getByText("Elena Ruiz")).toBeOnTheScreen();
});

test("loads the list when Retry is pressed after an error", async () => {
    const device = createDevice();
    device.fakeApi.setError("listVoters", { status: 503, message: "The server is busy." });
    await openVoterList(device);
    device.fakeApi.setResponse("listVoters", buildPage([buildVoter()]));

    await pressButton("Retry");

    expect(screen.getByText("Elena Ruiz")).toBeOnTheScreen();
});

test("refetches an old list when the user returns to it", async () => {
    const device = await openVoterList();
    await pressControl("tab", "Settings");
    const claimedVoter = buildVoter({ claimedBy: "user-2", claimedByName: "Tom Okafor" });
    device.fakeApi.setResponse("listVoters", buildPage([claimedVoter]));
    await advanceTime(MAX_RESPONSE_AGE_MS);

    await pressControl("tab", "Voters");

    expect(screen.getByText("Tom O.")).toBeOnTheScreen();
});

test("offers a manager the import when the election has no voters", async () => {
    const device = createDevice({ role: "manager" });
    device.fakeApi.setResponse("listVoters", buildPage([]));

    await openVoterList(device);

    expect(screen.getByRole("button", { name: "Import voters" })).toBeOnTheScreen();
});

test("requests no voters without an election", async () => {
    const device = await openVoterList(createDevice({ elections: [] }));

    expect(screen.getByText("No election yet")).toBeOnTheScreen();
    expect(device.fakeApi.getRequests("listVoters")).toEqual([]);
});

test("searches within the filter of a results screen", async () => {
    const device = createDevice();
    await device.launchApp("VoterResults", {
        title: "Supporters",
        voterFilter: { supportLevel: [4, 5] },
    });

    await searchVoters("elm");

    expect(getLastParams(device)).toMatchObject({ supportLevel: [4, 5], search: "elm" });
});

describe("saved voters", () => {
    test("are searched while offline", async () => {
        const device = await openVoterList();
        await device.setOnline(false);

        await searchVoters("alvarez");

        expect(screen.getByText("1 saved in General election")).toBeOnTheScreen();
        expect(screen.getByText("José Álvarez")).toBeOnTheScreen();
    });

    test("are filtered by their own precincts while offline", async () => {
        const device = await openVoterList();
        await device.setOnline(false);

        await pressButton("Precinct");
        await pressControl("checkbox", /4-B/);
        await pressButton("Done");

        expect(screen.getByText("Ida Becker")).toBeOnTheScreen();
        expect(screen.queryByText("José Álvarez")).toBeNull();
    });

    test("appear with their save time while the request hangs", async () => {
        const device = createDevice();
        device.fakeApi.setResponse("listVoters", () => new Promise(() => {}));
        await openVoterList(device);

        await advanceTime(SLOW_RESPONSE_MS);

        expect(screen.getByText(/^Showing voters saved today, /)).toBeOnTheScreen();
    });

    test("are replaced by the server's list after a reconnect", async () => {
        const device = await openVoterList();
        await device.setOnline(false);

        await device.setOnline(true);

        expect(screen.getByText("12,480 in General election")).toBeOnTheScreen();
    });
});

describe("a bulk action", () => {
    const startPriorityAction = async (affectedCount) => {
        const device = await openVoterList(createDevice({ role: "manager" }));
        device.fakeApi.setResponse("previewBulkAction", { matchedCount: 12480, affectedCount });
        device.fakeApi.setResponse("runBulkAction", { affectedCount });
        await searchVoters("elm");
        await pressButton("More options");
        await pressButton("Change everyone in this list");
        await pressButton("Mark as priority");
        return device;
    };

    test("shows its count before it runs", async () => {
        const device = await startPriorityAction(1240);

        expect(screen.getByText("Mark 1,240 voters as priority?")).toBeOnTheScreen();
        expect(device.fakeApi.getRequests("runBulkAction")).toEqual([]);
    });

    test("sends the filter and the confirmed count", async () => {
        const device = await startPriorityAction(1240);

        await pressButton("Mark as priority");

        expect(device.fakeApi.getRequests("runBulkAction")[0].body).toEqual({
            electionId: "election-1",
            action: "mark_priority",
            voterFilter: { search: "elm" },
            confirmedCount: 1240,
        });
    });

    test("says when it would change no voter", async () => {
        await startPriorityAction(0);

        expect(screen.getByText("These voters are already priority.")).toBeOnTheScreen();
    });

    test("is not offered in a closed election", async () => {
        await openVoterList(
            createDevice({ role: "manager", elections: [buildElection({ status: "closed" })] }),
        );

        await pressButton("More options");

        expect(screen.getByText("Export this list")).toBeOnTheScreen();
        expect(screen.queryByText("Change everyone in this list")).toBeNull();
    });
});
