export const ELECTIONS_ROUTES = [];
