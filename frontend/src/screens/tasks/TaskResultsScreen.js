import { taskPagesEndpoint } from "../../api/taskEndpoints";
import { EmptyState, Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { formatQuantity } from "../../utils/text";
import TaskCardList from "./TaskCardList";

const EMPTY_TITLES = {
    unfinished: "No open tasks",
    overdue: "Nothing is overdue",
    done: "No tasks done yet",
};

/** The tasks behind a tile of the manager's dashboard. */
const TaskResultsScreen = ({ navigation, route }) => {
    const { title, statusFilter } = route.params;
    const { election } = useCampaign();
    const query = usePagedQuery(taskPagesEndpoint, { electionId: election.id, statusFilter });
    const totalText = query.data && formatQuantity(query.data.totalCount, "task");

    return (
        <Screen
            isScrollable={false}
            header={<ScreenHeader navigationIcon="back" title={title} subtitle={totalText} />}
        >
            <TaskCardList
                query={query}
                emptyState={
                    <EmptyState
                        icon="clipboard-check-outline"
                        title={EMPTY_TITLES[statusFilter]}
                        actionLabel="Go to tasks"
                        onPressAction={() =>
                            navigation.popTo("CampaignTabs", { screen: "TasksTab" })
                        }
                    />
                }
            />
        </Screen>
    );
};

export default TaskResultsScreen;
