import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";

export const TASK_WORK_ROUTES = [
    {
        name: "TaskWork",
        getComponent: () => require("./TaskWorkScreen").default,
        options: FORM_SCREEN_OPTIONS,
    },
];
