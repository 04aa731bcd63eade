import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { taskPagesEndpoint } from "../../api/taskEndpoints";
import { EmptyState, FloatingAction, HeaderAction, Screen } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import ElectionHeader from "../elections/ElectionHeader";
import NoMatchingTasksState from "./NoMatchingTasksState";
import TaskCardList from "./TaskCardList";
import TaskFilterSheet from "./TaskFilterSheet";
import TaskStatusChips from "./TaskStatusChips";

/** Every task of the selected election. */
const ManagerTaskList = () => {
    const navigation = useNavigation();
    const { election, isElectionClosed } = useCampaign();
    const [taskFilter, setTaskFilter] = useState({});
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const isFiltered = Object.values(taskFilter).some(Boolean);
    const query = usePagedQuery(
        taskPagesEndpoint,
        { electionId: election.id, ...taskFilter },
        { isSaved: !isFiltered },
    );
    const isClosed = isElectionClosed(election.id);
    const hasNoTasks = !isFiltered && query.data?.items.length === 0;
    const hasFloatingAction = !isClosed && !hasNoTasks;

    const openForm = () => navigation.navigate("TaskForm");

    const filterAction = (
        <HeaderAction
            icon="tune-variant"
            label="Filter tasks"
            hasBadge={Boolean(taskFilter.type ?? taskFilter.assigneeId)}
            onPress={() => setIsSheetVisible(true)}
        />
    );
    const noTasksState = isClosed ? (
        <EmptyState
            icon="clipboard-check-outline"
            tone="neutral"
            title="This election had no tasks"
            message="Reopen it, or add another election, to assign tasks."
        />
    ) : (
        <EmptyState
            icon="clipboard-plus-outline"
            title="No tasks yet"
            message="Give volunteers a list to call, text or visit, and watch the results come in."
            actionLabel="New task"
            actionIcon="plus"
            actionVariant="primary"
            onPressAction={openForm}
        />
    );

    return (
        <Screen
            isScrollable={false}
            header={<ElectionHeader title="Tasks" actions={hasNoTasks ? null : filterAction} />}
            floatingAction={
                hasFloatingAction ? <FloatingAction label="New task" onPress={openForm} /> : null
            }
        >
            <ClosedElectionNotice electionId={election.id} />
            {hasNoTasks ? null : (
                <TaskStatusChips
                    statusFilter={taskFilter.statusFilter}
                    onChange={(statusFilter) => setTaskFilter({ ...taskFilter, statusFilter })}
                />
            )}
            <TaskCardList
                query={query}
                hasFloatingAction={hasFloatingAction}
                emptyState={
                    isFiltered ? (
                        <NoMatchingTasksState onClearFilter={() => setTaskFilter({})} />
                    ) : (
                        noTasksState
                    )
                }
            />
            {isSheetVisible ? (
                <TaskFilterSheet
                    taskFilter={taskFilter}
                    onChange={setTaskFilter}
                    onDismiss={() => setIsSheetVisible(false)}
                />
            ) : null}
        </Screen>
    );
};

export default ManagerTaskList;
