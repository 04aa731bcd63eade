export const OUTREACH_ROUTES = [];
