import { buildVoter } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl } from "@kinvass/dev/testing/interactions";
import { buildMatch, createMatchingDevice, launchAndSync } from "@kinvass/dev/testing/matches";
import { screen } from "@testing-library/react-native";

const launchWithMatch = async (overrides) => {
    const device = createMatchingDevice({ foundMatches: [buildMatch(overrides)] });
    device.fakeApi.setResponse("confirmMatch", buildMatch({ status: "confirmed" }));
    device.fakeApi.setResponse("dismissMatch", buildMatch({ status: "dismissed" }));
    device.fakeApi.setResponse("restoreMatch", buildMatch());
    await launchAndSync(device);
    return device;
};

const getRequestedIds = ({ fakeApi }, operationName) =>
    fakeApi.getRequests(operationName).map(({ pathParams }) => pathParams.matchId);

test("reports the claim after a confirmation", async () => {
    await launchWithMatch();

    await pressButton("Confirm and claim");

    expect(screen.getByText("You claimed Elena Ruiz")).toBeOnTheScreen();
});

test("removes a confirmed card before the list is refetched", async () => {
    const device = await launchWithMatch();
    device.fakeApi.setHandler("listMatches", () => new Promise(() => {}));

    await pressButton("Confirm and claim");

    expect(screen.queryByText("Lena Ruiz")).toBeNull();
});

test("keeps the card and shows the reason when a claim rule refuses", async () => {
    const message = "Already claimed by another volunteer";
    const device = await launchWithMatch();
    device.fakeApi.setError("confirmMatch", { status: 409, errorCode: "already_claimed", message });

    await pressButton("Confirm and claim");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText("Lena Ruiz")).toBeOnTheScreen();
});

test("shows Connect to claim when a match is confirmed offline", async () => {
    const device = await launchWithMatch();
    await device.setOnline(false);

    await pressButton("Confirm and claim");

    expect(screen.getByText("Connect to claim")).toBeOnTheScreen();
});

test("restores the match when Undo is pressed after a dismissal", async () => {
    const device = await launchWithMatch();
    device.fakeApi.setHandler("listMatches", () => new Promise(() => {}));
    await pressButton("Dismiss");

    await pressButton("Undo");

    expect(getRequestedIds(device, "restoreMatch")).toEqual(["match-voter-1"]);
});

test("restores a match from the Dismissed list", async () => {
    const device = await launchWithMatch({ status: "dismissed" });
    await pressControl("radio", "Dismissed 1");

    await pressButton("Restore");

    expect(getRequestedIds(device, "restoreMatch")).toEqual(["match-voter-1"]);
});

test("names the volunteer who holds the voter's claim", async () => {
    await launchWithMatch({
        voter: buildVoter({ claimedBy: "user-2", claimedByName: "Tom Okafor" }),
    });

    expect(screen.getByText("Claimed by Tom O.")).toBeOnTheScreen();
});

test("includes the priority in the voter's accessible name", async () => {
    await launchWithMatch({ voter: buildVoter({ isPriority: true }) });

    expect(screen.getByRole("button", { name: /Voter Elena Ruiz · Priority/ })).toBeOnTheScreen();
});
