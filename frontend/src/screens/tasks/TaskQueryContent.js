import { useNavigation } from "@react-navigation/native";
import { EmptyState, QueryContent, Screen, ScreenHeader, SkeletonCards } from "../../components";

/** Renders `children(task)`, or a screen with the loading or error state of `useTask`. */
const TaskQueryContent = ({ query, navigationIcon, children }) => {
    const navigation = useNavigation();
    if (query.data) {
        return children(query.data);
    }

    return (
        <Screen
            isScrollable={false}
            header={<ScreenHeader navigationIcon={navigationIcon} title="Task" />}
        >
            {query.isUnavailable ? (
                <EmptyState
                    icon="clipboard-off-outline"
                    tone="neutral"
                    title="This task isn't available"
                    message="It may have been given to someone else. The results you logged are kept."
                    actionLabel="Go to tasks"
                    onPressAction={() => navigation.popTo("CampaignTabs", { screen: "TasksTab" })}
                />
            ) : (
                <QueryContent
                    query={query}
                    errorTitle="Couldn't load this task"
                    skeleton={<SkeletonCards cardCount={3} />}
                />
            )}
        </Screen>
    );
};

export default TaskQueryContent;
