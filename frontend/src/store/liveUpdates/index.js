export const liveUpdatesFeature = {};
