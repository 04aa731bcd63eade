/** Dashboard responses for Jest. */

export const buildElectionCounts = (overrides) => ({
    electionId: "election-1",
    voterCount: 12_480,
    claimedCount: 3106,
    staleClaimCount: 46,
    contactedCount: 4712,
    votedCount: 900,
    supporterCount: 2241,
    unvotedSupporterCount: 2000,
    voterCountBySupportLevel: { 2: 301, 4: 936, 5: 1305 },
    wrongNumberCount: 7,
    openTaskCount: 9,
    overdueTaskCount: 2,
    doneTaskCount: 31,
    ...overrides,
});

export const buildOverview = (overrides) => ({
    elections: [buildElectionCounts()],
    activity: {
        days: ["09", "10", "11", "12", "13", "14", "15"].map((day) => ({
            day: `2027-10-${day}`,
            outreachCount: 30,
        })),
        leaderboard: [{ userId: "user-2", displayName: "Tom Okafor", outreachCount: 210 }],
    },
    setup: { hasVoters: true, hasOtherMembers: true, hasTasks: true },
    ...overrides,
});

export const buildDashboard = (overview = null) => ({
    personal: {
        openTaskCount: 2,
        claimCountByElectionId: { "election-1": 34 },
        suggestedMatchCountByElectionId: { "election-1": 5 },
        weekStartDate: "2027-10-11",
        weekOutreachCount: 47,
    },
    overview,
});
