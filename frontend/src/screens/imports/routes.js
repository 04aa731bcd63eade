export const IMPORTS_ROUTES = [];
