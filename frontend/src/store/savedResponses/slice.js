import { createSlice } from "@reduxjs/toolkit";
import { campaignAccessEnded } from "../campaigns/actions";

const MAX_RESPONSE_COUNT = 40;

/** The latest responses of the queries that must work offline, least recently saved first. */
export const savedResponsesSlice = createSlice({
    name: "savedResponses",
    initialState: [],
    reducers: {
        responseSaved: (state, { payload: { key, campaignId, data } }) =>
            [...state.filter((response) => response.key !== key), { key, campaignId, data }].slice(
                -MAX_RESPONSE_COUNT,
            ),
    },
    extraReducers: (builder) => {
        builder.addCase(campaignAccessEnded, (state, { payload: campaign }) =>
            state.filter((response) => response.campaignId !== campaign.id),
        );
    },
    selectors: {
        selectSavedResponse: (state, key) => state.find((response) => response.key === key)?.data,
    },
});

export const getResponseKey = (endpoint, queryArg) =>
    `${endpoint.name}:${JSON.stringify(queryArg)}`;

export const { responseSaved } = savedResponsesSlice.actions;
export const { selectSavedResponse } = savedResponsesSlice.selectors;
