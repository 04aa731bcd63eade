import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import { renderManagerGate } from "../campaigns/ManagerGate";
import MyOpenTasksScreen from "./MyOpenTasksScreen";
import TaskDetailScreen from "./TaskDetailScreen";
import TaskFormScreen from "./TaskFormScreen";
import TaskResultsScreen from "./TaskResultsScreen";

export const TASKS_ROUTES = [
    { name: "TaskDetail", component: TaskDetailScreen },
    {
        name: "TaskForm",
        component: TaskFormScreen,
        options: FORM_SCREEN_OPTIONS,
        layout: renderManagerGate,
    },
    { name: "TaskResults", component: TaskResultsScreen, layout: renderManagerGate },
    { name: "MyOpenTasks", component: MyOpenTasksScreen },
];
