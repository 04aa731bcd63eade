import { buildCampaign, buildPage, buildVoter } from "@kinvass/dev/testing/builders";
import { pressButton } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";

const STALE_CLAIM = {
    claimedBy: "user-2",
    claimedByName: "Tom Okafor",
    claimedAt: "2027-09-25T12:00:00Z",
};
const VOTERS = [
    buildVoter(STALE_CLAIM),
    buildVoter({ ...STALE_CLAIM, id: "voter-2", firstName: "Ana" }),
];

const openStaleClaims = async () => {
    const device = createTestDevice({ campaign: buildCampaign({ role: "manager" }) });
    device.fakeApi.setResponse("listVoters", buildPage(VOTERS));
    await device.launchApp("StaleClaims");
    return device;
};

test("releases one claim", async () => {
    const { fakeApi } = await openStaleClaims();

    await pressButton("Release Ana Ruiz");
    await pressButton("Release claim");

    expect(fakeApi.getRequests("releaseVoter")[0].pathParams).toEqual({ voterId: "voter-2" });
});

test("limits Release all to stale claims", async () => {
    const { fakeApi } = await openStaleClaims();
    fakeApi.setResponse("previewBulkAction", { matchedCount: 2, affectedCount: 2 });

    await pressButton("Release all 2");
    await pressButton("Release claims");

    expect(fakeApi.getRequests("runBulkAction")[0].body).toMatchObject({
        action: "release_claims",
        voterFilter: { claimStatus: "stale" },
    });
});
