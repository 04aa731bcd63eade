import { createSlice, original } from "@reduxjs/toolkit";
import { api } from "../../api";
import { takeWithinBudget } from "../../utils/storageBudget";
import { campaignAccessEnded } from "../campaigns/actions";

/**
 * What the last sync of an election found. It is stored on this device only.
 * @typedef {object} SyncResult
 * @property {string} syncedAt
 * @property {string | null} votersAddedAt The election's value when the sync started.
 * @property {number} contactCount
 * @property {Record<string, import("./addressBook").ContactReference[]>} contactsByVoterId
 */

// Without a bound, the results of past elections would use the outreach queue's storage.
const EARLIER_RESULTS_BUDGET_BYTES = 192 * 1024;

// `resultsByElectionId` is ordered newest first.
const initialState = { isEnabledByCampaignId: {}, resultsByElectionId: {} };

export const contactSyncSlice = createSlice({
    name: "contactSync",
    initialState,
    reducers: {
        contactsSynced: (state, { payload: { campaignId, electionId, result } }) => {
            state.isEnabledByCampaignId[campaignId] = true;
            const earlierResults = Object.entries(original(state).resultsByElectionId).filter(
                ([id]) => id !== electionId,
            );
            state.resultsByElectionId = Object.fromEntries([
                [electionId, result],
                ...takeWithinBudget(earlierResults, EARLIER_RESULTS_BUDGET_BYTES),
            ]);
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
