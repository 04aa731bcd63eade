import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import { renderManagerGate } from "../campaigns/ManagerGate";

export const TASKS_ROUTES = [
    { name: "TaskDetail", getComponent: () => require("./TaskDetailScreen").default },
    {
        name: "TaskForm",
        getComponent: () => require("./TaskFormScreen").default,
        options: FORM_SCREEN_OPTIONS,
        layout: renderManagerGate,
    },
    {
        name: "TaskResults",
        getComponent: () => require("./TaskResultsScreen").default,
        layout: renderManagerGate,
    },
    { name: "MyOpenTasks", getComponent: () => require("./MyOpenTasksScreen").default },
];
