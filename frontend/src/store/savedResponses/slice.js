import { createSlice, original } from "@reduxjs/toolkit";
import {
    countJsonBytes,
    SAVED_RESPONSES_BUDGET_BYTES,
    takeWithinBudget,
} from "../../utils/storageBudget";
import { campaignAccessEnded } from "../campaigns/actions";

const indexByKey = (responses) =>
    Object.fromEntries(responses.map((response) => [response.key, response]));

const removeResponses = (state, isRemoved) => {
    const responses = Object.values(original(state).responsesByKey);
    state.responsesByKey = indexByKey(responses.filter((response) => !isRemoved(response)));
};

/** The latest responses of the queries that must work offline. */
export const savedResponsesSlice = createSlice({
    name: "savedResponses",
    initialState: { responsesByKey: {}, isLoaded: false },
    reducers: {
        responsesLoaded: (state, { payload: responsesByKey }) => {
            state.responsesByKey = { ...responsesByKey, ...original(state).responsesByKey };
            state.isLoaded = true;
        },
        /** Evicts the oldest responses to stay within the budget. A larger one is not saved. */
        responseSaved: {
            prepare: ({ key, campaignId, data }) => {
                const response = { key, campaignId, data, savedAt: Date.now() };
                return { payload: { ...response, byteCount: countJsonBytes(response) } };
            },
            reducer: (state, { payload: response }) => {
                const otherResponses = Object.values(original(state).responsesByKey)
                    .filter(({ key }) => key !== response.key)
                    .sort((first, second) => second.savedAt - first.savedAt);
                const responses = takeWithinBudget(
                    [response, ...otherResponses].filter(
                        ({ byteCount }) => byteCount <= SAVED_RESPONSES_BUDGET_BYTES,
                    ),
                    SAVED_RESPONSES_BUDGET_BYTES,
                    ({ byteCount }) => byteCount,
                );
                state.responsesByKey = indexByKey(responses);
            },
        },
        endpointResponsesRemoved: (state, { payload: endpointNames }) =>
            removeResponses(state, ({ key }) =>
                endpointNames.some((name) => key.startsWith(`${name}:`)),
            ),
    },
    extraReducers: (builder) => {
        builder.addCase(campaignAccessEnded, (state, { payload: campaign }) =>
            removeResponses(state, ({ campaignId }) => campaignId === campaign.id),
        );
    },
    selectors: {
        selectAreResponsesLoaded: (state) => state.isLoaded,
        selectResponsesByKey: (state) => state.responsesByKey,
        selectSavedResponse: (state, key) => state.responsesByKey[key]?.data,
    },
});

export const getResponseKey = (endpoint, queryArg) =>
    `${endpoint.name}:${JSON.stringify(queryArg)}`;

export const { responsesLoaded, responseSaved, endpointResponsesRemoved } =
    savedResponsesSlice.actions;
export const { selectAreResponsesLoaded, selectResponsesByKey, selectSavedResponse } =
    savedResponsesSlice.selectors;
