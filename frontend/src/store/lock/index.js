export const lockFeature = {};
