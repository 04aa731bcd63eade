import { combineSlices } from "@reduxjs/toolkit";
import { api } from "../api";
import { FEATURES } from "./features";
import { sessionEnded } from "./session/slice";

const combinedReducer = combineSlices(
    api,
    ...FEATURES.flatMap(({ slices = [], persistedSlices = [] }) => [...slices, ...persistedSlices]),
);

/** At the end of a session, every slice that can hold a user's data returns to its initial state. */
export const rootReducer = (state, action) =>
    combinedReducer(
        sessionEnded.match(action) ? { api: state.api, device: state.device } : state,
        action,
    );
