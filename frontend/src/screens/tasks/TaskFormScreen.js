import { useTask } from "../../hooks/useTask";
import TaskForm from "./TaskForm";
import TaskQueryContent from "./TaskQueryContent";

const TaskEditForm = ({ taskId }) => (
    <TaskQueryContent query={useTask(taskId)} navigationIcon="close">
        {(task) => <TaskForm task={task} />}
    </TaskQueryContent>
);

const TaskFormScreen = ({ route }) => {
    const { taskId, voterFilter } = route.params ?? {};
    return taskId ? <TaskEditForm taskId={taskId} /> : <TaskForm voterFilter={voterFilter} />;
};

export default TaskFormScreen;
