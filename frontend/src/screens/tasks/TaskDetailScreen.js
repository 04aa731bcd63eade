import { Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useTask } from "../../hooks/useTask";
import { hasUnfinishedAssignment } from "../../utils/tasks";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import AssigneeActions from "./AssigneeActions";
import ManagerActions from "./ManagerActions";
import TaskAssignees from "./TaskAssignees";
import TaskQueryContent from "./TaskQueryContent";
import TaskSummaryCard from "./TaskSummaryCard";
import TaskVoterList from "./TaskVoterList";

const TaskDetailScreen = ({ route }) => {
    const { user, isManager, isElectionClosed } = useCampaign();
    const query = useTask(route.params.taskId);

    const renderTask = (task) => {
        const isReadOnly = isElectionClosed(task.electionId) || task.status === "cancelled";
        const canManage = isManager && !isReadOnly;
        const canWork = hasUnfinishedAssignment(task, user.id) && !isReadOnly;

        return (
            <Screen
                key={task.id}
                isScrollable={false}
                header={
                    <ScreenHeader
                        navigationIcon="back"
                        title="Task"
                        actions={canManage ? <ManagerActions task={task} /> : null}
                    />
                }
                footer={canWork ? <AssigneeActions task={task} /> : null}
            >
                <ClosedElectionNotice electionId={task.electionId} />
                <TaskVoterList task={task} onRefreshTask={query.refetch}>
                    <TaskSummaryCard task={task} />
                    {isManager || task.assignments.length > 1 ? (
                        <TaskAssignees task={task} canManage={canManage} />
                    ) : null}
                </TaskVoterList>
            </Screen>
        );
    };

    return (
        <TaskQueryContent query={query} navigationIcon="back">
            {renderTask}
        </TaskQueryContent>
    );
};

export default TaskDetailScreen;
