import { EmptyState, Screen, ScreenHeader } from "../../components";
import { useMyTasks } from "../../hooks/useMyTasks";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { formatQuantity } from "../../utils/text";
import TaskCardList from "./TaskCardList";

const MyOpenTasksScreen = ({ navigation }) => {
    const { data: tasks, error, refetch } = useMyTasks();
    const listProps = usePullToRefresh(refetch);
    const totalText = tasks && formatQuantity(tasks.length, "task");

    return (
        <Screen
            isScrollable={false}
            header={
                <ScreenHeader navigationIcon="back" title="My open tasks" subtitle={totalText} />
            }
        >
            <TaskCardList
                isPersonal
                query={{ data: tasks && { items: tasks }, error, refetch, listProps }}
                emptyState={
                    <EmptyState
                        icon="check-all"
                        tone="success"
                        title="You're all caught up"
                        message="We'll tell you when a new task arrives."
                        actionLabel="Browse voters"
                        onPressAction={() =>
                            navigation.popTo("CampaignTabs", { screen: "VotersTab" })
                        }
                    />
                }
            />
        </Screen>
    );
};

export default MyOpenTasksScreen;
