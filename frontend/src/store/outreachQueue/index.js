export const outreachQueueFeature = {};
