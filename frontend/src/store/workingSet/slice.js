import { createSlice, original } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query/react";
import { campaignAccessEnded } from "../campaigns/actions";
import { entrySynced } from "../outreachQueue/slice";
import { findVoter, getChunkKey, groupIntoChunks, listVoters } from "./chunks";
import { isEntryEffectKnown, listChangedVoters } from "./syncedEntries";

/** Replaces the voter with `voterId`, or removes it if `voter` is undefined. */
const setVoter = (state, voterId, voter) => {
    const chunkKey = getChunkKey(voterId);
    const otherVoters = (state.chunks[chunkKey] ?? []).filter(({ id }) => id !== voterId);
    state.chunks[chunkKey] = voter ? [...otherVoters, voter] : otherVoters;
};

/** An unchanged chunk keeps its identity, so it is not written again. */
const setAllVoters = (state, voters) => {
    state.chunks = copyWithStructuralSharing(original(state).chunks, groupIntoChunks(voters));
};

const addStaleVoterIds = (state, voterIds) => {
    state.staleVoterIds = [...new Set([...original(state).staleVoterIds, ...voterIds])];
};

export const workingSetSlice = createSlice({
    name: "workingSet",
    initialState: {
        /** The voters by chunk key. Each chunk is one storage value. */
        chunks: {},
        /** `{ savedAt, omittedVoterCount }`, or null until a copy is read or downloaded. */
        metadata: null,
        /** The server's digest of the last download. Null forces the next download. */
        version: null,
        isStale: false,
        staleVoterIds: [],
        isRefreshing: false,
        isUpdatingVoters: false,
        error: null,
        hasWriteFailed: false,
    },
    reducers: {
        workingSetLoaded: (state, { payload: { metadata, ...chunks } }) => {
            if (metadata && !state.metadata) {
                state.metadata = metadata;
                state.chunks = chunks;
            }
        },
        workingSetWriteSettled: (state, { payload: { hasFailed } }) => {
            state.hasWriteFailed = hasFailed;
        },
        workingSetInvalidated: (state, { payload: { forcesDownload } = {} }) => {
            state.isStale = true;
            state.version = forcesDownload ? null : state.version;
        },
        downloadStarted: (state) => {
            state.isStale = false;
            state.isRefreshing = true;
            state.error = null;
        },
        /** `voters` is undefined if the server reported no change. */
        downloadFinished: (state, { payload: { voters, version, metadata } }) => {
            if (voters) {
                setAllVoters(state, voters);
            }
            state.metadata = { ...state.metadata, ...metadata };
            state.version = version;
            state.isRefreshing = false;
        },
        downloadFailed: (state, { payload: error }) => {
            state.isStale = true;
            state.isRefreshing = false;
            state.error = error;
        },
        votersInvalidated: (state, { payload: voterIds }) => addStaleVoterIds(state, voterIds),
        voterUpdateStarted: (state, { payload: voterIds }) => {
            state.staleVoterIds = state.staleVoterIds.filter((id) => !voterIds.includes(id));
            state.isUpdatingVoters = true;
        },
        /** Each of `voterIds` that is not among `voters` has left the working set. */
        voterUpdateFinished: (state, { payload: { voterIds, voters } }) => {
            const votersById = new Map(voters.map((voter) => [voter.id, voter]));
            voterIds.forEach((voterId) => setVoter(state, voterId, votersById.get(voterId)));
            state.isUpdatingVoters = false;
        },
        voterUpdateFailed: (state, { payload: voterIds }) => {
            addStaleVoterIds(state, voterIds);
            state.isUpdatingVoters = false;
        },
    },
    extraReducers: (builder) => {
        builder
            // The action that ends an entry's pending state also saves its effect, so the voter
            // stays correct if the signal is then lost.
            .addCase(entrySynced, (state, { payload: entry }) => {
                const { chunks } = original(state);
                listChangedVoters(chunks, entry).forEach((voter) =>
                    setVoter(state, voter.id, voter),
                );
                // The response of a running request can predate the entry.
                const isFetching = state.isRefreshing || state.isUpdatingVoters;
                if (isFetching || !isEntryEffectKnown(entry, findVoter(chunks, entry.voterId))) {
                    addStaleVoterIds(state, [entry.voterId]);
                }
            })
            .addCase(campaignAccessEnded, (state, { payload: campaign }) => {
                const voters = listVoters(original(state).chunks);
                setAllVoters(
                    state,
                    voters.filter((voter) => voter.campaignId !== campaign.id),
                );
                state.version = null;
            });
    },
});

export const {
    workingSetLoaded,
    workingSetWriteSettled,
    workingSetInvalidated,
    downloadStarted,
    downloadFinished,
    downloadFailed,
    votersInvalidated,
    voterUpdateStarted,
    voterUpdateFinished,
    voterUpdateFailed,
} = workingSetSlice.actions;
