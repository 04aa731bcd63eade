/** A void lowers the voter's figures, which a synced entry of that voter would raise again. */
import { isAnyOf } from "@reduxjs/toolkit";
import { api } from "../../api";
import { isEntryCounted } from "../../utils/outreach";
import { selectIsVoterStale, selectStoredVoter } from "../workingSet/selectors";
import { downloadFinished, voterUpdateFinished } from "../workingSet/slice";
import { selectSyncedEntries } from "./selectors";
import { entriesRemoved } from "./slice";

/** Removes every synced entry of `voterIds`, because a void also outdates each `contactNumber`. */
const removeSyncedEntries = (voterIds) => (dispatch, getState) => {
    const entries = selectSyncedEntries(getState()).filter(({ voterId }) =>
        voterIds.includes(voterId),
    );
    if (entries.length > 0) {
        dispatch(entriesRemoved(entries));
    }
};

/** A stale voter is no evidence of a void: its response can predate `entry`. */
const isVoidEvident = (state, entry) => {
    const voter = selectStoredVoter(state, entry.voterId);
    return Boolean(voter) && !selectIsVoterStale(state, voter.id) && !isEntryCounted(entry, voter);
};

export const registerVoidListeners = (startListening) => {
    startListening({
        matcher: api.endpoints.voidOutreach.matchFulfilled,
        effect: ({ payload: { voterId } }, { dispatch }) =>
            dispatch(removeSyncedEntries([voterId])),
    });
    // A void on another phone shows only in the figures that the server returns for the voter.
    startListening({
        matcher: isAnyOf(downloadFinished, voterUpdateFinished),
        effect: (action, { dispatch, getState }) => {
            const state = getState();
            const voterIds = selectSyncedEntries(state)
                .filter((entry) => isVoidEvident(state, entry))
                .map((entry) => entry.voterId);
            dispatch(removeSyncedEntries(voterIds));
        },
    });
};
