export const followUpsFeature = {};
