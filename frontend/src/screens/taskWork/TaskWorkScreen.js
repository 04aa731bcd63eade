import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { EmptyState, Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { useTask } from "../../hooks/useTask";
import { useWorkList } from "../../hooks/useWorkList";
import { selectWorkingSetStatus } from "../../store/workingSet/selectors";
import { findAssignment, hasUnfinishedAssignment } from "../../utils/tasks";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import TaskQueryContent from "../tasks/TaskQueryContent";
import EmptyWorkListState from "./EmptyWorkListState";
import WorkSession from "./WorkSession";

const selectHasOmittedVoters = (state) => selectWorkingSetStatus(state).omittedVoterCount > 0;

const TaskWorkContent = ({ task }) => {
    const navigation = useNavigation();
    const { user, isElectionClosed } = useCampaign();
    const workList = useWorkList(task);
    const hasOmittedVoters = useSelector(selectHasOmittedVoters);
    const canWork = hasUnfinishedAssignment(task, user.id) && !isElectionClosed(task.electionId);

    if (canWork && workList.length > 0) {
        const { voterCount } = findAssignment(task, user.id);
        const unsavedCount = hasOmittedVoters ? Math.max(voterCount - workList.length, 0) : 0;
        return <WorkSession task={task} workList={workList} unsavedCount={unsavedCount} />;
    }

    return (
        <Screen
            isScrollable={false}
            header={<ScreenHeader navigationIcon="close" title={task.title} />}
        >
            <ClosedElectionNotice electionId={task.electionId} />
            {canWork ? (
                <EmptyWorkListState />
            ) : (
                <EmptyState
                    icon="clipboard-off-outline"
                    tone="neutral"
                    title={
                        task.status === "cancelled"
                            ? "This task was cancelled"
                            : "This task has ended"
                    }
                    message="The results you logged are kept."
                    actionLabel="Back to the task"
                    onPressAction={navigation.goBack}
                />
            )}
        </Screen>
    );
};

const TaskWorkScreen = ({ route }) => (
    <TaskQueryContent query={useTask(route.params.taskId)} navigationIcon="close">
        {(task) => <TaskWorkContent task={task} />}
    </TaskQueryContent>
);

export default TaskWorkScreen;
