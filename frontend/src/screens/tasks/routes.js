import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import MyOpenTasksScreen from "./MyOpenTasksScreen";
import TaskDetailScreen from "./TaskDetailScreen";
import TaskFormScreen from "./TaskFormScreen";
import TaskResultsScreen from "./TaskResultsScreen";

export const TASKS_ROUTES = [
    { name: "TaskDetail", component: TaskDetailScreen },
    { name: "TaskForm", component: TaskFormScreen, options: FORM_SCREEN_OPTIONS },
    { name: "TaskResults", component: TaskResultsScreen },
    { name: "MyOpenTasks", component: MyOpenTasksScreen },
];
