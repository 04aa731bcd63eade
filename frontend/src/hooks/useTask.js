import { HttpStatusCode } from "axios";
import { api } from "../api";
import { useMyTasks } from "./useMyTasks";
import { useSavedQuery } from "./useSavedQuery";

/** Reads a task. A saved copy is used until the server answers, unless it answers 404. */
export const useTask = (taskId) => {
    const query = useSavedQuery(api.endpoints.getTask, { taskId });
    const prefetchedTask = useMyTasks().data?.find((task) => task.id === taskId);
    const isUnavailable = query.error?.status === HttpStatusCode.NotFound;

    return {
        data: isUnavailable ? undefined : (query.currentData ?? prefetchedTask ?? query.data),
        error: query.error,
        isUnavailable,
        refetch: query.refetch,
    };
};
