export const MATCHES_ROUTES = [];
