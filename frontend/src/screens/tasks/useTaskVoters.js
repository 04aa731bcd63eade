import { useNavigationState } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { taskVoterPagesEndpoint } from "../../api/taskEndpoints";
import { useCampaign } from "../../hooks/useCampaign";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useWorkList } from "../../hooks/useWorkList";
import { selectIsOnline } from "../../store/device/slice";
import { selectWorkingSetStatus } from "../../store/workingSet/selectors";
import { refreshWorkingSet } from "../../store/workingSet/thunks";

/**
 * Reads the voters of `task` in the shape of `usePagedQuery`. The items are slots of the saved work
 * list when that is the user's whole list or the device is offline, and TaskVoterResponse otherwise.
 */
export const useTaskVoters = (task, { isCompleted }) => {
    const dispatch = useDispatch();
    const { isManager } = useCampaign();
    const isOnline = useSelector(selectIsOnline);
    const omittedVoterCount = useSelector(
        (state) => selectWorkingSetStatus(state).omittedVoterCount,
    );
    const isWorkScreenOpen = useNavigationState(({ routes }) =>
        routes.some(({ name }) => name === "TaskWork"),
    );
    const workList = useWorkList(task);
    const isWorkListWhole = !isManager && omittedVoterCount === 0;
    const pagedQuery = usePagedQuery(
        taskVoterPagesEndpoint,
        { taskId: task.id, isCompleted },
        { skip: isWorkScreenOpen || (isWorkListWhole && workList.length > 0) },
    );

    const usesWorkList = isWorkListWhole || (!isOnline && !pagedQuery.data);
    if (!usesWorkList || workList.length === 0) {
        return pagedQuery;
    }
    const items =
        isCompleted === undefined
            ? workList
            : workList.filter((slot) => Boolean(slot.isCompleted) === isCompleted);
    return { data: { items }, refetch: () => dispatch(refreshWorkingSet()), listProps: {} };
};
