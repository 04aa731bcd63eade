export const workingSetFeature = {};
