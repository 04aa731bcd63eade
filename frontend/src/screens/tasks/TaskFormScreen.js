import { Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useTask } from "../../hooks/useTask";
import NoElectionState from "../elections/NoElectionState";
import TaskForm from "./TaskForm";
import TaskQueryContent from "./TaskQueryContent";

const TaskEditForm = ({ taskId }) => (
    <TaskQueryContent query={useTask(taskId)} navigationIcon="close">
        {(task) => <TaskForm task={task} />}
    </TaskQueryContent>
);

const TaskFormScreen = ({ route }) => {
    const { taskId, voterFilter } = route.params ?? {};
    const { election } = useCampaign();

    if (!election) {
        return (
            <Screen
                isScrollable={false}
                header={<ScreenHeader navigationIcon="close" title="New task" />}
            >
                <NoElectionState />
            </Screen>
        );
    }
    return taskId ? <TaskEditForm taskId={taskId} /> : <TaskForm voterFilter={voterFilter} />;
};

export default TaskFormScreen;
