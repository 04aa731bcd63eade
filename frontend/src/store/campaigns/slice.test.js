import { buildCampaign, buildElection, buildUser } from "@kinvass/dev/testing/builders";
import { setCampaignList } from "@kinvass/dev/testing/members";
import { createStoreDevice } from "@kinvass/dev/testing/testStore";
import { api } from "../../api";
import { fetchUncached } from "../../api/uncachedQuery";
import { sessionStarted } from "../session/slice";
import { campaignAccessEnded } from "./actions";
import { campaignSelected, campaignsSlice, electionSelected, selectCurrentElection } from "./slice";

const buildState = (electionStatus) => ({
    ...campaignsSlice.getInitialState(),
    items: [buildCampaign({ elections: [buildElection({ status: electionStatus })] })],
    campaignId: "campaign-1",
    electionId: "election-1",
});

test.each([
    ["closed", null],
    ["upcoming", "election-1"],
])("at launch, the selection of a %s election becomes %s", (status, expectedElectionId) => {
    const action = sessionStarted({ token: "token-1", user: buildUser() });

    expect(campaignsSlice.reducer(buildState(status), action).electionId).toBe(expectedElectionId);
});

test("deselects a campaign whose access has ended", () => {
    const action = campaignAccessEnded(buildCampaign());

    expect(campaignsSlice.reducer(buildState("active"), action).campaignId).toBeNull();
});

describe("the selected election", () => {
    let device;

    const receiveStatuses = (statuses) => {
        const elections = statuses.map((status, index) =>
            buildElection({ id: `election-${index + 1}`, status }),
        );
        setCampaignList(device, [buildCampaign({ elections })]);
        return device.dispatchAction(fetchUncached(api.endpoints.listCampaigns));
    };

    beforeEach(async () => {
        device = createStoreDevice();
        await device.launchStore();
        await receiveStatuses(["active", "upcoming", "closed"]);
        await device.dispatchAction(campaignSelected("campaign-1"));
    });

    test("becomes the default one when it is closed", async () => {
        await device.dispatchAction(electionSelected("election-1"));

        await receiveStatuses(["closed", "upcoming", "closed"]);

        expect(device.selectState(selectCurrentElection).id).toBe("election-2");
    });

    test("stays a closed one that the user has chosen", async () => {
        await device.dispatchAction(electionSelected("election-3"));

        await receiveStatuses(["active", "active", "closed"]);

        expect(device.selectState(selectCurrentElection).id).toBe("election-3");
    });

    test("becomes one that the user creates", async () => {
        device.fakeApi.setTimeoutError("listCampaigns");
        device.fakeApi.setResponse(
            "createElection",
            buildElection({ id: "election-4", status: "upcoming" }),
        );

        await device.dispatchAction(
            api.endpoints.createElection.initiate({ electionCreateRequest: {} }),
        );

        expect(device.selectState(selectCurrentElection).id).toBe("election-4");
    });
});
