/** API response bodies for Jest. */

export const buildUser = (overrides) => ({
    id: "user-1",
    email: "priya@example.org",
    displayName: "Priya Nair",
    createdAt: "2027-09-01T12:00:00Z",
    ...overrides,
});

export const buildElection = (overrides) => ({
    id: "election-1",
    campaignId: "campaign-1",
    name: "General election",
    electionDate: "2027-11-02",
    status: "active",
    votersAddedAt: null,
    ...overrides,
});

export const buildCampaign = (overrides) => ({
    id: "campaign-1",
    name: "Ward 4",
    regionCode: "US",
    timeZone: "America/New_York",
    role: "volunteer",
    inviteCode: overrides?.role === "manager" ? "K7M4QX" : null,
    isJoiningOpen: true,
    elections: [buildElection()],
    ...overrides,
});

export const buildVoter = (overrides) => ({
    id: "voter-1",
    campaignId: "campaign-1",
    electionId: "election-1",
    externalId: null,
    firstName: "Elena",
    lastName: "Ruiz",
    phoneE164: "+12025550143",
    phoneRestriction: null,
    addressLine: "41 Alder St, Apt 2",
    city: null,
    postalCode: null,
    precinct: "4-A",
    supportLevel: null,
    claimedBy: null,
    claimedByName: null,
    claimedAt: null,
    isClaimStale: false,
    contactCount: 0,
    lastContactAt: null,
    lastResult: null,
    isPriority: false,
    hasVoted: false,
    doNotContactReason: null,
    ...overrides,
});

export const buildPage = (items, overrides) => ({
    items,
    nextCursor: null,
    totalCount: items.length,
    ...overrides,
});

/** Resolves to `response` after `latencyMs` of the fake clock. */
export const delayResponse = (response, latencyMs) =>
    new Promise((resolve) => setTimeout(resolve, latencyMs, response));
