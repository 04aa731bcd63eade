import { savedResponsesSlice } from "./slice";

export const savedResponsesFeature = { persistedSlices: [savedResponsesSlice] };
