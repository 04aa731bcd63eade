import { taskPagesEndpoint } from "../../api/taskEndpoints";
import { EmptyState, Screen, ScreenHeader } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { formatQuantity } from "../../utils/text";
import TaskCardList from "./TaskCardList";

const EMPTY_STATES = {
    unfinished: { title: "No open tasks", message: "Assign one to keep your volunteers going." },
    overdue: {
        tone: "success",
        title: "Nothing is overdue",
        message: "Tasks appear here when they pass their due date.",
    },
    done: {
        title: "No tasks done yet",
        message: "A task is done once all its volunteers mark it done.",
    },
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
                        {...EMPTY_STATES[statusFilter]}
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
