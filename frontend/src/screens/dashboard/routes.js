export const DASHBOARD_ROUTES = [];
