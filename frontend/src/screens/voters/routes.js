export const VOTERS_ROUTES = [];
