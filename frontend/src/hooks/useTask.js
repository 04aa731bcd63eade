import { HttpStatusCode } from "axios";
import { api } from "../api";
import { useMyTasks } from "./useMyTasks";
import { useRefetch } from "./useRefetch";
import { useSavedData } from "./useSavedQuery";

/**
 * Reads a task. One of the user's unfinished tasks needs no request of its own. Otherwise a saved
 * copy is used until the server answers, unless it answers 404.
 */
export const useTask = (taskId) => {
    const myTasksQuery = useMyTasks();
    const ownTask = myTasksQuery.data?.find((task) => task.id === taskId);
    const query = api.endpoints.getTask.useQuery({ taskId }, { skip: Boolean(ownTask) });
    const task = useSavedData(api.endpoints.getTask, { taskId }, ownTask ?? query.currentData);
    const refetchTask = useRefetch(api.endpoints.getTask, { taskId });
    const isUnavailable = query.error?.status === HttpStatusCode.NotFound;

    return {
        data: isUnavailable ? undefined : task,
        error: query.error,
        isUnavailable,
        refetch: ownTask ? myTasksQuery.refetch : refetchTask,
    };
};
