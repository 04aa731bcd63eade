import { destinationSlice } from "./slice";

export const destinationFeature = { slices: [destinationSlice] };
