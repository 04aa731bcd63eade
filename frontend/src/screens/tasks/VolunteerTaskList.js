import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { EmptyState, Screen } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { matchesStatusFilter } from "../../utils/tasks";
import ClosedElectionNotice from "../elections/ClosedElectionNotice";
import ElectionHeader from "../elections/ElectionHeader";
import NoMatchingTasksState from "./NoMatchingTasksState";
import OtherElectionTasksNotice from "./OtherElectionTasksNotice";
import TaskCardList from "./TaskCardList";
import TaskStatusChips from "./TaskStatusChips";
import { useVolunteerTasks } from "./useVolunteerTasks";

/** The user's own tasks in the selected election. The filter is local, so it works offline. */
const VolunteerTaskList = () => {
    const navigation = useNavigation();
    const { election, user, today, isElectionClosed } = useCampaign();
    const [statusFilter, setStatusFilter] = useState();
    const query = useVolunteerTasks();
    const hasNoTasks = query.data?.items.length === 0;
    const items = query.data?.items.filter((task) =>
        matchesStatusFilter(task, statusFilter, { userId: user.id, today }),
    );

    const noTasksState = isElectionClosed(election.id) ? (
        <EmptyState
            icon="clipboard-check-outline"
            tone="neutral"
            title="You had no tasks in this election"
            message="We'll tell you when you get one in the next election."
        />
    ) : (
        <EmptyState
            icon="clipboard-check-outline"
            title="No tasks yet"
            message="We'll tell you when one arrives. Meanwhile, see which friends are voters."
            actionLabel="Find my friends"
            onPressAction={() => navigation.navigate("MatchesTab")}
        />
    );

    return (
        <Screen isScrollable={false} header={<ElectionHeader title="My tasks" />}>
            <ClosedElectionNotice electionId={election.id} />
            <OtherElectionTasksNotice />
            {hasNoTasks ? null : (
                <TaskStatusChips statusFilter={statusFilter} onChange={setStatusFilter} />
            )}
            <TaskCardList
                query={{ ...query, data: items && { items } }}
                emptyState={
                    hasNoTasks ? (
                        noTasksState
                    ) : (
                        <NoMatchingTasksState onClearFilter={() => setStatusFilter(undefined)} />
                    )
                }
            />
        </Screen>
    );
};

export default VolunteerTaskList;
