import { useIsFocused } from "@react-navigation/native";
import { taskPagesEndpoint } from "../../api/taskEndpoints";
import { useCampaign } from "../../hooks/useCampaign";
import { useMyTasks } from "../../hooks/useMyTasks";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";

/**
 * Reads the volunteer's tasks in the selected election, in the shape of `usePagedQuery`. The
 * prefetched unfinished tasks come first, so they are listed offline without any saved page.
 */
export const useVolunteerTasks = () => {
    const { election } = useCampaign();
    const myTasksQuery = useMyTasks();
    const isFocused = useIsFocused();
    // While the tab is covered, the saved page stays on it and sent entries cause no refetch.
    const pagedQuery = usePagedQuery(
        taskPagesEndpoint,
        { electionId: election.id },
        { isSaved: true, skip: !isFocused },
    );

    const refetch = () => {
        myTasksQuery.refetch();
        return pagedQuery.refetch();
    };
    const refreshProps = usePullToRefresh(refetch);

    const unfinishedTasks =
        myTasksQuery.data?.filter((task) => task.electionId === election.id) ?? [];
    const unfinishedIds = new Set(unfinishedTasks.map((task) => task.id));
    const otherTasks = pagedQuery.data?.items.filter((task) => !unfinishedIds.has(task.id)) ?? [];
    const items = [...unfinishedTasks, ...otherTasks];

    return {
        data: pagedQuery.data || items.length > 0 ? { items } : undefined,
        error: pagedQuery.error,
        refetch,
        listProps: { ...pagedQuery.listProps, ...refreshProps },
    };
};
