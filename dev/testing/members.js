import { buildCampaign } from "./builders";
import { createTestDevice } from "./testDevice";

export const buildMember = (overrides) => ({
    userId: "user-2",
    displayName: "Tom Okafor",
    role: "volunteer",
    status: "active",
    joinedAt: "2027-10-01T12:00:00Z",
    claimCount: 0,
    outreachCount: 0,
    openTaskCount: 0,
    ...overrides,
});

const SIGNED_IN_MANAGER = buildMember({
    userId: "user-1",
    displayName: "Priya Nair",
    role: "manager",
});

export const setCampaignList = (device, items, removedCampaigns = []) =>
    device.fakeApi.setResponse("listCampaigns", { items, removedCampaigns });

export const setOtherMembers = (device, otherMembers) =>
    device.fakeApi.setResponse("listMembers", { items: [SIGNED_IN_MANAGER, ...otherMembers] });

/** Creates a device whose user is the only manager of a campaign with one volunteer. */
export const createManagerDevice = (campaignOverrides) => {
    const campaign = buildCampaign({ role: "manager", ...campaignOverrides });
    const device = createTestDevice({ campaign });
    setOtherMembers(device, [buildMember()]);
    return device;
};
