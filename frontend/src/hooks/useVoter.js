import { useMemo } from "react";
import { useSelector } from "react-redux";
import { api, useGetVoterQuery } from "../api";
import { selectQueuedEntriesByVoterId } from "../store/outreachQueue/selectors";
import { selectSavedVoter } from "../store/workingSet/selectors";
import { applyQueuedEntries } from "../utils/outreach";
import { useRefetch } from "./useRefetch";

/**
 * Returns a query whose `data` is the server's voter, or the saved copy until that arrives. Queued
 * entries are applied to both.
 */
export const useVoter = (voterId) => {
    const { currentData: serverVoter, error, isFetching } = useGetVoterQuery({ voterId });
    const refetch = useRefetch(api.endpoints.getVoter, { voterId });
    const savedVoter = useSelector((state) => selectSavedVoter(state, voterId));
    const entries = useSelector((state) => selectQueuedEntriesByVoterId(state)[voterId]);

    const voter = useMemo(() => {
        if (serverVoter) {
            // Only the saved copy reflects a housemate's queued request not to be contacted.
            const phoneRestriction = serverVoter.phoneRestriction ?? savedVoter?.phoneRestriction;
            return applyQueuedEntries({ ...savedVoter, ...serverVoter, phoneRestriction }, entries);
        }
        return savedVoter && { ...savedVoter, assignedTaskId: savedVoter.taskSlots[0]?.taskId };
    }, [serverVoter, savedVoter, entries]);

    const isDeleted = error?.errorCode === "not_found";
    return { data: isDeleted ? undefined : voter, error: isFetching ? undefined : error, refetch };
};
