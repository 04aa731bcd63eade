export const TASKS_ROUTES = [];
