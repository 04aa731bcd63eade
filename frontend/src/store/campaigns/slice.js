import { createSelector, createSlice, isAnyOf, original } from "@reduxjs/toolkit";
import { api } from "../../api";
import { getToday } from "../../utils/dates";
import { findDefaultElection } from "../../utils/elections";
import { sessionStarted } from "../session/slice";
import { campaignAccessEnded } from "./actions";

const matchFulfilled = (...endpointNames) =>
    isAnyOf(...endpointNames.map((name) => api.endpoints[name].matchFulfilled));

const isCampaignEntered = matchFulfilled("createCampaign", "joinCampaign");
const isCampaignUpdated = matchFulfilled("updateCampaign", "regenerateInviteCode", "setJoining");
const isCampaignExited = matchFulfilled("leaveCampaign", "deleteCampaign");
const isElectionSaved = matchFulfilled("createElection", "updateElection");

const findById = (rows, id) => rows?.find((row) => row.id === id);

const upsertById = (rows, newRow) =>
    findById(rows, newRow.id)
        ? rows.map((row) => (row.id === newRow.id ? newRow : row))
        : [...rows, newRow];

const findCurrentCampaign = (state) => findById(state.items, state.campaignId);

const findSelectedElection = (state) =>
    findById(findCurrentCampaign(state)?.elections, state.electionId);

/** The default election replaces a selected one that has just been closed. */
const deselectNewlyClosedElection = (state) => {
    const wasClosed = findSelectedElection(original(state))?.status === "closed";
    if (!wasClosed && findSelectedElection(state)?.status === "closed") {
        state.electionId = null;
    }
};

export const campaignsSlice = createSlice({
    name: "campaigns",
    initialState: {
        // Null until the first response.
        items: null,
        removedCampaigns: [],
        dismissedRemovalIds: [],
        campaignId: null,
        electionId: null,
        // Whether a mutation finished after the running listCampaigns request started.
        isListRequestStale: false,
    },
    reducers: {
        campaignSelected: (state, { payload: campaignId }) => {
            state.campaignId = campaignId;
        },
        electionSelected: (state, { payload: electionId }) => {
            state.electionId = electionId;
        },
        removalNoticeDismissed: (state, { payload: campaignId }) => {
            state.dismissedRemovalIds.push(campaignId);
        },
    },
    extraReducers: (builder) => {
        builder
            // At launch, the default election replaces a selected closed one.
            .addCase(sessionStarted, (state) => {
                if (findSelectedElection(state)?.status === "closed") {
                    state.electionId = null;
                }
            })
            // Otherwise a later restoration of the member would reselect the campaign.
            .addCase(campaignAccessEnded, (state, { payload: campaign }) => {
                if (state.campaignId === campaign.id) {
                    state.campaignId = null;
                }
            })
            .addMatcher(api.endpoints.listCampaigns.matchPending, (state) => {
                state.isListRequestStale = false;
            })
            .addMatcher(matchFulfilled("listCampaigns"), (state, { payload }) => {
                // A stale response would undo the mutation, whose invalidation fetches a new one.
                if (!state.isListRequestStale) {
                    state.items = payload.items;
                    deselectNewlyClosedElection(state);
                    state.removedCampaigns = payload.removedCampaigns;
                    state.dismissedRemovalIds = state.dismissedRemovalIds.filter((id) =>
                        findById(payload.removedCampaigns, id),
                    );
                }
            })
            .addMatcher(isCampaignEntered, (state, { payload: campaign }) => {
                state.items = upsertById(state.items ?? [], campaign);
                state.campaignId = campaign.id;
                state.isListRequestStale = true;
            })
            .addMatcher(isCampaignExited, (state, { meta }) => {
                const { campaignId } = meta.arg.originalArgs;
                state.items = state.items.filter(({ id }) => id !== campaignId);
                state.isListRequestStale = true;
            })
            .addMatcher(isCampaignUpdated, (state, { payload: campaign }) => {
                state.items = upsertById(state.items, campaign);
            })
            .addMatcher(isElectionSaved, (state, { payload: election }) => {
                const campaign = findById(state.items, election.campaignId);
                if (campaign) {
                    campaign.elections = upsertById(campaign.elections, election);
                    deselectNewlyClosedElection(state);
                }
            })
            .addMatcher(matchFulfilled("createElection"), (state, { payload: election }) => {
                state.electionId = election.id;
            });
    },
    selectors: {
        selectCampaigns: (state) => state.items,
        selectRemovedCampaigns: (state) => state.removedCampaigns,
        selectRemovalNotices: createSelector(
            [(state) => state.removedCampaigns, (state) => state.dismissedRemovalIds],
            (campaigns, dismissedIds) => campaigns.filter(({ id }) => !dismissedIds.includes(id)),
        ),
        selectCurrentCampaign: findCurrentCampaign,
        selectCurrentElection: (state) => {
            const campaign = findCurrentCampaign(state);
            if (!campaign) {
                return undefined;
            }
            return (
                findSelectedElection(state) ??
                findDefaultElection(campaign.elections, getToday(campaign.timeZone))
            );
        },
    },
});

export const { campaignSelected, electionSelected, removalNoticeDismissed } =
    campaignsSlice.actions;
export const {
    selectCampaigns,
    selectRemovedCampaigns,
    selectRemovalNotices,
    selectCurrentCampaign,
    selectCurrentElection,
} = campaignsSlice.selectors;
