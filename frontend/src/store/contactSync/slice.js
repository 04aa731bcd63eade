import { createSlice } from "@reduxjs/toolkit";
import { api } from "../../api";
import { campaignAccessEnded } from "../campaigns/actions";

/**
 * What the last sync of an election found. It is stored on this device only.
 * @typedef {object} SyncResult
 * @property {string} syncedAt
 * @property {string | null} votersAddedAt The election's value when the sync started.
 * @property {number} contactCount
 * @property {Record<string, import("./addressBook").ContactReference[]>} contactsByVoterId
 */

const initialState = { isEnabledByCampaignId: {}, resultsByElectionId: {} };

export const contactSyncSlice = createSlice({
    name: "contactSync",
    initialState,
    reducers: {
        contactsSynced: (state, { payload: { campaignId, electionId, result } }) => {
            state.isEnabledByCampaignId[campaignId] = true;
            state.resultsByElectionId[electionId] = result;
        },
        contactSyncDisabled: (state, { payload: campaignId }) => {
            delete state.isEnabledByCampaignId[campaignId];
        },
    },
    extraReducers: (builder) => {
        builder
            .addCase(campaignAccessEnded, (state, { payload: campaign }) => {
                delete state.isEnabledByCampaignId[campaign.id];
                campaign.elections.forEach(({ id }) => delete state.resultsByElectionId[id]);
            })
            .addMatcher(api.endpoints.deleteMatches.matchFulfilled, () => initialState);
    },
    selectors: {
        selectIsContactSyncEnabled: (state, campaignId) =>
            Boolean(state.isEnabledByCampaignId[campaignId]),
        /** @returns {SyncResult | undefined} */
        selectSyncResult: (state, electionId) => state.resultsByElectionId[electionId],
    },
});

export const { contactsSynced, contactSyncDisabled } = contactSyncSlice.actions;
export const { selectIsContactSyncEnabled, selectSyncResult } = contactSyncSlice.selectors;
