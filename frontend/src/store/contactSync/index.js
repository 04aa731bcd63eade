export const contactSyncFeature = {};
