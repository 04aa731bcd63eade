import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import TaskWorkScreen from "./TaskWorkScreen";

export const TASK_WORK_ROUTES = [
    { name: "TaskWork", component: TaskWorkScreen, options: FORM_SCREEN_OPTIONS },
];
