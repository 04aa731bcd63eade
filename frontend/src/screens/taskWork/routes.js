export const TASK_WORK_ROUTES = [];
