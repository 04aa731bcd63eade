import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { api } from "../../api";
import { getToday } from "../../utils/dates";
import { findDefaultElection } from "../../utils/elections";

const { createCampaign, joinCampaign, listCampaigns } = api.endpoints;

const findCurrentCampaign = (state) => state.items?.find(({ id }) => id === state.campaignId);

export const campaignsSlice = createSlice({
    name: "campaigns",
    // `items` is null until the first response.
    initialState: { items: null, removedCampaigns: [], campaignId: null, electionId: null },
    reducers: {
        campaignSelected: (state, { payload: campaignId }) => {
            state.campaignId = campaignId;
        },
        electionSelected: (state, { payload: electionId }) => {
            state.electionId = electionId;
        },
    },
    extraReducers: (builder) => {
        builder
            .addMatcher(listCampaigns.matchFulfilled, (state, { payload }) => {
                state.items = payload.items;
                state.removedCampaigns = payload.removedCampaigns;
            })
            .addMatcher(
                isAnyOf(createCampaign.matchFulfilled, joinCampaign.matchFulfilled),
                (state, { payload: campaign }) => {
                    const otherCampaigns = state.items?.filter(({ id }) => id !== campaign.id);
                    state.items = [...(otherCampaigns ?? []), campaign];
                    state.campaignId = campaign.id;
                },
            );
    },
    selectors: {
        selectCampaigns: (state) => state.items,
        selectRemovedCampaigns: (state) => state.removedCampaigns,
        selectCurrentCampaign: findCurrentCampaign,
        selectCurrentElection: (state) => {
            const campaign = findCurrentCampaign(state);
            if (!campaign) {
                return undefined;
            }
            return (
                campaign.elections.find(({ id }) => id === state.electionId) ??
                findDefaultElection(campaign.elections, getToday(campaign.timeZone))
            );
        },
    },
});

export const { campaignSelected, electionSelected } = campaignsSlice.actions;
export const {
    selectCampaigns,
    selectRemovedCampaigns,
    selectCurrentCampaign,
    selectCurrentElection,
} = campaignsSlice.selectors;
